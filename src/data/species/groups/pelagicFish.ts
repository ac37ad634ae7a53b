import type { Species } from '../../../lib/species/species';
import { defineSpecies } from '../defineSpecies';

export const PELAGIC_FISH: readonly Species[] = [
  defineSpecies({
    id: 'seriola-dumerili',
    name: { en: 'Greater amberjack', el: 'Μαγιάτικο' },
    nameCypriot: 'Μινέρι',
    nameLatin: 'Seriola dumerili',
    lengthWeight: { a: 0.0162, b: 2.92 },
    maxDepthM: 360,
    lookAlikeIds: ['caranx-crysos', 'lichia-amia', 'pseudocaranx-dentex'],
    idNotes: {
      en: 'Powerful, streamlined body, blue-grey to olive above, with an amber stripe along the flank. A dark band slants through the eye up to the dorsal fin. Deeply forked tail.',
      el: 'Δυνατό, υδροδυναμικό σώμα, γκριζογάλανο ως λαδί στη ράχη, με κεχριμπαρένια ρίγα στο πλευρό. Σκούρα λοξή ταινία περνά από το μάτι προς το ραχιαίο. Βαθιά διχαλωτή ουρά.',
    },
    habitat: {
      en: 'Patrols capes, offshore reefs and wrecks where there is current. The young school under floating objects.',
      el: 'Περιπολεί σε κάβους, ανοιχτές ξέρες και ναυάγια με ρεύμα. Τα νεαρά κοπαδιάζουν κάτω από αντικείμενα που επιπλέουν.',
    },
    distinguishingMarks: {
      en: 'A dark band through the eye, an amber stripe and no bony plates near the tail.',
      el: 'Σκούρα ταινία στο μάτι, κεχριμπαρένια ρίγα και καθόλου οστέινες πλάκες κοντά στην ουρά.',
    },
  }),
  defineSpecies({
    id: 'lichia-amia',
    name: { en: 'Leerfish', el: 'Λίτσα' },
    nameLatin: 'Lichia amia',
    lengthWeight: { a: 0.0132, b: 2.94 },
    maxDepthM: 50,
    lookAlikeIds: ['seriola-dumerili'],
    idNotes: {
      en: 'Flat-sided, leathery silver body with a dark lateral line that curves in a deep S. Large mouth in a small, pointed head. The tall dorsal and anal fins have dark tips.',
      el: 'Πλακέ, ασημί σώμα με σκληρό δέρμα και σκούρα πλευρική γραμμή σε σχήμα S. Μεγάλο στόμα σε μικρό, μυτερό κεφάλι. Το ψηλό ραχιαίο και το εδρικό έχουν σκούρες μύτες.',
    },
    habitat: {
      en: 'Chases grey mullet near the surface, along beaches and headlands.',
      el: 'Κυνηγά κεφάλους κοντά στην επιφάνεια, σε παραλίες και κάβους.',
    },
    distinguishingMarks: {
      en: 'A wavy lateral line and tall, dark-tipped fins.',
      el: 'Κυματιστή πλευρική γραμμή και ψηλά πτερύγια με σκούρες μύτες.',
    },
  }),
  defineSpecies({
    id: 'pseudocaranx-dentex',
    name: { en: 'White trevally', el: 'Κοκάλι' },
    nameCypriot: 'Καραγκίδα',
    nameLatin: 'Pseudocaranx dentex',
    lengthWeight: { a: 0.0141, b: 2.96 },
    maxDepthM: 238,
    lookAlikeIds: ['caranx-crysos', 'seriola-dumerili'],
    idNotes: {
      en: 'Deep, silver body with a yellow stripe along the middle and a black spot on the gill cover. Long snout with thick lips. A row of bony plates leads to the yellowish tail.',
      el: 'Ψηλό, ασημί σώμα με κίτρινη ρίγα στη μέση και μαύρη βούλα στο βραγχιακό κάλυμμα. Μακρύ ρύγχος με χοντρά χείλη. Μια σειρά οστέινες πλάκες οδηγεί στην κιτρινωπή ουρά.',
    },
    habitat: {
      en: 'Small schools around reefs and wrecks, feeding on the sand nearby.',
      el: 'Μικρά κοπάδια γύρω από ξέρες και ναυάγια, που τρέφονται στη γειτονική άμμο.',
    },
    distinguishingMarks: {
      en: 'A yellow stripe, thick lips and bony plates near the tail.',
      el: 'Κίτρινη ρίγα, χοντρά χείλη και οστέινες πλάκες κοντά στην ουρά.',
    },
  }),
  defineSpecies({
    id: 'caranx-crysos',
    name: { en: 'Blue runner', el: 'Κοκάλι' },
    nameCypriot: 'Σούρος',
    nameLatin: 'Caranx crysos',
    lengthWeight: { a: 0.0174, b: 2.95 },
    maxDepthM: 100,
    lookAlikeIds: ['pseudocaranx-dentex', 'seriola-dumerili'],
    idNotes: {
      en: 'Blue-green back and silver to brassy sides, with a small black spot on the gill cover. Long, sickle-shaped pectoral fins and a long row of bony plates. The tail has dark tips.',
      el: 'Γαλαζοπράσινη ράχη και ασημί ως χρυσαφί πλευρά, με μικρή μαύρη βούλα στο βραγχιακό κάλυμμα. Μακριά δρεπανωτά θωρακικά και μακριά σειρά από οστέινες πλάκες. Η ουρά έχει σκούρες μύτες.',
    },
    habitat: {
      en: 'Fast schools close to shore, over reefs and around capes.',
      el: 'Γρήγορα κοπάδια κοντά στην ακτή, πάνω από ξέρες και γύρω από κάβους.',
    },
    distinguishingMarks: {
      en: 'Dark tail tips, a short snout and no yellow stripe.',
      el: 'Σκούρες μύτες στην ουρά, κοντό ρύγχος και καθόλου κίτρινη ρίγα.',
    },
  }),
  defineSpecies({
    id: 'sphyraena-viridensis',
    name: { en: 'Yellowmouth barracuda', el: 'Λούτσος' },
    nameCypriot: 'Σφύρνα',
    nameLatin: 'Sphyraena viridensis',
    lengthWeight: { a: 0.00724, b: 2.92 },
    maxDepthM: 100,
    lookAlikeIds: ['scomberomorus-commerson'],
    idNotes: {
      en: 'Very long, round, silver body with about twenty dark bars on the upper half. Pointed head with a jutting lower jaw and fang-like teeth. Two small dorsal fins stand far apart.',
      el: 'Πολύ μακρύ, κυλινδρικό, ασημί σώμα με περίπου είκοσι σκούρες ρίγες στο πάνω μισό. Μυτερό κεφάλι με προτεταμένο κάτω σαγόνι και σουβλερά δόντια. Δύο μικρά ραχιαία, μακριά το ένα από το άλλο.',
    },
    habitat: {
      en: 'Schools in mid-water off capes and reefs, and hunts in the shallows at dawn.',
      el: 'Κοπαδιάζει στα μεσόνερα σε κάβους και ξέρες, και κυνηγά στα ρηχά το χάραμα.',
    },
    distinguishingMarks: {
      en: 'A jutting lower jaw, two widely spaced dorsal fins and no finlets.',
      el: 'Προτεταμένο κάτω σαγόνι, δύο απομακρυσμένα ραχιαία και καθόλου μικρά πτερύγια πριν από την ουρά.',
    },
  }),
  defineSpecies({
    id: 'coryphaena-hippurus',
    name: { en: 'Common dolphinfish', el: 'Κυνηγός' },
    nameCypriot: 'Δακκαννομούττας',
    nameLatin: 'Coryphaena hippurus',
    searchAliases: ['Mahi-mahi'],
    dailyBagLimit: { count: 5, scope: 'person' },
    closedSeasons: [{ start: '01-01', end: '08-14' }],
    lengthWeight: { a: 0.0135, b: 2.88 },
    maxDepthM: 85,
    idNotes: {
      en: 'Long, blue-green and gold body sprinkled with blue spots. One dorsal fin runs from the head almost to the deeply forked tail. Adult males have a tall, square forehead.',
      el: 'Μακρύ, γαλαζοπράσινο και χρυσό σώμα με γαλάζιες βούλες. Ένα ενιαίο ραχιαίο εκτείνεται από το κεφάλι σχεδόν ως τη βαθιά διχαλωτή ουρά. Τα ενήλικα αρσενικά έχουν ψηλό, τετράγωνο μέτωπο.',
    },
    habitat: {
      en: 'At the surface in open water, under floating objects, from late summer through autumn.',
      el: 'Στην επιφάνεια, στα ανοιχτά, κάτω από αντικείμενα που επιπλέουν, από το τέλος του καλοκαιριού και όλο το φθινόπωρο.',
    },
    ruleNote: {
      en: "The season and the count come from an EU rule for 2026, which is renewed each year. It also caps a day's dolphinfish at 10 kg. The Cyprus daily weight limit applies as well.",
      el: 'Η περίοδος και ο αριθμός προέρχονται από κανονισμό της ΕΕ για το 2026, που ανανεώνεται κάθε χρόνο. Ορίζει επίσης έως 10 kg κυνηγών την ημέρα. Ισχύει παράλληλα και το ημερήσιο όριο βάρους της Κύπρου.',
    },
  }),
  defineSpecies({
    id: 'euthynnus-alletteratus',
    name: { en: 'Little tunny', el: 'Καρβούνι' },
    nameCypriot: 'Παλαμίδα',
    nameLatin: 'Euthynnus alletteratus',
    searchAliases: ['Little tuna'],
    lengthWeight: { a: 0.01, b: 3.05 },
    maxDepthM: 150,
    lookAlikeIds: ['sarda-sarda', 'thunnus-alalunga', 'thunnus-thynnus'],
    idNotes: {
      en: 'Small tuna with a maze of wavy dark lines on the rear half of its blue-green back. A few black spots lie below the short pectoral fin. The first dorsal fin is tall at the front.',
      el: 'Μικρός τόνος με λαβύρινθο από κυματιστές σκούρες γραμμές στο πίσω μισό της γαλαζοπράσινης ράχης. Λίγες μαύρες βούλες κάτω από το κοντό θωρακικό. Το πρώτο ραχιαίο είναι ψηλό μπροστά.',
    },
    habitat: {
      en: 'Coastal schools that chase small fish at the surface, often off capes.',
      el: 'Παράκτια κοπάδια που κυνηγούν μικρόψαρα στην επιφάνεια, συχνά έξω από κάβους.',
    },
    distinguishingMarks: {
      en: 'Wavy lines on the back and black spots below the pectoral fin.',
      el: 'Κυματιστές γραμμές στη ράχη και μαύρες βούλες κάτω από το θωρακικό.',
    },
  }),
  defineSpecies({
    id: 'sarda-sarda',
    name: { en: 'Atlantic bonito', el: 'Παλαμίδα' },
    nameLatin: 'Sarda sarda',
    lengthWeight: { a: 0.00813, b: 3.05 },
    maxDepthM: 200,
    lookAlikeIds: ['euthynnus-alletteratus', 'thunnus-alalunga', 'thunnus-thynnus'],
    idNotes: {
      en: 'Slim, steel-blue back crossed by straight, slanting dark stripes. Large mouth with sharp teeth. The first dorsal fin is long and low, and the pectoral fins are short.',
      el: 'Λεπτό σώμα με ατσαλογάλανη ράχη και ίσιες, λοξές σκούρες ρίγες. Μεγάλο στόμα με μυτερά δόντια. Το πρώτο ραχιαίο είναι μακρύ και χαμηλό και τα θωρακικά κοντά.',
    },
    habitat: {
      en: 'Migrating schools near the surface, which come close to capes after sardines.',
      el: 'Μεταναστευτικά κοπάδια κοντά στην επιφάνεια, που πλησιάζουν τους κάβους κυνηγώντας σαρδέλες.',
    },
    distinguishingMarks: {
      en: 'Straight, slanting stripes on the back and a large mouth.',
      el: 'Ίσιες, λοξές ρίγες στη ράχη και μεγάλο στόμα.',
    },
  }),
  defineSpecies({
    id: 'thunnus-alalunga',
    name: { en: 'Albacore', el: 'Μακρύπτερος τόνος' },
    nameCypriot: 'Τονάκι',
    nameLatin: 'Thunnus alalunga',
    searchAliases: ['Longfin tuna'],
    dailyBagLimit: { count: 3, scope: 'boat' },
    closedSeasons: [
      { start: '03-01', end: '03-31' },
      { start: '10-01', end: '11-30' },
    ],
    lengthWeight: { a: 0.0186, b: 2.99 },
    maxDepthM: 600,
    lookAlikeIds: ['euthynnus-alletteratus', 'sarda-sarda', 'thunnus-thynnus'],
    idNotes: {
      en: 'Tuna with very long pectoral fins that reach past the second dorsal fin. Plain dark blue back, a large eye, dark finlets and a thin white rear edge on the tail.',
      el: 'Τόνος με πολύ μακριά θωρακικά πτερύγια, που ξεπερνούν το δεύτερο ραχιαίο. Μονόχρωμη σκούρα μπλε ράχη, μεγάλο μάτι, σκούρα μικρά πτερύγια και λεπτή λευκή άκρη στην ουρά.',
    },
    habitat: {
      en: 'Open sea over deep water, mostly from late spring to summer.',
      el: 'Στην ανοιχτή θάλασσα, πάνω από βαθιά νερά, κυρίως από το τέλος της άνοιξης ως το καλοκαίρι.',
    },
    distinguishingMarks: {
      en: 'Very long pectoral fins and a white edge on the tail.',
      el: 'Πολύ μακριά θωρακικά πτερύγια και λευκή άκρη στην ουρά.',
    },
  }),
  defineSpecies({
    id: 'thunnus-thynnus',
    name: { en: 'Atlantic bluefin tuna', el: 'Ερυθρός τόνος' },
    nameCypriot: 'Τούνα',
    nameLatin: 'Thunnus thynnus',
    isProtected: true,
    maxDepthM: 985,
    lookAlikeIds: ['euthynnus-alletteratus', 'sarda-sarda', 'thunnus-alalunga'],
    idNotes: {
      en: 'Very stout tuna with a plain blue-black back and silver sides. Short pectoral fins, and yellow finlets edged in black. Young fish have pale bars and dots on the lower flanks and are easily taken for smaller tunas.',
      el: 'Πολύ γεροδεμένος τόνος με μονόχρωμη μαυρογάλανη ράχη και ασημί πλευρά. Κοντά θωρακικά και κίτρινα μικρά πτερύγια με μαύρη άκρη. Τα νεαρά έχουν ανοιχτές ρίγες και κουκκίδες χαμηλά στα πλευρά και συγχέονται εύκολα με μικρότερα τονοειδή.',
    },
    habitat: {
      en: 'Open sea. It passes Cyprus to spawn in late spring, and young fish come close to shore.',
      el: 'Στην ανοιχτή θάλασσα. Περνά από την Κύπρο για αναπαραγωγή στο τέλος της άνοιξης, και τα νεαρά πλησιάζουν την ακτή.',
    },
    distinguishingMarks: {
      en: 'Short pectoral fins, yellow finlets and a back without stripes or wavy lines.',
      el: 'Κοντά θωρακικά, κίτρινα μικρά πτερύγια και ράχη χωρίς ρίγες ή κυματιστές γραμμές.',
    },
    ruleNote: {
      en: 'Closed to all recreational fishing, at any size. If you cannot tell which tuna it is, do not shoot.',
      el: 'Απαγορεύεται σε κάθε ερασιτεχνική αλιεία, σε οποιοδήποτε μέγεθος. Αν δεν ξεχωρίζετε ποιο τονοειδές είναι, μη ρίξετε.',
    },
  }),
  defineSpecies({
    id: 'xiphias-gladius',
    name: { en: 'Swordfish', el: 'Ξιφίας' },
    nameLatin: 'Xiphias gladius',
    isProtected: true,
    maxDepthM: 2878,
    idNotes: {
      en: 'The upper jaw forms a long, flat sword. Dark, round body with a large eye, a tall curved dorsal fin and a crescent tail. No pelvic fins.',
      el: 'Το πάνω σαγόνι σχηματίζει μακρύ, πλατύ ξίφος. Σκούρο, κυλινδρικό σώμα με μεγάλο μάτι, ψηλό κυρτό ραχιαίο και ουρά σαν μισοφέγγαρο. Δεν έχει κοιλιακά πτερύγια.',
    },
    habitat: {
      en: 'Open sea, deep by day and near the surface at night.',
      el: 'Στην ανοιχτή θάλασσα, βαθιά την ημέρα και κοντά στην επιφάνεια τη νύχτα.',
    },
    ruleNote: {
      en: 'Closed to recreational fishing, at any size.',
      el: 'Απαγορεύεται στην ερασιτεχνική αλιεία, σε οποιοδήποτε μέγεθος.',
    },
  }),
];

import type { Species } from '../../../lib/species/species';
import { defineSpecies } from '../defineSpecies';

export const GROUPERS: readonly Species[] = [
  defineSpecies({
    id: 'epinephelus-marginatus',
    name: { en: 'Dusky grouper', el: 'Ροφός' },
    nameCypriot: 'Ορφός',
    nameLatin: 'Epinephelus marginatus',
    minSizeCm: 45,
    dailyBagLimit: { count: 1, scope: 'personOrBoat' },
    lengthWeight: { a: 0.0102, b: 3.07 },
    maxDepthM: 300,
    lookAlikeIds: ['epinephelus-aeneus', 'epinephelus-caninus', 'epinephelus-costae', 'mycteroperca-rubra'],
    idNotes: {
      en: 'Heavy, dark brown body with irregular pale blotches and a golden-yellow belly. Big mouth with a jutting lower jaw. The tail is rounded and has a thin white edge.',
      el: 'Βαρύ, σκούρο καφέ σώμα με ακανόνιστες ανοιχτόχρωμες κηλίδες και χρυσοκίτρινη κοιλιά. Μεγάλο στόμα, με το κάτω σαγόνι να προεξέχει. Η ουρά είναι στρογγυλή, με λεπτή λευκή άκρη.',
    },
    habitat: {
      en: 'Caves and boulder piles on rocky reefs. It keeps to the same shelter for years, and large fish live deeper than young ones.',
      el: 'Σπηλιές και κατρακύλια σε βραχώδεις βυθούς. Κρατά το ίδιο θαλάμι για χρόνια, και τα μεγάλα ψάρια ζουν βαθύτερα από τα νεαρά.',
    },
    distinguishingMarks: {
      en: 'Yellow belly, pale blotches and a rounded, white-edged tail.',
      el: 'Κίτρινη κοιλιά, ανοιχτές κηλίδες και στρογγυλή ουρά με λευκή άκρη.',
    },
  }),
  defineSpecies({
    id: 'epinephelus-aeneus',
    name: { en: 'White grouper', el: 'Σφυρίδα' },
    nameLatin: 'Epinephelus aeneus',
    minSizeCm: 45,
    lengthWeight: { a: 0.0112, b: 3.04 },
    maxDepthM: 200,
    lookAlikeIds: [
      'epinephelus-caninus',
      'epinephelus-costae',
      'epinephelus-marginatus',
      'mycteroperca-rubra',
    ],
    idNotes: {
      en: 'Long, grey-green to bronze body with faint slanting bars. Two or three pale blue-white lines run back and down across the cheek. Rounded tail.',
      el: 'Μακρόστενο σώμα, γκριζοπράσινο ως μπρούντζινο, με αχνές λοξές ζώνες. Δύο ή τρεις γαλαζόλευκες γραμμές κατεβαίνουν λοξά στο μάγουλο. Στρογγυλή ουρά.',
    },
    habitat: {
      en: 'Sand and mud near low rocks, wrecks and seagrass edges. It often lies on open bottom.',
      el: 'Άμμος και λάσπη κοντά σε χαμηλά βράχια, ναυάγια και άκρες ποσειδωνίας. Συχνά κάθεται σε ανοιχτό βυθό.',
    },
    distinguishingMarks: {
      en: 'Pale lines across the cheek, a slim grey-green body and a rounded tail.',
      el: 'Λευκές γραμμές στο μάγουλο, λεπτό γκριζοπράσινο σώμα και στρογγυλή ουρά.',
    },
  }),
  defineSpecies({
    id: 'epinephelus-costae',
    name: { en: 'Goldblotch grouper', el: 'Στήρα' },
    nameLatin: 'Epinephelus costae',
    minSizeCm: 45,
    lengthWeight: { a: 0.00813, b: 3.01 },
    maxDepthM: 200,
    lookAlikeIds: [
      'epinephelus-aeneus',
      'epinephelus-caninus',
      'epinephelus-marginatus',
      'mycteroperca-rubra',
    ],
    idNotes: {
      en: 'Slender brown grouper with a pointed head. Young fish have three to five dark lines along the back; large adults have a golden blotch high on the flank. The tail is straight or slightly concave.',
      el: 'Λεπτό καφέ σώμα με μυτερό κεφάλι. Τα νεαρά έχουν τρεις ως πέντε σκούρες γραμμές κατά μήκος της ράχης, ενώ τα μεγάλα μια χρυσή κηλίδα ψηλά στο πλευρό. Η ουρά είναι ίσια ή ελαφρά κοίλη.',
    },
    habitat: {
      en: 'Rock mixed with sand and seagrass. It hovers above the bottom, often in small groups.',
      el: 'Βράχια ανάμεσα σε άμμο και ποσειδωνία. Αιωρείται πάνω από τον βυθό, συχνά σε μικρές ομάδες.',
    },
    distinguishingMarks: {
      en: 'A golden blotch or straight dark lines on the back, and a straight or concave tail.',
      el: 'Χρυσή κηλίδα ή ίσιες σκούρες γραμμές στη ράχη, και ίσια ή κοίλη ουρά.',
    },
  }),
  defineSpecies({
    id: 'epinephelus-caninus',
    name: { en: 'Dogtooth grouper', el: 'Ασπρόβλαχος' },
    nameLatin: 'Epinephelus caninus',
    minSizeCm: 45,
    lengthWeight: { a: 0.0115, b: 3.04 },
    maxDepthM: 400,
    lookAlikeIds: [
      'epinephelus-aeneus',
      'epinephelus-costae',
      'epinephelus-marginatus',
      'mycteroperca-rubra',
    ],
    idNotes: {
      en: 'Massive, plain grey to violet-brown body. Two or three dark lines slant back from the eye and fade with age. Strong canine teeth, and a straight tail with a white edge.',
      el: 'Ογκώδες, μονόχρωμο σώμα, γκρίζο ως καστανό μοβ. Δύο ή τρεις σκούρες γραμμές ξεκινούν λοξά από το μάτι και σβήνουν με την ηλικία. Δυνατοί κυνόδοντες και ίσια ουρά με λευκή άκρη.',
    },
    habitat: {
      en: 'Deep sand and mud around isolated rocks and wrecks. Mostly young fish come within diving depth.',
      el: 'Βαθιά νερά με άμμο και λάσπη, γύρω από μονόπετρα και ναυάγια. Σε βάθη κατάδυσης ανεβαίνουν κυρίως τα νεαρά.',
    },
    distinguishingMarks: {
      en: 'Dark lines behind the eye, a plain grey body and a straight, white-edged tail.',
      el: 'Σκούρες γραμμές πίσω από το μάτι, μονόχρωμο γκρίζο σώμα και ίσια ουρά με λευκή άκρη.',
    },
  }),
  defineSpecies({
    id: 'mycteroperca-rubra',
    name: { en: 'Mottled grouper', el: 'Πίγκα' },
    nameCypriot: 'Πίγγα',
    nameLatin: 'Mycteroperca rubra',
    lengthWeight: { a: 0.0107, b: 3.01 },
    maxDepthM: 200,
    lookAlikeIds: [
      'epinephelus-aeneus',
      'epinephelus-caninus',
      'epinephelus-costae',
      'epinephelus-marginatus',
    ],
    idNotes: {
      en: 'Flat-sided, reddish-brown body with pale spots and wavy dark lines. Pointed head with a strongly jutting lower jaw and a dark streak above the upper jaw. Adults have a concave tail and a pointed anal fin.',
      el: 'Πλευρικά συμπιεσμένο, καστανοκόκκινο σώμα με ανοιχτές βούλες και κυματιστές σκούρες γραμμές. Μυτερό κεφάλι, κάτω σαγόνι που προεξέχει έντονα και σκούρα γραμμή πάνω από το στόμα. Τα ενήλικα έχουν κοίλη ουρά και μυτερό εδρικό πτερύγιο.',
    },
    habitat: {
      en: 'Rocky reefs and drop-offs. It swims well above the bottom and gathers in groups in spring.',
      el: 'Ξέρες και αποχές. Κολυμπά αρκετά πάνω από τον βυθό και κοπαδιάζει την άνοιξη.',
    },
    distinguishingMarks: {
      en: 'Wavy mottling on a flat-sided body, a very long lower jaw and a pointed anal fin.',
      el: 'Κυματιστά σχέδια σε συμπιεσμένο σώμα, πολύ μακρύ κάτω σαγόνι και μυτερό εδρικό πτερύγιο.',
    },
    ruleNote: {
      en: 'The grouper minimum does not name this species, but it is easily confused with those that it does name. If in doubt, apply their minimum.',
      el: 'Το ελάχιστο μέγεθος των ροφοειδών δεν κατονομάζει αυτό το είδος, όμως συγχέεται εύκολα με όσα κατονομάζει. Αν αμφιβάλλετε, τηρήστε το δικό τους ελάχιστο.',
    },
  }),
];

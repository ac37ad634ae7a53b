import type { Species } from '../../../lib/species/species';
import { defineSpecies } from '../defineSpecies';

export const SEABREAMS: readonly Species[] = [
  defineSpecies({
    id: 'diplodus-sargus',
    name: { en: 'White seabream', el: 'Σαργός' },
    nameCypriot: 'Σορκός',
    nameLatin: 'Diplodus sargus',
    minSizeCm: 23,
    lengthWeight: { a: 0.012, b: 3.04 },
    maxDepthM: 50,
    lookAlikeIds: [
      'diplodus-annularis',
      'diplodus-puntazzo',
      'diplodus-vulgaris',
      'lithognathus-mormyrus',
      'oblada-melanura',
      'spondyliosoma-cantharus',
    ],
    idNotes: {
      en: 'Deep, silver body with eight or nine thin vertical bars, alternately dark and faint. Black saddle in front of the tail, a black tail edge and dark pelvic fins. The bars fade in old fish.',
      el: 'Ψηλό, ασημί σώμα με οκτώ ή εννέα λεπτές κάθετες ρίγες, εναλλάξ σκούρες και αχνές. Μαύρη κηλίδα πριν από την ουρά, μαύρη άκρη ουράς και σκούρα κοιλιακά πτερύγια. Στα μεγάλα ψάρια οι ρίγες σβήνουν.',
    },
    habitat: {
      en: 'Rocky shores, from the white water down. It shelters in cracks and under slabs.',
      el: 'Βραχώδεις ακτές, από τον αφρό και κάτω. Κρύβεται σε χαράκια και κάτω από πλάκες.',
    },
    distinguishingMarks: {
      en: 'Thin vertical bars, a blunt snout and a black saddle that does not circle the tail base.',
      el: 'Λεπτές κάθετες ρίγες, κοντό ρύγχος και μαύρη κηλίδα που δεν κυκλώνει τη βάση της ουράς.',
    },
  }),
  defineSpecies({
    id: 'diplodus-vulgaris',
    name: { en: 'Common two-banded seabream', el: 'Καμπανάς' },
    nameCypriot: 'Χαρατζίδα',
    nameLatin: 'Diplodus vulgaris',
    minSizeCm: 18,
    lengthWeight: { a: 0.0123, b: 3.05 },
    maxDepthM: 160,
    lookAlikeIds: ['diplodus-annularis', 'diplodus-puntazzo', 'diplodus-sargus'],
    idNotes: {
      en: 'Silver body with two broad black bands, one behind the head and one in front of the tail. Fine golden lines run along the flanks.',
      el: 'Ασημί σώμα με δύο φαρδιές μαύρες ζώνες, μία πίσω από το κεφάλι και μία πριν από την ουρά. Λεπτές χρυσές γραμμές διατρέχουν τα πλευρά.',
    },
    habitat: {
      en: 'Schools over rock, and where rock meets sand or seagrass.',
      el: 'Σε κοπάδια πάνω από βράχια και εκεί που ο βράχος συναντά άμμο ή ποσειδωνία.',
    },
    distinguishingMarks: {
      en: 'Two broad black bands and no thin bars.',
      el: 'Δύο φαρδιές μαύρες ζώνες, χωρίς λεπτές κάθετες ρίγες.',
    },
  }),
  defineSpecies({
    id: 'diplodus-puntazzo',
    name: { en: 'Sharpsnout seabream', el: 'Μυτάκι' },
    nameCypriot: 'Ούγενα',
    nameLatin: 'Diplodus puntazzo',
    minSizeCm: 18,
    lengthWeight: { a: 0.0123, b: 3.03 },
    maxDepthM: 150,
    lookAlikeIds: ['diplodus-annularis', 'diplodus-sargus', 'diplodus-vulgaris'],
    idNotes: {
      en: 'Deep, silver body with a long, pointed snout and about a dozen thin bars, alternately dark and faint. A black band almost circles the tail base, and the tail has a black edge.',
      el: 'Ψηλό, ασημί σώμα με μακρύ, μυτερό ρύγχος και περίπου δώδεκα λεπτές ρίγες, εναλλάξ σκούρες και αχνές. Μαύρη ζώνη κυκλώνει σχεδόν τη βάση της ουράς, που έχει μαύρη άκρη.',
    },
    habitat: {
      en: 'Weedy rocks and walls, usually alone or in small groups. It rarely enters holes.',
      el: 'Βράχια και κοφτά με φύκια, συνήθως μόνο του ή σε μικρές ομάδες. Σπάνια βραχώνει.',
    },
    distinguishingMarks: {
      en: 'A pointed snout, thin bars and an almost complete ring at the tail base.',
      el: 'Μυτερό ρύγχος, λεπτές ρίγες και σχεδόν πλήρες δαχτυλίδι στη βάση της ουράς.',
    },
  }),
  defineSpecies({
    id: 'diplodus-annularis',
    name: { en: 'Annular seabream', el: 'Σπάρος' },
    nameLatin: 'Diplodus annularis',
    minSizeCm: 12,
    lengthWeight: { a: 0.012, b: 3.07 },
    maxDepthM: 90,
    lookAlikeIds: ['diplodus-puntazzo', 'diplodus-sargus', 'diplodus-vulgaris'],
    idNotes: {
      en: 'Small, silver seabream with a yellowish sheen and no bars. A black ring circles the tail base, and the pelvic fins are yellow.',
      el: 'Μικρό ασημί ψάρι με κιτρινωπή λάμψη, χωρίς ρίγες. Μαύρο δαχτυλίδι κυκλώνει τη βάση της ουράς και τα κοιλιακά πτερύγια είναι κίτρινα.',
    },
    habitat: {
      en: 'Seagrass meadows and sheltered, sandy shallows.',
      el: 'Λιβάδια ποσειδωνίας και απάνεμα αμμώδη ρηχά.',
    },
    distinguishingMarks: {
      en: 'Yellow pelvic fins, a ring at the tail base and no bars.',
      el: 'Κίτρινα κοιλιακά πτερύγια, δαχτυλίδι στη βάση της ουράς και καθόλου ρίγες.',
    },
  }),
  defineSpecies({
    id: 'sparus-aurata',
    name: { en: 'Gilthead seabream', el: 'Τσιπούρα' },
    nameLatin: 'Sparus aurata',
    minSizeCm: 20,
    lengthWeight: { a: 0.0126, b: 3.02 },
    maxDepthM: 150,
    lookAlikeIds: ['dentex-dentex', 'pagrus-pagrus'],
    idNotes: {
      en: 'Oval, silver-grey body with a steep forehead and a golden band between the eyes. A large black patch lies at the top of the gill cover, with a rusty mark below it.',
      el: 'Οβάλ, ασημόγκριζο σώμα με απότομο μέτωπο και χρυσή ταινία ανάμεσα στα μάτια. Μεγάλη μαύρη κηλίδα ψηλά στο βραγχιακό κάλυμμα, με κοκκινωπό σημάδι από κάτω.',
    },
    habitat: {
      en: 'Sand, seagrass and shallow reefs, where it crushes shellfish. Alone or in small groups.',
      el: 'Άμμος, ποσειδωνία και ρηχές ξέρες, όπου σπάει όστρακα. Μόνη ή σε μικρές ομάδες.',
    },
    distinguishingMarks: {
      en: 'A golden band between the eyes and a black patch on the gill cover.',
      el: 'Χρυσή ταινία ανάμεσα στα μάτια και μαύρη κηλίδα στο βραγχιακό κάλυμμα.',
    },
  }),
  defineSpecies({
    id: 'dentex-dentex',
    name: { en: 'Common dentex', el: 'Συναγρίδα' },
    nameLatin: 'Dentex dentex',
    dailyBagLimit: { count: 1, scope: 'personOrBoat' },
    lengthWeight: { a: 0.0115, b: 3.02 },
    maxDepthM: 200,
    lookAlikeIds: ['pagrus-pagrus', 'sparus-aurata'],
    idNotes: {
      en: 'Powerful, blue-grey to pinkish body with small dark and blue spots on the back. Large head with long canine teeth in both jaws. Forked tail.',
      el: 'Δυνατό σώμα, γκριζογάλανο ως ρόδινο, με μικρές σκούρες και γαλάζιες βούλες στη ράχη. Μεγάλο κεφάλι με μακριούς κυνόδοντες και στα δύο σαγόνια. Διχαλωτή ουρά.',
    },
    habitat: {
      en: 'Hunts over reefs, capes and seagrass edges. In summer it stays deep, near the cooler water.',
      el: 'Κυνηγά σε ξέρες, κάβους και άκρες ποσειδωνίας. Το καλοκαίρι μένει βαθιά, κοντά στο θερμοκλινές.',
    },
    distinguishingMarks: {
      en: 'Long canine teeth and a blue-grey, spotted back.',
      el: 'Μακριοί κυνόδοντες και γκριζογάλανη ράχη με βούλες.',
    },
  }),
  defineSpecies({
    id: 'pagrus-pagrus',
    name: { en: 'Red porgy', el: 'Φαγκρί' },
    nameLatin: 'Pagrus pagrus',
    minSizeCm: 18,
    lengthWeight: { a: 0.0135, b: 3.03 },
    maxDepthM: 250,
    lookAlikeIds: ['dentex-dentex', 'sparus-aurata'],
    idNotes: {
      en: 'Silvery-pink, oval body with a rounded, darker forehead. The tail is deep pink with white tips. Young fish have fine blue dots on the back.',
      el: 'Ασημορόδινο, οβάλ σώμα με στρογγυλό, πιο σκούρο μέτωπο. Η ουρά είναι βαθιά ρόδινη με λευκές μύτες. Τα νεαρά έχουν μικρές γαλάζιες κουκκίδες στη ράχη.',
    },
    habitat: {
      en: 'Deep rock, rubble and sand. Young fish come shallower, near seagrass.',
      el: 'Βαθιά βράχια, τραγάνες και άμμος. Τα νεαρά έρχονται πιο ρηχά, κοντά στην ποσειδωνία.',
    },
    distinguishingMarks: {
      en: 'A pink body and white tips on the tail.',
      el: 'Ρόδινο σώμα και λευκές μύτες στην ουρά.',
    },
  }),
  defineSpecies({
    id: 'lithognathus-mormyrus',
    name: { en: 'Striped seabream', el: 'Μουρμούρα' },
    nameCypriot: 'Μούρμουρος',
    nameLatin: 'Lithognathus mormyrus',
    minSizeCm: 20,
    isMinSizeUnconfirmed: true,
    lengthWeight: { a: 0.0123, b: 3.02 },
    maxDepthM: 150,
    lookAlikeIds: ['diplodus-sargus'],
    idNotes: {
      en: 'Long, pale silver body with about fourteen narrow brown vertical bars. Long, sloping snout with a low mouth. No spot at the tail base.',
      el: 'Μακρόστενο, ανοιχτό ασημί σώμα με περίπου δεκατέσσερις στενές καφέ κάθετες ρίγες. Μακρύ, κατηφορικό ρύγχος με χαμηλό στόμα. Χωρίς κηλίδα στη βάση της ουράς.',
    },
    habitat: {
      en: 'Shallow sand, where groups dig for worms and shells.',
      el: 'Ρηχοί αμμώδεις βυθοί, όπου σκάβει σε ομάδες για σκουλήκια και όστρακα.',
    },
    distinguishingMarks: {
      en: 'A long, barred body with no black mark at the tail base.',
      el: 'Μακρόστενο ριγωτό σώμα, χωρίς μαύρο σημάδι στη βάση της ουράς.',
    },
  }),
  defineSpecies({
    id: 'oblada-melanura',
    name: { en: 'Saddled seabream', el: 'Μελανούρι' },
    nameCypriot: 'Μελάνα',
    nameLatin: 'Oblada melanura',
    lengthWeight: { a: 0.0117, b: 3.02 },
    maxDepthM: 30,
    lookAlikeIds: ['diplodus-sargus'],
    idNotes: {
      en: 'Slim, silver-blue body with fine dark lines along it, a large eye and a small upturned mouth. The black spot at the tail base is ringed with white.',
      el: 'Λεπτό, ασημογάλανο σώμα με ψιλές σκούρες γραμμές, μεγάλο μάτι και μικρό στόμα στραμμένο προς τα πάνω. Η μαύρη κηλίδα στη βάση της ουράς έχει λευκό περίγραμμα.',
    },
    habitat: {
      en: 'Schools in mid-water and just below the surface, along rocky coasts.',
      el: 'Σε κοπάδια στα μεσόνερα και λίγο κάτω από την επιφάνεια, σε βραχώδεις ακτές.',
    },
    distinguishingMarks: {
      en: 'A white-ringed black spot at the tail base, and no bars.',
      el: 'Μαύρη κηλίδα με λευκό περίγραμμα στη βάση της ουράς, χωρίς κάθετες ρίγες.',
    },
  }),
  defineSpecies({
    id: 'sarpa-salpa',
    name: { en: 'Salema', el: 'Σάλπα' },
    nameCypriot: 'Σάρπα',
    nameLatin: 'Sarpa salpa',
    lengthWeight: { a: 0.0126, b: 3.03 },
    maxDepthM: 70,
    lookAlikeIds: ['siganus-luridus', 'siganus-rivulatus'],
    idNotes: {
      en: 'Oval, blue-grey body with ten or eleven golden stripes from head to tail. Yellow eye, small mouth and a small black spot at the base of the pectoral fin.',
      el: 'Οβάλ, γκριζογάλανο σώμα με δέκα ή έντεκα χρυσές ρίγες από το κεφάλι ως την ουρά. Κίτρινο μάτι, μικρό στόμα και μικρή μαύρη βούλα στη βάση του θωρακικού πτερυγίου.',
    },
    habitat: {
      en: 'Grazes in tight schools on shallow, weedy rocks and seagrass.',
      el: 'Βόσκει σε πυκνά κοπάδια, σε ρηχά βράχια με φύκια και στην ποσειδωνία.',
    },
    distinguishingMarks: {
      en: 'Straight, bright golden stripes and clearly visible scales.',
      el: 'Ίσιες, έντονες χρυσές ρίγες και ευδιάκριτα λέπια.',
    },
  }),
  defineSpecies({
    id: 'spondyliosoma-cantharus',
    name: { en: 'Black seabream', el: 'Σκαθάρι' },
    nameLatin: 'Spondyliosoma cantharus',
    lengthWeight: { a: 0.0126, b: 3.03 },
    maxDepthM: 300,
    lookAlikeIds: ['diplodus-sargus'],
    idNotes: {
      en: 'Deep, blue-grey body with broken golden lines along the flanks. Small head and mouth, with a slight dip above the eye. Breeding males turn almost black.',
      el: 'Ψηλό, γκριζογάλανο σώμα με διακεκομμένες χρυσές γραμμές στα πλευρά. Μικρό κεφάλι και στόμα, με ελαφρύ βαθούλωμα πάνω από το μάτι. Στην αναπαραγωγή τα αρσενικά γίνονται σχεδόν μαύρα.',
    },
    habitat: {
      en: 'Seagrass, rock and nearby sand, often in schools above the bottom.',
      el: 'Ποσειδωνία, βράχια και γειτονική άμμος, συχνά σε κοπάδια πάνω από τον βυθό.',
    },
    distinguishingMarks: {
      en: 'Broken golden lines and no black mark at the tail base.',
      el: 'Διακεκομμένες χρυσές γραμμές, χωρίς μαύρο σημάδι στη βάση της ουράς.',
    },
  }),
];

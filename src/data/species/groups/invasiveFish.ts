import type { Species } from '../../../lib/species/species';
import { defineSpecies } from '../defineSpecies';

export const INVASIVE_FISH: readonly Species[] = [
  defineSpecies({
    id: 'pterois-miles',
    name: { en: 'Lionfish', el: 'Λεοντόψαρο' },
    nameLatin: 'Pterois miles',
    isInvasive: true,
    dangers: ['venomous'],
    lengthWeight: { a: 0.0117, b: 3.01 },
    maxDepthM: 85,
    lookAlikeIds: ['scorpaena-scrofa'],
    idNotes: {
      en: 'Red-brown and white vertical stripes. Very long, banded dorsal spines and fan-like pectoral fins. The tail and rear fins are clear with dark spots, and there is often a tentacle above each eye.',
      el: 'Καστανοκόκκινες και λευκές κάθετες ρίγες. Πολύ μακριά ριγωτά ραχιαία αγκάθια και θωρακικά πτερύγια σαν βεντάλιες. Η ουρά και τα πίσω πτερύγια είναι διάφανα με σκούρες βούλες, και συχνά έχει μια κεραία πάνω από κάθε μάτι.',
    },
    habitat: {
      en: 'Overhangs, caves and wrecks all round the island, often in groups. It barely moves when approached.',
      el: 'Κάτω από βράχια, σε σπηλιές και ναυάγια σε όλο το νησί, συχνά σε ομάδες. Σχεδόν δεν κινείται όταν το πλησιάζετε.',
    },
    distinguishingMarks: {
      en: 'Bold stripes, very long spines and fan-like fins.',
      el: 'Έντονες ρίγες, πολύ μακριά αγκάθια και πτερύγια σαν βεντάλιες.',
    },
    dangerNote: {
      en: 'The dorsal, pelvic and anal spines inject a very painful venom, even after death. Carry it in a rigid container and cut the spines off with shears. The flesh holds no venom.',
      el: 'Τα αγκάθια της ράχης, της κοιλιάς και του εδρικού εγχέουν πολύ επώδυνο δηλητήριο, ακόμη και στο νεκρό ψάρι. Μεταφέρετέ το σε σκληρό δοχείο και κόψτε τα αγκάθια με ψαλίδι. Η σάρκα δεν έχει δηλητήριο.',
    },
  }),
  defineSpecies({
    id: 'lagocephalus-sceleratus',
    name: { en: 'Silver-cheeked toadfish', el: 'Λαγοκέφαλος' },
    nameLatin: 'Lagocephalus sceleratus',
    searchAliases: ['Pufferfish', 'Κουνελόψαρο'],
    isInvasive: true,
    dangers: ['poisonous', 'biting'],
    lengthWeight: { a: 0.0141, b: 2.84 },
    maxDepthM: 100,
    lookAlikeIds: ['torquigener-flavimaculosus'],
    idNotes: {
      en: 'Long pufferfish without scales. Grey-green back with black spots, a bright silver band along the side and a white belly. Silver patch in front of the eye, and four teeth fused into a beak.',
      el: 'Μακρόστενο ψάρι χωρίς λέπια, που φουσκώνει. Γκριζοπράσινη ράχη με μαύρες βούλες, λαμπερή ασημένια λωρίδα στο πλευρό και λευκή κοιλιά. Ασημένια κηλίδα μπροστά από το μάτι και τέσσερα δόντια ενωμένα σαν ράμφος.',
    },
    habitat: {
      en: 'Sand, seagrass and rock, from the beach to deep water. It follows divers who carry fish.',
      el: 'Άμμος, ποσειδωνία και βράχια, από την παραλία ως τα βαθιά. Ακολουθεί δύτες που κουβαλούν ψάρια.',
    },
    distinguishingMarks: {
      en: 'Black spots on the back and a silver band on the side. Grows large.',
      el: 'Μαύρες βούλες στη ράχη και ασημένια λωρίδα στο πλευρό. Γίνεται μεγάλος.',
    },
    dangerNote: {
      en: 'Any part can hold enough tetrodotoxin to kill. Cooking does not destroy it and there is no antidote. Its beak can also take off a finger, so keep your hands and your catch away from it.',
      el: 'Κάθε μέρος του μπορεί να έχει αρκετή τετροδοτοξίνη για να σκοτώσει. Το μαγείρεμα δεν την καταστρέφει και δεν υπάρχει αντίδοτο. Τα δόντια του κόβουν και δάχτυλο, γι’ αυτό κρατήστε μακριά τα χέρια και την ψαριά σας.',
    },
  }),
  defineSpecies({
    id: 'torquigener-flavimaculosus',
    name: { en: 'Yellow-spotted puffer', el: 'Νάνος λαγοκέφαλος' },
    nameCypriot: 'Μαππουρούι',
    nameLatin: 'Torquigener flavimaculosus',
    searchAliases: ['Pufferfish', 'Torquigener hypselogeneion'],
    isInvasive: true,
    dangers: ['poisonous'],
    lengthWeight: { a: 0.0295, b: 2.91 },
    maxDepthM: 57,
    lookAlikeIds: ['lagocephalus-sceleratus'],
    idNotes: {
      en: 'Hand-sized pufferfish. The brown back is covered in small pale spots, and a row of yellow spots divides it from the white belly. Brown vertical bars on the cheek.',
      el: 'Μικρό ψάρι που φουσκώνει, όσο μια παλάμη. Η καφέ ράχη είναι γεμάτη μικρές ανοιχτές βούλες και μια σειρά κίτρινες κηλίδες τη χωρίζει από τη λευκή κοιλιά. Καφέ κάθετες ρίγες στο μάγουλο.',
    },
    habitat: {
      en: 'Shallow sand near seagrass, where it buries itself. Often in groups.',
      el: 'Ρηχή άμμος κοντά σε ποσειδωνία, όπου και θάβεται. Συχνά σε ομάδες.',
    },
    distinguishingMarks: {
      en: 'Pale spots on a brown back, a row of yellow spots and a barred cheek. Stays small.',
      el: 'Ανοιχτές βούλες σε καφέ ράχη, σειρά από κίτρινες κηλίδες και ριγωτό μάγουλο. Μένει μικρός.',
    },
    dangerNote: {
      en: 'Small as it is, it can hold enough tetrodotoxin to kill. Cooking does not destroy it and there is no antidote. Do not give it to animals either.',
      el: 'Αν και μικρός, μπορεί να έχει αρκετή τετροδοτοξίνη για να σκοτώσει. Το μαγείρεμα δεν την καταστρέφει και δεν υπάρχει αντίδοτο. Μην τον δίνετε ούτε σε ζώα.',
    },
  }),
  defineSpecies({
    id: 'siganus-rivulatus',
    name: { en: 'Marbled rabbitfish', el: 'Αγριόσαλπα' },
    nameCypriot: 'Κουρκούνα άσπρη',
    nameLatin: 'Siganus rivulatus',
    searchAliases: ['Marbled spinefoot'],
    isInvasive: true,
    dangers: ['venomous'],
    lengthWeight: { a: 0.0126, b: 2.97 },
    maxDepthM: 30,
    lookAlikeIds: ['sarpa-salpa', 'siganus-luridus'],
    idNotes: {
      en: 'Oval, smooth-skinned body, olive-grey above and pale below, with fine wavy golden lines on the flanks. Small rabbit-like mouth, a long spiny dorsal fin and a forked tail.',
      el: 'Οβάλ σώμα με λείο δέρμα, γκριζολαδί πάνω και ανοιχτό κάτω, με ψιλές κυματιστές χρυσές γραμμές στα πλευρά. Μικρό στόμα σαν του κουνελιού, μακρύ αγκαθωτό ραχιαίο και διχαλωτή ουρά.',
    },
    habitat: {
      en: 'Grazes in large schools on shallow rocks and seagrass.',
      el: 'Βόσκει σε μεγάλα κοπάδια σε ρηχά βράχια και ποσειδωνίες.',
    },
    distinguishingMarks: {
      en: 'A forked tail, and faint wavy lines on pale, smooth skin.',
      el: 'Διχαλωτή ουρά και αχνές κυματιστές γραμμές σε ανοιχτό, λείο δέρμα.',
    },
    dangerNote: {
      en: 'The dorsal, pelvic and anal spines give a painful sting, even after death. Cut them off before you handle the fish.',
      el: 'Τα αγκάθια της ράχης, της κοιλιάς και του εδρικού προκαλούν επώδυνο τσίμπημα, ακόμη και στο νεκρό ψάρι. Κόψτε τα πριν το πιάσετε.',
    },
  }),
  defineSpecies({
    id: 'siganus-luridus',
    name: { en: 'Dusky rabbitfish', el: 'Γερμανός' },
    nameCypriot: 'Κουρκούνα μαύρη',
    nameLatin: 'Siganus luridus',
    searchAliases: ['Dusky spinefoot'],
    isInvasive: true,
    dangers: ['venomous'],
    lengthWeight: { a: 0.0129, b: 2.96 },
    maxDepthM: 40,
    lookAlikeIds: ['sarpa-salpa', 'siganus-rivulatus'],
    idNotes: {
      en: 'Oval, smooth-skinned body, dark brown to olive above and paler below, sometimes mottled. Blunt snout, yellowish pectoral fins and a long spiny dorsal fin. The tail has a straight edge.',
      el: 'Οβάλ σώμα με λείο δέρμα, σκούρο καφέ ως λαδί πάνω και πιο ανοιχτό κάτω, κάποτε με κηλίδες. Κοντό ρύγχος, κιτρινωπά θωρακικά και μακρύ αγκαθωτό ραχιαίο. Η ουρά τελειώνει ίσια.',
    },
    habitat: {
      en: 'Shallow, weedy rocks, alone or in small groups close to shelter.',
      el: 'Ρηχά βράχια με φύκια, μόνος ή σε μικρές ομάδες κοντά σε κρυψώνες.',
    },
    distinguishingMarks: {
      en: 'A straight-edged tail and a dark brown body without stripes.',
      el: 'Ίσια ουρά και σκούρο καφέ σώμα χωρίς ρίγες.',
    },
    dangerNote: {
      en: 'The dorsal, pelvic and anal spines give a painful sting, even after death. Cut them off before you handle the fish.',
      el: 'Τα αγκάθια της ράχης, της κοιλιάς και του εδρικού προκαλούν επώδυνο τσίμπημα, ακόμη και στο νεκρό ψάρι. Κόψτε τα πριν το πιάσετε.',
    },
  }),
  defineSpecies({
    id: 'fistularia-commersonii',
    name: { en: 'Bluespotted cornetfish', el: 'Τρομπέτα' },
    nameCypriot: 'Πιθκιαύλι',
    nameLatin: 'Fistularia commersonii',
    isInvasive: true,
    maxDepthM: 132,
    idNotes: {
      en: 'Extremely long, thin, olive-green body with blue spots and lines along the back. Tube-like snout, and a whip-like thread that trails from the middle of the tail.',
      el: 'Εξαιρετικά μακρύ και λεπτό λαδοπράσινο σώμα, με γαλάζιες βούλες και γραμμές στη ράχη. Σωληνωτό ρύγχος και ένα νήμα σαν μαστίγιο στη μέση της ουράς.',
    },
    habitat: {
      en: 'Drifts over shallow reefs, sand and seagrass, stalking small fish.',
      el: 'Αιωρείται πάνω από ρηχές ξέρες, άμμο και ποσειδωνία, παραμονεύοντας μικρόψαρα.',
    },
  }),
  defineSpecies({
    id: 'sargocentron-rubrum',
    name: { en: 'Redcoat squirrelfish', el: 'Ακανθόπερκα' },
    nameCypriot: 'Ρώσσος',
    nameLatin: 'Sargocentron rubrum',
    isInvasive: true,
    dangers: ['venomous'],
    lengthWeight: { a: 0.0174, b: 2.97 },
    maxDepthM: 84,
    idNotes: {
      en: 'Red and white stripes run from head to tail. Very large eye, rough scales and a red, white-tipped spiny dorsal fin. A long spine points back from the cheek.',
      el: 'Κόκκινες και λευκές ρίγες από το κεφάλι ως την ουρά. Πολύ μεγάλο μάτι, τραχιά λέπια και κόκκινο αγκαθωτό ραχιαίο με λευκές μύτες. Ένα μακρύ αγκάθι στο μάγουλο δείχνει προς τα πίσω.',
    },
    habitat: {
      en: 'Groups hide in caves and cracks by day and feed at night.',
      el: 'Την ημέρα κρύβεται σε ομάδες μέσα σε σπηλιές και σχισμές, και τρέφεται τη νύχτα.',
    },
    dangerNote: {
      en: 'The cheek spine is venomous, and the scales and gill covers cut. Handle it with gloves.',
      el: 'Το αγκάθι στο μάγουλο έχει δηλητήριο, ενώ τα λέπια και τα βραγχιακά καλύμματα κόβουν. Πιάνετέ το με γάντια.',
    },
  }),
  defineSpecies({
    id: 'parupeneus-forsskali',
    name: { en: 'Red Sea goatfish', el: 'Μπαρμπούνι Ερυθράς' },
    nameCypriot: 'Πετρομπάρμπουνο',
    nameLatin: 'Parupeneus forsskali',
    isInvasive: true,
    lengthWeight: { a: 0.00933, b: 3.1 },
    maxDepthM: 45,
    lookAlikeIds: ['mullus-surmuletus'],
    idNotes: {
      en: 'Pale goatfish with a black stripe from the snout, through the eye, to below the second dorsal fin. A black spot lies on the yellow tail base. Yellow tail and two chin barbels.',
      el: 'Ανοιχτόχρωμο μπαρμπούνι με μαύρη ρίγα από το ρύγχος, μέσα από το μάτι, ως κάτω από το δεύτερο ραχιαίο. Μαύρη βούλα στην κίτρινη βάση της ουράς. Κίτρινη ουρά και δύο μουστάκια.',
    },
    habitat: {
      en: 'Shallow sand among rocks, often followed by other fish as it digs.',
      el: 'Ρηχή άμμος ανάμεσα σε βράχια. Καθώς σκάβει, συχνά το ακολουθούν άλλα ψάρια.',
    },
    distinguishingMarks: {
      en: 'A black stripe, a black spot near the tail and a yellow tail.',
      el: 'Μαύρη ρίγα, μαύρη βούλα κοντά στην ουρά και κίτρινη ουρά.',
    },
  }),
  defineSpecies({
    id: 'scomberomorus-commerson',
    name: { en: 'Narrow-barred Spanish mackerel', el: 'Μάκερελ' },
    nameLatin: 'Scomberomorus commerson',
    isInvasive: true,
    lengthWeight: { a: 0.00676, b: 3 },
    maxDepthM: 70,
    lookAlikeIds: ['sphyraena-viridensis'],
    idNotes: {
      en: 'Long, silver body with many narrow, wavy vertical bars. Pointed snout with sharp triangular teeth. Rows of finlets lead to a crescent tail, and the lateral line dips sharply below the second dorsal fin.',
      el: 'Μακρύ, ασημί σώμα με πολλές στενές, κυματιστές κάθετες ρίγες. Μυτερό ρύγχος με κοφτερά τριγωνικά δόντια. Σειρές από μικρά πτερύγια οδηγούν σε ουρά σαν μισοφέγγαρο, και η πλευρική γραμμή πέφτει απότομα κάτω από το δεύτερο ραχιαίο.',
    },
    habitat: {
      en: 'Open water along drop-offs and capes, following schools of small fish.',
      el: 'Ανοιχτά νερά σε αποχές και κάβους, όπου ακολουθεί κοπάδια από μικρόψαρα.',
    },
    distinguishingMarks: {
      en: 'Finlets before a crescent tail, and wavy bars that reach the belly.',
      el: 'Μικρά πτερύγια πριν από ουρά σαν μισοφέγγαρο, και κυματιστές ρίγες ως την κοιλιά.',
    },
  }),
  defineSpecies({
    id: 'plotosus-lineatus',
    name: { en: 'Striped eel catfish', el: 'Ριγωτό γατόψαρο' },
    nameLatin: 'Plotosus lineatus',
    isInvasive: true,
    dangers: ['venomous'],
    lengthWeight: { a: 0.00708, b: 3.1 },
    maxDepthM: 60,
    idNotes: {
      en: 'Eel-like brown body with two thin white stripes along each side. Four pairs of barbels surround the mouth. The rear fins join into one pointed tail.',
      el: 'Καφέ σώμα σαν χέλι, με δύο λεπτές λευκές ρίγες σε κάθε πλευρό. Τέσσερα ζευγάρια μουστάκια γύρω από το στόμα. Τα πίσω πτερύγια ενώνονται σε μία μυτερή ουρά.',
    },
    habitat: {
      en: 'Sand and reef edges. The young swarm in dense balls and adults hide under ledges. Still rare in Cyprus.',
      el: 'Άμμος και άκρες από ξέρες. Τα νεαρά σχηματίζουν πυκνές μπάλες και τα ενήλικα κρύβονται κάτω από βράχια. Σπάνιο ακόμη στην Κύπρο.',
    },
    dangerNote: {
      en: 'Saw-edged spines in the dorsal and pectoral fins carry a strong venom. A sting can be serious and needs a doctor. Do not touch it, alive or dead.',
      el: 'Πριονωτά αγκάθια στο ραχιαίο και στα θωρακικά πτερύγια έχουν ισχυρό δηλητήριο. Το τσίμπημα μπορεί να είναι σοβαρό και θέλει γιατρό. Μην το αγγίζετε, ζωντανό ή νεκρό.',
    },
  }),
];

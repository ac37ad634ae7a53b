import type { Species } from '../../../lib/species/species';
import { defineSpecies } from '../defineSpecies';

const TURTLE_RULE_NOTE = {
  en: 'Do not touch, chase or feed it. Report an injured or entangled turtle to the fisheries department.',
  el: 'Μην την αγγίζετε, μην την κυνηγάτε και μην την ταΐζετε. Αναφέρετε τραυματισμένη ή μπλεγμένη χελώνα στο Τμήμα Αλιείας.',
};

export const OTHER_VERTEBRATES: readonly Species[] = [
  defineSpecies({
    id: 'hippocampus-guttulatus',
    name: { en: 'Long-snouted seahorse', el: 'Ιππόκαμπος' },
    nameLatin: 'Hippocampus guttulatus',
    isProtected: true,
    maxDepthM: 20,
    idNotes: {
      en: 'Upright body in bony rings, with a curled, grasping tail and a long snout. Yellow-green to brown with fine white dots, and usually a mane of fleshy threads.',
      el: 'Όρθιο σώμα με οστέινους δακτυλίους, κουλουριασμένη ουρά και μακρύ ρύγχος. Κιτρινοπράσινος ως καφέ, με ψιλές λευκές κουκκίδες και συνήθως μια χαίτη από σαρκώδη νήματα.',
    },
    habitat: {
      en: 'Holds on to seagrass and algae in sheltered shallows.',
      el: 'Κρατιέται από ποσειδωνίες και φύκια σε απάνεμα ρηχά.',
    },
  }),
  defineSpecies({
    id: 'caretta-caretta',
    name: { en: 'Loggerhead turtle', el: 'Χελώνα καρέτα' },
    nameLatin: 'Caretta caretta',
    searchAliases: ['Sea turtle'],
    isProtected: true,
    maxDepthM: 200,
    lookAlikeIds: ['chelonia-mydas'],
    idNotes: {
      en: 'Large head with a heavy beak. Red-brown, heart-shaped shell with five plates down each side, often carrying barnacles. Yellowish underside.',
      el: 'Μεγάλο κεφάλι με δυνατό ράμφος. Καστανοκόκκινο καβούκι σε σχήμα καρδιάς, με πέντε πλάκες σε κάθε πλευρά και συχνά με κολλημένα όστρακα. Κιτρινωπή από κάτω.',
    },
    habitat: {
      en: 'Along the whole coast. It nests in summer, above all in Chrysochou Bay and at Lara.',
      el: 'Σε όλη την ακτή. Γεννά το καλοκαίρι, κυρίως στον κόλπο Χρυσοχούς και στη Λάρα.',
    },
    distinguishingMarks: {
      en: 'A big head and a red-brown shell with five plates a side.',
      el: 'Μεγάλο κεφάλι και καστανοκόκκινο καβούκι με πέντε πλάκες ανά πλευρά.',
    },
    ruleNote: TURTLE_RULE_NOTE,
  }),
  defineSpecies({
    id: 'chelonia-mydas',
    name: { en: 'Green turtle', el: 'Πράσινη χελώνα' },
    nameLatin: 'Chelonia mydas',
    searchAliases: ['Sea turtle'],
    isProtected: true,
    maxDepthM: 200,
    lookAlikeIds: ['caretta-caretta'],
    idNotes: {
      en: 'Small, rounded head with a single pair of scales between the eyes. Smooth, oval, olive-brown shell with radiating streaks and four plates down each side.',
      el: 'Μικρό, στρογγυλό κεφάλι με ένα μόνο ζευγάρι φολίδες ανάμεσα στα μάτια. Λείο, οβάλ, λαδοκάστανο καβούκι με ακτινωτά σχέδια και τέσσερις πλάκες σε κάθε πλευρά.',
    },
    habitat: {
      en: 'Grazes on seagrass in shallow bays. It nests in summer at Lara and on the Karpasia peninsula.',
      el: 'Βόσκει σε θαλάσσια λιβάδια σε ρηχούς κόλπους. Γεννά το καλοκαίρι στη Λάρα και στη χερσόνησο της Καρπασίας.',
    },
    distinguishingMarks: {
      en: 'A small head and a smooth olive shell with four plates a side.',
      el: 'Μικρό κεφάλι και λείο λαδί καβούκι με τέσσερις πλάκες ανά πλευρά.',
    },
    ruleNote: TURTLE_RULE_NOTE,
  }),
  defineSpecies({
    id: 'monachus-monachus',
    name: { en: 'Mediterranean monk seal', el: 'Μεσογειακή φώκια' },
    nameLatin: 'Monachus monachus',
    isProtected: true,
    idNotes: {
      en: 'Large seal, brown to grey with a paler belly; old males are black with a white belly patch. Rounded head with long whiskers and no ear flaps. Short front flippers.',
      el: 'Μεγάλη φώκια, καφέ ως γκρίζα με πιο ανοιχτή κοιλιά. Τα ώριμα αρσενικά είναι μαύρα με λευκή κηλίδα στην κοιλιά. Στρογγυλό κεφάλι με μακριά μουστάκια, χωρίς εξωτερικά αυτιά. Κοντά μπροστινά πτερύγια.',
    },
    habitat: {
      en: 'Quiet, rocky coasts with sea caves, where it rests and gives birth. Only a small number live around Cyprus.',
      el: 'Ήσυχες βραχώδεις ακτές με θαλασσινές σπηλιές, όπου ξεκουράζεται και γεννά. Γύρω από την Κύπρο ζουν ελάχιστες.',
    },
    ruleNote: {
      en: 'Keep your distance and never enter a cave that a seal is using. If one comes for your catch, let it have the fish.',
      el: 'Κρατήστε απόσταση και μην μπαίνετε ποτέ σε σπηλιά που χρησιμοποιεί φώκια. Αν πλησιάσει για την ψαριά σας, αφήστε της τα ψάρια.',
    },
  }),
];

import type { Species } from '../../../lib/species/species';
import { defineSpecies } from '../defineSpecies';

const SHARK_AND_RAY_BAN = {
  en: 'Every shark and ray is banned for recreational fishers, whatever its species or size.',
  el: 'Όλοι οι καρχαρίες και τα σαλάχια απαγορεύονται στους ερασιτέχνες, ανεξάρτητα από είδος ή μέγεθος.',
};

export const SHARKS_AND_RAYS: readonly Species[] = [
  defineSpecies({
    id: 'dasyatis-pastinaca',
    name: { en: 'Common stingray', el: 'Τρυγόνα' },
    nameCypriot: 'Βατί',
    nameLatin: 'Dasyatis pastinaca',
    searchAliases: ['Σαλάχι'],
    isProtected: true,
    dangers: ['venomous'],
    maxDepthM: 200,
    lookAlikeIds: ['torpedo-marmorata'],
    idNotes: {
      en: 'Smooth, diamond-shaped disc, plain grey to olive-brown, with a short pointed snout. The whip-like tail has no dorsal fins and carries a saw-edged barb.',
      el: 'Λείος, ρομβοειδής δίσκος, μονόχρωμος γκρίζος ως λαδοκάστανος, με κοντό μυτερό ρύγχος. Η ουρά είναι σαν μαστίγιο, χωρίς ραχιαία πτερύγια, και έχει πριονωτό κεντρί.',
    },
    habitat: {
      en: 'Sand and mud near reefs, often half buried. It gathers in the shallows in spring.',
      el: 'Άμμος και λάσπη κοντά σε ξέρες, συχνά μισοθαμμένη. Την άνοιξη μαζεύεται στα ρηχά.',
    },
    distinguishingMarks: {
      en: 'A plain, diamond-shaped disc and a thin tail with a barb.',
      el: 'Μονόχρωμος ρομβοειδής δίσκος και λεπτή ουρά με κεντρί.',
    },
    dangerNote: {
      en: 'The tail lashes upward and drives in a venomous barb. Never swim low over it. Every wound needs a doctor, and one to the chest, belly or neck is an emergency.',
      el: 'Η ουρά τινάζεται προς τα πάνω και καρφώνει δηλητηριώδες κεντρί. Μην περνάτε χαμηλά από πάνω της. Κάθε πληγή θέλει γιατρό, και πληγή σε στήθος, κοιλιά ή λαιμό είναι επείγον περιστατικό.',
    },
    ruleNote: SHARK_AND_RAY_BAN,
  }),
  defineSpecies({
    id: 'torpedo-marmorata',
    name: { en: 'Marbled electric ray', el: 'Μουδιάστρα' },
    nameLatin: 'Torpedo marmorata',
    searchAliases: ['Σαλάχι'],
    isProtected: true,
    dangers: ['electric'],
    maxDepthM: 370,
    lookAlikeIds: ['dasyatis-pastinaca'],
    idNotes: {
      en: 'Thick, round, soft disc marbled in brown and cream. The short, stout tail has two dorsal fins and a paddle-shaped tail fin. No barb.',
      el: 'Παχύς, στρογγυλός, μαλακός δίσκος με καφέ και κρεμ μαρμάρινα σχέδια. Η κοντή, χοντρή ουρά έχει δύο ραχιαία πτερύγια και τελειώνει σαν κουπί. Δεν έχει κεντρί.',
    },
    habitat: {
      en: 'Buried by day in sand or mud, beside rocks and seagrass.',
      el: 'Την ημέρα θάβεται σε άμμο ή λάσπη, δίπλα σε βράχια και ποσειδωνία.',
    },
    distinguishingMarks: {
      en: 'A round, marbled disc and a thick tail with fins.',
      el: 'Στρογγυλός δίσκος με μαρμάρινα σχέδια και χοντρή ουρά με πτερύγια.',
    },
    dangerNote: {
      en: 'Gives a strong electric shock when touched, also through a metal shaft. A shock can stun you underwater: end the dive, and get help for chest pain or faintness.',
      el: 'Δίνει ισχυρή ηλεκτρική εκκένωση όταν την αγγίξετε, ακόμη και μέσω μεταλλικής βέργας. Μπορεί να σας ζαλίσει μέσα στο νερό: σταματήστε τις βουτιές και ζητήστε βοήθεια αν έχετε πόνο στο στήθος ή τάση λιποθυμίας.',
    },
    ruleNote: SHARK_AND_RAY_BAN,
  }),
  defineSpecies({
    id: 'glaucostegus-cemiculus',
    name: { en: 'Blackchin guitarfish', el: 'Ρινόβατος' },
    nameCypriot: 'Βιόλα',
    nameLatin: 'Glaucostegus cemiculus',
    searchAliases: ['Σαλάχι'],
    isProtected: true,
    maxDepthM: 100,
    lookAlikeIds: ['squatina-squatina'],
    idNotes: {
      en: 'Flat, wedge-shaped head on a shark-like body with two tall dorsal fins. Plain sandy brown, with a row of small thorns down the back. The long, pale snout has a black blotch under its tip that fades with age.',
      el: 'Επίπεδο, σφηνοειδές κεφάλι σε σώμα σαν καρχαρία, με δύο ψηλά ραχιαία. Μονόχρωμος στο χρώμα της άμμου, με μια σειρά μικρά αγκάθια στη ράχη. Το μακρύ, ανοιχτόχρωμο ρύγχος έχει από κάτω μαύρη κηλίδα, που σβήνει με την ηλικία.',
    },
    habitat: {
      en: 'Sand and mud. The young lie in very shallow water off beaches.',
      el: 'Άμμος και λάσπη. Τα νεαρά κάθονται σε πολύ ρηχά νερά, σε παραλίες.',
    },
    distinguishingMarks: {
      en: 'A long, pointed snout with the mouth underneath.',
      el: 'Μακρύ, μυτερό ρύγχος με το στόμα από κάτω.',
    },
    ruleNote: SHARK_AND_RAY_BAN,
  }),
  defineSpecies({
    id: 'squatina-squatina',
    name: { en: 'Angel shark', el: 'Αγγελοκαρχαρίας' },
    nameLatin: 'Squatina squatina',
    searchAliases: ['Angelshark'],
    isProtected: true,
    dangers: ['biting'],
    maxDepthM: 150,
    lookAlikeIds: ['glaucostegus-cemiculus'],
    idNotes: {
      en: 'Flat shark with broad, wing-like fins that a notch separates from the rounded head. The wide mouth is at the front. Sandy grey-brown with fine specks, and two small dorsal fins far back on the tail.',
      el: 'Επίπεδος καρχαρίας με φαρδιά πτερύγια σαν φτερά, που χωρίζονται με εγκοπή από το στρογγυλό κεφάλι. Το πλατύ στόμα είναι μπροστά. Γκριζοκάστανος με ψιλά στίγματα και δύο μικρά ραχιαία πίσω στην ουρά.',
    },
    habitat: {
      en: 'Lies buried in sand near reefs, waiting for prey. Now very rare.',
      el: 'Παραμονεύει θαμμένος στην άμμο κοντά σε ξέρες. Πλέον πολύ σπάνιος.',
    },
    distinguishingMarks: {
      en: 'A blunt, rounded head with the mouth at the front.',
      el: 'Κοντό, στρογγυλό κεφάλι με το στόμα μπροστά.',
    },
    dangerNote: {
      en: 'It lies still until it is touched, then bites very fast. Keep away from its head.',
      el: 'Μένει ακίνητος ώσπου να τον αγγίξετε, και τότε δαγκώνει αστραπιαία. Μείνετε μακριά από το κεφάλι του.',
    },
    ruleNote: SHARK_AND_RAY_BAN,
  }),
  defineSpecies({
    id: 'mobula-mobular',
    name: { en: 'Giant devil ray', el: 'Διαβολόψαρο' },
    nameLatin: 'Mobula mobular',
    searchAliases: ['Σαλάχι'],
    isProtected: true,
    idNotes: {
      en: 'Huge ray with pointed wings and two horn-like fins on the head. Blue-black above, with a darker collar behind the head, and white below. Long, thin tail.',
      el: 'Τεράστιο σαλάχι με μυτερά φτερά και δύο πτερύγια σαν κέρατα στο κεφάλι. Μαυρογάλανο από πάνω, με πιο σκούρο κολάρο πίσω από το κεφάλι, και λευκό από κάτω. Μακριά, λεπτή ουρά.',
    },
    habitat: {
      en: 'Open water, filtering plankton near the surface. Groups cross the eastern Mediterranean in late winter.',
      el: 'Ανοιχτά νερά, όπου φιλτράρει πλαγκτόν κοντά στην επιφάνεια. Ομάδες διασχίζουν την ανατολική Μεσόγειο στο τέλος του χειμώνα.',
    },
    ruleNote: SHARK_AND_RAY_BAN,
  }),
];

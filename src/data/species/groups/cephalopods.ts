import type { Species } from '../../../lib/species/species';
import { defineSpecies } from '../defineSpecies';

export const CEPHALOPODS: readonly Species[] = [
  defineSpecies({
    id: 'octopus-vulgaris',
    name: { en: 'Common octopus', el: 'Χταπόδι' },
    nameCypriot: 'Οκταπόδι',
    nameLatin: 'Octopus vulgaris',
    hasRestrictedDays: true,
    maxDepthM: 347,
    idNotes: {
      en: 'Eight thick arms, each with two rows of suckers, and a bag-shaped body without fins. The warty skin changes in an instant from grey to mottled red-brown.',
      el: 'Οκτώ χοντρά πλοκάμια με δύο σειρές βεντούζες το καθένα και σώμα σαν σάκος, χωρίς πτερύγια. Το τραχύ δέρμα αλλάζει στη στιγμή από γκρίζο σε καστανοκόκκινο με κηλίδες.',
    },
    habitat: {
      en: 'Dens in rock, or under stones on sand. Empty shells and pebbles mark the entrance.',
      el: 'Θαλάμια σε βράχια ή κάτω από πέτρες στην άμμο. Άδεια όστρακα και βότσαλα προδίδουν την είσοδο.',
    },
    ruleNote: {
      en: 'Octopus jigs, and octopus aboard a boat, are allowed only in daylight on Mondays, Wednesdays, weekends and public holidays. This restriction is lifted in July and August.',
      el: 'Οι χταποδιέρες και το χταπόδι πάνω σε σκάφος επιτρέπονται μόνο με το φως της ημέρας, Δευτέρα, Τετάρτη, Σαββατοκύριακα και αργίες. Ο περιορισμός δεν ισχύει τον Ιούλιο και τον Αύγουστο.',
    },
  }),
  defineSpecies({
    id: 'sepia-officinalis',
    name: { en: 'Common cuttlefish', el: 'Σουπιά' },
    nameLatin: 'Sepia officinalis',
    lengthMeasure: 'mantle',
    lengthWeight: { a: 0.2204, b: 2.773 },
    maxDepthM: 242,
    lookAlikeIds: ['sepioteuthis-lessoniana'],
    idNotes: {
      en: 'Broad, flattened body with a narrow fin all round it and a hard cuttlebone inside. Brown zebra stripes or mottling on the back, short arms and a W-shaped pupil.',
      el: 'Πλατύ, πεπλατυσμένο σώμα με στενό πτερύγιο ολόγυρα και σκληρό κόκαλο μέσα. Καφέ ρίγες ζέβρας ή κηλίδες στη ράχη, κοντά πλοκάμια και κόρη ματιού σε σχήμα W.',
    },
    habitat: {
      en: 'Sand and seagrass, often half buried. It comes shallow to breed in late winter and spring.',
      el: 'Άμμος και ποσειδωνία, συχνά μισοθαμμένη. Έρχεται στα ρηχά για αναπαραγωγή στο τέλος του χειμώνα και την άνοιξη.',
    },
    distinguishingMarks: {
      en: 'A hard cuttlebone, a narrow fin and zebra stripes.',
      el: 'Σκληρό κόκαλο, στενό πτερύγιο και ρίγες ζέβρας.',
    },
  }),
  defineSpecies({
    id: 'loligo-vulgaris',
    name: { en: 'European squid', el: 'Καλαμάρι' },
    nameLatin: 'Loligo vulgaris',
    lengthMeasure: 'mantle',
    lengthWeight: { a: 0.1088, b: 2.539 },
    maxDepthM: 500,
    lookAlikeIds: ['sepioteuthis-lessoniana'],
    idNotes: {
      en: 'Slender, translucent body with red-brown specks. Two fins form a diamond on the rear two-thirds. Eight arms and two longer tentacles.',
      el: 'Λεπτό, ημιδιάφανο σώμα με καστανοκόκκινα στίγματα. Δύο πτερύγια σχηματίζουν ρόμβο στα πίσω δύο τρίτα. Οκτώ κοντά πλοκάμια και δύο μακρύτερα.',
    },
    habitat: {
      en: 'Mid-water over sand and seagrass. It comes inshore in the cooler months.',
      el: 'Στα μεσόνερα, πάνω από άμμο και ποσειδωνία. Πλησιάζει την ακτή τους ψυχρότερους μήνες.',
    },
    distinguishingMarks: {
      en: 'Diamond-shaped fins that stop well short of the head.',
      el: 'Ρομβοειδή πτερύγια που σταματούν αρκετά πριν από το κεφάλι.',
    },
  }),
  defineSpecies({
    id: 'sepioteuthis-lessoniana',
    name: { en: 'Bigfin reef squid', el: 'Σουπιοκαλάμαρο' },
    nameLatin: 'Sepioteuthis lessoniana',
    lengthMeasure: 'mantle',
    isInvasive: true,
    lengthWeight: { a: 0.1504, b: 2.7 },
    maxDepthM: 100,
    lookAlikeIds: ['loligo-vulgaris', 'sepia-officinalis'],
    idNotes: {
      en: 'Squid with broad fins along almost its whole body, which give it an oval outline. Translucent, with brown specks and pale cross-streaks. The large eyes have a green shine above them.',
      el: 'Καλαμάρι με φαρδιά πτερύγια σχεδόν σε όλο το μήκος του σώματος, που του δίνουν οβάλ σχήμα. Ημιδιάφανο, με καφέ στίγματα και ανοιχτές εγκάρσιες γραμμές. Πράσινη λάμψη πάνω από τα μεγάλα μάτια.',
    },
    habitat: {
      en: 'Small groups hover in a line over shallow reefs and seagrass.',
      el: 'Μικρές ομάδες αιωρούνται στη σειρά πάνω από ρηχές ξέρες και ποσειδωνίες.',
    },
    distinguishingMarks: {
      en: 'Broad fins along the whole body, and no hard cuttlebone.',
      el: 'Φαρδιά πτερύγια σε όλο το σώμα, χωρίς σκληρό κόκαλο.',
    },
  }),
];

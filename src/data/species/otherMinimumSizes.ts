import type { LocalizedText } from '../../lib/text/localizedText';

/** Fish with a minimum total length in the licence terms, but no entry in the guide. */
export const OTHER_MINIMUM_SIZES: readonly { name: LocalizedText; minSizeCm: number }[] = [
  {
    name: { en: 'Wreckfish, other Epinephelus groupers', el: 'Βλάχος, άλλα είδη Epinephelus' },
    minSizeCm: 45,
  },
  { name: { en: 'Blackspot seabream', el: 'Κεφαλάς (πελαγίσιο λυθρίνι)' }, minSizeCm: 33 },
  { name: { en: 'Anglerfish', el: 'Πεσκανδρίτσα' }, minSizeCm: 30 },
  { name: { en: 'Hake, sole', el: 'Μπακαλιάρος, γλώσσα' }, minSizeCm: 20 },
  { name: { en: 'Mackerels', el: 'Σκουμπρί, κολιός' }, minSizeCm: 18 },
  { name: { en: 'Axillary seabream', el: 'Μουσμούλι' }, minSizeCm: 17 },
  { name: { en: 'Other grey mullets', el: 'Άλλοι κέφαλοι' }, minSizeCm: 16 },
  { name: { en: 'Common pandora, horse mackerels', el: 'Λυθρίνι, σαυρίδια' }, minSizeCm: 15 },
  { name: { en: 'Red mullet, sardine', el: 'Κουτσομούρα, σαρδέλα' }, minSizeCm: 11 },
  { name: { en: 'Anchovy', el: 'Γαύρος' }, minSizeCm: 9 },
];

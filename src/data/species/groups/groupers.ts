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
  }),
];

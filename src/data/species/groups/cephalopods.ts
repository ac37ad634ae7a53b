import type { Species } from '../../../lib/species/species';
import { defineSpecies } from '../defineSpecies';

export const CEPHALOPODS: readonly Species[] = [
  defineSpecies({
    id: 'octopus-vulgaris',
    name: { en: 'Common octopus', el: 'Χταπόδι' },
    nameCypriot: 'Οκταπόδι',
    nameLatin: 'Octopus vulgaris',
    maxDepthM: 347,
  }),
  defineSpecies({
    id: 'sepia-officinalis',
    name: { en: 'Common cuttlefish', el: 'Σουπιά' },
    nameLatin: 'Sepia officinalis',
    lengthMeasure: 'mantle',
    lengthWeight: { a: 0.2204, b: 2.773 },
    maxDepthM: 242,
    lookAlikeIds: ['sepioteuthis-lessoniana'],
  }),
  defineSpecies({
    id: 'loligo-vulgaris',
    name: { en: 'European squid', el: 'Καλαμάρι' },
    nameLatin: 'Loligo vulgaris',
    lengthMeasure: 'mantle',
    lengthWeight: { a: 0.1088, b: 2.539 },
    maxDepthM: 500,
    lookAlikeIds: ['sepioteuthis-lessoniana'],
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
  }),
];

import type { Species } from '../../../lib/species/species';
import { defineSpecies } from '../defineSpecies';

export const OTHER_VERTEBRATES: readonly Species[] = [
  defineSpecies({
    id: 'hippocampus-guttulatus',
    name: { en: 'Long-snouted seahorse', el: 'Ιππόκαμπος' },
    nameLatin: 'Hippocampus guttulatus',
    isProtected: true,
    maxDepthM: 20,
  }),
  defineSpecies({
    id: 'caretta-caretta',
    name: { en: 'Loggerhead turtle', el: 'Χελώνα καρέτα' },
    nameLatin: 'Caretta caretta',
    searchAliases: ['Sea turtle'],
    isProtected: true,
    maxDepthM: 200,
    lookAlikeIds: ['chelonia-mydas'],
  }),
  defineSpecies({
    id: 'chelonia-mydas',
    name: { en: 'Green turtle', el: 'Πράσινη χελώνα' },
    nameLatin: 'Chelonia mydas',
    searchAliases: ['Sea turtle'],
    isProtected: true,
    maxDepthM: 200,
    lookAlikeIds: ['caretta-caretta'],
  }),
  defineSpecies({
    id: 'monachus-monachus',
    name: { en: 'Mediterranean monk seal', el: 'Μεσογειακή φώκια' },
    nameLatin: 'Monachus monachus',
    isProtected: true,
  }),
];

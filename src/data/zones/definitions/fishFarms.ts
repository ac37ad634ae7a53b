import type { ZoneDefinition } from '../../../lib/zones/zone';
import { RULE_TEXTS } from './ruleTexts';
import { PROTECTED_SEAS_SOURCE } from './sources';

const FISH_FARM = {
  type: 'fish_farm',
  restriction: 'closed',
  ruleText: RULE_TEXTS.fishFarm,
  source: PROTECTED_SEAS_SOURCE,
  decree: { number: 533, year: 2002 },
  outlineQuality: 'firm',
  uncertaintyM: 100,
  bufferM: 100,
} as const;

export const FISH_FARMS: readonly ZoneDefinition[] = [
  {
    ...FISH_FARM,
    id: 'farm-vasilikos-moni-1',
    name: { en: 'Fish farm, Vasilikos-Moni 1', el: 'Ιχθυοτροφείο Βασιλικού-Μονής 1' },
    corners: [
      [34.6763, 33.2625],
      [34.6762, 33.2652],
      [34.6777, 33.2653],
      [34.6778, 33.2625],
    ],
  },
  {
    ...FISH_FARM,
    id: 'farm-vasilikos-moni-2',
    name: { en: 'Fish farm, Vasilikos-Moni 2', el: 'Ιχθυοτροφείο Βασιλικού-Μονής 2' },
    corners: [
      [34.6818, 33.2442],
      [34.6817, 33.2495],
      [34.6833, 33.2495],
      [34.6835, 33.2443],
    ],
  },
  {
    ...FISH_FARM,
    id: 'farm-vasilikos-moni-3',
    name: { en: 'Fish farm, Vasilikos-Moni 3', el: 'Ιχθυοτροφείο Βασιλικού-Μονής 3' },
    corners: [
      [34.6912, 33.317],
      [34.6912, 33.3217],
      [34.692, 33.3217],
      [34.6921, 33.317],
    ],
  },
  {
    ...FISH_FARM,
    id: 'farm-vasilikos-moni-4',
    name: { en: 'Fish farm, Vasilikos-Moni 4', el: 'Ιχθυοτροφείο Βασιλικού-Μονής 4' },
    corners: [
      [34.6955, 33.2455],
      [34.6956, 33.2386],
      [34.6944, 33.2385],
      [34.6944, 33.2455],
    ],
  },
  {
    ...FISH_FARM,
    id: 'farm-vasilikos-moni-5',
    name: { en: 'Fish farm, Vasilikos-Moni 5', el: 'Ιχθυοτροφείο Βασιλικού-Μονής 5' },
    corners: [
      [34.6969, 33.1972],
      [34.6969, 33.1979],
      [34.6979, 33.1979],
      [34.6979, 33.1972],
    ],
  },
  {
    ...FISH_FARM,
    id: 'farm-vasilikos-moni-6',
    name: { en: 'Fish farm, Vasilikos-Moni 6', el: 'Ιχθυοτροφείο Βασιλικού-Μονής 6' },
    corners: [
      [34.6969, 33.2014],
      [34.6969, 33.202],
      [34.6979, 33.202],
      [34.6979, 33.2014],
    ],
  },
  {
    ...FISH_FARM,
    id: 'farm-vasilikos-moni-7',
    name: { en: 'Fish farm, Vasilikos-Moni 7', el: 'Ιχθυοτροφείο Βασιλικού-Μονής 7' },
    corners: [
      [34.6953, 33.2711],
      [34.6994, 33.2717],
      [34.6998, 33.2674],
      [34.6957, 33.2668],
    ],
  },
  {
    ...FISH_FARM,
    id: 'farm-vasilikos-moni-8',
    name: { en: 'Fish farm, Vasilikos-Moni 8', el: 'Ιχθυοτροφείο Βασιλικού-Μονής 8' },
    corners: [
      [34.7031, 33.2863],
      [34.7028, 33.2815],
      [34.7003, 33.2817],
      [34.7006, 33.2866],
    ],
  },
  {
    ...FISH_FARM,
    id: 'farm-liopetri',
    name: { en: 'Fish farm, Liopetri', el: 'Ιχθυοτροφείο Λιοπετρίου' },
    corners: [
      [34.9483, 33.905],
      [34.9512, 33.9113],
      [34.952, 33.9108],
      [34.949, 33.9045],
    ],
  },
  {
    ...FISH_FARM,
    id: 'farm-limassol-1',
    name: { en: 'Fish farm, Limassol 1', el: 'Ιχθυοτροφείο Λεμεσού 1' },
    corners: [
      [34.6363, 33.0417],
      [34.6383, 33.0427],
      [34.6394, 33.0396],
      [34.6374, 33.0386],
    ],
  },
  {
    ...FISH_FARM,
    id: 'farm-limassol-2',
    name: { en: 'Fish farm, Limassol 2', el: 'Ιχθυοτροφείο Λεμεσού 2' },
    corners: [
      [34.6403, 33.0234],
      [34.6422, 33.0272],
      [34.6448, 33.0253],
      [34.643, 33.0215],
    ],
  },
];

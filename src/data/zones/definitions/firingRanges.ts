import type { ZoneDefinition } from '../../../lib/zones/zone';
import { joinRuleTexts, RULE_TEXTS } from './ruleTexts';
import { buildAviationSource, UNVERIFIED_SOURCE } from './sources';

const FIRING_RANGE = {
  type: 'firing_range',
  ruleText: RULE_TEXTS.activeRange,
  outlineQuality: 'approximate',
  uncertaintyM: 500,
  bufferM: 0,
} as const;

export const FIRING_RANGES: readonly ZoneDefinition[] = [
  {
    ...FIRING_RANGE,
    id: 'range-pyla',
    name: { en: 'Cape Pyla range area', el: 'Πεδίο βολής Κάβο Πύλα' },
    restriction: 'closed',
    ruleText: joinRuleTexts(RULE_TEXTS.activeRange, RULE_TEXTS.unknownFiringTimes),
    source: buildAviationSource('LCTRA1'),
    corners: [
      [34.9756, 33.8106],
      [34.975, 33.8875],
      [34.9097, 33.8867],
      [34.9103, 33.81],
    ],
  },
  {
    ...FIRING_RANGE,
    id: 'range-kiti',
    name: { en: 'Kiti-Mazotos firing area', el: 'Πεδίο βολής Κιτίου' },
    restriction: 'caution',
    source: buildAviationSource('LCTRA4'),
    corners: [
      [34.7014, 33.3603],
      [34.7375, 33.3606],
      [34.7822, 33.4808],
      [34.8492, 33.6236],
      [34.7994, 33.6667],
      [34.72, 33.6661],
      [34.6983, 33.4803],
    ],
  },
  {
    ...FIRING_RANGE,
    id: 'range-zygi',
    name: { en: 'Zygi reserved area', el: 'Δεσμευμένη περιοχή Ζυγίου' },
    restriction: 'caution',
    source: buildAviationSource('LCTRA5'),
    corners: [
      [34.7633, 33.3017],
      [34.7628, 33.5167],
      [34.6, 33.5167],
      [34.6, 33.3017],
    ],
  },
  {
    ...FIRING_RANGE,
    id: 'range-akrotiri-inshore',
    name: { en: 'Akrotiri danger area C', el: 'Επικίνδυνη περιοχή Ακρωτηρίου C' },
    restriction: 'caution',
    source: buildAviationSource('LCD11'),
    corners: [
      [34.5778, 32.9614],
      [34.5442, 32.9656],
      [34.5442, 32.9358],
      [34.5697, 32.9364],
      [34.5778, 32.9469],
    ],
  },
  {
    ...FIRING_RANGE,
    id: 'range-akrotiri-offshore',
    name: { en: 'Akrotiri danger area B', el: 'Επικίνδυνη περιοχή Ακρωτηρίου B' },
    restriction: 'caution',
    source: buildAviationSource('LCD10'),
    corners: [
      [34.5667, 32.9333],
      [34.5667, 33.0333],
      [34.45, 33.25],
      [34.35, 33.1167],
      [34.35, 32.8667],
      [34.45, 32.7],
    ],
  },
  {
    ...FIRING_RANGE,
    id: 'range-dhekelia',
    name: { en: 'Dhekelia ranges, sea danger area', el: 'Πεδία βολής Δεκέλειας' },
    restriction: 'closed',
    ruleText: joinRuleTexts(RULE_TEXTS.redFlags, RULE_TEXTS.unknownFiringTimes),
    source: UNVERIFIED_SOURCE,
    bufferM: 1500,
    corners: [[34.972, 33.714]],
  },
];

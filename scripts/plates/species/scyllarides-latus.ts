import { createTailFan, mapToSomite, type Somite } from '../animals/lobsters/abdomen';
import { createLobsterPlate } from '../animals/lobsters/createLobsterPlate';
import type { Sclerite } from '../animals/lobsters/lobsterDefinition';

const SHADOW_COLOR = '#32140b';
const MARGIN_COLOR = '#d4843e';
const VIOLET_COLOR = '#6f54ac';
const SPOT_COLOR = '#681a16';
const LEG = {
  kind: 'limb',
  widths: [34, 28, 22, 15, 1],
  color: '#b8783e',
  jointColor: '#6a2c38',
  maxSwing: 4,
} as const;
const ANTENNULE_TIP = {
  kind: 'flagellum',
  widths: [7, 6, 1],
  color: VIOLET_COLOR,
  bandCount: 1,
  bandColor: '#a88ce4',
} as const;
const GROOVE = { color: SHADOW_COLOR, opacity: 0.7, blur: 5 };
const RIDGE = { color: '#dca062', opacity: 0.55, blur: 8 };

const SOMITES: readonly Somite[] = [
  { x: 934, length: 58, halfWidth: 112 },
  { x: 876, length: 62, halfWidth: 132 },
  { x: 812, length: 68, halfWidth: 146 },
  { x: 744, length: 72, halfWidth: 156 },
  { x: 672, length: 76, halfWidth: 164 },
];

function createTergite(somite: Somite): Sclerite {
  return {
    kind: 'median',
    outline: mapToSomite(
      '-0.2,0 -0.2,0.6 -0.04,0.82 0.22,0.97 0.68,1.06 0.68,1.06 0.9,0.88 0.94,0.66 1.02,0.3 1,0',
      somite,
    ),
    marginColor: MARGIN_COLOR,
    tubercleCount: somite.halfWidth * 1.4,
    teeth: { path: mapToSomite('0.1,0.91 0.3,0.99 0.6,1.04', somite), count: 3, length: 5 },
    markings: [
      { ...GROOVE, path: mapToSomite('-0.1,0.68 0.5,0.7 1,0.66', somite), width: 16, opacity: 0.45 },
      { ...RIDGE, path: mapToSomite('0,0 1,0', somite), width: 18, blur: 4 },
    ],
  };
}

export const plate = createLobsterPlate({
  parts: [
    { ...LEG, joints: '580,120 640,204 676,222 728,234 764,226', widths: [28, 23, 19, 13, 1] },
    { ...LEG, joints: '530,120 566,222 592,252 640,280 680,284' },
    { ...LEG, joints: '490,120 488,228 474,264 438,304 400,318' },
    { ...LEG, joints: '450,120 412,220 384,250 330,280 286,282' },
    { ...LEG, joints: '410,110 346,196 312,218 266,228 228,216', widths: [42, 35, 28, 19, 1] },
    ...createTailFan(984, 1.22, {
      color: '#ac7844',
      marginColor: '#e2bc80',
      markings: [{ outline: '960,0 960,100 1030,132 1046,50 1046,0', color: '#8a4022', blur: 9 }],
    }),
    ...SOMITES.map(createTergite),
    {
      kind: 'median',
      outline: '596,0 596,110 630,142 664,146 672,110 680,50 680,0',
      color: '#b87c40',
      tubercleCount: 14,
      markings: [
        { outline: '630,0 636,15 651,21 666,15 672,0 651,-12', color: SPOT_COLOR, blur: 1 },
        {
          outline: '626,26 650,33 674,28 668,80 648,122 626,96',
          color: SPOT_COLOR,
          opacity: 0.9,
          distortion: 'rough',
        },
      ],
    },
    {
      kind: 'paired',
      outline: '236,40 190,22 134,22 108,46 102,94 116,138 154,160 206,136 240,86',
      color: '#9a502c',
      marginColor: MARGIN_COLOR,
      tubercleCount: 80,
      teeth: { path: '116,34 104,62 104,108 122,144 154,160', count: 20, length: 3.5 },
      markings: [{ ...GROOVE, path: '230,72 170,80 116,90', width: 50, opacity: 0.3, blur: 12 }],
    },
    {
      kind: 'paired',
      outline: '300,56 250,42 208,52 196,92 184,138 158,178 158,178 214,180 268,162 304,120',
      marginColor: MARGIN_COLOR,
      tubercleCount: 80,
      teeth: { path: '186,180 226,177 276,156', count: 6, length: 7 },
      markings: [{ ...RIDGE, path: '290,76 230,122 166,174', width: 16, blur: 4 }],
    },
    { ...ANTENNULE_TIP, path: '92,19 66,32 46,52' },
    { ...ANTENNULE_TIP, path: '92,19 62,14 34,18' },
    {
      kind: 'limb',
      joints: '250,10 180,10 132,12 90,19',
      widths: [17, 15, 12, 10],
      color: VIOLET_COLOR,
      jointColor: '#c4b0f0',
    },
    {
      kind: 'paired',
      outline: '310,2 250,2 228,12 234,40 258,66 310,84',
      marginColor: MARGIN_COLOR,
      tubercleCount: 30,
    },
    {
      kind: 'median',
      outline:
        '280,0 286,26 294,70 290,116 280,162 280,162 330,170 384,166 404,158 424,170 490,174 560,166 608,148 624,100 628,40 624,0',
      marginColor: MARGIN_COLOR,
      tubercleCount: 900,
      teeth: { path: '296,165 340,170 400,161 440,172 500,173 560,166 598,153', count: 20, length: 6 },
      markings: [
        { ...GROOVE, path: '462,-24 456,44 426,104 402,166', width: 24 },
        { ...GROOVE, path: '456,44 520,54 600,42', width: 20 },
        { ...GROOVE, path: '606,-30 608,70 590,152', width: 11, blur: 2 },
        { ...RIDGE, path: '300,0 370,0 440,0', width: 48 },
        { ...RIDGE, path: '476,0 530,0 596,0', width: 44 },
        { ...RIDGE, path: '450,104 520,102 590,92', width: 40 },
      ],
    },
    {
      kind: 'paired',
      outline: '296,128 308,114 328,116 336,130 326,145 306,145',
      tubercleCount: 10,
      markings: [{ outline: '300,130 314,119 329,130 314,141', color: SHADOW_COLOR, blur: 1.5 }],
    },
  ],
  shell: { color: '#88452a', shadowColor: SHADOW_COLOR, gloss: 0.05, grainOpacity: 0.12 },
  mottling: { color: '#54281a', opacity: 0.5, wavelength: 40 },
  tubercles: { radius: 4.8, color: '#a86238', tipColor: '#f0c890', shadowColor: SHADOW_COLOR, opacity: 0.62 },
  eye: { center: [314, 130], radius: 9 },
});

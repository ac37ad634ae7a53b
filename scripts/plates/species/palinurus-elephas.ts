import { createTailFan, mapToSomite, type Somite } from '../animals/lobsters/abdomen';
import { createLobsterPlate } from '../animals/lobsters/createLobsterPlate';
import type { Sclerite } from '../animals/lobsters/lobsterDefinition';

const SHADOW_COLOR = '#36100c';
const CREAM_COLOR = '#f7e6bc';
const LEG = {
  kind: 'limb',
  widths: [23, 18, 15, 10, 1],
  color: '#ae5228',
  jointColor: '#e8b878',
  stripeColor: CREAM_COLOR,
  maxSwing: 5,
} as const;
const ANTENNULE_TIP = { kind: 'flagellum', widths: [5, 3.5, 1], bandCount: 3, bandColor: '#dfa868' } as const;

const SOMITES: readonly Somite[] = [
  { x: 944, length: 62, halfWidth: 66 },
  { x: 892, length: 56, halfWidth: 78 },
  { x: 838, length: 58, halfWidth: 86 },
  { x: 782, length: 60, halfWidth: 92 },
  { x: 726, length: 60, halfWidth: 96 },
  { x: 676, length: 54, halfWidth: 94 },
];

function createTergite(somite: Somite): Sclerite {
  return {
    kind: 'median',
    outline: mapToSomite(
      '-0.2,0 -0.2,0.6 0,0.84 0.35,0.99 0.95,1.07 0.95,1.07 0.86,0.88 0.96,0.55 1.04,0',
      somite,
    ),
    color: '#8c361f',
    markings: [
      {
        path: mapToSomite('0.32,-0.5 0.32,0.1 0.22,0.8', somite),
        width: 12,
        color: '#d07c48',
        opacity: 0.35,
        blur: 4,
      },
      {
        path: mapToSomite('0.54,0.06 0.52,0.4 0.42,0.85', somite),
        width: 3.5,
        color: SHADOW_COLOR,
        opacity: 0.75,
      },
      {
        path: mapToSomite('1.01,-0.2 0.94,0.55 0.84,0.88', somite),
        width: 6,
        color: '#e0a05c',
        opacity: 0.8,
        blur: 1,
      },
      {
        outline: mapToSomite('0.36,0.4 0.58,0.3 0.7,0.42 0.56,0.62 0.32,0.64', somite),
        color: '#f2dca4',
        distortion: 'rough',
        blur: 1.2,
      },
      { outline: mapToSomite('0.55,1 0.8,0.94 1,1.1', somite), color: '#ecc890', blur: 3 },
    ],
  };
}

export const plate = createLobsterPlate({
  parts: [
    { ...LEG, joints: '645,70 715,155 748,180 815,228 856,238' },
    { ...LEG, joints: '600,75 640,180 660,215 692,278 722,302' },
    { ...LEG, joints: '555,75 560,185 548,225 505,283 470,302' },
    { ...LEG, joints: '512,70 482,170 452,205 385,245 342,250' },
    { ...LEG, joints: '475,56 420,140 386,164 326,184 296,174', widths: [29, 25, 21, 16, 2] },
    ...createTailFan(996, 0.92, {
      color: '#c27a3c',
      marginColor: '#ecc890',
      markings: [{ outline: '970,0 980,80 1040,100 1058,40 1056,0', color: '#86301f', blur: 10 }],
    }),
    ...SOMITES.map(createTergite),
    { ...ANTENNULE_TIP, path: '190,30 140,48 96,80' },
    { ...ANTENNULE_TIP, path: '190,30 130,26 70,36' },
    {
      kind: 'limb',
      joints: '400,9 296,14 240,21 188,30',
      widths: [13, 10, 8, 7],
      color: '#ae5228',
      jointColor: CREAM_COLOR,
    },
    {
      kind: 'flagellum',
      path: '250,116 184,160 156,230 214,296 380,336 620,350 880,332 1080,284 1180,230',
      widths: [20, 14, 11, 8, 5, 2],
      color: '#a8421f',
      bandCount: 19,
      bandColor: '#e6bc80',
    },
    {
      kind: 'limb',
      joints: '420,38 346,64 292,91 242,121',
      widths: [50, 41, 34, 26],
      jointColor: '#dc9c5c',
      spineLength: 19,
    },
    {
      kind: 'median',
      outline: '396,0 402,28 412,56 450,72 505,82 530,86 580,97 640,95 680,82 692,50 686,0',
      tubercleCount: 520,
      spines: { count: 105, length: 18 },
      teeth: { path: '418,60 450,72 505,82 580,97 640,95 674,85', count: 13, length: 9 },
      markings: [
        { outline: '560,50 620,44 676,52 660,90 570,92', color: '#c26a34', opacity: 0.55, blur: 10 },
        { path: '552,-14 548,24 526,58 496,84', width: 10, color: SHADOW_COLOR, opacity: 0.85, blur: 2 },
        { path: '548,28 610,32 680,28', width: 7, color: SHADOW_COLOR, opacity: 0.5, blur: 3 },
        { path: '676,-20 681,48 668,88', width: 5, color: SHADOW_COLOR, opacity: 0.8, blur: 1 },
        { path: '684,-20 690,48 678,86', width: 6, color: '#e0a05c', blur: 1 },
      ],
    },
    { kind: 'paired', outline: '408,26 392,24 374,46 380,60 396,56', color: '#d49c60' },
    {
      kind: 'paired',
      outline: '440,22 404,12 374,18 344,34 344,34 384,33 420,42',
      markings: [{ path: '340,35 378,25 420,26', width: [16, 9, 0], color: CREAM_COLOR, blur: 2 }],
    },
  ],
  shell: { color: '#9a3b22', shadowColor: SHADOW_COLOR, gloss: 0.09, grainOpacity: 0.12 },
  mottling: { color: '#561a1c', opacity: 0.38, wavelength: 20 },
  tubercles: {
    radius: 2.6,
    color: '#c0602f',
    tipColor: CREAM_COLOR,
    shadowColor: SHADOW_COLOR,
    opacity: 0.75,
  },
  eye: { center: [383, 54], radius: 11 },
});

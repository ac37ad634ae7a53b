import type { Aperture } from '../animals/gastropods/aperture';
import { createGastropodPlate } from '../animals/gastropods/createGastropodPlate';
import type { Whorl, WhorlStyle } from '../animals/gastropods/whorl';

const STYLE: WhorlStyle = {
  material: { color: '#dcb98c', shadowColor: '#48240f', gloss: 0.11 },
  mottling: { color: '#a25e2e', opacity: 0.6, wavelength: 83 },
  darkCrescentColor: '#552812',
  paleCrescentColor: '#f9efdb',
};

/** The oldest whorls are worn and pinkish. */
const APEX_STYLE: WhorlStyle = {
  ...STYLE,
  material: { ...STYLE.material, color: '#e0bc9c' },
  mottling: { ...STYLE.mottling, color: '#cc9474' },
  darkCrescentColor: '#94582f',
};

const APEX_WHORLS: readonly Whorl[] = [
  { upperEdge: '1128,306 1150,307 1172,317', lowerEdge: '1132,336 1154,333 1173,323', cordCount: 3 },
  { upperEdge: '1084,294 1108,293 1134,304', lowerEdge: '1090,350 1116,349 1139,337', cordCount: 4 },
  { upperEdge: '1026,276 1056,274 1090,291', lowerEdge: '1036,370 1068,369 1098,351', cordCount: 4 },
];

const WHORLS: readonly Whorl[] = [
  {
    upperEdge: '944,252 984,247 1018,260 1034,273',
    lowerEdge: '960,396 1000,398 1032,385 1046,371',
    cordCount: 5,
    varixTurn: 0.62,
  },
  {
    upperEdge: '822,220 870,209 924,224 954,248',
    lowerEdge: '846,430 898,436 948,420 973,397',
    cordCount: 6,
    varixTurn: 0.3,
  },
  {
    upperEdge: '650,180 716,156 788,174 834,216',
    lowerEdge: '686,470 760,484 826,464 864,430',
    cordCount: 7,
    varixTurn: 0.72,
  },
  {
    upperEdge: '42,338 62,310 140,284 214,218 300,140 420,94 540,90 622,120 666,176',
    lowerEdge: '46,358 150,420 280,490 440,530 580,524 660,502 708,470',
    cordCount: 19,
    varixTurn: 0.17,
  },
];

const APERTURE: Aperture = {
  innerLip: {
    path: '54,354 130,360 210,356 320,330 430,344 530,408 620,490',
    widths: [14, 54, 70, 62, 50, 40, 14],
    material: { color: '#3e1a0c', shadowColor: '#3a1a0a', gloss: 0.1 },
    ridgeCount: 42,
  },
  outerLip: {
    path: '50,362 76,392 116,414 164,486 246,566 364,606 486,598 580,552 630,496',
    widths: [8, 32, 44, 48, 48, 44, 18],
    material: { color: '#ecd2ac', shadowColor: '#84481f', gloss: 0.1 },
    ridgeCount: 13,
  },
  interiorColor: {
    center: [380, 350],
    radius: 290,
    stops: [
      [0.25, '#b8480f'],
      [0.6, '#e48a42'],
      [0.95, '#f8cc98'],
    ],
  },
  throatColor: '#481606',
  ridgeColor: '#fdf6e8',
  blotchColor: '#5a2810',
};

export const plate = createGastropodPlate({
  whorlGroups: [
    { whorls: APEX_WHORLS, style: APEX_STYLE },
    { whorls: WHORLS, style: STYLE },
  ],
  aperture: APERTURE,
});

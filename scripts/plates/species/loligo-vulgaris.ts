import { createDecapodiformPlate } from '../animals/cephalopods/createDecapodiformPlate';
import { drawSquidEyes } from '../animals/cephalopods/squidEyes';

const ARM_WIDTHS = [27, 23, 17, 10, 0.5];
const TENTACLE_WIDTHS = [16, 14, 12, 11, 10, 10, 11, 24, 29, 18, 1];

export const plate = createDecapodiformPlate({
  mantle: {
    outline:
      '506,375 506,375 522,350 523,320 532,310 600,304 720,305 850,320 980,344 1100,362 1164,371 1164,379 1100,388 980,406 850,430 720,445 600,446 532,440 523,430 522,400',
    markings: [
      { kind: 'band', depthRange: [0.27, 0.73], color: '#ab5634', opacity: 0.55, blur: 12 },
      { kind: 'ellipse', center: [720, 378], radius: [120, 22], color: '#7c4444', opacity: 0.3, blur: 12 },
      { kind: 'stripes', depths: [0.5], width: 5, color: '#6f2c22', opacity: 0.55, blur: 1.2 },
      { kind: 'stripes', depths: [0.1, 0.9], width: 10, color: '#e2f0f0', opacity: 0.55, blur: 4 },
    ],
  },
  head: {
    outline:
      '398,336 424,326 446,312 478,312 504,326 550,328 550,422 504,424 478,438 446,438 424,424 398,414 388,375',
    markings: [
      { kind: 'ellipse', center: [455, 375], radius: [62, 26], color: '#a8492f', opacity: 0.55, blur: 10 },
    ],
  },
  fins: [
    {
      base: '730,318 860,334 1000,358 1164,375',
      edge: '730,308 800,266 870,214 922,196 976,216 1070,296 1166,372',
      waveCount: 4,
      waveHeight: 1.5,
    },
    {
      base: '730,432 860,416 1000,392 1164,375',
      edge: '730,442 800,484 870,536 922,554 976,534 1070,454 1166,378',
      waveCount: 4,
      waveHeight: 1.5,
    },
  ],
  finStyle: {
    material: { color: '#e8d5c9', shadowColor: '#84483e', gloss: 0.03 },
    baseColor: '#b97c62',
    marginColor: '#f7e8df',
    foldOpacity: 0.22,
    speckles: [
      { count: 1200, radius: 1.05, color: '#b2553c', opacity: 0.65 },
      { count: 130, radius: 1.9, color: '#8c3424', opacity: 0.65 },
    ],
  },
  nearArms: [
    {
      path: '430,342 370,330 310,306 250,296 200,306',
      widths: ARM_WIDTHS,
      rollDeg: [105, 90],
      suckerStart: 0.3,
    },
    {
      path: '425,364 365,360 305,350 255,352 222,364',
      widths: ARM_WIDTHS,
      rollDeg: [105, 90],
      suckerStart: 0.3,
    },
    {
      path: '425,386 365,390 310,398 260,396 216,384',
      widths: ARM_WIDTHS,
      rollDeg: [-105, -90],
      suckerStart: 0.3,
    },
    {
      path: '430,408 370,420 310,440 250,446 196,430',
      widths: ARM_WIDTHS,
      rollDeg: [-105, -90],
      suckerStart: 0.3,
    },
  ],
  farArms: [
    { path: '425,355 340,338 270,324 205,332 160,350', widths: ARM_WIDTHS, rollDeg: [80, 55] },
    { path: '425,395 340,410 270,420 205,410 156,392', widths: ARM_WIDTHS, rollDeg: [-80, -55] },
    {
      path: '425,346 340,306 260,268 180,256 105,268 30,300',
      widths: TENTACLE_WIDTHS,
      rollDeg: [60, 10],
      suckerStart: 0.66,
    },
    {
      path: '425,404 340,444 264,480 186,494 110,486 36,462',
      widths: TENTACLE_WIDTHS,
      rollDeg: [-60, -10],
      suckerStart: 0.66,
    },
    { path: '436,340 376,308 322,258 260,222 196,214', widths: ARM_WIDTHS, rollDeg: [100, 70] },
    { path: '436,410 378,442 328,492 270,530 204,540', widths: ARM_WIDTHS, rollDeg: [-100, -70] },
  ],
  armStripes: { offsets: [0], color: '#ab5634', width: 8, blur: 2.5 },
  skin: { color: '#ead5c6', shadowColor: '#6e3832', gloss: 0.12 },
  mottling: { color: '#cf7a5c', opacity: 0.4, wavelength: 29 },
  chromatophores: [
    { count: 3000, radius: 1.05, color: '#b04e32', opacity: 0.7 },
    { count: 460, radius: 2.2, color: '#822a1c', opacity: 0.72 },
  ],
  suckerColors: { rim: '#faeee4', cup: '#dcb0a0', shadow: '#84483e' },
  drawEyes: () =>
    drawSquidEyes({
      centers: [
        [462, 317],
        [462, 433],
      ],
      radius: 28,
      patch: { color: '#553a44', highlightColor: '#a89a9c', width: 20 },
    }),
});

import { createDecapodiformPlate } from '../animals/cephalopods/createDecapodiformPlate';
import { drawZebraStripes } from '../animals/cephalopods/zebraStripes';
import { drawLiddedEye } from '../drawing/liddedEye';

const SHADOW_COLOR = '#33200f';
const STRIPE_COLOR = '#f1e4c6';
const ARM_WIDTHS = [58, 53, 42, 26, 1];

export const plate = createDecapodiformPlate({
  mantle: {
    outline:
      '404,316 424,270 462,226 462,226 560,190 700,174 850,186 980,228 1070,292 1104,356 1074,424 980,486 850,526 700,538 570,524 478,490 478,490 458,430 428,370',
    markings: [
      { kind: 'band', depthRange: [0.1, 0.72], color: '#5c381c', opacity: 0.5, blur: 26 },
      {
        kind: 'custom',
        draw: (profile) =>
          drawZebraStripes(profile, {
            count: 24,
            width: 8,
            color: STRIPE_COLOR,
            borderColor: '#3a2110',
            midlineDepth: 0.4,
          }),
      },
      { kind: 'band', depthRange: [0.94, 1.2], color: '#e8dcc4', opacity: 0.7, blur: 10 },
      {
        kind: 'ribbons',
        paths: ['464,224 426,270 406,316 430,370 460,430 480,492'],
        width: 12,
        color: STRIPE_COLOR,
        opacity: 0.8,
        blur: 2,
      },
    ],
  },
  head: {
    outline:
      '262,304 304,280 330,250 372,242 408,258 490,256 520,470 440,472 380,484 316,474 262,456 240,380',
    markings: [
      { kind: 'band', depthRange: [-0.1, 0.6], startX: 120, color: '#4c2e18', opacity: 0.55, blur: 18 },
      {
        kind: 'bars',
        positionsX: [290, 308, 326, 344, 362, 380, 398, 416],
        depthRange: [0, 0.5],
        bow: -12,
        width: 3.6,
        color: STRIPE_COLOR,
        opacity: 0.55,
        distortion: 'rough',
      },
      {
        kind: 'ribbons',
        paths: ['316,270 356,286 410,268'],
        width: 12,
        color: SHADOW_COLOR,
        opacity: 0.5,
        blur: 5,
      },
      { kind: 'spots', count: 150, radius: 2, color: STRIPE_COLOR, opacity: 0.55 },
      { kind: 'band', depthRange: [0.88, 1.2], startX: 310, color: '#e8dcc4', opacity: 0.7, blur: 12 },
    ],
  },
  fins: [
    {
      base: '480,240 570,204 700,188 850,200 975,242 1056,300 1088,362',
      edge: '468,226 490,186 570,156 700,138 860,148 1005,194 1104,268 1138,338 1102,358',
      waveCount: 7,
      waveHeight: 4.5,
    },
    {
      base: '496,478 580,510 700,522 850,510 975,472 1058,416 1088,352',
      edge: '484,490 508,534 580,568 705,586 865,572 1006,526 1108,450 1140,380 1102,356',
      waveCount: 7,
      waveHeight: 7,
    },
  ],
  finStyle: {
    material: { color: '#cdb792', shadowColor: '#57401f', gloss: 0.03 },
    baseColor: '#8b6a42',
    marginColor: '#fbf7ea',
    foldOpacity: 0.5,
    speckles: [
      { count: 900, radius: 1.2, color: '#5c381c', opacity: 0.55 },
      { count: 170, radius: 1.9, color: '#fffaf0', opacity: 0.7 },
    ],
  },
  nearArms: [
    {
      path: '310,312 240,320 172,340 116,374 82,418 72,452',
      widths: ARM_WIDTHS,
      rollDeg: [110, 95],
      suckerStart: 0.5,
    },
    {
      path: '300,356 232,368 168,394 122,432 98,472 96,500',
      widths: ARM_WIDTHS,
      rollDeg: [110, 95],
      suckerStart: 0.5,
    },
    {
      path: '300,400 240,412 188,436 148,474 126,512 108,530',
      widths: ARM_WIDTHS,
      rollDeg: [110, 95],
      suckerStart: 0.5,
    },
    {
      path: '340,440 280,452 228,480 190,522 156,552 122,562',
      widths: [70, 62, 46, 28, 1],
      rollDeg: [-120, -95],
      suckerStart: 0.5,
    },
  ],
  farArms: [
    { path: '330,445 276,484 240,530 212,566 184,582', widths: ARM_WIDTHS, rollDeg: [-50, -30] },
    { path: '290,400 200,416 140,456 104,506 76,524', widths: ARM_WIDTHS, rollDeg: [30, 20] },
    { path: '290,350 190,362 116,404 80,458 54,480', widths: ARM_WIDTHS, rollDeg: [40, 30] },
    { path: '330,296 250,294 176,308 112,342 72,378 44,392', widths: ARM_WIDTHS, rollDeg: [100, 60] },
  ],
  armStripes: { offsets: [-0.55, 0, 0.55], color: STRIPE_COLOR, width: 4.5, blur: 0.6 },
  skin: { color: '#9a7c56', shadowColor: SHADOW_COLOR, gloss: 0.07, grainOpacity: 0.12 },
  mottling: { color: '#5a3418', opacity: 0.55, wavelength: 22 },
  chromatophores: [
    { count: 2200, radius: 1.3, color: '#3a2110', opacity: 0.45 },
    { count: 300, radius: 1.9, color: '#fbf3de', opacity: 0.6 },
  ],
  suckerColors: { rim: '#f5ebd6', cup: '#cbb08a', shadow: '#57401f' },
  drawEyes: () =>
    drawLiddedEye({
      center: [372, 402],
      radius: 35,
      pupil: 'wShaped',
      irisColor: '#c2a872',
      lidColor: '#cfb284',
      shadowColor: SHADOW_COLOR,
    }),
});

import { createFishPlate } from '../animals/fish/createFishPlate';

const BACK_REGION =
  '104,326 170,250 300,212 520,236 740,304 930,330 930,370 740,368 560,362 400,350 330,326 200,322';
const YELLOW_SPOT_PATHS = [
  '456,386 488,384',
  '502,383 526,386',
  '540,388 574,385',
  '588,385 614,388',
  '630,387 660,385',
  '674,386 696,388',
  '712,387 742,385',
  '756,385 780,387',
  '796,386 820,385',
  '836,385 858,386',
  '874,385 896,385',
];

export const plate = createFishPlate({
  palette: { shadow: '#33261a', highlight: '#fffaf0', outline: '#8f7f66' },
  body: {
    dorsalProfile:
      '84,362 92,340 126,302 176,258 236,230 310,226 410,232 520,254 630,286 730,316 820,336 875,341 925,337',
    ventralProfile:
      '86,382 88,408 94,444 136,486 220,524 330,543 440,538 550,506 650,464 740,436 820,422 875,419 925,424',
    countershading: [
      [0, '#5f4a32'],
      [0.2, '#7f6543'],
      [0.45, '#e9dfc6'],
      [0.6, '#faf8f1'],
    ],
    sheenOpacity: 0.12,
    markings: [
      {
        kind: 'blotches',
        centers: '350,250 500,272 680,320 840,352',
        radius: 40,
        color: '#35261a',
        opacity: 0.6,
        blur: 6,
      },
      {
        kind: 'cells',
        region: BACK_REGION,
        cellSize: 9,
        gap: 4.4,
        color: '#d9caa4',
        opacity: 0.55,
        blur: 0.9,
      },
      {
        kind: 'spots',
        region: BACK_REGION,
        count: 130,
        radius: 5.6,
        spacing: 23,
        color: '#f1e9d0',
        opacity: 0.88,
        blur: 1,
      },
      {
        kind: 'ribbons',
        paths: ['380,354 540,364 720,369 925,371'],
        width: [14, 15, 11, 8],
        color: '#573b1e',
        opacity: 0.75,
        distortion: 'rough',
        blur: 1.6,
      },
      {
        kind: 'patch',
        outline: '124,366 200,346 330,350 346,400 240,430 130,410',
        color: '#f3ecda',
        opacity: 0.85,
        blur: 9,
      },
      {
        kind: 'ribbons',
        paths: [
          '156,312 148,366 138,416',
          '198,306 190,372 176,432',
          '238,310 237,378 226,442',
          '278,306 286,376 280,436',
          '316,310 330,370 328,424',
        ],
        width: [4, 27, 24, 19, 4],
        color: '#75562f',
        opacity: 0.9,
        distortion: 'rough',
        blur: 2.2,
      },
      {
        kind: 'spots',
        region: '130,330 340,326 336,430 136,420',
        count: 110,
        radius: 1.9,
        spacing: 10,
        color: '#f6edd6',
        opacity: 0.7,
      },
      {
        kind: 'vermiculation',
        region: '120,460 330,462 600,452 540,504 340,540 200,512',
        count: 300,
        length: 6,
        width: 2,
        color: '#94866c',
        opacity: 0.36,
      },
    ],
    overlays: [
      {
        kind: 'ribbons',
        paths: YELLOW_SPOT_PATHS,
        width: 22,
        color: '#e3a81c',
        opacity: 0.92,
        distortion: 'rough',
        blur: 1.5,
      },
    ],
  },
  head: {
    eye: { center: [240, 282], radius: 27, irisColor: '#c4a955', pupilScale: [0.58, 0.48] },
    nostrils: '166,292',
    creases: ['350,338 358,372 352,408', '92,408 112,412 126,400', '300,470 460,460 640,432 800,413 900,410'],
  },
  mouth: {
    corner: [116, 374],
    bend: 0,
    lips: { color: '#b59d78', lowerColor: '#ece2cf', upperWidth: 11, lowerWidth: 11 },
    teeth: [{ shape: 'beak', count: 1, length: 10, range: [0, 0.9] }],
  },
  fins: {
    colors: { membraneColor: '#dbcfb0', rayColor: '#85704c', highlightColor: '#fffaea' },
    dorsal: [
      { startX: 668, endX: 724, rayCount: 9, bend: [0.1, 0], tips: '756,182 780,204 782,254 768,304' },
    ],
    anal: [
      {
        startX: 684,
        endX: 730,
        rayCount: 7,
        bend: [-0.1, 0],
        tips: '762,546 782,526 782,488 770,452',
        membraneColor: '#eee8d6',
      },
    ],
    caudal: {
      rayCount: 11,
      tips: '1098,286 1114,322 1120,380 1114,438 1098,474',
      raySpots: { color: '#6b4a26', radius: 4.4, spacing: 32, opacity: 0.75 },
    },
    pectoral: {
      base: '364,346 370,372 364,400',
      tips: '446,314 464,352 454,402 414,434',
      rayCount: 14,
      bend: [0.05, -0.08],
      membraneColor: '#e8d9a8',
      opacity: 0.66,
    },
  },
});

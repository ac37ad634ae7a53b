import { createFishPlate } from '../animals/fish/createFishPlate';

const FLANK_REGION = '430,250 600,230 930,330 930,405 600,495 430,470';
const DARK_MARGIN = { color: '#26150f', width: 54, opacity: 0.65, blur: 11 };
const FIN_SPOTS = {
  kind: 'spots',
  count: 26,
  radius: 4.5,
  color: '#d9c3aa',
  opacity: 0.3,
  blur: 1.6,
} as const;

export const plate = createFishPlate({
  palette: { shadow: '#26130e', highlight: '#f2dcc6', outline: '#85604c' },
  body: {
    dorsalProfile:
      '84,362 106,344 162,313 226,276 308,238 405,214 515,210 635,230 742,270 826,308 888,321 950,314',
    ventralProfile:
      '62,353 68,382 130,424 220,462 330,494 450,510 570,506 680,482 770,448 838,420 894,412 950,420',
    countershading: [
      [0, '#532e22'],
      [0.25, '#824b36'],
      [0.6, '#9f6d53'],
      [0.85, '#c6a488'],
    ],
    scales: { rowCount: 40, length: 11, opacity: 0.5 },
    grainOpacity: 0.24,
    sheenOpacity: 0.12,
    lateralLine: { path: '380,284 490,262 630,286 790,346 945,367', opacity: 0.25 },
    markings: [
      {
        kind: 'stripes',
        depths: [0.14, 0.27, 0.4, 0.53, 0.66, 0.79],
        startX: 390,
        endX: 940,
        width: 11,
        color: '#24100b',
        opacity: 0.72,
        distortion: 'mottled',
        blur: 1.3,
      },
      {
        kind: 'spots',
        region: FLANK_REGION,
        count: 50,
        radius: 9,
        color: '#2a130d',
        opacity: 0.3,
        distortion: 'mottled',
        blur: 2.5,
      },
      {
        kind: 'blotches',
        centers: '450,268 545,250 520,345 618,312 690,284 668,400 745,350 812,342 600,440 880,372 752,412',
        radius: 19,
        color: '#e8d8c4',
        opacity: 0.75,
        distortion: 'rough',
        blur: 1.6,
      },
      {
        kind: 'spots',
        region: FLANK_REGION,
        count: 120,
        radius: 4.2,
        color: '#ecdecb',
        opacity: 0.6,
        distortion: 'rough',
        blur: 1.1,
      },
      {
        kind: 'ribbons',
        paths: ['214,314 290,304 366,306', '216,332 300,344 392,358', '208,346 280,376 358,404'],
        width: 8,
        color: '#2f1710',
        opacity: 0.6,
        distortion: 'wavy',
        blur: 1.2,
      },
    ],
    overlays: [
      {
        kind: 'ribbons',
        paths: ['116,348 190,368 246,398 304,420'],
        width: 12,
        color: '#190c08',
        opacity: 0.85,
        blur: 1.6,
      },
    ],
  },
  head: {
    eye: { center: [197, 326], radius: 18, irisColor: '#bb8a48' },
    operculum: '300,266 354,284 392,318 412,344 412,344 384,386 346,432 290,463 220,460',
    preoperculum: '278,288 298,340 299,384 307,408 276,428 230,436',
    scaledRegion: '220,350 248,290 305,270 365,300 400,345 340,430 285,444 242,405',
    nostrils: '146,337 159,330',
    creases: ['130,415 210,443 284,447', '173,313 197,301 223,311'],
  },
  mouth: {
    corner: [190, 412],
    bend: 0.03,
    lips: { color: '#764634', lowerColor: '#93634b', upperWidth: 13, lowerWidth: 17 },
    maxilla: { outline: '110,354 160,367 204,382 212,400 196,414 152,387', color: '#8d5a43' },
  },
  appendages: [
    { paths: ['358,309 386,318', '368,337 405,344', '362,364 388,367'], width: [7, 0], color: '#a98064' },
  ],
  fins: {
    colors: { membraneColor: '#70432f', rayColor: '#2f1912', highlightColor: '#c39877' },
    dorsal: [
      {
        startX: 380,
        endX: 640,
        spineCount: 11,
        rayCount: 1,
        tips: '398,186 446,148 516,142 604,158 682,174',
        notchDepth: 0.26,
      },
      {
        startX: 638,
        endX: 840,
        rayCount: 16,
        tips: '680,173 770,180 858,212 900,246 882,304',
        markings: [FIN_SPOTS],
        margins: [DARK_MARGIN],
      },
    ],
    anal: [
      {
        startX: 672,
        endX: 826,
        spineCount: 3,
        rayCount: 12,
        notchDepth: 0.12,
        tips: '690,520 770,566 872,592 872,592 858,510 868,440',
        markings: [FIN_SPOTS],
        margins: [DARK_MARGIN],
      },
    ],
    caudal: {
      rayCount: 17,
      tips: '1152,240 1120,300 1100,367 1120,434 1152,494',
      markings: [FIN_SPOTS],
      margins: [DARK_MARGIN],
    },
    pectoral: {
      base: '392,388 396,410 386,432',
      tips: '518,372 548,396 544,432 508,460 452,468',
      rayCount: 16,
      bend: [0.11, -0.12],
      membraneColor: '#85543a',
      margins: [DARK_MARGIN],
    },
    pelvic: {
      base: '394,495 436,493',
      tips: '492,582 522,568 526,540 506,514',
      spineCount: 1,
      rayCount: 5,
      margins: [DARK_MARGIN],
    },
  },
});

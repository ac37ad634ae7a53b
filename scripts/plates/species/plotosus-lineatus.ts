import { createFishPlate } from '../animals/fish/createFishPlate';
import { createRange } from '../drawing/geometry';

const DARK_MARGIN = { color: '#1c130c', width: 14, opacity: 0.75, blur: 3 };
const STRIPE = { kind: 'ribbons', color: '#fbf4dc', opacity: 0.88, blur: 1.1 } as const;
const BARBEL_WIDTHS = [9, 6.5, 4.5, 1.5];

export const plate = createFishPlate({
  palette: { shadow: '#1d130b', highlight: '#f5e6c8', outline: '#82694a' },
  body: {
    dorsalProfile:
      '82,364 86,345 120,322 196,298 286,282 380,277 490,288 600,313 710,344 820,368 930,378 1020,374 1104,362',
    ventralProfile:
      '88,371 102,390 160,412 250,430 340,441 430,445 520,445 610,451 710,458 820,454 930,434 1020,404 1104,368',
    countershading: [
      [0, '#38271a'],
      [0.2, '#553b24'],
      [0.6, '#6b4d30'],
      [0.8, '#eadfc6'],
    ],
    sheenOpacity: 0.2,
    grainOpacity: 0.16,
    markings: [
      {
        kind: 'spots',
        count: 160,
        radius: 8,
        color: '#24170d',
        opacity: 0.14,
        distortion: 'mottled',
        blur: 2,
      },
      {
        kind: 'bars',
        positionsX: createRange(26, 400, 1020),
        depthRange: [0.1, 0.85],
        bow: -12,
        width: 3,
        color: '#1d130b',
        opacity: 0.16,
        blur: 1.4,
      },
    ],
    overlays: [
      {
        ...STRIPE,
        paths: ['92,346 170,321 280,310 390,311 500,324 610,349 720,376 830,393 940,394 1080,370'],
        width: [5, 9, 10, 9, 7, 2],
      },
      {
        ...STRIPE,
        paths: ['110,358 200,362 290,366 400,374 510,386 620,404 730,420 830,425 930,414 1010,394'],
        width: [4, 9, 10, 9, 7, 2],
      },
    ],
  },
  head: {
    eye: { center: [170, 341], radius: 13, irisColor: '#c0a468' },
    operculum: '274,322 296,352 298,388 276,420 236,432',
    nostrils: '126,344',
    creases: ['136,394 190,406 248,408'],
  },
  mouth: {
    corner: [130, 378],
    bend: 0.03,
    lips: { color: '#86694a', lowerColor: '#e0d0b0', upperWidth: 11, lowerWidth: 10 },
  },
  appendages: [
    {
      paths: [
        '108,338 92,304 66,280 38,272',
        '96,360 64,366 40,388 28,420',
        '106,386 84,410 74,440 76,468',
        '126,394 126,430 136,460 154,482',
      ],
      width: BARBEL_WIDTHS,
      color: '#80664a',
      isBehindBody: true,
    },
    {
      paths: [
        '112,340 114,302 132,270 162,250',
        '118,366 150,396 186,438 232,466',
        '104,384 98,418 102,452 114,480',
        '136,392 150,428 170,458 198,480',
      ],
      width: BARBEL_WIDTHS,
      color: '#b0956e',
    },
    {
      paths: ['326,288 342,222 370,160', '300,393 362,397 424,414'],
      width: [6, 9, 6, 1],
      color: '#e0cea6',
      markings: [{ kind: 'spots', count: 30, radius: 1.3, spacing: 5, color: '#553b24', opacity: 0.6 }],
    },
  ],
  fins: {
    colors: { membraneColor: '#8a6a44', rayColor: '#3d2a18', highlightColor: '#dcc59c' },
    dorsal: [
      {
        startX: 328,
        endX: 380,
        spineCount: 1,
        rayCount: 4,
        notchDepth: 0,
        tips: [
          [372, 160],
          [398, 152],
          [412, 184],
          [420, 220],
          [422, 256],
        ],
      },
      {
        startX: 452,
        endX: 1104,
        rayCount: 88,
        rayOpacity: 0.6,
        margins: [DARK_MARGIN],
        tips: '484,266 540,256 630,274 740,306 850,326 960,330 1060,324 1122,334 1156,356',
      },
    ],
    anal: [
      {
        startX: 540,
        endX: 1104,
        rayCount: 70,
        rayOpacity: 0.6,
        margins: [DARK_MARGIN],
        tips: '562,464 630,488 730,498 840,490 950,466 1050,430 1120,392 1156,356',
      },
    ],
    pectoral: { base: '306,394 304,406 298,418', tips: '420,416 412,450 380,474 336,466', rayCount: 11 },
    pelvic: {
      base: '462,444 490,446',
      tips: '512,510 538,500 542,472',
      rayCount: 12,
      membraneColor: '#b99f76',
    },
  },
});

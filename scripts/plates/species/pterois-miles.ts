import { createFishPlate } from '../animals/fish/createFishPlate';

const RAY_SPOTS = { color: '#35140f', radius: 3, spacing: 25 };
const BAR_POSITIONS_X = [384, 444, 508, 574, 638, 698, 754, 804, 848];
const BARS = { kind: 'bars', depthRange: [-0.15, 1.15], slant: -16, bow: 12, distortion: 'wavy' } as const;

export const plate = createFishPlate({
  palette: { shadow: '#38130e', highlight: '#ffeedd', outline: '#96604c' },
  body: {
    dorsalProfile:
      '196,341 212,316 250,290 278,256 312,248 360,228 440,210 530,212 630,236 720,274 790,300 850,302',
    ventralProfile: '190,345 208,375 262,403 340,428 430,440 530,436 630,414 720,384 790,366 850,368',
    countershading: [
      [0, '#d3a585'],
      [0.28, '#f1dfca'],
    ],
    scales: { rowCount: 28, length: 12, opacity: 0.55 },
    grainOpacity: 0.2,
    sheenOpacity: 0.14,
    markings: [
      { ...BARS, positionsX: BAR_POSITIONS_X.slice(0, 6), width: [36, 35, 24], color: '#45150f' },
      { ...BARS, positionsX: BAR_POSITIONS_X.slice(0, 6), width: [26, 25, 15], color: '#832f1f' },
      { ...BARS, positionsX: BAR_POSITIONS_X.slice(6), width: [22, 20], bow: 5, color: '#6b2418' },
      { ...BARS, positionsX: [414, 476, 541, 606, 668, 727, 775, 823], width: [8, 8], color: '#a4502f' },
      {
        kind: 'ribbons',
        paths: ['282,230 296,290 326,350 352,430'],
        width: 21,
        color: '#6b2016',
        distortion: 'wavy',
      },
      {
        kind: 'ribbons',
        paths: [
          '322,225 340,290 364,345 366,420',
          '346,215 362,270 380,320',
          '262,265 276,325 304,380 316,430',
          '240,285 254,330 278,385 284,420',
          '220,300 232,340 248,405',
        ],
        width: 11,
        color: '#772619',
        distortion: 'wavy',
      },
      { kind: 'ellipse', center: [300, 272], radius: [64, 30], color: '#38130e', opacity: 0.35, blur: 16 },
    ],
  },
  head: {
    eye: { center: [296, 285], radius: 19, irisColor: '#b05a33' },
    operculum: '366,258 404,282 428,314 408,356 372,398 318,418',
    preoperculum: '340,290 356,336 340,376 304,394',
    creases: ['268,324 310,328 354,340'],
    nostrils: '250,306 262,298',
  },
  mouth: {
    corner: [260, 380],
    lips: { color: '#b9775c', lowerColor: '#e0bba0', upperWidth: 10, lowerWidth: 11 },
    maxilla: { outline: '208,330 242,345 270,366 262,381 230,356', color: '#b98468' },
  },
  appendages: [
    {
      paths: ['286,260 268,226 248,190', '300,254 292,212 276,174'],
      width: [6, 7, 13, 1],
      color: '#6b2418',
      markings: [
        {
          kind: 'ribbons',
          paths: ['240,252 320,222', '235,228 315,198', '225,208 305,176'],
          width: [9],
          color: '#f1dfca',
          blur: 1,
        },
      ],
      isBehindBody: true,
    },
    {
      paths: ['352,336 374,338', '349,356 368,364', '338,376 352,388', '318,252 332,234', '342,240 358,222'],
      width: [7, 0],
      color: '#d3a385',
    },
    {
      paths: ['220,322 206,310 203,298', '244,348 245,370 239,388', '292,398 293,418 288,431'],
      width: [4, 7, 1],
      color: '#8b4a34',
    },
  ],
  fins: {
    colors: { membraneColor: '#efdcc8', rayColor: '#96624d', highlightColor: '#f7e9d8' },
    dorsal: [
      {
        startX: 376,
        endX: 660,
        spineCount: 13,
        rayCount: 0,
        tips: '318,90 400,38 520,30 650,58 738,112 752,168',
        bend: [0.09, 0.09],
        notchDepth: 0.35,
        membraneColor: '#8a5240',
        freeRays: {
          membraneExtent: 0.24,
          widths: [5, 7, 12, 16, 14, 3, 1],
          bandColor: '#70241a',
          bandPeriod: 44,
        },
      },
      {
        startX: 664,
        endX: 782,
        rayCount: 11,
        tips: '756,168 822,176 862,226 842,284',
        raySpots: RAY_SPOTS,
        rayOpacity: 0.7,
      },
    ],
    anal: [
      {
        startX: 650,
        endX: 764,
        spineCount: 3,
        rayCount: 7,
        notchDepth: 0.14,
        tips: '690,470 780,498 842,460 836,394',
        raySpots: RAY_SPOTS,
        rayOpacity: 0.7,
      },
    ],
    caudal: {
      rayCount: 14,
      tips: '972,256 1018,278 1040,338 1016,396 970,416',
      raySpots: RAY_SPOTS,
      rayOpacity: 0.7,
    },
    pectoral: {
      base: '420,340 422,372 406,402',
      tips: '742,392 722,490 640,558 530,576 420,560',
      rayCount: 14,
      bend: [0.13, 0.08],
      notchDepth: 0.15,
      membraneColor: '#6a3325',
      rayColor: '#7a4030',
      highlightColor: '#ecd5bd',
      rayOpacity: 0.4,
      freeRays: {
        membraneExtent: 0.56,
        widths: [3, 5, 8, 13, 17, 14, 1],
        bandColor: '#561c14',
        bandPeriod: 52,
      },
    },
    pelvic: {
      base: '356,418 402,426',
      tips: '330,536 372,560 424,542 452,490',
      spineCount: 6,
      rayCount: 0,
      notchDepth: 0.1,
      membraneColor: '#5c2118',
      rayColor: '#2c0f0b',
      highlightColor: '#a9705a',
      raySpots: { color: '#f3e2cf', radius: 4, spacing: 34 },
    },
  },
});

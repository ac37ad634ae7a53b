import { createFishPlate } from '../animals/fish/createFishPlate';

const SOFT_FIN_COLORS = { membraneColor: '#efbf80', rayColor: '#b8442a' };
const RED_EDGE = { color: '#9c1718', width: 24, opacity: 0.92, blur: 3 };

export const plate = createFishPlate({
  palette: { shadow: '#430c0c', highlight: '#fff0e6', outline: '#ad4a40' },
  body: {
    dorsalProfile:
      '84,378 91,354 122,304 176,258 254,226 350,210 460,206 570,220 680,252 770,298 830,334 880,343 935,339',
    ventralProfile:
      '86,384 98,406 146,444 220,484 320,515 430,527 540,522 650,502 740,462 820,420 880,410 935,415',
    countershading: [
      [0, '#8a1a1a'],
      [0.16, '#b02622'],
      [0.6, '#c93a30'],
      [0.88, '#e0705e'],
    ],
    scales: { rowCount: 12, length: 25, opacity: 1 },
    sheenOpacity: 0.14,
    markings: [
      {
        kind: 'stripes',
        depths: [0.07, 0.175, 0.3, 0.435, 0.57, 0.7, 0.82, 0.93],
        startX: 290,
        endX: 950,
        width: [9, 17, 18, 17, 14, 9, 4, 2],
        color: '#fbefe6',
        opacity: 0.96,
        distortion: 'rough',
        blur: 1.2,
      },
      {
        kind: 'patch',
        outline: '70,380 170,256 272,236 322,296 342,346 324,420 270,484 160,470',
        color: '#b5302a',
        opacity: 0.9,
        blur: 4,
      },
      {
        kind: 'spots',
        region: '100,370 180,264 280,244 334,340 280,470 170,450',
        count: 130,
        radius: 4,
        color: '#f3b09a',
        opacity: 0.2,
        distortion: 'rough',
      },
      {
        kind: 'ribbons',
        paths: ['104,358 160,378 214,396 258,424', '270,280 284,340 284,410', '120,420 190,454 262,466'],
        width: 18,
        color: '#fbe9df',
        opacity: 0.8,
        distortion: 'rough',
        blur: 2,
      },
      { kind: 'patch', outline: '204,360 240,344 262,380 262,414', color: '#7f1514', opacity: 0.7, blur: 4 },
      { kind: 'ellipse', center: [760, 308], radius: [44, 15], color: '#5c1010', opacity: 0.5, blur: 7 },
    ],
  },
  head: {
    eye: { center: [194, 326], radius: 37, irisColor: '#dd5a3c', pupilScale: [0.6, 0.6] },
    operculum: '276,256 316,288 342,330 342,330 334,384 308,442 264,484 210,476',
    preoperculum: '252,284 264,350 268,430 268,430 222,444 166,436',
    scaledRegion: '164,388 216,372 246,324 260,424 216,436',
    nostrils: '132,338',
    creases: [
      '196,268 232,254 266,252',
      '214,278 244,268 270,268',
      '292,326 328,342',
      '292,350 326,368',
      '292,374 318,394',
    ],
  },
  mouth: {
    corner: [152, 404],
    bend: 0.04,
    lips: { color: '#d2503f', lowerColor: '#eeb0a0', upperWidth: 11, lowerWidth: 12 },
    maxilla: { outline: '102,370 140,378 170,388 172,406 156,411 126,392', color: '#e58a78' },
  },
  appendages: [
    {
      paths: ['240,420 286,438 338,456'],
      width: [6, 22, 16, 9, 0],
      color: '#fbe9df',
      markings: [
        { kind: 'ellipse', center: [250, 424], radius: 24, color: '#d9705e', blur: 9 },
        { kind: 'ribbons', paths: ['256,427 292,439 336,448'], width: 2.5, color: '#a8382c', opacity: 0.7 },
      ],
    },
    { paths: ['318,308 364,312', '324,328 362,336'], width: [11, 0], color: '#f5cdbd' },
  ],
  fins: {
    colors: { membraneColor: '#ad2420', rayColor: '#7d1615', highlightColor: '#ffd9c4' },
    dorsal: [
      {
        startX: 344,
        endX: 690,
        spineCount: 11,
        rayCount: 0,
        spineWidth: 7,
        notchDepth: 0.2,
        tips: { lengths: [74, 108, 112, 102, 80, 44], anglesDeg: [60, 62, 56] },
        markings: [
          {
            kind: 'ribbons',
            paths: ['366,178 470,164 590,180 696,232'],
            width: 13,
            color: '#fbe3d8',
            opacity: 0.6,
            distortion: 'rough',
            blur: 2.5,
          },
        ],
        margins: [{ color: '#fff6ee', width: 22, blur: 2 }],
      },
      {
        startX: 688,
        endX: 812,
        rayCount: 13,
        ...SOFT_FIN_COLORS,
        tips: '782,128 822,166 850,236 866,306',
        leadingEdge: RED_EDGE,
      },
    ],
    anal: [
      {
        startX: 648,
        endX: 690,
        spineCount: 3,
        rayCount: 0,
        spineWidth: 11,
        notchDepth: 0.1,
        membraneColor: '#f6dccf',
        rayColor: '#d9917e',
        highlightColor: '#ffffff',
        tips: [
          [660, 524],
          [700, 554],
          [780, 618],
        ],
      },
      {
        startX: 690,
        endX: 800,
        spineCount: 1,
        rayCount: 9,
        notchDepth: 0,
        ...SOFT_FIN_COLORS,
        tips: '784,614 822,580 844,516 854,454',
        leadingEdge: RED_EDGE,
      },
    ],
    caudal: {
      rayCount: 19,
      ...SOFT_FIN_COLORS,
      tips: '1112,226 1112,272 1062,340 1030,377 1062,414 1110,482 1108,528',
      markings: [
        {
          kind: 'ribbons',
          paths: ['920,346 1010,280 1114,228', '920,408 1010,474 1110,526'],
          ...RED_EDGE,
          width: [34, 36, 14],
        },
      ],
    },
    pectoral: {
      base: '338,390 340,406 334,422',
      tips: '506,384 482,420 436,448 382,452',
      rayCount: 14,
      membraneColor: '#f0a184',
      rayColor: '#b8442a',
      opacity: 0.72,
    },
    pelvic: {
      base: '362,509 402,513',
      tips: '490,636 504,596 484,546',
      spineCount: 1,
      rayCount: 7,
      membraneColor: '#f2c4b4',
      rayColor: '#b02a24',
      margins: [{ color: '#8a1616', width: 26, opacity: 0.6, blur: 6 }],
      leadingEdge: { color: '#fff6ee', width: 8 },
    },
  },
});

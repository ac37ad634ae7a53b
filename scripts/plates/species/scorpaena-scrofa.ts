import { createFishPlate } from '../animals/fish/createFishPlate';

const RAY_SPOTS = { color: '#6b1a12', radius: 4.4, spacing: 32, opacity: 0.7 };
const FIN_MOTTLING = [
  { kind: 'spots', count: 12, radius: 15, color: '#6b1a12', opacity: 0.45, distortion: 'mottled', blur: 3 },
  { kind: 'spots', count: 22, radius: 9, color: '#f8cfa2', opacity: 0.55, distortion: 'mottled', blur: 2 },
] as const;

export const plate = createFishPlate({
  palette: { shadow: '#43110b', highlight: '#ffdcbc', outline: '#a04a32' },
  body: {
    dorsalProfile:
      '92,378 106,350 140,326 168,314 192,276 228,258 268,264 320,246 400,228 500,230 610,254 720,296 805,332 860,343 915,339',
    ventralProfile:
      '78,384 90,418 148,464 235,504 340,528 455,534 570,520 675,488 760,452 820,432 868,428 915,434',
    countershading: [
      [0, '#9f2c1b'],
      [0.25, '#cc472a'],
      [0.6, '#e2703f'],
      [0.84, '#f3b68c'],
    ],
    scales: { rowCount: 22, length: 19, opacity: 0.6 },
    grainOpacity: 0.32,
    sheenOpacity: 0.1,
    lateralLine: { path: '420,296 530,306 660,346 790,378 910,386', dashes: '9 7', width: 3 },
    markings: [
      {
        kind: 'blotches',
        centers: '215,352 300,300 340,400 470,268 520,330 620,290 660,400 735,335 770,410 868,380',
        radius: 46,
        color: '#64170f',
        opacity: 0.75,
        distortion: 'mottled',
        blur: 2,
      },
      {
        kind: 'blotches',
        centers: '160,345 275,410 385,330 420,256 565,275 600,365 690,312 715,430 815,372',
        radius: 27,
        color: '#fbd2ac',
        opacity: 0.7,
        distortion: 'mottled',
        blur: 1.6,
      },
      { kind: 'spots', count: 300, radius: 2.6, color: '#54130d', opacity: 0.5, distortion: 'rough' },
      { kind: 'spots', count: 180, radius: 2.2, color: '#ffe4c8', opacity: 0.55, distortion: 'rough' },
      { kind: 'ellipse', center: [226, 346], radius: [50, 13], color: '#43110b', opacity: 0.35, blur: 7 },
    ],
  },
  head: {
    eye: { center: [224, 302], radius: 25, irisColor: '#e08a3c' },
    operculum: '330,268 390,286 432,322 452,346 452,346 420,392 384,452 322,500 240,503',
    preoperculum: '300,296 326,350 326,410 298,452 252,470',
    nostrils: '160,334 176,326',
    creases: [
      '165,352 240,364 322,374',
      '150,454 235,485 315,480',
      '192,290 222,268 258,284',
      '338,312 380,316 416,326',
      '338,336 380,352 416,364',
    ],
  },
  mouth: {
    corner: [212, 444],
    bend: 0.05,
    lips: { color: '#c8502f', lowerColor: '#e58655', upperWidth: 16, lowerWidth: 18 },
    maxilla: { outline: '120,366 176,384 232,406 241,430 220,446 168,410', color: '#d4623a' },
  },
  appendages: [
    // Spines on the crown and the snout.
    {
      paths: [
        '198,286 206,252',
        '228,272 252,244',
        '258,278 292,246',
        '292,270 330,232',
        '328,258 366,222',
        '144,336 153,308',
      ],
      width: [20, 10, 0],
      color: '#ad3a22',
      isBehindBody: true,
    },
    // Cheek and gill cover spines.
    {
      paths: [
        '272,298 304,288',
        '350,284 386,274',
        '398,321 444,327',
        '398,358 444,372',
        '316,371 360,382',
        '318,404 348,420',
        '304,436 326,456',
        '228,362 254,366',
        '268,367 296,371',
      ],
      width: [11, 7, 0],
      color: '#d2643c',
    },
    // Skin flaps under the chin and above the eye.
    {
      paths: [
        '104,420 99,442 103,460',
        '128,438 125,464 134,486',
        '158,458 159,480 167,497',
        '196,478 200,498 210,513',
        '220,272 216,246 225,226',
      ],
      width: 14,
      color: '#e08858',
      markings: [{ kind: 'spots', count: 7, radius: 3, color: '#8f2a18', opacity: 0.7, blur: 1.2 }],
      isBehindBody: true,
    },
    // Skin flaps on the snout and the lateral line.
    {
      paths: [
        '140,350 128,330 128,312',
        '520,304 534,314 540,330',
        '610,328 624,340 628,356',
        '700,356 714,366 718,382',
      ],
      width: 9,
      color: '#dd7c50',
    },
  ],
  fins: {
    colors: { membraneColor: '#c9502f', rayColor: '#7a2013', highlightColor: '#f9bf92' },
    dorsal: [
      {
        startX: 372,
        endX: 690,
        spineCount: 12,
        rayCount: 1,
        spineWidth: 7,
        notchDepth: 0.36,
        tips: { lengths: [58, 116, 122, 110, 94, 72, 92], anglesDeg: [72, 74, 70] },
        markings: [
          ...FIN_MOTTLING,
          {
            kind: 'ellipse',
            center: [592, 212],
            radius: [52, 30],
            color: '#170b0a',
            opacity: 0.92,
            distortion: 'rough',
            blur: 4,
          },
        ],
      },
      {
        startX: 688,
        endX: 826,
        rayCount: 9,
        tips: '752,204 816,206 870,246 888,292 868,330',
        markings: FIN_MOTTLING,
        raySpots: RAY_SPOTS,
      },
    ],
    anal: [
      {
        startX: 672,
        endX: 786,
        spineCount: 3,
        rayCount: 5,
        notchDepth: 0.18,
        tips: '690,540 756,588 822,576 850,524 834,466',
        markings: FIN_MOTTLING,
        raySpots: RAY_SPOTS,
      },
    ],
    caudal: {
      rayCount: 14,
      tips: '1062,280 1104,310 1122,386 1104,462 1062,492',
      markings: FIN_MOTTLING,
      raySpots: { ...RAY_SPOTS, radius: 5.5 },
    },
    pectoral: {
      base: '428,388 420,432 392,480',
      tips: '590,356 646,410 638,486 566,552 452,566',
      rayCount: 19,
      bend: [0.12, -0.1],
      membraneColor: '#d8663a',
      markings: FIN_MOTTLING,
      raySpots: RAY_SPOTS,
      margins: [{ color: '#f8c590', width: 12, opacity: 0.7, blur: 3 }],
    },
    pelvic: {
      base: '356,518 402,518',
      tips: '436,636 484,630 510,596 492,552',
      spineCount: 1,
      rayCount: 5,
      raySpots: RAY_SPOTS,
    },
  },
});

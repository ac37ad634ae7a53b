import { createFishPlate } from '../animals/fish/createFishPlate';
import { createRange } from '../drawing/geometry';

const STREAK = { kind: 'bars', slant: 74, bow: -6, distortion: 'rough' } as const;

export const plate = createFishPlate({
  palette: { shadow: '#2e2617', highlight: '#fffaea', outline: '#8f8262' },
  body: {
    dorsalProfile:
      '66,331 76,318 94,305 108,291 128,288 152,294 190,294 250,293 360,295 490,302 620,314 750,329 870,344 935,350 985,347',
    ventralProfile:
      '58,332 57,356 84,402 140,442 220,466 330,474 470,468 610,453 750,433 870,413 935,405 985,408',
    countershading: [
      [0, '#7a6740'],
      [0.16, '#b09a68'],
      [0.42, '#d9cca4'],
      [0.72, '#f5f0e0'],
    ],
    scales: { rowCount: 24, length: 11, opacity: 0.5 },
    sheenOpacity: 0.16,
    grainOpacity: 0.2,
    lateralLine: { path: '250,326 420,330 620,344 820,361 980,378', opacity: 0.3, dashes: '6 4' },
    markings: [
      {
        ...STREAK,
        positionsX: createRange(16, 272, 880),
        depthRange: [0.2, 0.84],
        width: 10,
        color: '#dbb02e',
        opacity: 0.8,
        distortion: 'wavy',
      },
      {
        ...STREAK,
        positionsX: createRange(16, 284, 892),
        depthRange: [0.12, 0.74],
        width: 7,
        color: '#4a96b8',
        opacity: 0.8,
        distortion: 'wavy',
      },
      {
        ...STREAK,
        positionsX: createRange(16, 254, 862),
        depthRange: [0, 0.42],
        slant: 46,
        width: 11,
        color: '#47361c',
        opacity: 0.66,
        distortion: 'mottled',
      },
      {
        kind: 'spots',
        region: '76,316 160,292 260,292 240,346 130,356',
        count: 44,
        radius: 4.4,
        color: '#47361c',
        opacity: 0.55,
        distortion: 'rough',
      },
      {
        kind: 'ribbons',
        paths: ['126,352 152,356 176,346', '138,376 164,376 186,364', '150,330 176,326 200,332'],
        width: 4.5,
        color: '#5a9fbe',
        opacity: 0.65,
        distortion: 'rough',
      },
    ],
  },
  head: {
    eye: { center: [122, 317], radius: 17, irisColor: '#b9b878' },
    operculum: '204,312 244,330 272,362 260,402 228,440 184,452 140,438',
    preoperculum: '178,326 194,368 188,406 160,422 126,416',
    nostrils: '92,322',
    creases: ['76,382 108,412 150,432'],
  },
  mouth: {
    corner: [116, 388],
    bend: -0.05,
    lips: { color: '#a8956a', lowerColor: '#d8cba8', upperWidth: 10, lowerWidth: 12 },
    maxilla: { outline: '82,332 110,354 134,376 130,392 116,390 96,362', color: '#c9ba92' },
    teeth: [{ shape: 'pointed', count: 7, length: 4, range: [0.14, 0.5] }],
  },
  appendages: [
    {
      paths: ['212,341 262,336 318,325'],
      width: [5, 17, 12, 7, 0],
      color: '#f1e7cb',
      markings: [
        { kind: 'ellipse', center: [218, 340], radius: 26, color: '#b09a68', blur: 9 },
        { kind: 'ribbons', paths: ['226,346 266,339 318,326'], width: 5, color: '#2e2617', opacity: 0.8 },
      ],
    },
    { paths: ['104,302 108,282'], width: [6, 0], color: '#a8956a', isBehindBody: true },
  ],
  fins: {
    colors: { membraneColor: '#d3c7a0', rayColor: '#77663e', highlightColor: '#fbf6e0' },
    dorsal: [
      {
        startX: 226,
        endX: 300,
        spineCount: 6,
        rayCount: 0,
        spineWidth: 5,
        notchDepth: 0.24,
        membraneColor: '#131315',
        rayColor: '#1c1b1a',
        highlightColor: '#d8d5c8',
        margins: [{ color: '#d8d5c8', width: 5, opacity: 0.7, blur: 1 }],
        tips: [
          [238, 196],
          [272, 180],
          [304, 190],
          [326, 216],
          [336, 248],
          [336, 278],
        ],
      },
      {
        startX: 338,
        endX: 930,
        rayCount: 30,
        tips: { lengths: [54, 64, 60, 56, 50, 44, 32], anglesDeg: [62, 58, 48] },
        markings: [{ kind: 'stripes', depths: [0.42], width: 11, color: '#d8a823', opacity: 0.6, blur: 2.5 }],
      },
    ],
    anal: [
      {
        startX: 322,
        endX: 932,
        spineCount: 2,
        rayCount: 30,
        spineWidth: 3,
        notchDepth: 0.1,
        tips: { lengths: [28, 46, 46, 44, 42, 38, 30], anglesDeg: [56, 54, 46] },
        membraneColor: '#e6e2d0',
        markings: [{ kind: 'stripes', depths: [0.6], width: 12, color: '#d8a823', opacity: 0.6, blur: 2.5 }],
      },
    ],
    caudal: {
      rayCount: 14,
      tips: '1142,286 1138,330 1128,378 1138,426 1142,468',
      raySpots: { color: '#c79c26', radius: 3.4, spacing: 30, opacity: 0.6 },
      margins: [{ color: '#1d1b1a', width: 34, opacity: 0.8, blur: 6 }],
    },
    pectoral: {
      base: '262,396 262,416 252,436',
      tips: '400,380 398,416 368,456 308,474',
      rayCount: 15,
      membraneColor: '#e0cf9c',
      opacity: 0.8,
    },
    pelvic: {
      base: '190,450 218,456',
      tips: '252,526 272,510 272,482',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#eee7d0',
    },
  },
});

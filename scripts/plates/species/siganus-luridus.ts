import { createFishPlate } from '../animals/fish/createFishPlate';

const FIN_MOTTLING = { color: '#2a2012', radius: 4.4, spacing: 24, opacity: 0.5 };

export const plate = createFishPlate({
  palette: { shadow: '#1c160d', highlight: '#e6dcb8', outline: '#7d6f4e' },
  body: {
    dorsalProfile:
      '92,394 92,368 106,328 140,286 196,250 270,219 370,200 480,198 600,215 710,254 796,304 860,346 900,353 942,346',
    ventralProfile:
      '97,399 106,420 140,448 200,486 280,524 380,549 490,555 600,539 710,500 796,450 860,410 900,403 942,410',
    countershading: [
      [0, '#403522'],
      [0.18, '#54472c'],
      [0.5, '#6d603c'],
      [0.76, '#ab9c70'],
    ],
    grainOpacity: 0.28,
    sheenOpacity: 0.13,
    lateralLine: { path: '262,284 370,250 500,244 640,270 770,326 860,372 938,378', opacity: 0.3 },
    markings: [
      {
        kind: 'spots',
        count: 70,
        radius: 17,
        color: '#261e11',
        opacity: 0.26,
        distortion: 'mottled',
        blur: 4,
      },
      {
        kind: 'spots',
        count: 900,
        radius: 2.6,
        spacing: 10,
        color: '#c6b888',
        opacity: 0.17,
        distortion: 'rough',
      },
      {
        kind: 'blotches',
        centers: '400,290 520,340 610,280 690,380 470,450 600,450 780,370',
        radius: 36,
        color: '#b5a878',
        opacity: 0.24,
        distortion: 'mottled',
        blur: 3,
      },
      { kind: 'ellipse', center: [950, 378], radius: [56, 44], color: '#4a3e26', opacity: 0.85, blur: 14 },
    ],
  },
  head: {
    eye: { center: [176, 316], radius: 24, irisColor: '#b8964a' },
    operculum: '234,292 262,326 276,372 264,422 234,462 194,472',
    preoperculum: '214,336 220,386 204,426 162,438',
    nostrils: '124,332 137,321',
    creases: ['102,362 124,376 133,400 126,416'],
  },
  mouth: {
    corner: [123, 400],
    lips: { color: '#75664a', lowerColor: '#a3956f', upperWidth: 18, lowerWidth: 11 },
    teeth: [{ shape: 'incisor', count: 4, length: 4, range: [0.05, 0.5] }],
  },
  appendages: [{ paths: ['280,222 246,219'], width: [7, 0], color: '#94845a', isBehindBody: true }],
  fins: {
    colors: { membraneColor: '#75653a', rayColor: '#2e2513', highlightColor: '#d2c28a' },
    dorsal: [
      {
        startX: 282,
        endX: 700,
        spineCount: 13,
        rayCount: 1,
        notchDepth: 0.25,
        raySpots: FIN_MOTTLING,
        tips: '308,148 390,102 500,92 634,114 760,166',
      },
      {
        startX: 698,
        endX: 850,
        rayCount: 9,
        raySpots: FIN_MOTTLING,
        tips: '758,166 828,178 884,240 896,320',
      },
    ],
    anal: [
      {
        startX: 496,
        endX: 708,
        spineCount: 7,
        rayCount: 1,
        notchDepth: 0.25,
        raySpots: FIN_MOTTLING,
        tips: '534,618 608,632 690,614 766,582',
      },
      {
        startX: 706,
        endX: 850,
        rayCount: 8,
        raySpots: FIN_MOTTLING,
        tips: '764,582 830,568 882,512 894,436',
      },
    ],
    caudal: {
      rayCount: 17,
      tips: '1104,258 1112,300 1112,378 1112,456 1104,498',
      membraneColor: '#65573a',
      markings: [
        {
          kind: 'bars',
          positionsX: [990, 1030, 1070],
          depthRange: [-0.1, 1.1],
          width: [15, 15],
          color: '#211a0e',
          opacity: 0.4,
          distortion: 'rough',
          blur: 3,
        },
      ],
      margins: [{ color: '#cdbf8e', width: 9, opacity: 0.6, blur: 2 }],
    },
    pectoral: {
      base: '280,386 284,403 280,420',
      tips: '404,356 420,380 406,416 370,440 328,446',
      rayCount: 16,
      membraneColor: '#d9bb4e',
      rayColor: '#94741a',
      highlightColor: '#fbeea4',
      opacity: 0.76,
    },
    pelvic: { base: '326,526 356,533', tips: '408,616 424,592 424,564', spineCount: 1, rayCount: 4 },
  },
});

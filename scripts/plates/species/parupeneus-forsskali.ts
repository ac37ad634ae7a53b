import { createFishPlate } from '../animals/fish/createFishPlate';
import type { Marking } from '../drawing/markings';

const BLUE_LINE = { color: '#8fbfe6', width: 4, opacity: 0.8, blur: 0.8 };
const BLACK_MARKINGS: Marking[] = [
  {
    kind: 'ribbons',
    paths: ['66,392 130,356 202,325 310,310 440,308 580,320 690,336 764,350'],
    width: [11, 26, 32, 34, 33, 31, 27, 22, 3],
    color: '#15130f',
    opacity: 0.92,
    distortion: 'rough',
    blur: 1.4,
  },
  {
    kind: 'ellipse',
    center: [858, 358],
    radius: [23, 19],
    color: '#12100c',
    opacity: 0.95,
    distortion: 'rough',
    blur: 1.4,
  },
];

export const plate = createFishPlate({
  palette: { shadow: '#35302a', highlight: '#ffffff', outline: '#958d76' },
  body: {
    dorsalProfile:
      '58,402 66,385 112,350 170,307 235,274 310,254 390,248 490,255 600,274 720,303 810,324 870,331 930,327',
    ventralProfile:
      '62,407 76,422 136,442 220,461 320,475 430,479 540,472 650,454 750,430 820,417 875,413 930,418',
    countershading: [
      [0, '#8e9474'],
      [0.12, '#c9c79e'],
      [0.36, '#e4e4de'],
      [0.7, '#f9f1ee'],
    ],
    scales: { rowCount: 10, length: 33, opacity: 0.8 },
    sheenOpacity: 0.2,
    grainOpacity: 0.1,
    markings: [
      { kind: 'stripes', depths: [0.6], startX: 250, width: 44, color: '#bfcde6', opacity: 0.45, blur: 10 },
      {
        kind: 'patch',
        outline: '560,262 740,286 980,306 990,430 880,420 800,376 700,330',
        color: '#f5cb1c',
        opacity: 0.95,
        blur: 13,
      },
      { kind: 'ellipse', center: [190, 400], radius: [70, 26], color: '#eec3bc', opacity: 0.5, blur: 12 },
      {
        kind: 'ribbons',
        paths: ['104,388 160,364 214,356 262,356', '150,384 196,372 240,372'],
        ...BLUE_LINE,
        width: 3,
      },
      ...BLACK_MARKINGS,
    ],
    // A translucent second layer keeps the marks black while the scales stay visible.
    overlays: BLACK_MARKINGS.map((marking) => ({ ...marking, opacity: 0.6 })),
  },
  head: {
    eye: { center: [204, 324], radius: 19, irisColor: '#dc9a5c' },
    operculum: '272,290 304,318 326,356 314,398 286,436 244,456 190,450',
    preoperculum: '252,330 262,372 254,410 224,430 170,432',
    scaledRegion: '186,392 226,356 296,340 314,360 302,398 274,432 206,424',
    nostrils: '138,346 166,331',
  },
  mouth: {
    corner: [110, 413],
    lips: { color: '#cdb9a8', lowerColor: '#f0ddd4', upperWidth: 12, lowerWidth: 10 },
    maxilla: { outline: '76,394 102,392 122,398 125,413 110,417 90,406', color: '#e7d8ce' },
  },
  appendages: [
    { paths: ['88,420 102,472 136,522 190,558'], width: [11, 9, 6, 2], color: '#ddd3b4', isBehindBody: true },
    { paths: ['88,420 124,468 180,504 250,520'], width: [12, 10, 7, 2], color: '#f7f0d8' },
  ],
  fins: {
    colors: { membraneColor: '#efd562', rayColor: '#9c7f1c', highlightColor: '#fff8cf' },
    dorsal: [
      {
        startX: 362,
        endX: 496,
        spineCount: 8,
        rayCount: 0,
        spineWidth: 3.6,
        notchDepth: 0.12,
        tips: '446,96 480,124 514,184 546,246',
        membraneColor: '#e3d9a6',
      },
      {
        startX: 604,
        endX: 742,
        rayCount: 9,
        tips: '650,198 700,220 752,252 812,278',
        markings: [
          { kind: 'ribbons', paths: ['632,218 710,244 792,284', '618,244 700,266 772,296'], ...BLUE_LINE },
        ],
      },
    ],
    anal: [
      {
        startX: 630,
        endX: 738,
        spineCount: 1,
        rayCount: 7,
        spineWidth: 3,
        notchDepth: 0,
        tips: '680,532 722,512 760,486 802,466',
        membraneColor: '#f1e3a0',
        markings: [
          { kind: 'ribbons', paths: ['660,508 720,490 784,460', '646,484 710,468 766,446'], ...BLUE_LINE },
        ],
      },
    ],
    caudal: {
      rayCount: 17,
      tips: '1132,236 1108,292 1052,350 1034,373 1052,396 1106,454 1128,510',
      membraneColor: '#f6cb1a',
      rayColor: '#b08410',
    },
    pectoral: {
      base: '322,384 325,399 320,414',
      tips: '484,392 458,422 414,444 364,444',
      rayCount: 16,
      membraneColor: '#f0ddc8',
      rayColor: '#a48f78',
      opacity: 0.7,
    },
    pelvic: {
      base: '328,465 364,467',
      tips: '444,562 458,530 442,494',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#f3e7d2',
      rayColor: '#a8957a',
    },
  },
});

import { createFishPlate } from '../animals/fish/createFishPlate';
import { createScaleSheen } from '../animals/fish/sheen';

const BARS = { kind: 'bars', color: '#191d1f', distortion: 'rough', blur: 1.3 } as const;
const DARK_MARGIN = { color: '#191e21', width: 22, opacity: 0.8, blur: 5 };

export const plate = createFishPlate({
  palette: { shadow: '#282e31', highlight: '#ffffff', outline: '#778083' },
  body: {
    dorsalProfile:
      '78,396 92,380 142,352 196,304 256,236 338,186 436,168 544,180 650,218 744,274 812,322 858,337 902,333',
    ventralProfile:
      '82,403 100,419 165,444 250,490 352,529 466,544 578,531 678,493 758,445 818,413 860,405 902,410',
    countershading: [
      [0, '#667071'],
      [0.12, '#a3abaa'],
      [0.33, '#d0d6d8'],
      [0.68, '#f3f4f1'],
    ],
    scales: { rowCount: 25, length: 17, opacity: 0.8 },
    sheenOpacity: 0.3,
    lateralLine: { path: '322,278 428,250 552,262 682,308 792,356 898,371', dashes: '6 4' },
    markings: [
      ...createScaleSheen([230, 394]),
      {
        ...BARS,
        positionsX: [352, 432, 512, 592, 672, 748],
        depthRange: [-0.1, 0.86],
        width: [13, 16, 15, 11, 0],
        opacity: 0.9,
      },
      {
        ...BARS,
        positionsX: [392, 472, 552, 632, 711, 782],
        depthRange: [-0.1, 0.78],
        width: [9, 11, 9, 0],
        opacity: 0.42,
      },
      {
        kind: 'patch',
        outline: '84,386 190,296 272,212 292,262 222,320 150,372',
        color: '#4e5658',
        opacity: 0.55,
        blur: 14,
      },
    ],
    overlays: [
      {
        kind: 'bars',
        positionsX: [846],
        depthRange: [-0.3, 0.95],
        bow: 7,
        width: [46, 46, 42, 26],
        color: '#0c0f12',
        opacity: 0.89,
        distortion: 'rough',
        blur: 2.8,
      },
      { kind: 'ellipse', center: [358, 394], radius: [12, 13], color: '#111111', opacity: 0.85, blur: 2.5 },
    ],
  },
  head: {
    eye: { center: [230, 328], radius: 22, irisColor: '#cbc4a6' },
    operculum: '292,272 324,304 346,350 338,394 308,442 270,474 226,476',
    preoperculum: '273,310 283,364 272,412 240,436 200,436',
    scaledRegion: '202,388 250,362 286,292 320,308 337,350 327,398 296,444 236,432',
    nostrils: '176,349 189,340',
    creases: ['104,376 126,386 143,401 138,412'],
  },
  mouth: {
    corner: [134, 406],
    bend: 0.04,
    lips: { color: '#9b9c98', lowerColor: '#d5d3cc', upperWidth: 10, lowerWidth: 9 },
    teeth: [{ shape: 'incisor', count: 4, length: 5, range: [0.02, 0.28] }],
  },
  fins: {
    colors: { membraneColor: '#b1b8b8', rayColor: '#525b5e', highlightColor: '#f4f7f8' },
    dorsal: [
      {
        startX: 372,
        endX: 806,
        spineCount: 11,
        rayCount: 14,
        tips: { lengths: [32, 74, 84, 76, 66, 68, 66, 58, 42], anglesDeg: [56, 66, 64, 54] },
        margins: [DARK_MARGIN],
      },
    ],
    anal: [
      {
        startX: 622,
        endX: 808,
        spineCount: 3,
        rayCount: 12,
        tips: '648,560 708,564 782,512 848,442',
        margins: [DARK_MARGIN],
      },
    ],
    caudal: {
      rayCount: 19,
      tips: '1098,216 1076,278 1032,338 1016,372 1034,406 1076,466 1094,526',
      margins: [{ color: '#161b1f', width: 38, opacity: 0.95, blur: 3.5 }],
    },
    pectoral: {
      base: '349,398 351,415 355,432',
      tips: '580,372 514,410 456,440 400,452',
      rayCount: 15,
      bend: [0.07, -0.04],
      membraneColor: '#d0d4d0',
      rayColor: '#707776',
      opacity: 0.6,
    },
    pelvic: {
      base: '378,521 414,517',
      tips: '500,604 488,574 470,545',
      spineCount: 1,
      rayCount: 5,
      margins: [{ ...DARK_MARGIN, width: 70, blur: 12 }],
    },
  },
});

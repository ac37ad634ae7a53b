import { createFishPlate } from '../animals/fish/createFishPlate';
import { createScaleSheen } from '../animals/fish/sheen';

export const plate = createFishPlate({
  palette: { shadow: '#33322a', highlight: '#fffef8', outline: '#898875' },
  body: {
    dorsalProfile:
      '104,390 115,370 158,328 210,274 274,228 350,199 438,190 542,202 646,236 738,284 806,322 856,335 900,331',
    ventralProfile:
      '106,395 121,417 178,451 258,488 356,515 462,524 570,512 668,480 750,441 812,415 858,408 900,413',
    countershading: [
      [0, '#77734c'],
      [0.12, '#bab389'],
      [0.32, '#d6d7cb'],
      [0.66, '#f3f3ec'],
    ],
    scales: { rowCount: 19, length: 23, opacity: 0.9 },
    sheenOpacity: 0.3,
    lateralLine: { path: '322,278 428,260 550,272 676,312 786,356 895,372', dashes: '8 5' },
    markings: [
      ...createScaleSheen([228, 390]),
      { kind: 'band', depthRange: [0.25, 0.45], color: '#e6cf5e', opacity: 0.28, blur: 18 },
      {
        kind: 'patch',
        outline: '106,378 200,266 278,218 292,262 220,306 165,356',
        color: '#6c684a',
        opacity: 0.5,
        blur: 15,
      },
    ],
    overlays: [
      {
        kind: 'bars',
        positionsX: [842],
        depthRange: [-0.3, 1.2],
        bow: 8,
        width: [44, 48, 42, 28],
        color: '#101210',
        opacity: 0.88,
        distortion: 'rough',
        blur: 3,
      },
      { kind: 'ellipse', center: [358, 388], radius: 7, color: '#3a3320', opacity: 0.6, blur: 2.5 },
    ],
  },
  head: {
    eye: { center: [222, 324], radius: 28, irisColor: '#d6c887' },
    operculum: '290,266 324,298 348,344 339,388 308,436 266,468 220,470',
    preoperculum: '272,302 282,356 271,404 238,430 196,432',
    scaledRegion: '196,382 250,360 285,286 320,302 339,344 328,392 296,438 232,426',
    nostrils: '166,340 178,331',
    creases: ['123,365 145,376 162,395 157,407'],
  },
  mouth: {
    corner: [154, 402],
    lips: { color: '#b1ae8e', lowerColor: '#dedbc6', upperWidth: 12, lowerWidth: 10 },
    teeth: [{ shape: 'incisor', count: 4, length: 3.5, range: [0.05, 0.34] }],
  },
  fins: {
    colors: { membraneColor: '#c4c2ac', rayColor: '#6b6a55', highlightColor: '#fafaea' },
    dorsal: [
      {
        startX: 366,
        endX: 796,
        spineCount: 11,
        rayCount: 12,
        tips: { lengths: [38, 80, 86, 76, 64, 60, 58, 54, 40], anglesDeg: [56, 64, 62, 52] },
      },
    ],
    anal: [
      {
        startX: 616,
        endX: 796,
        spineCount: 3,
        rayCount: 11,
        tips: '642,544 700,548 772,502 838,446',
        markings: [
          {
            kind: 'ellipse',
            center: [670, 520],
            radius: [70, 50],
            color: '#f0c020',
            opacity: 0.55,
            blur: 14,
          },
        ],
      },
    ],
    caudal: {
      rayCount: 19,
      tips: '1090,232 1072,286 1036,342 1022,372 1038,404 1072,458 1088,512',
      margins: [{ color: '#77744a', width: 22, opacity: 0.45, blur: 7 }],
    },
    pectoral: {
      base: '350,392 352,409 356,426',
      tips: '592,362 520,402 460,432 402,446',
      rayCount: 14,
      bend: [0.07, -0.04],
      membraneColor: '#dedcbc',
      opacity: 0.6,
    },
    pelvic: {
      base: '370,504 408,499',
      tips: '498,592 486,558 468,525',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#efc22c',
      rayColor: '#b07f0c',
      highlightColor: '#ffee92',
    },
  },
});

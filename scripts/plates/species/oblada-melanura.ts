import { createFishPlate } from '../animals/fish/createFishPlate';
import { createScaleSheen } from '../animals/fish/sheen';

export const plate = createFishPlate({
  palette: { shadow: '#1f2b38', highlight: '#ffffff', outline: '#6e8090' },
  body: {
    dorsalProfile:
      '102,358 114,339 156,306 214,275 286,250 368,235 458,232 558,244 658,272 746,308 812,334 862,342 908,338',
    ventralProfile:
      '97,360 108,386 156,428 238,472 345,502 460,511 572,500 672,473 756,440 818,414 864,406 908,410',
    countershading: [
      [0, '#3c566f'],
      [0.13, '#7793ab'],
      [0.36, '#b4c6d4'],
      [0.68, '#edf2f4'],
    ],
    scales: { rowCount: 22, length: 17, opacity: 0.7 },
    sheenOpacity: 0.32,
    lateralLine: {
      path: '296,296 420,282 555,294 682,328 792,362 902,374',
      width: 3,
      opacity: 0.5,
      dashes: '7 3',
    },
    markings: [
      ...createScaleSheen([202, 400]),
      {
        kind: 'stripes',
        depths: [0.1, 0.17, 0.26, 0.335, 0.41, 0.485, 0.56, 0.635, 0.71],
        startX: 300,
        endX: 830,
        width: 4.2,
        color: '#2e4155',
        opacity: 0.6,
        blur: 0.7,
      },
      {
        kind: 'patch',
        outline: '100,346 190,276 280,246 280,286 200,310 140,350',
        color: '#41566a',
        opacity: 0.5,
        blur: 12,
      },
    ],
    overlays: [
      { kind: 'ellipse', center: [852, 358], radius: [47, 48], color: '#ffffff', opacity: 0.92, blur: 3 },
      {
        kind: 'patch',
        outline: '828,326 876,330 880,366 866,388 840,388 825,364',
        color: '#0b0e13',
        opacity: 0.96,
        distortion: 'rough',
        blur: 1.4,
      },
    ],
  },
  head: {
    eye: { center: [189, 341], radius: 29, irisColor: '#cdd2cc' },
    operculum: '262,286 294,316 314,358 305,396 278,436 242,459 204,454',
    preoperculum: '241,318 252,366 242,406 214,426 178,424',
    scaledRegion: '180,388 226,366 256,300 289,320 305,358 295,398 268,436 210,422',
    nostrils: '134,335 144,329',
  },
  mouth: {
    corner: [143, 386],
    bend: 0.04,
    lips: { color: '#8e9ca8', lowerColor: '#c6ced3', upperWidth: 9, lowerWidth: 9 },
    maxilla: { outline: '114,353 136,364 153,379 147,389 130,374', color: '#b2bfc9' },
  },
  fins: {
    colors: { membraneColor: '#adbbc6', rayColor: '#526475', highlightColor: '#f2f7fa' },
    dorsal: [
      {
        startX: 362,
        endX: 800,
        spineCount: 11,
        rayCount: 14,
        spineWidth: 4.5,
        tips: { lengths: [28, 60, 66, 58, 50, 46, 44, 40, 32], anglesDeg: [50, 56, 54, 46] },
      },
    ],
    anal: [
      {
        startX: 604,
        endX: 802,
        spineCount: 3,
        rayCount: 13,
        spineWidth: 4.5,
        tips: '628,526 684,532 768,488 838,440',
        membraneColor: '#c9d2d8',
      },
    ],
    caudal: {
      rayCount: 19,
      tips: '1122,230 1080,292 1028,346 1008,374 1030,404 1080,456 1118,518',
      margins: [{ color: '#3b4c5d', width: 16, opacity: 0.45, blur: 6 }],
    },
    pectoral: {
      base: '316,392 318,407 321,422',
      tips: '530,368 468,402 416,428 364,438',
      rayCount: 14,
      bend: [0.07, -0.04],
      membraneColor: '#ccd6dc',
      opacity: 0.58,
    },
    pelvic: {
      base: '354,492 388,489',
      tips: '472,560 458,534 440,511',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#dbe2e5',
      rayColor: '#7e8d99',
    },
  },
});

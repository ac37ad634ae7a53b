import { createFishPlate } from '../animals/fish/createFishPlate';
import { createScaleSheen } from '../animals/fish/sheen';

export const plate = createFishPlate({
  palette: { shadow: '#202b33', highlight: '#ffffff', outline: '#73828b' },
  body: {
    dorsalProfile:
      '60,372 66,357 94,340 148,319 225,299 320,285 430,278 530,280 630,291 730,311 810,329 880,338 945,335',
    ventralProfile:
      '63,376 74,390 116,413 190,441 290,463 400,474 510,474 620,462 720,440 805,420 880,412 945,416',
    countershading: [
      [0, '#3b505e'],
      [0.15, '#7b919e'],
      [0.36, '#c2cdd2'],
      [0.66, '#f6f5f0'],
    ],
    scales: { rowCount: 14, length: 22, opacity: 0.85 },
    sheenOpacity: 0.32,
    markings: [
      ...createScaleSheen([160, 396], 0.7),
      {
        kind: 'stripes',
        depths: [0.16, 0.232, 0.314, 0.405, 0.5, 0.595],
        startX: 255,
        endX: 935,
        width: 5,
        color: '#5c5f4e',
        opacity: 0.38,
        blur: 1.4,
      },
      {
        kind: 'patch',
        outline: '56,362 110,320 230,286 232,320 160,336 96,362',
        color: '#3d4f59',
        opacity: 0.55,
        blur: 9,
      },
      { kind: 'ellipse', center: [160, 362], radius: [13, 10], color: '#e8c24c', opacity: 0.6, blur: 4 },
    ],
    overlays: [
      {
        kind: 'patch',
        outline: '204,344 226,340 243,362 238,386 216,384 203,366',
        color: '#e2aa1e',
        opacity: 0.92,
        distortion: 'rough',
        blur: 3,
      },
      { kind: 'blotches', centers: '222,362', radius: 15, color: '#ffeb94', opacity: 0.8, blur: 1.6 },
    ],
  },
  head: {
    eye: { center: [120, 359], radius: 17, irisColor: '#ddd3a4' },
    operculum: '204,320 238,338 254,370 245,406 218,434 182,437 146,422',
    preoperculum: '178,346 188,380 184,406 158,412 122,402',
    scaledRegion: '130,326 204,302 236,342 245,372 234,406 210,426 134,400 158,362',
    nostrils: '82,357 93,352',
    creases: ['76,362 92,374 97,386', '84,392 112,405 142,414'],
  },
  mouth: {
    corner: [90, 384],
    bend: 0.04,
    lips: { color: '#9ba5a8', lowerColor: '#dcdcd6', upperWidth: 6, lowerWidth: 5 },
  },
  fins: {
    colors: { membraneColor: '#a5b0b4', rayColor: '#47565f', highlightColor: '#f0f4f4' },
    dorsal: [
      {
        startX: 470,
        endX: 528,
        spineCount: 4,
        rayCount: 0,
        spineWidth: 4.5,
        notchDepth: 0.14,
        tips: [
          [510, 186],
          [542, 192],
          [566, 218],
          [578, 258],
        ],
      },
      {
        startX: 702,
        endX: 782,
        spineCount: 1,
        rayCount: 8,
        spineWidth: 3,
        notchDepth: 0,
        tips: '764,220 780,252 800,282 834,302',
      },
    ],
    anal: [
      {
        startX: 676,
        endX: 780,
        spineCount: 3,
        rayCount: 9,
        spineWidth: 3,
        notchDepth: 0,
        tips: '746,536 770,502 796,470 832,450',
        membraneColor: '#d2d5cf',
        rayColor: '#737e82',
      },
    ],
    caudal: {
      rayCount: 16,
      tips: '1150,250 1116,302 1062,354 1046,376 1062,398 1114,450 1146,502',
      margins: [{ color: '#2b3942', width: 18, opacity: 0.55, blur: 5 }],
    },
    pectoral: {
      base: '262,350 266,363 263,377',
      tips: '452,352 404,374 356,392 308,398',
      rayCount: 17,
      bend: [0.07, -0.04],
      membraneColor: '#cfcfb9',
      rayColor: '#6d746c',
      opacity: 0.82,
    },
    pelvic: {
      base: '366,462 396,464',
      tips: '458,534 462,508 450,484',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#e5e5dd',
      rayColor: '#8a9292',
    },
  },
});

import { createCaudalKeel } from '../animals/fish/caudalKeel';
import { createFishPlate } from '../animals/fish/createFishPlate';
import type { HeadDefinition } from '../animals/fish/fishDefinition';
import { createFinSheen, createMetallicSheen } from '../animals/fish/sheen';

const head = {
  eye: { center: [400, 361], radius: 19, irisColor: '#6690b2', pupilScale: [0.62, 0.6] },
  operculum: '470,326 500,350 514,384 504,416 478,440 444,442',
  preoperculum: '442,340 458,372 454,404 436,422 412,422',
  nostrils: '360,360 370,358',
} satisfies HeadDefinition;

export const plate = createFishPlate({
  palette: { shadow: '#171522', highlight: '#f7f3f4', outline: '#80829a' },
  body: {
    dorsalProfile:
      '12,378 40,374 120,368 220,361 310,353 366,338 430,314 510,298 600,296 710,306 820,327 920,353 990,366 1030,367 1062,357',
    ventralProfile:
      '272,390 292,399 334,411 392,430 460,449 540,461 630,464 730,455 830,434 920,408 990,394 1030,393 1062,403',
    countershading: [
      [0, '#2a2a3c'],
      [0.16, '#403f56'],
      [0.38, '#6b6674'],
      [0.56, '#a59d9a'],
      [0.78, '#d8d2cc'],
    ],
    sheenOpacity: 0.16,
    markings: [
      { kind: 'stripes', depths: [0.24], startX: 420, width: 14, color: '#5c80d0', opacity: 0.42, blur: 6 },
      { kind: 'stripes', depths: [0.5], startX: 500, width: 18, color: '#b98f62', opacity: 0.4, blur: 7 },
      ...createMetallicSheen(head, 0.45),
      {
        kind: 'ribbons',
        paths: ['0,374 180,372 350,364'],
        width: [30, 32, 34, 22],
        color: '#46465c',
        opacity: 0.92,
        blur: 5,
      },
      { kind: 'ellipse', center: [1066, 380], radius: [50, 40], color: '#322f46', opacity: 0.9, blur: 14 },
    ],
    overlays: [
      {
        kind: 'ribbons',
        paths: ['24,377 180,368 350,358'],
        width: 3,
        color: '#b9b8d4',
        opacity: 0.65,
        blur: 0.8,
      },
      ...createCaudalKeel([972, 380], [1066, 380], 13, '#211e30'),
    ],
  },
  head,
  mouth: { corner: [424, 396], bend: 0.03 },
  fins: {
    colors: { membraneColor: '#434458', rayColor: '#191726', highlightColor: '#9a98b8' },
    dorsal: [
      {
        startX: 480,
        endX: 604,
        rayCount: 30,
        tips: '634,138 594,188 578,244 592,280 622,294',
        bend: [0.19, 0],
        rayOpacity: 0.6,
        markings: createFinSheen(['504,292 540,214 612,152'], 18),
      },
      { startX: 966, endX: 984, rayCount: 4, tips: '992,340 992,352 1000,362', rayOpacity: 0.5 },
    ],
    anal: [
      {
        startX: 792,
        endX: 856,
        rayCount: 13,
        tips: '876,514 856,480 854,450 870,430',
        bend: [-0.12, 0],
        rayOpacity: 0.5,
        membraneColor: '#5c566c',
      },
      { startX: 956, endX: 974, rayCount: 4, tips: '982,422 982,410 990,400', rayOpacity: 0.5 },
    ],
    caudal: {
      rayCount: 32,
      tips: '1188,204 1150,276 1122,338 1114,380 1122,422 1150,484 1188,556',
      bend: [0.1, -0.1],
      rayOpacity: 0.5,
      markings: createFinSheen(['1072,360 1108,286 1170,220', '1072,400 1108,474 1170,540'], 16),
    },
    pectoral: {
      base: '530,414 516,424 502,434',
      tips: '664,536 598,494 548,470 516,454',
      rayCount: 17,
      bend: [0.12, 0],
      rayOpacity: 0.5,
      markings: createFinSheen(['526,428 588,464 650,522'], 13),
    },
  },
});

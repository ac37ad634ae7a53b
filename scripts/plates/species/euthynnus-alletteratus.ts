import { createCaudalKeel } from '../animals/fish/caudalKeel';
import { createFishPlate } from '../animals/fish/createFishPlate';
import { createFalcateTips } from '../animals/fish/falcateFin';
import type { HeadDefinition } from '../animals/fish/fishDefinition';
import { createFinSheen, createMetallicSheen } from '../animals/fish/sheen';
import { parsePoints } from '../drawing/geometry';
import type { Marking } from '../drawing/markings';

const head = {
  eye: { center: [124, 358], radius: 17, irisColor: '#c9cdbf' },
  operculum: '246,298 284,328 304,374 296,420 264,456 216,470',
  preoperculum: '206,322 228,364 226,408 200,438 156,440',
  nostrils: '78,360 96,355',
  creases: ['58,400 100,416 144,423'],
} satisfies HeadDefinition;

export const plate = createFishPlate({
  palette: { shadow: '#0d1c26', highlight: '#f6fdff', outline: '#5f7f8c' },
  body: {
    dorsalProfile:
      '42,383 52,369 80,347 136,313 230,274 340,251 460,245 590,256 710,285 830,327 930,359 988,366 1030,355',
    ventralProfile:
      '40,384 48,398 76,420 136,450 230,481 340,501 460,508 590,497 710,467 830,425 930,393 988,386 1030,397',
    countershading: [
      [0, '#17465a'],
      [0.1, '#2d7690'],
      [0.27, '#72adb8'],
      [0.44, '#b9ced3'],
      [0.7, '#e6ebec'],
    ],
    sheenOpacity: 0.2,
    markings: [
      {
        kind: 'patch',
        outline: '30,370 130,290 330,230 500,236 440,280 400,330 320,338 230,322 130,342',
        color: '#12324c',
        opacity: 0.88,
        blur: 11,
      },
      {
        kind: 'stripes',
        depths: [0.13],
        startX: 100,
        endX: 480,
        width: 10,
        color: '#66b3d0',
        opacity: 0.4,
        blur: 5,
      },
      ...createMetallicSheen(head),
      { kind: 'ellipse', center: [1030, 376], radius: [66, 40], color: '#1e3545', opacity: 0.9, blur: 16 },
    ],
    overlays: [
      {
        kind: 'ribbons',
        paths: [
          '446,272 470,260 498,263 524,253 556,256',
          '432,300 456,285 486,286 508,274 540,276 572,266 596,268',
          '444,326 468,308 496,308 518,294 538,298 528,314 506,324',
          '476,342 508,342 540,330 556,306 574,288 602,288 622,274 648,276',
          '548,350 576,342 580,320 600,308 620,312',
          '600,350 606,332 634,330 642,304 660,292 690,292',
          '630,354 660,346 666,320 688,312 700,324 688,338',
          '684,358 714,346 722,318 716,302 738,302',
          '732,360 748,342 744,324 766,318 786,322',
          '764,362 776,342 798,344 814,332',
          '802,364 826,350 844,352 858,342',
          '852,367 876,359 902,357',
        ],
        width: [3, 8, 6, 9, 6, 8, 3],
        color: '#0b1c2c',
        opacity: 0.86,
        distortion: 'rough',
        blur: 1.1,
      },
      ...parsePoints('338,432 378,428 420,436 358,462 400,464').map((center): Marking => ({
        kind: 'ellipse',
        center,
        radius: [10, 8],
        color: '#121a22',
        opacity: 0.88,
        distortion: 'rough',
        blur: 1.5,
      })),
      ...createCaudalKeel([936, 376], [1036, 376], 10, '#12202c'),
    ],
  },
  head,
  mouth: {
    corner: [130, 403],
    bend: 0.06,
    lips: { color: '#4c7484', lowerColor: '#b5c5ca', upperWidth: 5, lowerWidth: 6 },
    maxilla: { outline: '62,380 100,384 134,392 137,406 100,396', color: '#9ab0ba' },
  },
  fins: {
    colors: { membraneColor: '#34505f', rayColor: '#11212c', highlightColor: '#9bbac6' },
    dorsal: [
      {
        startX: 336,
        endX: 616,
        spineCount: 15,
        rayCount: 0,
        spineWidth: 4,
        notchDepth: 0.1,
        tips: createFalcateTips({ lobeLength: 142, rearLength: 15, lobeExtent: 0.42, angleDeg: 56 }),
        membraneColor: '#4b6675',
      },
      {
        startX: 632,
        endX: 696,
        rayCount: 12,
        tips: '702,200 690,228 692,254 710,276',
        bend: [0.1, 0],
        rayOpacity: 0.5,
      },
    ],
    anal: [
      {
        startX: 684,
        endX: 742,
        rayCount: 13,
        tips: '750,536 738,510 740,484 756,462',
        bend: [-0.1, 0],
        rayOpacity: 0.45,
        membraneColor: '#c3ced2',
        rayColor: '#66777f',
        highlightColor: '#ffffff',
      },
    ],
    finlets: [
      {
        side: 'dorsal',
        startX: 720,
        endX: 968,
        count: 8,
        height: 14,
        color: '#3d5866',
        edgeColor: '#5f7f8c',
      },
      {
        side: 'ventral',
        startX: 764,
        endX: 968,
        count: 7,
        height: 14,
        color: '#a3b3ba',
        edgeColor: '#586f7a',
      },
    ],
    caudal: {
      rayCount: 30,
      tips: '1152,206 1122,272 1094,334 1082,376 1094,418 1122,480 1152,546',
      bend: [0.09, -0.09],
      rayOpacity: 0.55,
      markings: createFinSheen(['1042,356 1078,288 1136,224', '1042,396 1078,464 1136,528'], 18),
    },
    pectoral: {
      base: '306,358 308,376 306,394',
      tips: '446,372 400,388 362,400 326,404',
      rayCount: 18,
      bend: [0.1, -0.02],
      rayOpacity: 0.55,
      markings: createFinSheen(['314,367 370,363 432,371'], 12),
    },
    pelvic: {
      base: '316,484 348,490',
      tips: '408,540 386,520 374,502',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#657c88',
    },
  },
});

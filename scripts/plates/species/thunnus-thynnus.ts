import { createCaudalKeel } from '../animals/fish/caudalKeel';
import { createFishPlate } from '../animals/fish/createFishPlate';
import { createFalcateTips } from '../animals/fish/falcateFin';
import type { HeadDefinition } from '../animals/fish/fishDefinition';
import { createFinSheen, createMetallicSheen } from '../animals/fish/sheen';

const head = {
  eye: { center: [146, 352], radius: 17, irisColor: '#a5ada2', pupilScale: [0.62, 0.6] },
  operculum: '268,282 308,318 328,372 320,428 286,474 236,492',
  preoperculum: '232,312 252,362 250,416 222,452 170,456',
  nostrils: '88,354 112,349',
  creases: ['58,401 108,420 158,427'],
} satisfies HeadDefinition;

export const plate = createFishPlate({
  palette: { shadow: '#0c1524', highlight: '#f4faff', outline: '#62788f' },
  body: {
    dorsalProfile:
      '42,383 52,367 82,340 140,299 240,250 350,222 460,214 590,230 710,270 830,320 930,356 985,362 1030,348',
    ventralProfile:
      '40,384 48,401 78,426 140,462 240,503 350,530 470,539 590,524 710,484 830,433 930,396 985,390 1030,404',
    countershading: [
      [0, '#101c36'],
      [0.16, '#162a50'],
      [0.33, '#356694'],
      [0.44, '#94abbc'],
      [0.6, '#a3b1be'],
      [0.86, '#e4e8eb'],
    ],
    scales: { rowCount: 46, length: 8, opacity: 0.2 },
    sheenOpacity: 0.14,
    grainOpacity: 0.1,
    markings: [
      { kind: 'stripes', depths: [0.36], startX: 320, width: 12, color: '#58b8dc', opacity: 0.5, blur: 5 },
      { kind: 'stripes', depths: [0.13], startX: 110, width: 12, color: '#5c8fd0', opacity: 0.36, blur: 5 },
      ...createMetallicSheen(head, 0.7),
      {
        kind: 'bars',
        positionsX: [420, 472, 524, 576, 628, 680, 730, 778, 824],
        depthRange: [0.56, 0.95],
        slant: -8,
        width: 5,
        color: '#ffffff',
        opacity: 0.62,
        distortion: 'rough',
        blur: 1.3,
      },
      {
        kind: 'bars',
        positionsX: [446, 498, 550, 602, 654, 705, 754, 801],
        depthRange: [0.58, 0.93],
        slant: -8,
        width: (fraction) => 7 * Math.sqrt(Math.max(0, Math.sin(fraction * 41))),
        color: '#ffffff',
        opacity: 0.75,
        blur: 0.9,
      },
      { kind: 'ellipse', center: [1030, 376], radius: [66, 44], color: '#1c2c46', opacity: 0.9, blur: 16 },
    ],
    overlays: createCaudalKeel([924, 376], [1036, 376], 13, '#0d1420'),
  },
  head,
  mouth: {
    corner: [144, 408],
    bend: 0.06,
    lips: { color: '#4d6788', lowerColor: '#a9b8c6', upperWidth: 6, lowerWidth: 7 },
    maxilla: { outline: '66,380 112,384 148,396 150,412 110,397', color: '#8499ad' },
  },
  fins: {
    colors: { membraneColor: '#2e405a', rayColor: '#101a2c', highlightColor: '#8ba5c2' },
    dorsal: [
      {
        startX: 362,
        endX: 592,
        spineCount: 13,
        rayCount: 0,
        spineWidth: 4,
        notchDepth: 0.1,
        tips: createFalcateTips({ lobeLength: 106, rearLength: 10, lobeExtent: 0.66, angleDeg: 54 }),
        membraneColor: '#5a6660',
      },
      {
        startX: 604,
        endX: 684,
        rayCount: 14,
        tips: '722,124 690,168 676,216 702,260',
        bend: [0.14, 0],
        rayOpacity: 0.5,
        membraneColor: '#5b4c48',
      },
    ],
    anal: [
      {
        startX: 664,
        endX: 734,
        rayCount: 14,
        tips: '782,602 748,562 732,518 750,476',
        bend: [-0.14, 0],
        rayOpacity: 0.45,
        membraneColor: '#bdbb9e',
        rayColor: '#5c6468',
        highlightColor: '#ffffff',
      },
    ],
    finlets: [
      {
        side: 'dorsal',
        startX: 706,
        endX: 966,
        count: 9,
        height: 22,
        color: '#f7cf26',
        edgeColor: '#1b1c1a',
      },
      {
        side: 'ventral',
        startX: 752,
        endX: 966,
        count: 8,
        height: 22,
        color: '#f7cf26',
        edgeColor: '#1b1c1a',
      },
    ],
    caudal: {
      rayCount: 32,
      tips: '1160,160 1122,244 1094,322 1084,376 1094,430 1122,508 1160,592',
      bend: [0.1, -0.1],
      rayOpacity: 0.55,
      markings: createFinSheen(['1040,352 1078,268 1142,182', '1040,400 1078,484 1142,570'], 20),
    },
    pectoral: {
      base: '328,364 331,380 330,398',
      tips: '506,398 446,400 396,412 360,414',
      rayCount: 20,
      bend: [0.15, -0.08],
      rayOpacity: 0.55,
      markings: createFinSheen(['340,372 410,370 490,389'], 14),
    },
    pelvic: {
      base: '346,512 382,518',
      tips: '446,574 422,550 410,530',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#5c6c7e',
    },
  },
});

import { createCaudalKeel } from '../animals/fish/caudalKeel';
import { createFishPlate } from '../animals/fish/createFishPlate';
import { createFalcateTips } from '../animals/fish/falcateFin';
import type { HeadDefinition } from '../animals/fish/fishDefinition';
import { createFinSheen, createMetallicSheen } from '../animals/fish/sheen';

const head = {
  eye: { center: [146, 358], radius: 26, irisColor: '#b0bcbe', pupilScale: [0.63, 0.61] },
  operculum: '272,296 312,328 334,374 324,422 290,460 240,474',
  preoperculum: '236,318 256,364 252,410 224,440 176,444',
  nostrils: '84,360 104,354',
  creases: ['58,402 102,420 148,427'],
} satisfies HeadDefinition;

export const plate = createFishPlate({
  palette: { shadow: '#0e1a2e', highlight: '#f6fbff', outline: '#637d99' },
  body: {
    dorsalProfile:
      '42,385 52,370 82,346 140,312 240,272 360,247 490,240 610,250 730,282 840,326 930,358 985,364 1028,352',
    ventralProfile:
      '40,386 48,401 78,423 140,452 240,484 360,506 490,514 610,504 730,471 840,427 930,394 985,388 1028,400',
    countershading: [
      [0, '#12275a'],
      [0.16, '#1b4088'],
      [0.34, '#3c7cba'],
      [0.45, '#b0c5d5'],
      [0.7, '#e4e9ed'],
    ],
    scales: { rowCount: 40, length: 8, opacity: 0.22 },
    sheenOpacity: 0.16,
    grainOpacity: 0.1,
    markings: [
      { kind: 'stripes', depths: [0.35], startX: 300, width: 13, color: '#45c4f2', opacity: 0.65, blur: 4 },
      { kind: 'stripes', depths: [0.13], startX: 110, width: 10, color: '#6da0e6', opacity: 0.36, blur: 5 },
      ...createMetallicSheen(head),
      { kind: 'ellipse', center: [1030, 376], radius: [60, 40], color: '#223658', opacity: 0.9, blur: 16 },
    ],
    overlays: createCaudalKeel([930, 376], [1034, 376], 11, '#131e33'),
  },
  head,
  mouth: {
    corner: [134, 408],
    bend: 0.06,
    lips: { color: '#4f72a2', lowerColor: '#b7c5d2', upperWidth: 6, lowerWidth: 7 },
    maxilla: { outline: '62,382 104,388 138,398 140,411 102,400', color: '#9db1c4' },
  },
  fins: {
    colors: { membraneColor: '#2c4166', rayColor: '#111c33', highlightColor: '#8fa9cc' },
    dorsal: [
      {
        startX: 372,
        endX: 618,
        spineCount: 14,
        rayCount: 0,
        spineWidth: 4,
        notchDepth: 0.1,
        tips: createFalcateTips({ lobeLength: 116, rearLength: 10, lobeExtent: 0.6, angleDeg: 54 }),
        membraneColor: '#7f805a',
      },
      {
        startX: 634,
        endX: 704,
        rayCount: 14,
        tips: '736,170 708,204 700,238 720,273',
        bend: [0.14, 0],
        rayOpacity: 0.5,
        membraneColor: '#66726c',
      },
    ],
    anal: [
      {
        startX: 690,
        endX: 752,
        rayCount: 14,
        tips: '788,564 760,534 752,500 768,464',
        bend: [-0.14, 0],
        rayOpacity: 0.45,
        membraneColor: '#c9cdbd',
        rayColor: '#66727c',
        highlightColor: '#ffffff',
      },
    ],
    finlets: [
      {
        side: 'dorsal',
        startX: 728,
        endX: 964,
        count: 8,
        height: 15,
        color: '#34435c',
        edgeColor: '#637d99',
      },
      {
        side: 'ventral',
        startX: 772,
        endX: 964,
        count: 7,
        height: 15,
        color: '#3c495c',
        edgeColor: '#637d99',
      },
    ],
    caudal: {
      rayCount: 32,
      tips: '1160,178 1128,252 1100,326 1090,376 1100,426 1128,500 1160,574',
      bend: [0.1, -0.1],
      rayOpacity: 0.55,
      markings: createFinSheen(['1040,354 1080,276 1138,200', '1040,398 1080,476 1138,552'], 16),
      margins: [
        { color: '#101a2e', width: 32, opacity: 0.6, blur: 3 },
        { color: '#ffffff', width: 14, blur: 0.8 },
      ],
    },
    pectoral: {
      base: '336,360 338,380 336,402',
      tips: '790,432 660,404 520,398 420,406 360,412',
      rayCount: 22,
      bend: [0.1, -0.02],
      rayOpacity: 0.5,
      markings: createFinSheen(['346,372 480,367 620,384 750,418'], 14),
      membraneColor: '#1b2a48',
      leadingEdge: { color: '#9dbbe0', width: 4, opacity: 0.7, blur: 1 },
    },
    pelvic: {
      base: '350,490 384,494',
      tips: '446,546 422,524 410,506',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#66788f',
    },
  },
});

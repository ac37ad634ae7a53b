import { createFishPlate } from '../animals/fish/createFishPlate';
import { createFalcateTips } from '../animals/fish/falcateFin';
import type { HeadDefinition } from '../animals/fish/fishDefinition';
import { createMetallicSheen } from '../animals/fish/sheen';

const head = {
  eye: { center: [180, 340], radius: 21, irisColor: '#d8d2a8' },
  operculum: '274,274 312,310 332,360 322,416 284,464 226,484',
  preoperculum: '242,308 260,360 254,412 224,444 178,450',
  nostrils: '130,344 142,337',
  creases: ['84,428 120,438 158,438'],
} satisfies HeadDefinition;

export const plate = createFishPlate({
  palette: { shadow: '#213039', highlight: '#ffffff', outline: '#728892' },
  body: {
    dorsalProfile:
      '52,396 72,370 136,312 216,256 316,216 430,199 540,207 660,246 780,308 870,352 930,361 974,352',
    ventralProfile:
      '55,400 72,425 140,460 226,494 330,526 450,545 560,540 670,504 780,446 870,402 930,393 974,402',
    countershading: [
      [0, '#44707a'],
      [0.11, '#7aa3ac'],
      [0.29, '#b3c9d0'],
      [0.52, '#d0dbe0'],
      [0.74, '#eef1f1'],
    ],
    scales: { rowCount: 42, length: 10, opacity: 0.5 },
    sheenOpacity: 0.32,
    lateralLine: { path: '304,298 400,274 510,282 610,322 690,364 740,376' },
    markings: [
      ...createMetallicSheen(head),
      {
        kind: 'ribbons',
        paths: ['326,356 480,362 700,374 980,377'],
        width: [12, 24, 26, 26, 20],
        color: '#e8c42a',
        opacity: 0.86,
        distortion: 'wavy',
        blur: 5.5,
      },
      {
        kind: 'stripes',
        depths: [0.02],
        startX: 500,
        endX: 900,
        width: 12,
        color: '#dcc23c',
        opacity: 0.6,
        blur: 3,
      },
    ],
    overlays: [
      {
        kind: 'patch',
        outline: '302,314 318,316 331,342 326,360 308,352 299,332',
        color: '#0e1318',
        opacity: 0.92,
        distortion: 'rough',
        blur: 2.2,
      },
    ],
  },
  head,
  mouth: {
    corner: [124, 416],
    bend: 0.08,
    lips: { color: '#b2c0c3', lowerColor: '#e4e2dc', upperWidth: 17, lowerWidth: 15 },
    maxilla: { outline: '88,388 116,392 138,402 135,420 112,410', color: '#c3cfd3' },
  },
  scutes: { path: '736,375 850,377 976,377', count: 25, heights: [8, 20, 27, 24, 12], color: '#c4bd84' },
  fins: {
    colors: { membraneColor: '#c4c48c', rayColor: '#646f5e', highlightColor: '#faf8dc' },
    dorsal: [
      {
        startX: 388,
        endX: 506,
        spineCount: 8,
        rayCount: 0,
        spineWidth: 4,
        notchDepth: 0.14,
        tips: { lengths: [44, 92, 80, 56, 32, 12], anglesDeg: [58, 52, 40] },
        membraneColor: '#aebfb8',
      },
      {
        startX: 520,
        endX: 892,
        rayCount: 26,
        tips: createFalcateTips({ lobeLength: 82, rearLength: 30, lobeExtent: 0.28, angleDeg: 50 }),
      },
    ],
    anal: [
      {
        startX: 540,
        endX: 560,
        spineCount: 2,
        rayCount: 0,
        spineWidth: 4,
        notchDepth: 0.6,
        tips: { lengths: [18, 24], anglesDeg: [48, 44] },
      },
      {
        startX: 586,
        endX: 892,
        rayCount: 22,
        tips: createFalcateTips({ lobeLength: 74, rearLength: 28, lobeExtent: 0.3, angleDeg: 50 }),
        membraneColor: '#d8d6a6',
      },
    ],
    caudal: {
      rayCount: 22,
      tips: '1154,200 1114,276 1066,344 1044,377 1066,410 1114,478 1154,554',
      membraneColor: '#d2c25c',
      margins: [{ color: '#666a48', width: 12, opacity: 0.4, blur: 5 }],
    },
    pectoral: {
      base: '328,390 331,405 330,422',
      tips: '596,414 500,412 420,428 352,440',
      rayCount: 18,
      bend: [0.13, -0.04],
      membraneColor: '#d3d8c0',
      opacity: 0.75,
    },
    pelvic: {
      base: '346,512 378,518',
      tips: '448,584 432,558 414,538',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#e2e5d8',
      rayColor: '#85918c',
    },
  },
});

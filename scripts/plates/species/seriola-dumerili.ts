import { createFishPlate } from '../animals/fish/createFishPlate';
import { createFalcateTips } from '../animals/fish/falcateFin';
import type { HeadDefinition } from '../animals/fish/fishDefinition';
import { createMetallicSheen } from '../animals/fish/sheen';

const head = {
  eye: { center: [146, 342], radius: 20, irisColor: '#d3b566' },
  operculum: '246,290 286,322 306,366 296,416 260,458 208,474',
  preoperculum: '212,316 230,364 226,412 198,440 158,442',
  nostrils: '94,342 106,338',
  creases: ['64,408 104,424 148,428'],
} satisfies HeadDefinition;

export const plate = createFishPlate({
  palette: { shadow: '#232a30', highlight: '#fffdf6', outline: '#77838a' },
  body: {
    dorsalProfile:
      '46,380 60,352 112,306 196,266 300,241 420,233 550,245 680,278 800,322 890,351 944,355 984,346',
    ventralProfile:
      '44,382 58,410 120,450 210,482 320,505 440,514 560,505 680,474 800,431 890,402 944,398 984,407',
    countershading: [
      [0, '#4b5a58'],
      [0.12, '#6f8490'],
      [0.3, '#a3b1bf'],
      [0.52, '#c9cdd5'],
      [0.74, '#ecebea'],
    ],
    scales: { rowCount: 42, length: 9, opacity: 0.5 },
    sheenOpacity: 0.22,
    lateralLine: { path: '280,312 370,294 470,304 580,338 700,366 820,375 970,376', width: 1.8 },
    markings: [
      ...createMetallicSheen(head, 0.8),
      {
        kind: 'ribbons',
        paths: ['160,348 300,350 480,358 700,370 960,376'],
        width: [14, 30, 32, 24, 10],
        color: '#d2a232',
        opacity: 0.74,
        distortion: 'wavy',
        blur: 7,
      },
      { kind: 'ellipse', center: [994, 376], radius: [40, 44], color: '#666e64', opacity: 0.7, blur: 14 },
    ],
    overlays: [
      {
        kind: 'ribbons',
        paths: ['86,384 146,340 220,288 320,238'],
        width: [10, 26, 30, 26, 16],
        color: '#2f2a1c',
        opacity: 0.76,
        distortion: 'rough',
        blur: 4,
      },
    ],
  },
  head,
  mouth: {
    corner: [134, 404],
    bend: 0.03,
    lips: { color: '#98a0a2', lowerColor: '#d5d6d3', upperWidth: 9, lowerWidth: 9 },
    maxilla: { outline: '76,378 116,380 146,384 148,408 112,398', color: '#bcc1c2' },
  },
  fins: {
    colors: { membraneColor: '#7d836c', rayColor: '#373e3a', highlightColor: '#dcd9b4' },
    dorsal: [
      {
        startX: 362,
        endX: 452,
        spineCount: 7,
        rayCount: 0,
        spineWidth: 4,
        tips: { lengths: [22, 42, 40, 26, 12], anglesDeg: [50, 42] },
      },
      {
        startX: 468,
        endX: 896,
        rayCount: 32,
        tips: createFalcateTips({ lobeLength: 130, rearLength: 34, lobeExtent: 0.2, angleDeg: 41 }),
        margins: [{ color: '#c9a73e', width: 10, opacity: 0.5, blur: 3 }],
      },
    ],
    anal: [
      {
        startX: 604,
        endX: 622,
        spineCount: 2,
        rayCount: 0,
        spineWidth: 4,
        notchDepth: 0.6,
        tips: { lengths: [12, 16], anglesDeg: [45, 40] },
      },
      {
        startX: 644,
        endX: 896,
        rayCount: 20,
        tips: createFalcateTips({ lobeLength: 106, rearLength: 32, lobeExtent: 0.25, angleDeg: 50 }),
        membraneColor: '#a3a488',
        margins: [{ color: '#f6f4e6', width: 6, opacity: 0.8, blur: 1 }],
      },
    ],
    caudal: {
      rayCount: 24,
      tips: '1160,202 1122,276 1076,342 1056,376 1076,410 1122,476 1160,550',
      bend: [0.08, -0.08],
      margins: [{ color: '#3a403a', width: 18, opacity: 0.45, blur: 6 }],
    },
    pectoral: {
      base: '302,384 305,400 304,416',
      tips: '436,404 402,426 364,438 326,432',
      rayCount: 17,
      membraneColor: '#b5b08c',
      rayColor: '#62634e',
      opacity: 0.8,
    },
    pelvic: {
      base: '322,490 356,494',
      tips: '446,558 428,532 404,512',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#94977f',
      leadingEdge: { color: '#f6f4e6', width: 6, opacity: 0.8 },
    },
  },
});

import { createFishPlate } from '../animals/fish/createFishPlate';
import { createFalcateTips } from '../animals/fish/falcateFin';
import type { HeadDefinition } from '../animals/fish/fishDefinition';
import { createMetallicSheen } from '../animals/fish/sheen';

const head = {
  eye: { center: [124, 346], radius: 22, irisColor: '#d0c48e' },
  operculum: '230,286 268,318 286,364 276,414 242,454 192,470',
  preoperculum: '192,314 210,362 206,408 180,436 142,438',
  nostrils: '78,346 88,340',
  creases: ['64,408 98,422 136,426'],
} satisfies HeadDefinition;

export const plate = createFishPlate({
  palette: { shadow: '#172a30', highlight: '#fffef6', outline: '#69858a' },
  body: {
    dorsalProfile:
      '44,379 58,352 106,306 184,263 290,237 410,227 530,236 650,268 770,317 866,353 930,361 972,352',
    ventralProfile:
      '42,381 58,408 114,447 200,481 310,508 430,522 550,516 660,485 770,437 866,401 930,393 972,402',
    countershading: [
      [0, '#1c5563'],
      [0.12, '#3b7c86'],
      [0.29, '#88b0b0'],
      [0.46, '#c3d0c8'],
      [0.64, '#d9d3ac'],
      [0.86, '#efeddf'],
    ],
    scales: { rowCount: 38, length: 10, opacity: 0.54 },
    sheenOpacity: 0.26,
    lateralLine: { path: '258,306 330,288 410,298 476,340 524,372', opacity: 0.55 },
    markings: [
      { kind: 'stripes', depths: [0.2], startX: 240, width: 18, color: '#43b0dc', opacity: 0.42, blur: 7 },
      ...createMetallicSheen(head, 0.8),
      { kind: 'ellipse', center: [984, 377], radius: [40, 44], color: '#66807c', opacity: 0.7, blur: 14 },
    ],
    overlays: [
      { kind: 'ellipse', center: [268, 330], radius: [10, 14], color: '#0c1216', opacity: 0.95, blur: 1.6 },
    ],
  },
  head,
  mouth: {
    corner: [118, 404],
    bend: 0.03,
    lips: { color: '#8fa7a6', lowerColor: '#d3d8d0', upperWidth: 7, lowerWidth: 8 },
    maxilla: { outline: '70,378 104,383 130,390 129,408 100,397', color: '#bac8c4' },
  },
  scutes: {
    path: '520,371 580,377 780,377 976,377',
    count: 46,
    heights: [9, 18, 26, 33, 30, 13],
    color: '#93a7a4',
  },
  fins: {
    colors: { membraneColor: '#809790', rayColor: '#31474a', highlightColor: '#dce8dc' },
    dorsal: [
      {
        startX: 356,
        endX: 478,
        spineCount: 8,
        rayCount: 0,
        spineWidth: 4,
        notchDepth: 0.14,
        tips: { lengths: [32, 76, 68, 48, 26, 10], anglesDeg: [56, 50, 40] },
      },
      {
        startX: 494,
        endX: 896,
        rayCount: 24,
        tips: createFalcateTips({ lobeLength: 132, rearLength: 26, lobeExtent: 0.2, angleDeg: 43 }),
        margins: [{ color: '#22363a', width: 12, opacity: 0.45, blur: 4 }],
      },
    ],
    anal: [
      {
        startX: 516,
        endX: 536,
        spineCount: 2,
        rayCount: 0,
        spineWidth: 4,
        notchDepth: 0.6,
        tips: { lengths: [16, 22], anglesDeg: [48, 44] },
        membraneColor: '#cfd0b4',
      },
      {
        startX: 562,
        endX: 896,
        rayCount: 20,
        tips: createFalcateTips({ lobeLength: 112, rearLength: 26, lobeExtent: 0.22, angleDeg: 46 }),
        membraneColor: '#cfd0b4',
        rayColor: '#6d7a70',
      },
    ],
    caudal: {
      rayCount: 22,
      tips: '1156,196 1114,274 1064,344 1042,377 1064,410 1114,480 1156,558',
      membraneColor: '#9aa88e',
      markings: [
        {
          kind: 'ribbons',
          paths: ['1088,262 1170,184', '1088,492 1170,570'],
          width: [90, 90],
          color: '#10161a',
          opacity: 0.92,
          blur: 16,
        },
      ],
    },
    pectoral: {
      base: '284,380 287,396 286,414',
      tips: '590,420 490,400 396,412 310,432',
      rayCount: 19,
      bend: [0.19, -0.04],
      membraneColor: '#b4bfa6',
      rayColor: '#4f625e',
      opacity: 0.85,
    },
    pelvic: {
      base: '306,492 338,498',
      tips: '408,560 392,536 374,518',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#e2e3d4',
      rayColor: '#85918c',
    },
  },
});

import { createFishPlate } from '../animals/fish/createFishPlate';
import type { HeadDefinition } from '../animals/fish/fishDefinition';
import { createMetallicSheen } from '../animals/fish/sheen';
import { createRange } from '../drawing/geometry';

const head = {
  eye: { center: [170, 358], radius: 16, irisColor: '#d9d29c' },
  operculum: '258,330 288,348 304,374 292,402 266,422 226,428',
  preoperculum: '228,340 244,370 240,398 220,413 186,415',
  nostrils: '124,358 138,355',
  creases: ['48,400 110,406 170,406'],
} satisfies HeadDefinition;

export const plate = createFishPlate({
  palette: { shadow: '#1a252b', highlight: '#fcfeff', outline: '#6f828b' },
  body: {
    dorsalProfile: '42,374 68,362 140,339 220,323 330,312 470,307 620,311 760,324 880,344 960,353 1030,349',
    ventralProfile:
      '14,385 20,396 44,406 120,420 220,433 330,441 470,447 620,444 760,431 880,410 960,400 1030,404',
    countershading: [
      [0, '#334a50'],
      [0.12, '#5f7f86'],
      [0.3, '#a3b8bc'],
      [0.5, '#ccd6d9'],
      [0.74, '#eef0ef'],
    ],
    scales: { rowCount: 24, length: 7.5, opacity: 0.46 },
    sheenOpacity: 0.26,
    lateralLine: { path: '298,356 420,364 600,373 820,376 1026,376', width: 1.6, opacity: 0.5 },
    markings: [
      ...createMetallicSheen(head),
      { kind: 'stripes', depths: [0.6], startX: 300, width: 7, color: '#d6c670', opacity: 0.35, blur: 3 },
      { kind: 'ellipse', center: [20, 392], radius: [22, 12], color: '#222e34', opacity: 0.8, blur: 5 },
      { kind: 'ellipse', center: [1044, 376], radius: [34, 40], color: '#66736a', opacity: 0.7, blur: 12 },
    ],
    overlays: [
      {
        kind: 'bars',
        positionsX: createRange(11, 326, 656),
        depthRange: [0, 0.62],
        slant: -10,
        bow: 7,
        width: [13, 14, 12, 9, 2],
        color: '#1b2b35',
        opacity: 0.74,
        distortion: 'rough',
        blur: 1.3,
      },
      {
        kind: 'bars',
        positionsX: createRange(10, 689, 976),
        depthRange: [0, 0.52],
        slant: -8,
        bow: 5,
        width: [12, 13, 11, 8, 2],
        color: '#1b2b35',
        opacity: 0.68,
        distortion: 'rough',
        blur: 1.3,
      },
    ],
  },
  head,
  mouth: {
    corner: [150, 393],
    bend: -0.01,
    lips: { color: '#87938a', lowerColor: '#cfc78e', upperWidth: 4, lowerWidth: 4 },
    maxilla: { outline: '84,374 124,378 153,383 156,395 120,387', color: '#b3bfbe' },
    teeth: [
      { shape: 'pointed', count: 3, length: 14, range: [0.04, 0.24], jaw: 'upper' },
      { shape: 'pointed', count: 9, length: 11, range: [0.12, 0.78], jaw: 'lower' },
    ],
  },
  fins: {
    colors: { membraneColor: '#8b957e', rayColor: '#38443f', highlightColor: '#e0e4c8' },
    dorsal: [
      {
        startX: 452,
        endX: 508,
        spineCount: 5,
        rayCount: 0,
        spineWidth: 3.4,
        notchDepth: 0.14,
        tips: { lengths: [70, 68, 52, 30], anglesDeg: [60, 48, 30] },
        membraneColor: '#9aa7a2',
      },
      { startX: 742, endX: 816, rayCount: 10, tips: '798,252 800,284 814,308 842,324' },
    ],
    anal: [
      {
        startX: 756,
        endX: 826,
        rayCount: 10,
        tips: '804,498 812,468 826,446 850,430',
        membraneColor: '#c3c7b0',
        rayColor: '#69746c',
      },
    ],
    caudal: {
      rayCount: 20,
      tips: '1178,264 1148,314 1112,356 1094,376 1112,397 1148,438 1178,488',
      bend: [0.04, -0.04],
      membraneColor: '#939a6e',
      margins: [{ color: '#1c2426', width: 15, opacity: 0.75, blur: 4 }],
    },
    pectoral: {
      base: '300,386 302,396 300,407',
      tips: '402,392 378,408 350,418 320,418',
      rayCount: 13,
      membraneColor: '#b7bda6',
      opacity: 0.8,
    },
    pelvic: {
      base: '444,437 468,438',
      tips: '518,486 508,466 496,450',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#dde0d6',
      rayColor: '#7d8886',
    },
  },
});

import { createCaudalKeel } from '../animals/fish/caudalKeel';
import { createFishPlate } from '../animals/fish/createFishPlate';
import type { HeadDefinition } from '../animals/fish/fishDefinition';
import { createFinSheen, createMetallicSheen } from '../animals/fish/sheen';

const head = {
  eye: { center: [136, 353], radius: 15, irisColor: '#cfd0bb' },
  operculum: '246,308 282,334 302,374 294,414 264,446 220,458',
  preoperculum: '212,328 232,366 230,404 208,430 170,436',
  nostrils: '88,356 108,351',
  creases: ['62,403 116,413 172,414'],
} satisfies HeadDefinition;

export const plate = createFishPlate({
  palette: { shadow: '#111e2d', highlight: '#f8fcff', outline: '#667f95' },
  body: {
    dorsalProfile:
      '40,376 50,365 78,348 136,320 230,290 340,271 470,265 600,274 720,298 830,331 930,359 988,365 1030,354',
    ventralProfile:
      '42,391 50,403 78,420 136,442 230,466 340,482 470,488 600,479 720,455 830,422 930,393 988,387 1030,398',
    countershading: [
      [0, '#234a72'],
      [0.11, '#4680ac'],
      [0.3, '#86b3cc'],
      [0.48, '#c2d2da'],
      [0.72, '#e8ecec'],
    ],
    scales: { rowCount: 38, length: 7, opacity: 0.16 },
    sheenOpacity: 0.22,
    markings: [
      {
        kind: 'patch',
        outline: '30,366 130,300 330,254 350,280 290,322 220,326 130,344',
        color: '#1b3b5a',
        opacity: 0.8,
        blur: 10,
      },
      { kind: 'stripes', depths: [0.3], startX: 280, width: 18, color: '#6fd0c4', opacity: 0.35, blur: 7 },
      ...createMetallicSheen(head),
      { kind: 'ellipse', center: [1030, 376], radius: [60, 40], color: '#293e55', opacity: 0.9, blur: 16 },
    ],
    overlays: [
      {
        kind: 'ribbons',
        paths: [
          '304,304 364,282 436,264',
          '316,326 410,292 520,266',
          '338,346 460,304 592,272',
          '392,356 524,313 658,283',
          '446,368 576,327 720,297',
          '516,374 640,338 774,313',
          '600,376 708,347 826,329',
          '692,376 780,356 876,344',
          '786,377 850,364 920,356',
        ],
        width: [1, 6, 8, 8, 8, 5],
        color: '#0f2038',
        opacity: 0.84,
        blur: 1.5,
      },
      ...createCaudalKeel([938, 376], [1036, 376], 10, '#172436'),
    ],
  },
  head,
  mouth: {
    corner: [160, 399],
    bend: 0.03,
    lips: { color: '#5c7f9c', lowerColor: '#bcc9d1', upperWidth: 5, lowerWidth: 5 },
    maxilla: { outline: '70,371 120,376 164,387 167,403 120,388', color: '#a4b7c5' },
    teeth: [{ shape: 'pointed', count: 11, length: 7, range: [0.05, 0.74] }],
  },
  fins: {
    colors: { membraneColor: '#41566c', rayColor: '#162334', highlightColor: '#a5bbd0' },
    dorsal: [
      {
        startX: 316,
        endX: 632,
        spineCount: 22,
        rayCount: 0,
        spineWidth: 3.2,
        notchDepth: 0.12,
        tips: { lengths: [72, 62, 48, 36, 24, 10], anglesDeg: [52, 52, 42] },
        membraneColor: '#55697e',
      },
      {
        startX: 642,
        endX: 722,
        rayCount: 15,
        tips: '706,218 702,246 712,272 736,292',
        bend: [0.1, 0],
        rayOpacity: 0.5,
      },
    ],
    anal: [
      {
        startX: 708,
        endX: 772,
        rayCount: 14,
        tips: '768,516 762,490 768,466 786,445',
        bend: [-0.1, 0],
        rayOpacity: 0.45,
        membraneColor: '#cbd2d0',
        rayColor: '#6b7880',
        highlightColor: '#ffffff',
      },
    ],
    finlets: [
      {
        side: 'dorsal',
        startX: 742,
        endX: 970,
        count: 8,
        height: 12,
        color: '#475e76',
        edgeColor: '#667f95',
      },
      {
        side: 'ventral',
        startX: 790,
        endX: 970,
        count: 7,
        height: 12,
        color: '#b3bec4',
        edgeColor: '#5f7282',
      },
    ],
    caudal: {
      rayCount: 28,
      tips: '1156,226 1126,286 1098,340 1084,376 1098,412 1126,466 1156,526',
      bend: [0.07, -0.07],
      rayOpacity: 0.6,
      markings: createFinSheen(['1042,358 1082,296 1138,242', '1042,394 1082,456 1138,510'], 18),
    },
    pectoral: {
      base: '304,366 306,381 304,397',
      tips: '414,380 380,394 350,404 322,406',
      rayCount: 16,
      bend: [0.1, -0.02],
      rayOpacity: 0.55,
      markings: createFinSheen(['312,374 356,371 402,379'], 10),
    },
    pelvic: {
      base: '316,467 344,471',
      tips: '394,514 376,498 366,483',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#b4c0c8',
      rayColor: '#5c6c7a',
    },
  },
});

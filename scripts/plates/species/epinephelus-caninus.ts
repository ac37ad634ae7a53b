import { createFishPlate } from '../animals/fish/createFishPlate';

const DARK_MARGIN = { color: '#262129', width: 64, opacity: 0.65, blur: 12 };
const WHITE_MARGIN = { color: '#f4f1ee', width: 11, blur: 1 };

export const plate = createFishPlate({
  palette: { shadow: '#201b22', highlight: '#ebe4e6', outline: '#777078' },
  body: {
    dorsalProfile:
      '78,362 98,332 152,287 220,246 310,213 410,198 520,200 635,222 742,262 828,302 886,315 950,309',
    ventralProfile:
      '66,380 80,412 142,452 235,492 345,520 465,530 585,518 692,486 780,450 845,428 896,424 950,431',
    countershading: [
      [0, '#463f44'],
      [0.25, '#6f6667'],
      [0.56, '#968d88'],
      [0.8, '#cfc8bd'],
    ],
    scales: { rowCount: 38, length: 12, opacity: 0.6 },
    grainOpacity: 0.28,
    sheenOpacity: 0.15,
    lateralLine: { path: '410,272 520,256 660,286 800,346 945,370' },
    markings: [
      {
        kind: 'spots',
        count: 40,
        radius: 20,
        color: '#54433f',
        opacity: 0.16,
        distortion: 'mottled',
        blur: 7,
      },
    ],
    overlays: [
      {
        kind: 'ribbons',
        paths: ['222,304 310,326 424,366', '214,320 290,372 372,440', '228,396 268,432 312,474'],
        width: 12,
        color: '#241d24',
        opacity: 0.72,
        distortion: 'wavy',
        blur: 1.8,
      },
    ],
  },
  head: {
    eye: { center: [202, 298], radius: 20, irisColor: '#a8956a' },
    operculum: '322,248 388,260 432,304 452,338 452,338 422,386 380,448 316,490 238,490',
    preoperculum: '300,268 326,334 338,412 338,412 298,444 252,456',
    scaledRegion: '230,345 262,278 335,252 405,280 440,338 374,446 305,468 260,415',
    nostrils: '147,315 162,305',
    creases: ['148,445 232,472 312,470', '200,471 258,484 304,482', '174,282 202,268 232,282'],
  },
  mouth: {
    corner: [210, 426],
    bend: 0.05,
    lips: { color: '#6d636a', lowerColor: '#968c8d', upperWidth: 18, lowerWidth: 20 },
    maxilla: { outline: '110,350 170,368 228,388 237,411 218,428 162,394', color: '#786e74' },
    teeth: [
      { shape: 'pointed', count: 7, length: 5, range: [0.3, 0.64] },
      { shape: 'pointed', count: 2, length: 17, range: [0.08, 0.21], jaw: 'upper' },
      { shape: 'pointed', count: 2, length: 15, range: [0.05, 0.17], jaw: 'lower' },
    ],
  },
  appendages: [
    {
      paths: [
        '394,296 424,306',
        '406,330 445,338',
        '398,362 425,366',
        '324,392 348,398',
        '324,402 351,414',
        '320,410 340,428',
      ],
      width: [8, 0],
      color: '#9b9295',
    },
  ],
  fins: {
    colors: { membraneColor: '#686062', rayColor: '#2b252d', highlightColor: '#b9afb5' },
    dorsal: [
      {
        startX: 396,
        endX: 676,
        spineCount: 11,
        rayCount: 1,
        tips: '412,158 462,112 540,112 636,142 722,168',
        notchDepth: 0.42,
        spineWidth: 6.5,
      },
      {
        startX: 674,
        endX: 836,
        rayCount: 14,
        tips: '720,167 796,178 864,220 894,266 880,299',
        margins: [DARK_MARGIN, { ...WHITE_MARGIN, width: 6 }],
      },
    ],
    anal: [
      {
        startX: 700,
        endX: 822,
        spineCount: 3,
        rayCount: 8,
        notchDepth: 0.16,
        tips: '720,524 788,564 852,550 882,500 868,452',
        margins: [DARK_MARGIN, { ...WHITE_MARGIN, width: 6 }],
      },
    ],
    caudal: {
      rayCount: 17,
      bend: [0.04, -0.04],
      tips: '1116,256 1128,280 1129,370 1128,460 1116,484',
      margins: [DARK_MARGIN, WHITE_MARGIN],
    },
    pectoral: {
      base: '426,392 430,418 418,446',
      tips: '574,372 610,402 610,446 570,482 498,492',
      rayCount: 18,
      bend: [0.12, -0.13],
      margins: [DARK_MARGIN],
    },
    pelvic: {
      base: '416,516 466,513',
      tips: '510,612 552,602 562,568 542,536',
      spineCount: 1,
      rayCount: 5,
      margins: [DARK_MARGIN],
    },
  },
});

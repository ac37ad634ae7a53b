import { createFishPlate } from '../animals/fish/createFishPlate';
import { createScaleSheen } from '../animals/fish/sheen';

export const plate = createFishPlate({
  palette: { shadow: '#1f2a30', highlight: '#ffffff', outline: '#717f86' },
  body: {
    dorsalProfile:
      '66,370 82,353 130,326 200,298 290,274 390,260 490,260 600,272 700,294 790,318 860,329 945,326',
    ventralProfile:
      '61,374 68,396 120,427 200,456 300,478 410,488 520,486 630,470 720,446 795,424 865,415 945,420',
    countershading: [
      [0, '#3d4d54'],
      [0.14, '#7d8f96'],
      [0.36, '#bcc8cd'],
      [0.68, '#f3f4f0'],
    ],
    scales: { rowCount: 24, length: 14, opacity: 0.85 },
    sheenOpacity: 0.3,
    lateralLine: {
      path: '292,322 400,316 520,326 660,350 800,368 950,373',
      width: 2.6,
      opacity: 0.62,
      dashes: '10 3',
    },
    markings: [
      ...createScaleSheen([205, 390], 0.8),
      {
        kind: 'patch',
        outline: '60,366 140,305 260,270 262,310 190,328 120,360',
        color: '#3b484d',
        opacity: 0.6,
        blur: 12,
      },
    ],
    overlays: [
      {
        kind: 'patch',
        outline: '288,330 312,336 326,362 310,386 290,372',
        color: '#151c21',
        opacity: 0.8,
        blur: 6,
      },
    ],
  },
  head: {
    eye: { center: [148, 349], radius: 18, irisColor: '#d3cfae' },
    operculum: '256,306 294,326 328,364 328,364 308,404 274,442 228,458 180,446',
    preoperculum: '226,322 240,366 238,408 212,428 168,428',
    scaledRegion: '168,384 186,336 250,310 292,334 316,366 298,404 266,438 190,424',
    nostrils: '104,350 115,345',
    creases: ['96,410 150,427 200,436', '124,331 150,322 176,330'],
  },
  mouth: {
    corner: [146, 403],
    bend: 0.03,
    lips: { color: '#8f9a9d', lowerColor: '#cdd2d1', upperWidth: 10, lowerWidth: 12 },
    maxilla: { outline: '86,362 126,374 160,384 164,400 150,407 116,388', color: '#bac3c5' },
  },
  appendages: [
    { paths: ['298,340 324,344', '304,360 340,365'], width: [8, 0], color: '#7f8b90' },
    { paths: ['226,414 228,432', '213,420 210,438', '198,422 192,438'], width: [6, 0], color: '#c9d0d1' },
  ],
  fins: {
    colors: { membraneColor: '#97a3a7', rayColor: '#404d54', highlightColor: '#eaf0f1' },
    dorsal: [
      {
        startX: 378,
        endX: 556,
        spineCount: 9,
        rayCount: 0,
        spineWidth: 4.5,
        notchDepth: 0.17,
        tips: { lengths: [34, 72, 102, 110, 104, 92, 74, 52, 30], anglesDeg: [62, 62, 52, 38] },
      },
      {
        startX: 586,
        endX: 766,
        spineCount: 1,
        rayCount: 12,
        spineWidth: 4,
        notchDepth: 0,
        tips: '640,180 690,200 750,242 808,286',
        margins: [{ color: '#2f3b42', width: 18, opacity: 0.4, blur: 6 }],
      },
    ],
    anal: [
      {
        startX: 634,
        endX: 776,
        spineCount: 3,
        rayCount: 11,
        spineWidth: 4,
        notchDepth: 0.1,
        membraneColor: '#bcc4c5',
        tips: { lengths: [30, 92, 80, 60, 48], anglesDeg: [62, 62, 50] },
      },
    ],
    caudal: {
      rayCount: 17,
      tips: '1136,250 1122,298 1086,350 1076,374 1086,398 1120,450 1132,496',
      membraneColor: '#7f8d93',
      margins: [{ color: '#263138', width: 36, opacity: 0.55, blur: 9 }],
    },
    pectoral: {
      base: '314,396 316,410 312,424',
      tips: '452,398 440,424 404,446 360,450',
      rayCount: 16,
      membraneColor: '#c3c8c0',
      rayColor: '#687275',
      opacity: 0.75,
    },
    pelvic: {
      base: '346,472 378,473',
      tips: '444,554 454,528 440,498',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#d9dcd6',
      rayColor: '#7c8688',
    },
  },
});

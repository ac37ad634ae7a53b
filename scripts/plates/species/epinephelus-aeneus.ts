import { createFishPlate } from '../animals/fish/createFishPlate';

const MARGINS = [
  { color: '#3a3438', width: 60, opacity: 0.6, blur: 12 },
  { color: '#e9ebe0', width: 5, opacity: 0.85, blur: 1 },
];
const CHEEK_LINES = [
  '205,326 262,340 322,364 378,386',
  '196,345 248,372 300,404 338,430',
  '214,396 250,420 290,452',
];

export const plate = createFishPlate({
  palette: { shadow: '#23271d', highlight: '#f3f2dc', outline: '#747862' },
  body: {
    dorsalProfile:
      '76,368 96,345 150,311 210,283 300,256 400,241 520,240 640,254 750,283 835,312 890,321 950,316',
    ventralProfile:
      '64,371 76,400 135,434 220,466 330,492 450,504 570,500 680,478 770,448 840,425 895,420 950,426',
    countershading: [
      [0, '#4f5042'],
      [0.24, '#807d66'],
      [0.55, '#aca692'],
      [0.8, '#e4e2d3'],
    ],
    scales: { rowCount: 36, length: 11, opacity: 0.55 },
    grainOpacity: 0.24,
    sheenOpacity: 0.17,
    lateralLine: { path: '370,304 480,288 620,304 780,350 945,370' },
    markings: [
      {
        kind: 'bars',
        positionsX: [455, 565, 675, 785],
        depthRange: [-0.1, 0.86],
        slant: -52,
        width: [52, 50, 42, 12],
        color: '#3b3a28',
        opacity: 0.42,
        distortion: 'mottled',
        blur: 5,
      },
      {
        kind: 'bars',
        positionsX: [888],
        depthRange: [-0.1, 0.95],
        slant: -16,
        width: [44, 30],
        color: '#3b3a28',
        opacity: 0.42,
        distortion: 'mottled',
        blur: 5,
      },
      {
        kind: 'spots',
        count: 130,
        radius: 4,
        color: '#8a6a34',
        opacity: 0.25,
        distortion: 'rough',
        blur: 1.6,
      },
      { kind: 'ellipse', center: [270, 375], radius: [105, 62], color: '#5f6044', opacity: 0.6, blur: 18 },
    ],
    overlays: [
      { kind: 'ribbons', paths: CHEEK_LINES, width: 14, color: '#2f3526', opacity: 0.3, blur: 2 },
      { kind: 'ribbons', paths: CHEEK_LINES, width: 7, color: '#d8edf2', opacity: 0.9, distortion: 'wavy' },
    ],
  },
  head: {
    eye: { center: [180, 326], radius: 17, irisColor: '#b3a45c' },
    operculum: '292,278 345,294 384,326 406,350 406,350 378,390 340,436 285,466 215,463',
    preoperculum: '268,298 290,350 298,408 298,408 264,428 222,436',
    scaledRegion: '205,350 235,298 300,282 360,310 394,350 335,434 280,446 235,405',
    nostrils: '130,339 143,331',
    creases: ['135,426 210,448 280,450', '156,312 180,301 206,312'],
  },
  mouth: {
    corner: [190, 413],
    bend: 0.05,
    lips: { color: '#75775b', lowerColor: '#aaa88e', upperWidth: 14, lowerWidth: 16 },
    maxilla: { outline: '104,356 156,367 204,382 212,400 196,415 150,389', color: '#7f8063' },
  },
  appendages: [
    {
      paths: ['350,316 378,325', '362,343 399,350', '356,370 382,373', '286,394 310,402', '286,403 308,416'],
      width: [7, 0],
      color: '#a5a688',
    },
  ],
  fins: {
    colors: { membraneColor: '#7a7864', rayColor: '#363a2a', highlightColor: '#cfd0b2' },
    dorsal: [
      {
        startX: 358,
        endX: 640,
        spineCount: 11,
        rayCount: 1,
        tips: '376,208 424,164 500,160 595,178 682,194',
        notchDepth: 0.24,
      },
      {
        startX: 638,
        endX: 838,
        rayCount: 15,
        tips: '680,193 760,200 846,236 890,276 882,306',
        margins: MARGINS,
      },
    ],
    anal: [
      {
        startX: 688,
        endX: 812,
        spineCount: 3,
        rayCount: 8,
        notchDepth: 0.14,
        tips: '708,512 776,550 840,538 872,494 860,450',
        margins: MARGINS,
      },
    ],
    caudal: { rayCount: 17, tips: '1062,282 1112,304 1140,371 1112,438 1062,460', margins: MARGINS },
    pectoral: {
      base: '384,390 388,412 378,436',
      tips: '510,372 546,396 548,434 514,464 452,474',
      rayCount: 18,
      bend: [0.12, -0.13],
      membraneColor: '#94926f',
    },
    pelvic: {
      base: '384,490 428,488',
      tips: '478,574 514,564 522,536 500,508',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#9a9b84',
      margins: MARGINS,
    },
  },
});

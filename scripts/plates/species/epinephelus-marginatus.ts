import { createFishPlate } from '../animals/fish/createFishPlate';

const DARK_MARGIN = { color: '#201813', width: 70, opacity: 0.7, blur: 12 };
const WHITE_MARGIN = { color: '#f1ead8', width: 8, blur: 1 };

export const plate = createFishPlate({
  palette: { shadow: '#1f150d', highlight: '#ecd6a4', outline: '#75603f' },
  body: {
    dorsalProfile:
      '78,313 100,285 155,244 215,207 300,171 400,150 510,146 630,163 740,200 830,245 885,259 950,253',
    ventralProfile:
      '68,317 78,350 140,394 230,434 340,463 460,476 580,466 690,436 780,396 845,371 895,366 950,373',
    countershading: [
      [0, '#403026'],
      [0.36, '#6d5137'],
      [0.64, '#b58434'],
      [0.81, '#ecbd4e'],
    ],
    scales: { rowCount: 38, length: 12, opacity: 0.6 },
    grainOpacity: 0.3,
    sheenOpacity: 0.13,
    lateralLine: { path: '400,222 520,204 660,232 800,292 945,312' },
    markings: [
      {
        kind: 'spots',
        region: '230,230 500,150 940,260 930,350 560,370 300,330',
        count: 70,
        radius: 14,
        color: '#2a1d14',
        opacity: 0.4,
        distortion: 'mottled',
        blur: 2.5,
      },
      {
        kind: 'blotches',
        centers: '372,190 455,195 520,262 572,194 640,256 620,352 712,230 728,322 805,282 880,305 690,385',
        radius: 28,
        color: '#ece3c0',
        opacity: 0.75,
        distortion: 'mottled',
        blur: 1.8,
      },
      {
        kind: 'spots',
        count: 110,
        radius: 3.4,
        color: '#eadfb8',
        opacity: 0.42,
        distortion: 'mottled',
        blur: 1.2,
      },
      {
        kind: 'ribbons',
        paths: ['228,240 290,218 345,218', '232,262 300,266 385,280', '222,282 275,312 335,360'],
        width: 14,
        color: '#ddd0a4',
        opacity: 0.36,
        distortion: 'mottled',
        blur: 2,
      },
      {
        kind: 'ribbons',
        paths: ['115,288 180,308 240,342'],
        width: 14,
        color: '#1f150d',
        opacity: 0.55,
        blur: 4,
      },
      { kind: 'ellipse', center: [965, 313], radius: [44, 80], color: '#38291c', opacity: 0.9, blur: 16 },
    ],
  },
  head: {
    eye: { center: [198, 254], radius: 20, irisColor: '#a47c34' },
    operculum: '318,198 380,220 424,262 446,288 446,288 412,330 372,390 310,432 236,432',
    preoperculum: '296,222 322,280 326,340 296,384 250,400',
    scaledRegion: '225,300 260,235 330,205 400,244 432,288 366,388 300,410 255,360',
    nostrils: '146,270 160,261',
    creases: ['150,388 230,414 305,412', '200,414 255,426 300,424', '170,238 198,224 228,238'],
  },
  mouth: {
    corner: [208, 372],
    bend: 0.05,
    lips: { color: '#70563a', lowerColor: '#98763f', upperWidth: 18, lowerWidth: 20 },
    maxilla: { outline: '110,300 168,316 224,336 232,358 214,374 160,342', color: '#6d5236' },
    teeth: [{ shape: 'pointed', count: 9, length: 4.5, range: [0.04, 0.45] }],
  },
  appendages: [
    { paths: ['390,250 416,260', '402,280 438,287', '392,308 416,311'], width: [7, 0], color: '#8f7853' },
  ],
  fins: {
    colors: { membraneColor: '#614a33', rayColor: '#2a1c12', highlightColor: '#b8996a' },
    dorsal: [
      {
        startX: 378,
        endX: 672,
        spineCount: 11,
        rayCount: 1,
        tips: '398,116 452,76 530,70 630,88 714,108',
        notchDepth: 0.28,
        margins: [{ color: '#b9903f', width: 12, opacity: 0.5, blur: 4 }],
      },
      {
        startX: 670,
        endX: 842,
        rayCount: 15,
        tips: '712,108 790,112 866,156 902,204 888,243',
        margins: [DARK_MARGIN, { ...WHITE_MARGIN, width: 4 }],
      },
    ],
    anal: [
      {
        startX: 688,
        endX: 826,
        spineCount: 3,
        rayCount: 8,
        notchDepth: 0.14,
        tips: '708,478 780,520 850,506 888,452 872,394',
        margins: [DARK_MARGIN, WHITE_MARGIN],
      },
    ],
    caudal: {
      rayCount: 17,
      tips: '1070,206 1112,232 1132,314 1112,396 1070,422',
      margins: [DARK_MARGIN, WHITE_MARGIN],
    },
    pectoral: {
      base: '416,336 420,362 408,390',
      tips: '556,318 594,348 598,392 560,430 490,438',
      rayCount: 18,
      bend: [0.13, -0.14],
      membraneColor: '#694e2f',
      margins: [DARK_MARGIN, { color: '#d9c58f', width: 5, opacity: 0.8, blur: 1 }],
    },
    pelvic: {
      base: '414,460 464,458',
      tips: '506,558 552,548 564,514 542,482',
      spineCount: 1,
      rayCount: 5,
      margins: [DARK_MARGIN],
    },
  },
});

import { createFishPlate } from '../animals/fish/createFishPlate';

const DARK_MARGIN = { color: '#271c16', width: 56, opacity: 0.6, blur: 12 };

export const plate = createFishPlate({
  palette: { shadow: '#251a12', highlight: '#f0e0c0', outline: '#7f6a50' },
  body: {
    dorsalProfile:
      '76,374 98,354 155,321 220,289 305,258 405,240 520,238 640,254 750,285 835,316 895,327 955,322',
    ventralProfile:
      '60,374 74,399 135,431 220,463 330,491 450,504 570,499 680,476 770,446 840,422 900,415 955,421',
    countershading: [
      [0, '#57422f'],
      [0.22, '#86694a'],
      [0.6, '#a58b69'],
      [0.83, '#d3c3a6'],
    ],
    scales: { rowCount: 36, length: 11, opacity: 0.55 },
    grainOpacity: 0.24,
    sheenOpacity: 0.15,
    lateralLine: { path: '380,302 490,286 630,304 790,352 950,371', opacity: 0.25 },
    markings: [
      {
        kind: 'stripes',
        depths: [0.1, 0.22, 0.34, 0.46, 0.58],
        startX: 385,
        endX: 945,
        width: 9,
        color: '#2c1d13',
        opacity: 0.78,
        distortion: 'rough',
        blur: 1.1,
      },
      {
        kind: 'ribbons',
        paths: ['210,342 285,368 372,396', '205,388 262,414 320,446'],
        width: 7,
        color: '#33231a',
        opacity: 0.55,
        distortion: 'wavy',
        blur: 1.4,
      },
      {
        kind: 'patch',
        outline: '488,262 560,254 646,272 640,312 590,330 536,350 490,314',
        color: '#e3b038',
        opacity: 0.9,
        distortion: 'mottled',
        blur: 10,
      },
      {
        kind: 'blotches',
        centers: '510,284 556,276 610,288 536,322 584,312',
        radius: 38,
        color: '#f2c850',
        opacity: 0.8,
        distortion: 'mottled',
        blur: 3,
      },
      { kind: 'ellipse', center: [562, 296], radius: [50, 24], color: '#fbdc6e', opacity: 0.45, blur: 10 },
    ],
  },
  head: {
    eye: { center: [192, 335], radius: 18, irisColor: '#b99547' },
    operculum: '300,282 352,294 392,326 412,352 412,352 382,390 344,434 288,463 218,460',
    preoperculum: '276,300 298,350 304,404 304,404 270,425 228,434',
    scaledRegion: '215,356 245,302 305,286 365,310 400,352 338,432 284,444 240,405',
    nostrils: '141,346 154,339',
    creases: ['135,424 210,445 284,447', '168,322 192,310 218,320'],
  },
  mouth: {
    corner: [186, 412],
    bend: 0.04,
    lips: { color: '#755b41', lowerColor: '#a08765', upperWidth: 13, lowerWidth: 15 },
    maxilla: { outline: '104,362 154,370 200,383 208,400 192,414 148,391', color: '#866b4c' },
  },
  appendages: [
    {
      paths: ['356,316 386,326', '368,345 405,352', '360,371 386,374', '292,392 314,399', '292,400 312,412'],
      width: [7, 0],
      color: '#a99270',
    },
  ],
  fins: {
    colors: { membraneColor: '#735a40', rayColor: '#31231a', highlightColor: '#c6ab84' },
    dorsal: [
      {
        startX: 372,
        endX: 648,
        spineCount: 11,
        rayCount: 1,
        tips: '390,208 438,166 512,162 604,182 688,202',
        notchDepth: 0.3,
      },
      {
        startX: 646,
        endX: 846,
        rayCount: 16,
        tips: '686,201 770,210 852,244 894,282 886,311',
        margins: [DARK_MARGIN],
      },
    ],
    anal: [
      {
        startX: 694,
        endX: 816,
        spineCount: 3,
        rayCount: 8,
        notchDepth: 0.14,
        tips: '712,506 780,546 846,544 866,494 858,446',
        margins: [DARK_MARGIN],
      },
    ],
    caudal: {
      rayCount: 17,
      bend: [0.04, -0.04],
      tips: '1142,260 1130,312 1118,371 1130,430 1142,482',
      margins: [DARK_MARGIN],
    },
    pectoral: {
      base: '390,390 394,411 384,434',
      tips: '526,368 556,392 550,428 512,458 454,468',
      rayCount: 18,
      bend: [0.11, -0.12],
      membraneColor: '#8a6d49',
    },
    pelvic: {
      base: '392,490 434,488',
      tips: '494,574 522,560 524,532 504,508',
      spineCount: 1,
      rayCount: 5,
      margins: [DARK_MARGIN],
    },
  },
});

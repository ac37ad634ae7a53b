import { createFishPlate } from '../animals/fish/createFishPlate';
import { createScaleSheen } from '../animals/fish/sheen';

export const plate = createFishPlate({
  palette: { shadow: '#4d2428', highlight: '#fff7f4', outline: '#ad7b7a' },
  body: {
    dorsalProfile:
      '102,412 106,384 128,326 172,264 240,216 326,192 424,188 534,205 642,241 736,289 806,327 856,339 902,335',
    ventralProfile:
      '105,418 119,444 174,474 256,501 355,518 462,521 570,508 670,479 752,443 814,416 860,408 902,413',
    countershading: [
      [0, '#a95c58'],
      [0.13, '#d6968c'],
      [0.36, '#e4c6bf'],
      [0.68, '#f8eeea'],
    ],
    scales: { rowCount: 20, length: 21, opacity: 0.8 },
    sheenOpacity: 0.3,
    grainOpacity: 0.1,
    lateralLine: { path: '312,266 425,252 550,270 678,314 788,358 898,374', dashes: '8 4' },
    markings: [
      ...createScaleSheen([228, 390]),
      {
        kind: 'patch',
        outline: '96,400 140,272 240,208 266,244 186,310 160,392',
        color: '#694850',
        opacity: 0.62,
        blur: 14,
      },
      {
        kind: 'ribbons',
        paths: ['296,266 330,304 346,356'],
        width: 18,
        color: '#a8484e',
        opacity: 0.45,
        blur: 5,
      },
    ],
    overlays: [
      {
        kind: 'spots',
        region: '345,220 480,208 660,262 810,345 640,350 380,330',
        count: 66,
        radius: 2.2,
        spacing: 19,
        color: '#5aaee8',
        opacity: 0.8,
        blur: 0.6,
      },
    ],
  },
  head: {
    eye: { center: [212, 304], radius: 27, irisColor: '#dbb98c' },
    operculum: '286,256 322,294 348,346 338,394 308,446 264,483 214,487',
    preoperculum: '266,298 279,360 270,418 237,448 196,454',
    scaledRegion: '194,382 244,348 280,280 317,298 339,346 327,398 296,449 230,443',
    nostrils: '152,328 164,318',
    creases: ['116,380 148,394 174,418 168,434'],
  },
  mouth: {
    corner: [166, 428],
    lips: { color: '#c79c9b', lowerColor: '#ecd8d2', upperWidth: 15, lowerWidth: 13 },
    teeth: [{ shape: 'pointed', count: 3, length: 7, range: [0.06, 0.28] }],
  },
  fins: {
    colors: { membraneColor: '#dfaba2', rayColor: '#a2545a', highlightColor: '#fff0ec' },
    dorsal: [
      {
        startX: 342,
        endX: 798,
        spineCount: 12,
        rayCount: 10,
        tips: { lengths: [40, 78, 84, 76, 66, 60, 60, 60, 48], anglesDeg: [54, 62, 60, 48] },
      },
    ],
    anal: [
      {
        startX: 644,
        endX: 798,
        spineCount: 3,
        rayCount: 8,
        tips: '668,528 724,540 790,504 848,454',
        membraneColor: '#efcbc5',
      },
    ],
    caudal: {
      rayCount: 19,
      tips: '1108,222 1078,286 1036,344 1020,374 1038,406 1078,462 1104,524',
      membraneColor: '#d4867f',
      markings: [
        {
          kind: 'ribbons',
          paths: ['1086,254 1030,340 1018,374 1032,410 1084,494'],
          width: 56,
          color: '#a3323f',
          opacity: 0.6,
          blur: 9,
        },
        { kind: 'ellipse', center: [1102, 228], radius: 40, color: '#ffffff', opacity: 0.95, blur: 6 },
        { kind: 'ellipse', center: [1098, 518], radius: 40, color: '#ffffff', opacity: 0.95, blur: 6 },
      ],
    },
    pectoral: {
      base: '348,398 350,416 354,434',
      tips: '644,384 544,418 470,444 404,455',
      rayCount: 15,
      bend: [0.09, -0.04],
      membraneColor: '#f0bdb4',
      opacity: 0.7,
    },
    pelvic: {
      base: '366,506 402,500',
      tips: '502,588 486,554 464,523',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#efcfca',
    },
  },
});

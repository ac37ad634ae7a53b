import { createFishPlate } from '../animals/fish/createFishPlate';
import { createScaleSheen } from '../animals/fish/sheen';

const BACK_REGION = '250,262 420,222 640,252 850,340 800,372 600,362 370,342';

export const plate = createFishPlate({
  palette: { shadow: '#2b2a36', highlight: '#fff8f6', outline: '#827d8a' },
  body: {
    dorsalProfile:
      '84,392 96,366 142,320 202,272 274,238 356,221 448,220 552,235 655,265 745,303 815,333 866,343 915,338',
    ventralProfile:
      '86,418 104,444 164,470 250,493 355,508 465,510 575,498 675,472 758,441 822,417 870,410 915,415',
    countershading: [
      [0, '#505d75'],
      [0.15, '#8b92a8'],
      [0.38, '#c6b8c0'],
      [0.68, '#efe7e4'],
    ],
    scales: { rowCount: 23, length: 17, opacity: 0.75 },
    sheenOpacity: 0.28,
    lateralLine: { path: '330,284 440,274 560,290 685,326 795,362 910,376', dashes: '7 4' },
    markings: [
      ...createScaleSheen([240, 392], 0.8),
      {
        kind: 'patch',
        outline: '88,380 190,268 280,232 290,280 210,330 150,376',
        color: '#6a6078',
        opacity: 0.5,
        blur: 15,
      },
      { kind: 'ellipse', center: [270, 400], radius: [60, 40], color: '#d9b97e', opacity: 0.35, blur: 16 },
    ],
    overlays: [
      {
        kind: 'spots',
        region: BACK_REGION,
        count: 50,
        radius: 3.6,
        spacing: 17,
        color: '#23222f',
        opacity: 0.75,
        blur: 0.8,
      },
      {
        kind: 'spots',
        region: BACK_REGION,
        count: 90,
        radius: 2.6,
        spacing: 17,
        color: '#4690d2',
        opacity: 0.8,
        blur: 0.7,
      },
    ],
  },
  head: {
    eye: { center: [226, 308], radius: 20, irisColor: '#d2b465' },
    operculum: '300,266 338,300 364,350 353,396 320,446 274,482 220,484',
    preoperculum: '278,302 294,362 286,418 252,448 206,455',
    scaledRegion: '208,380 254,344 292,284 333,304 355,350 342,400 308,449 242,442',
    nostrils: '170,324 184,316',
    creases: ['108,358 152,380 192,412 187,432'],
  },
  mouth: {
    corner: [182, 425],
    bend: 0.05,
    lips: { color: '#a79ca6', lowerColor: '#dbd0cd', upperWidth: 15, lowerWidth: 13 },
    teeth: [
      { shape: 'pointed', count: 5, length: 5.5, range: [0.4, 0.76] },
      { shape: 'pointed', count: 2, length: 18, range: [0.08, 0.26], jaw: 'upper' },
      { shape: 'pointed', count: 2, length: 15, range: [0.17, 0.34], jaw: 'lower' },
    ],
  },
  fins: {
    colors: { membraneColor: '#aaa7ae', rayColor: '#585466', highlightColor: '#f6f0f2' },
    dorsal: [
      {
        startX: 372,
        endX: 806,
        spineCount: 11,
        rayCount: 11,
        tips: { lengths: [38, 68, 76, 70, 62, 58, 58, 58, 48], anglesDeg: [54, 60, 58, 46] },
      },
    ],
    anal: [
      {
        startX: 656,
        endX: 802,
        spineCount: 3,
        rayCount: 8,
        tips: '680,514 734,528 796,496 852,452',
        membraneColor: '#d0c6bf',
      },
    ],
    caudal: {
      rayCount: 19,
      tips: '1122,228 1090,290 1046,346 1030,377 1048,408 1090,464 1118,524',
      membraneColor: '#a2979d',
      margins: [{ color: '#453b4c', width: 24, opacity: 0.55, blur: 7 }],
    },
    pectoral: {
      base: '364,400 366,417 369,434',
      tips: '610,386 534,418 472,444 416,454',
      rayCount: 15,
      bend: [0.08, -0.04],
      membraneColor: '#e0b9b2',
      rayColor: '#96686a',
      opacity: 0.72,
    },
    pelvic: {
      base: '386,497 422,491',
      tips: '518,572 502,540 482,512',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#dacdc4',
      rayColor: '#857877',
    },
  },
});

import { createFishPlate } from '../animals/fish/createFishPlate';

export const plate = createFishPlate({
  palette: { shadow: '#1f2722', highlight: '#ffffff', outline: '#77837b' },
  body: {
    dorsalProfile:
      '64,369 70,347 100,313 154,281 225,264 320,259 430,266 540,284 650,310 750,335 850,352 910,356 960,350',
    ventralProfile:
      '66,393 73,418 114,452 190,481 290,497 400,497 510,481 620,452 730,424 840,405 910,400 960,406',
    countershading: [
      [0, '#565e4f'],
      [0.14, '#7e8671'],
      [0.34, '#a3a58b'],
      [0.56, '#fbfaf5'],
    ],
    sheenOpacity: 0.14,
    grainOpacity: 0.12,
    markings: [
      {
        kind: 'spots',
        region: '100,320 230,262 560,284 900,356 560,360 200,366',
        count: 120,
        radius: 7,
        color: '#c9c9a4',
        opacity: 0.2,
        distortion: 'mottled',
        blur: 2,
      },
      {
        kind: 'spots',
        region: '130,446 300,440 560,440 580,462 400,494 220,484',
        count: 320,
        radius: 1.2,
        spacing: 7,
        color: '#7f877f',
        opacity: 0.4,
      },
      {
        kind: 'spots',
        region:
          '92,326 150,272 320,246 560,274 760,326 950,346 950,366 760,364 560,358 380,350 290,334 250,296 180,296',
        count: 300,
        radius: 4.8,
        spacing: 15.5,
        color: '#111512',
        opacity: 0.95,
        blur: 0.7,
      },
      {
        kind: 'ribbons',
        paths: ['96,394 200,396 340,394 500,392 660,386 820,383 965,382'],
        width: [26, 60, 60, 56, 48, 36, 25, 18],
        color: '#99a4a9',
        distortion: 'rough',
        blur: 2,
      },
    ],
    overlays: [
      {
        kind: 'ribbons',
        paths: ['110,390 200,387 340,385 500,384 660,381 820,380 960,380'],
        width: [4, 24, 24, 24, 20, 15, 10, 6],
        color: '#f5f9fa',
        opacity: 0.9,
        distortion: 'wavy',
        blur: 4,
      },
      {
        kind: 'patch',
        outline: '146,342 164,320 184,306 182,328 190,352 166,350',
        color: {
          start: [176, 312],
          end: [162, 354],
          stops: [
            [0, '#f7fafb'],
            [1, '#d3dcdf'],
          ],
        },
        distortion: 'rough',
        blur: 1.6,
      },
      {
        kind: 'patch',
        outline: '303,348 322,352 338,378 328,406 305,404 308,376',
        color: '#0d100f',
        opacity: 0.92,
        blur: 2.6,
      },
      { kind: 'ellipse', center: [972, 378], radius: [34, 40], color: '#6f775c', opacity: 0.9, blur: 11 },
    ],
  },
  head: {
    eye: { center: [216, 320], radius: 27, irisColor: '#bfc48c', pupilScale: [0.64, 0.5] },
    nostrils: '134,314',
    creases: [
      '298,342 306,374 300,410',
      '92,346 108,366 112,388 102,414',
      '300,462 460,454 620,430 800,403 930,396',
    ],
  },
  mouth: {
    corner: [100, 383],
    bend: 0,
    lips: { color: '#959b88', lowerColor: '#e2e0d6', upperWidth: 12, lowerWidth: 12 },
    teeth: [{ shape: 'beak', count: 1, length: 12.5, range: [0, 0.95] }],
  },
  fins: {
    colors: { membraneColor: '#a3a68a', rayColor: '#4c5340', highlightColor: '#eef0dc' },
    dorsal: [
      { startX: 656, endX: 714, rayCount: 12, bend: [0.1, 0.02], tips: '762,194 758,236 748,280 748,320' },
    ],
    anal: [
      {
        startX: 654,
        endX: 708,
        rayCount: 10,
        bend: [-0.1, -0.02],
        tips: '754,556 750,516 742,476 742,438',
        membraneColor: '#e2e2d6',
        rayColor: '#8a8f82',
      },
    ],
    caudal: {
      rayCount: 11,
      tips: '1138,268 1112,314 1088,356 1085,380 1090,404 1112,444 1134,486',
      membraneColor: '#8b9176',
      margins: [{ color: '#30382c', width: 30, opacity: 0.5, blur: 8 }],
    },
    pectoral: {
      base: '322,354 328,378 322,402',
      tips: '424,320 430,358 416,402 378,432',
      rayCount: 17,
      bend: [0.05, -0.08],
      membraneColor: '#cbc79c',
      opacity: 0.66,
    },
  },
});

import { createFishPlate } from '../animals/fish/createFishPlate';
import { createScaleSheen } from '../animals/fish/sheen';
import { maskLayers } from '../drawing/compositing';
import type { Point } from '../drawing/geometry';
import { drawRibbons } from '../drawing/ribbon';
import { drawEllipse, drawShape } from '../drawing/shapes';
import type { Markup } from '../drawing/svg';

const EYE_CENTER: Point = [124, 353];

/** The adipose eyelid covers the eye except for a vertical opening over the pupil. */
function drawAdiposeEyelid(): Markup[] {
  return [
    maskLayers(drawEllipse(EYE_CENTER, [11, 19], { color: '#000', blur: 0.8 }), [
      drawShape('86,355 102,334 126,327 156,334 180,355 156,376 126,381 102,374', {
        color: '#e6e6d6',
        opacity: 0.52,
        blur: 2.5,
      }),
    ]),
    drawRibbons(['124,332 112,353 124,374', '124,332 136,353 124,374', '90,364 124,382 172,366'], {
      color: '#4a5148',
      width: 1.6,
      opacity: 0.55,
    }),
    drawRibbons(['136,334 152,339 164,350', '96,352 101,342 110,335'], {
      color: '#ffffff',
      width: 4,
      opacity: 0.8,
      blur: 1,
    }),
  ];
}

export const plate = createFishPlate({
  palette: { shadow: '#212829', highlight: '#ffffff', outline: '#747f7e' },
  body: {
    dorsalProfile:
      '61,365 62,343 84,322 138,306 220,291 320,273 430,262 530,262 630,274 730,298 810,320 875,329 940,325',
    ventralProfile:
      '64,368 74,388 116,418 190,452 290,480 400,495 510,496 620,481 720,452 805,428 875,420 940,425',
    countershading: [
      [0, '#39443f'],
      [0.16, '#707e7c'],
      [0.38, '#b0bab9'],
      [0.7, '#efefe9'],
    ],
    scales: { rowCount: 14, length: 25, opacity: 1 },
    markings: [
      ...createScaleSheen([170, 400], 0.55),
      {
        kind: 'stripes',
        depths: [0.16, 0.232, 0.314, 0.405, 0.5, 0.595, 0.686],
        startX: 270,
        endX: 935,
        width: 7.5,
        color: '#39433f',
        opacity: 0.52,
        blur: 1.6,
      },
      {
        kind: 'patch',
        outline: '56,350 100,306 250,276 250,322 170,336 96,356',
        color: '#3c4640',
        opacity: 0.65,
        blur: 10,
      },
    ],
    overlays: [
      {
        kind: 'patch',
        outline: '277,334 298,336 304,358 292,378 283,362',
        color: '#131c30',
        opacity: 0.92,
        distortion: 'rough',
        blur: 2.5,
      },
    ],
  },
  head: {
    eye: { center: EYE_CENTER, radius: 19, irisColor: '#b9a866' },
    operculum: '218,312 254,332 272,370 262,414 230,446 190,448 150,432',
    preoperculum: '192,340 204,378 200,410 170,418 128,408',
    scaledRegion: '130,312 216,290 252,336 262,374 250,414 222,438 140,406 186,360',
    nostrils: '79,345 90,339',
    creases: ['78,354 98,372 102,386', '84,392 116,410 150,422'],
  },
  mouth: {
    corner: [96, 382],
    bend: 0.04,
    lips: { color: '#8b938e', lowerColor: '#d3d3cb', upperWidth: 8, lowerWidth: 6 },
  },
  fins: {
    colors: { membraneColor: '#939c99', rayColor: '#3e4848', highlightColor: '#e8edea' },
    dorsal: [
      {
        startX: 482,
        endX: 546,
        spineCount: 4,
        rayCount: 0,
        notchDepth: 0.14,
        tips: [
          [520, 162],
          [556, 168],
          [584, 196],
          [598, 240],
        ],
      },
      {
        startX: 708,
        endX: 792,
        spineCount: 1,
        rayCount: 8,
        spineWidth: 3,
        notchDepth: 0,
        tips: '772,202 790,236 810,268 846,292',
      },
    ],
    anal: [
      {
        startX: 684,
        endX: 784,
        spineCount: 3,
        rayCount: 8,
        spineWidth: 3,
        notchDepth: 0,
        tips: '760,556 782,520 804,486 840,460',
        membraneColor: '#c4c3a8',
      },
    ],
    caudal: {
      rayCount: 16,
      tips: '1144,240 1120,294 1074,350 1060,376 1074,402 1118,456 1140,510',
      membraneColor: '#828e8d',
      margins: [{ color: '#232c2f', width: 24, opacity: 0.65, blur: 6 }],
    },
    pectoral: {
      base: '288,342 292,358 288,374',
      tips: '434,326 412,358 378,386 334,396',
      rayCount: 17,
      bend: [0.06, -0.05],
      membraneColor: '#9aa4a4',
      opacity: 0.85,
      markings: [
        { kind: 'ellipse', center: [291, 354], radius: [17, 22], color: '#131c30', opacity: 0.9, blur: 4 },
      ],
    },
    pelvic: {
      base: '376,482 408,484',
      tips: '474,560 478,532 466,504',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#dcdbcb',
      rayColor: '#80867e',
    },
  },
  drawForeground: drawAdiposeEyelid,
});

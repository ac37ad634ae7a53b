import { createFishPlate } from '../animals/fish/createFishPlate';
import { createScaleSheen } from '../animals/fish/sheen';
import { buildContour } from '../drawing/profile';
import { drawRibbons } from '../drawing/ribbon';

const REAR_BAND = {
  kind: 'patch',
  outline: '772,250 812,262 842,320 846,380 836,440 800,474 780,452 792,380 780,310',
  color: '#0e1114',
  opacity: 0.93,
  distortion: 'rough',
  blur: 2.4,
} as const;
const FRONT_BAND = {
  ...REAR_BAND,
  outline: '276,196 356,160 364,236 360,320 350,394 350,394 330,326 304,258',
  blur: 4,
};

export const plate = createFishPlate({
  palette: { shadow: '#252d31', highlight: '#ffffff', outline: '#747f82' },
  body: {
    dorsalProfile:
      '104,408 114,386 154,340 204,278 264,220 342,182 432,170 540,184 648,222 742,276 812,322 858,336 900,332',
    ventralProfile:
      '107,414 122,437 180,468 260,504 358,531 466,540 574,526 674,490 756,444 816,414 860,406 900,411',
    countershading: [
      [0, '#66705f'],
      [0.13, '#a5ab98'],
      [0.36, '#cbd3cf'],
      [0.7, '#f1f2ec'],
    ],
    scales: { rowCount: 22, length: 20, opacity: 0.8 },
    lateralLine: { path: '320,272 425,248 550,262 680,308 790,356 895,371', dashes: '7 4' },
    markings: [
      ...createScaleSheen([228, 396]),
      {
        kind: 'stripes',
        depths: [0.17, 0.245, 0.32, 0.395, 0.47, 0.545, 0.62, 0.695, 0.77],
        startX: 345,
        endX: 810,
        width: 6.5,
        color: '#c79d2c',
        opacity: 0.75,
        blur: 1,
      },
      {
        kind: 'patch',
        outline: '104,396 196,268 270,215 286,280 230,345 160,385',
        color: '#587388',
        opacity: 0.6,
        blur: 16,
      },
      { kind: 'ellipse', center: [212, 286], radius: [22, 12], color: '#a5583a', opacity: 0.5, blur: 6 },
      FRONT_BAND,
      REAR_BAND,
    ],
    overlays: [
      { ...FRONT_BAND, opacity: 0.6 },
      { ...REAR_BAND, opacity: 0.6 },
    ],
  },
  head: {
    eye: { center: [226, 322], radius: 25, irisColor: '#c8c0a0' },
    operculum: '288,264 322,298 346,348 337,394 306,446 264,481 220,485',
    preoperculum: '271,304 281,362 270,415 237,442 196,446',
    scaledRegion: '198,388 248,360 283,286 318,302 337,348 326,398 294,449 232,438',
    nostrils: '172,343 184,333',
    creases: ['122,381 146,393 164,413 158,426'],
  },
  mouth: {
    corner: [156, 420],
    lips: { color: '#a2a7a6', lowerColor: '#d5d5ce', upperWidth: 13, lowerWidth: 11 },
    teeth: [{ shape: 'incisor', count: 4, length: 4, range: [0.05, 0.34] }],
  },
  fins: {
    colors: { membraneColor: '#adb5b0', rayColor: '#525c5b', highlightColor: '#f4f7f6' },
    dorsal: [
      {
        startX: 368,
        endX: 806,
        spineCount: 11,
        rayCount: 15,
        tips: { lengths: [34, 76, 80, 70, 60, 58, 56, 52, 40], anglesDeg: [56, 64, 62, 54] },
        markings: [REAR_BAND],
        margins: [{ color: '#22292b', width: 14, opacity: 0.65, blur: 4 }],
      },
    ],
    anal: [
      {
        startX: 612,
        endX: 806,
        spineCount: 3,
        rayCount: 14,
        tips: '640,556 698,558 774,508 846,442',
        membraneColor: '#858d8c',
        markings: [REAR_BAND],
        margins: [{ color: '#171c1e', width: 32, opacity: 0.75, blur: 8 }],
      },
    ],
    caudal: {
      rayCount: 19,
      tips: '1096,222 1072,282 1030,340 1014,372 1032,406 1072,464 1092,520',
      margins: [{ color: '#1d2328', width: 24, opacity: 0.7, blur: 6 }],
    },
    pectoral: {
      base: '348,398 350,416 354,434',
      tips: '598,366 524,408 462,440 402,454',
      rayCount: 15,
      bend: [0.07, -0.04],
      membraneColor: '#d2d3c6',
      rayColor: '#72786e',
      opacity: 0.6,
    },
    pelvic: {
      base: '372,520 408,514',
      tips: '498,604 484,572 466,541',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#262c30',
      rayColor: '#111111',
      highlightColor: '#7d888c',
    },
  },
  // Continues the rear band across the bases of the dorsal and anal fins.
  drawForeground: (profile) => [
    drawRibbons([buildContour(profile, -0.03, 768, 810), buildContour(profile, 1.03, 778, 810)], {
      color: '#16191b',
      width: 20,
      opacity: 0.85,
      blur: 2,
    }),
  ],
});

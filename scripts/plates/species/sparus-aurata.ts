import { createFishPlate } from '../animals/fish/createFishPlate';
import { createScaleSheen } from '../animals/fish/sheen';

const GILL_PATCH = {
  kind: 'patch',
  outline: '290,262 332,252 360,282 354,322 330,344 308,312',
  color: '#101216',
  distortion: 'mottled',
  blur: 4,
} as const;

export const plate = createFishPlate({
  palette: { shadow: '#242c33', highlight: '#ffffff', outline: '#737e86' },
  body: {
    dorsalProfile:
      '100,408 106,380 134,326 182,268 250,224 335,199 430,194 540,209 648,243 742,290 812,328 862,340 910,336',
    ventralProfile:
      '104,414 118,440 172,470 255,498 355,516 465,521 575,509 675,480 758,443 820,415 866,407 910,412',
    countershading: [
      [0, '#4c5b66'],
      [0.13, '#8d9ba3'],
      [0.35, '#c3ccd1'],
      [0.68, '#f0f2f1'],
    ],
    scales: { rowCount: 26, length: 15, opacity: 0.75 },
    sheenOpacity: 0.32,
    lateralLine: { path: '330,274 430,260 555,276 682,316 792,358 905,374', dashes: '6 3' },
    markings: [
      ...createScaleSheen([218, 392]),
      {
        kind: 'stripes',
        depths: [0.12, 0.19, 0.26, 0.33, 0.4, 0.47, 0.54, 0.61],
        startX: 340,
        endX: 880,
        width: 4,
        color: '#5b6259',
        opacity: 0.3,
        blur: 1,
      },
      {
        kind: 'patch',
        outline: '98,390 160,268 255,215 270,262 200,320 150,378',
        color: '#4b5862',
        opacity: 0.55,
        blur: 15,
      },
      {
        kind: 'ribbons',
        paths: ['322,326 329,366 312,414'],
        width: 22,
        color: '#b5481c',
        opacity: 0.9,
        distortion: 'rough',
        blur: 3.5,
      },
      GILL_PATCH,
    ],
    overlays: [
      { ...GILL_PATCH, opacity: 0.62 },
      {
        kind: 'ribbons',
        paths: ['160,262 166,300 180,344'],
        width: 42,
        color: '#1c2026',
        opacity: 0.7,
        blur: 4,
      },
      { kind: 'ribbons', paths: ['160,262 166,300 180,340'], width: 20, color: '#edc040', blur: 2.2 },
    ],
  },
  head: {
    eye: { center: [208, 316], radius: 21, irisColor: '#c9c09a' },
    operculum: '280,262 316,298 340,348 331,394 302,444 260,480 212,484',
    preoperculum: '258,304 271,362 262,416 231,445 192,451',
    scaledRegion: '190,384 236,352 272,286 311,302 331,348 320,398 290,447 226,440',
    nostrils: '146,352 157,345',
    creases: ['116,372 148,388 174,414 168,431'],
  },
  mouth: {
    corner: [165, 424],
    lips: { color: '#a5a9aa', lowerColor: '#d9d8d3', upperWidth: 18, lowerWidth: 14 },
    teeth: [{ shape: 'pointed', count: 3, length: 7, range: [0.07, 0.28] }],
  },
  fins: {
    colors: { membraneColor: '#a4afb6', rayColor: '#4b5760', highlightColor: '#f2f6f8' },
    dorsal: [
      {
        startX: 346,
        endX: 808,
        spineCount: 11,
        rayCount: 13,
        tips: { lengths: [36, 76, 80, 70, 60, 54, 54, 52, 42], anglesDeg: [54, 62, 60, 50] },
        markings: [
          {
            kind: 'ribbons',
            paths: ['360,172 440,158 555,178 665,220 760,272 832,318'],
            width: 10,
            color: '#1d2329',
            opacity: 0.6,
            blur: 2.5,
          },
        ],
      },
    ],
    anal: [
      {
        startX: 630,
        endX: 808,
        spineCount: 3,
        rayCount: 11,
        tips: '656,536 712,540 786,498 850,444',
        membraneColor: '#bcc3c4',
      },
    ],
    caudal: {
      rayCount: 19,
      tips: '1112,226 1082,286 1036,344 1020,374 1038,406 1082,462 1108,520',
      margins: [{ color: '#1a2026', width: 22, opacity: 0.85, blur: 4 }],
    },
    pectoral: {
      base: '340,400 342,417 346,434',
      tips: '622,378 530,414 460,442 396,454',
      rayCount: 15,
      bend: [0.08, -0.04],
      membraneColor: '#c6cdce',
      rayColor: '#67727a',
      opacity: 0.65,
    },
    pelvic: {
      base: '366,505 402,499',
      tips: '498,584 482,552 462,523',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#c3c9cb',
    },
  },
});

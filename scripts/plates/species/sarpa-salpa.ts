import { createFishPlate } from '../animals/fish/createFishPlate';
import { createScaleSheen } from '../animals/fish/sheen';

export const plate = createFishPlate({
  palette: { shadow: '#263339', highlight: '#ffffff', outline: '#72848a' },
  body: {
    dorsalProfile:
      '98,380 104,356 136,314 194,274 272,246 362,231 456,228 558,240 658,268 748,305 816,333 866,342 912,338',
    ventralProfile:
      '101,385 112,408 160,444 240,480 345,505 460,513 572,503 674,476 758,442 822,416 868,408 912,412',
    countershading: [
      [0, '#506a73'],
      [0.14, '#859fa9'],
      [0.4, '#b1c4cc'],
      [0.72, '#e6edec'],
    ],
    scales: { rowCount: 22, length: 16, opacity: 0.85 },
    lateralLine: { path: '284,296 420,282 555,294 684,328 795,362 906,375', dashes: '6 3', opacity: 0.5 },
    markings: [
      ...createScaleSheen([184, 398], 0.7),
      {
        kind: 'patch',
        outline: '96,366 150,286 250,246 256,286 180,320 135,366',
        color: '#5b7068',
        opacity: 0.5,
        blur: 12,
      },
      {
        kind: 'stripes',
        depths: [0.05, 0.125, 0.2, 0.28, 0.36, 0.44, 0.52, 0.6, 0.68, 0.76, 0.84],
        startX: 196,
        endX: 925,
        width: [0, 7.5, 9, 9, 9, 8, 6, 3, 2],
        color: '#e5a915',
        blur: 0.9,
      },
    ],
    overlays: [
      { kind: 'ellipse', center: [305, 388], radius: [11, 10], color: '#0f1214', opacity: 0.92, blur: 1.6 },
    ],
  },
  head: {
    eye: { center: [176, 336], radius: 21, irisColor: '#ffc814' },
    operculum: '244,290 274,320 292,360 284,398 260,436 228,461 192,459',
    preoperculum: '222,322 233,368 225,406 200,427 168,428',
    scaledRegion: '168,388 208,364 238,304 269,324 284,360 274,400 250,436 198,424',
    nostrils: '130,345 140,339',
    creases: ['110,358 130,368 144,385 140,396'],
  },
  mouth: {
    corner: [137, 390],
    lips: { color: '#a2aca4', lowerColor: '#d3d8d0', upperWidth: 11, lowerWidth: 10 },
    teeth: [{ shape: 'incisor', count: 4, length: 3.5, range: [0.06, 0.45] }],
  },
  fins: {
    colors: { membraneColor: '#a8b4a6', rayColor: '#55655f', highlightColor: '#f2f5e8' },
    dorsal: [
      {
        startX: 334,
        endX: 812,
        spineCount: 11,
        rayCount: 15,
        spineWidth: 4.5,
        tips: { lengths: [28, 56, 62, 56, 48, 44, 42, 40, 32], anglesDeg: [50, 58, 56, 46] },
        margins: [{ color: '#c9ab3c', width: 16, opacity: 0.5, blur: 5 }],
      },
    ],
    anal: [
      {
        startX: 614,
        endX: 812,
        spineCount: 3,
        rayCount: 14,
        spineWidth: 4.5,
        tips: '638,526 692,531 776,488 846,440',
        membraneColor: '#c8ceb8',
      },
    ],
    caudal: {
      rayCount: 19,
      tips: '1110,238 1080,294 1036,348 1020,375 1038,404 1080,456 1106,512',
      membraneColor: '#9aa898',
      margins: [{ color: '#7c7a3c', width: 30, opacity: 0.5, blur: 9 }],
    },
    pectoral: {
      base: '297,394 299,408 302,423',
      tips: '474,384 428,412 384,433 340,440',
      rayCount: 15,
      bend: [0.08, -0.04],
      membraneColor: '#d9d6a8',
      opacity: 0.66,
    },
    pelvic: {
      base: '346,494 380,491',
      tips: '460,560 448,535 430,513',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#dedfc2',
      rayColor: '#898f74',
    },
  },
});

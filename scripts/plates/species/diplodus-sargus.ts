import { createFishPlate } from '../animals/fish/createFishPlate';
import { createScaleSheen } from '../animals/fish/sheen';

export const plate = createFishPlate({
  palette: { shadow: '#27302f', highlight: '#ffffff', outline: '#74807f' },
  body: {
    dorsalProfile:
      '108,351 116,326 150,279 196,220 255,166 335,127 430,113 540,124 650,160 745,215 815,262 860,276 905,272',
    ventralProfile:
      '111,358 126,384 180,415 260,452 360,479 470,489 580,475 680,436 760,387 820,355 862,347 905,353',
    countershading: [
      [0, '#56625d'],
      [0.12, '#9a9f8e'],
      [0.34, '#c9d1d1'],
      [0.68, '#f4f3ec'],
    ],
    scales: { rowCount: 23, length: 19, opacity: 0.9 },
    lateralLine: { path: '312,215 420,192 550,205 680,250 790,298 900,312', dashes: '7 4' },
    markings: [
      ...createScaleSheen([230, 338]),
      {
        kind: 'bars',
        positionsX: [360, 466, 570, 668, 756],
        depthRange: [-0.1, 0.85],
        width: [17, 21, 19, 13, 0],
        color: '#1a1f20',
        opacity: 0.86,
        distortion: 'rough',
        blur: 1.4,
      },
      {
        kind: 'bars',
        positionsX: [413, 519, 620, 713],
        depthRange: [-0.1, 0.76],
        width: [12, 14, 12, 0],
        color: '#2b3030',
        opacity: 0.36,
        distortion: 'rough',
        blur: 1.6,
      },
      {
        kind: 'patch',
        outline: '105,335 190,205 272,150 290,205 220,250 170,312',
        color: '#4a5150',
        opacity: 0.6,
        blur: 16,
      },
    ],
    overlays: [
      {
        kind: 'patch',
        outline: '822,250 872,258 875,302 862,325 838,325 822,302',
        color: '#0c0f12',
        opacity: 0.92,
        distortion: 'rough',
        blur: 1.8,
      },
      { kind: 'ribbons', paths: ['312,222 337,256 350,292 342,338'], width: 11, color: '#101314', blur: 1 },
      { kind: 'ellipse', center: [364, 341], radius: 11, color: '#111111', opacity: 0.85, blur: 2.5 },
    ],
  },
  head: {
    eye: { center: [230, 260], radius: 24, irisColor: '#c9bb90' },
    operculum: '292,205 326,240 352,290 343,338 312,392 268,428 222,432',
    preoperculum: '274,245 285,305 274,360 240,388 198,392',
    scaledRegion: '200,330 250,300 285,228 322,244 342,290 332,342 298,396 235,384',
    nostrils: '176,281 188,271',
    creases: ['124,322 150,336 170,358 164,372'],
  },
  mouth: {
    corner: [162, 366],
    lips: { color: '#a3a29a', lowerColor: '#d5d2c9', upperWidth: 15, lowerWidth: 12 },
    teeth: [{ shape: 'incisor', count: 4, length: 5, range: [0.04, 0.38] }],
  },
  fins: {
    colors: { membraneColor: '#a9b2b0', rayColor: '#4d5858', highlightColor: '#f4f7f6' },
    dorsal: [
      {
        startX: 362,
        endX: 806,
        spineCount: 12,
        rayCount: 13,
        tips: { lengths: [36, 78, 82, 74, 64, 62, 60, 56, 42], anglesDeg: [56, 64, 64, 54] },
        margins: [{ color: '#22292b', width: 13, opacity: 0.6, blur: 4 }],
      },
    ],
    anal: [
      {
        startX: 618,
        endX: 808,
        spineCount: 3,
        rayCount: 13,
        tips: '648,502 706,502 780,450 848,384',
        membraneColor: '#8a9290',
        margins: [{ color: '#171c1e', width: 34, opacity: 0.75, blur: 8 }],
      },
    ],
    caudal: {
      rayCount: 21,
      tips: '1102,152 1084,214 1040,280 1022,314 1042,350 1082,412 1098,470',
      margins: [{ color: '#1d2328', width: 40, opacity: 0.95, blur: 4 }],
    },
    pectoral: {
      base: '354,344 356,362 360,380',
      tips: '606,306 530,350 468,384 408,400',
      rayCount: 15,
      bend: [0.07, -0.04],
      membraneColor: '#cdd0c6',
      rayColor: '#6d746c',
      opacity: 0.62,
    },
    pelvic: {
      base: '376,468 412,462',
      tips: '502,552 488,520 470,489',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#30383b',
      rayColor: '#111111',
      highlightColor: '#8d999c',
      leadingEdge: { color: '#e6ecee', width: 5 },
    },
  },
});

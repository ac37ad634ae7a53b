import { createFishPlate } from '../animals/fish/createFishPlate';

const BLACK_FIN = {
  membraneColor: '#1f1d1e',
  rayColor: '#0b0a0a',
  highlightColor: '#6f6a66',
  leadingEdge: { color: '#fbfaf4', width: 14 },
};
const BLACK_MARGIN = { color: '#141212', width: 24, opacity: 0.92, blur: 3.5 };

export const plate = createFishPlate({
  palette: { shadow: '#1c1711', highlight: '#f3e3b8', outline: '#7a6c52' },
  body: {
    dorsalProfile:
      '100,426 92,404 108,370 156,324 216,264 292,214 384,192 490,202 610,240 730,298 815,342 872,356 930,352',
    ventralProfile:
      '106,430 122,450 178,474 260,494 360,504 470,506 580,500 675,484 755,458 820,438 875,433 930,439',
    countershading: [
      [0, '#342d25'],
      [0.2, '#574533'],
      [0.48, '#80643e'],
      [0.8, '#ab9878'],
    ],
    scales: { rowCount: 25, length: 17, opacity: 0.85 },
    grainOpacity: 0.2,
    sheenOpacity: 0.22,
    lateralLine: { path: '325,292 430,266 560,294 690,352 800,388 945,396', color: '#dccb9c', dashes: '8 4' },
    markings: [
      {
        kind: 'patch',
        outline: '90,410 170,300 270,230 300,300 240,390 150,420',
        color: '#3a3540',
        opacity: 0.55,
        blur: 18,
      },
      { kind: 'band', depthRange: [0.48, 0.66], startX: 340, color: '#c9a248', opacity: 0.28, blur: 16 },
    ],
    overlays: [
      {
        kind: 'ribbons',
        paths: ['314,302 346,340 354,366 338,404'],
        width: 12,
        color: '#15110e',
        opacity: 0.6,
        blur: 2.5,
      },
    ],
  },
  head: {
    eye: { center: [184, 350], radius: 22, irisColor: '#b39650' },
    operculum: '278,286 322,314 354,360 354,360 336,406 304,452 262,484 212,483',
    preoperculum: '250,318 270,372 266,424 234,450 194,456',
    scaledRegion: '150,385 215,374 226,296 280,284 320,318 344,360 296,452 226,448',
    nostrils: '130,371 143,363',
  },
  mouth: {
    corner: [178, 438],
    bend: 0.03,
    lips: { color: '#6a5f50', lowerColor: '#a3987e', upperWidth: 11, lowerWidth: 10 },
    maxilla: { outline: '118,414 156,414 188,421 191,436 178,440 150,428', color: '#74674f' },
  },
  fins: {
    colors: { membraneColor: '#a88a42', rayColor: '#54411a', highlightColor: '#ecd68c' },
    dorsal: [
      {
        startX: 350,
        endX: 530,
        spineCount: 10,
        rayCount: 0,
        spineWidth: 4.5,
        notchDepth: 0.12,
        tips: { lengths: [50, 122, 118, 92, 58, 26], anglesDeg: [56, 62, 54] },
        membraneColor: '#8b7338',
        margins: [{ ...BLACK_MARGIN, width: 16 }],
      },
      {
        startX: 532,
        endX: 842,
        spineCount: 1,
        rayCount: 24,
        notchDepth: 0,
        tips: '566,168 630,162 730,206 826,266 874,306 880,330',
        margins: [BLACK_MARGIN],
      },
    ],
    anal: [
      {
        ...BLACK_FIN,
        startX: 676,
        endX: 764,
        spineCount: 2,
        rayCount: 7,
        notchDepth: 0,
        tips: '756,614 794,606 816,550 808,482',
      },
    ],
    caudal: {
      rayCount: 17,
      bend: [0.03, -0.03],
      tips: '1102,298 1116,324 1122,396 1116,468 1102,494',
      margins: [BLACK_MARGIN],
      markings: [
        { kind: 'ellipse', center: [930, 396], radius: [64, 80], color: '#54452c', opacity: 0.85, blur: 22 },
        {
          kind: 'ribbons',
          paths: ['930,440 1020,472 1110,494'],
          width: [4, 30, 40],
          color: '#141212',
          opacity: 0.9,
          blur: 4,
        },
      ],
    },
    pectoral: {
      base: '346,406 348,422 346,440',
      tips: '530,404 496,436 448,460 396,466',
      rayCount: 16,
      membraneColor: '#75633f',
      rayColor: '#332916',
      opacity: 0.85,
    },
    pelvic: {
      ...BLACK_FIN,
      base: '352,492 398,488',
      tips: '470,616 490,574 480,520',
      spineCount: 1,
      rayCount: 5,
    },
  },
});

import { createFishPlate } from '../animals/fish/createFishPlate';
import { createFalcateTips } from '../animals/fish/falcateFin';
import type { HeadDefinition } from '../animals/fish/fishDefinition';
import { createMetallicSheen } from '../animals/fish/sheen';

const head = {
  eye: { center: [116, 384], radius: 15, irisColor: '#d2bd62' },
  operculum: '192,318 226,350 242,392 232,434 202,466 160,476',
  preoperculum: '162,346 180,388 176,428 154,452 122,454',
  nostrils: '74,384 86,382',
  creases: ['60,440 98,450 136,449'],
} satisfies HeadDefinition;

export const plate = createFishPlate({
  palette: { shadow: '#12302f', highlight: '#fffbd8', outline: '#54877a' },
  body: {
    dorsalProfile:
      '42,414 39,384 44,326 66,278 118,254 210,249 340,258 490,278 640,306 780,337 880,358 934,362 970,356',
    ventralProfile: '41,416 53,442 110,470 200,488 330,494 480,484 630,462 780,431 880,410 934,406 970,412',
    countershading: [
      [0, '#12607e'],
      [0.11, '#17928c'],
      [0.28, '#57a86c'],
      [0.45, '#b3c248'],
      [0.62, '#e8c638'],
      [0.88, '#f6eaa6'],
    ],
    scales: { rowCount: 40, length: 8, opacity: 0.36 },
    sheenOpacity: 0.2,
    lateralLine: { path: '220,342 268,332 306,312 346,346 410,374 600,382 960,384', width: 1.8 },
    markings: [
      {
        kind: 'stripes',
        depths: [0.2],
        startX: 60,
        width: 16,
        color: '#3fd6d0',
        opacity: 0.45,
        distortion: 'mottled',
        blur: 5,
      },
      {
        kind: 'blotches',
        centers: '130,320 250,316 350,340 450,334 560,356 670,356 780,372',
        radius: 44,
        color: '#1f8f84',
        opacity: 0.4,
        distortion: 'mottled',
        blur: 4,
      },
      ...createMetallicSheen(head, 0.42),
      {
        kind: 'ribbons',
        paths: ['42,400 44,326 68,278 130,252'],
        width: 40,
        color: '#157a84',
        opacity: 0.7,
        blur: 10,
      },
    ],
    overlays: [
      {
        kind: 'spots',
        region: '150,290 340,290 640,330 920,376 780,416 480,464 270,464 250,340',
        count: 120,
        radius: 3.4,
        spacing: 19,
        color: '#175fb0',
        opacity: 0.88,
        blur: 0.7,
      },
      {
        kind: 'spots',
        region: '80,290 200,262 490,288 780,344 480,326 200,312 80,346',
        count: 46,
        radius: 2.6,
        spacing: 16,
        color: '#8ceaf2',
        opacity: 0.75,
        blur: 0.6,
      },
    ],
  },
  head,
  mouth: {
    corner: [118, 430],
    bend: 0.02,
    lips: { color: '#7fa66a', lowerColor: '#d8d484', upperWidth: 7, lowerWidth: 8 },
    maxilla: { outline: '64,411 100,414 126,419 126,433 96,425', color: '#c6c65a' },
  },
  fins: {
    colors: { membraneColor: '#d2c23c', rayColor: '#5e7230', highlightColor: '#fbf5b4' },
    dorsal: [
      {
        startX: 108,
        endX: 906,
        rayCount: 58,
        tips: {
          lengths: [42, 78, 96, 102, 101, 97, 92, 87, 82, 77, 72, 67, 62, 57, 52, 48, 47, 50],
          anglesDeg: [50, 56, 54, 50, 38],
        },
        raySpots: { color: '#74dcec', radius: 1.8, spacing: 34, opacity: 0.5 },
        membraneColor: '#22629a',
        rayColor: '#0e2f5e',
        highlightColor: '#6fd0e6',
        margins: [{ color: '#15336e', width: 18, opacity: 0.5, blur: 5 }],
      },
    ],
    anal: [
      {
        startX: 526,
        endX: 906,
        rayCount: 27,
        tips: createFalcateTips({ lobeLength: 78, rearLength: 36, lobeExtent: 0.16, angleDeg: 52 }),
        margins: [{ color: '#2c8c8c', width: 12, opacity: 0.45, blur: 4 }],
      },
    ],
    caudal: {
      rayCount: 26,
      tips: '1176,208 1112,288 1050,354 1026,384 1050,414 1112,480 1176,560',
      bend: [0.08, -0.08],
      membraneColor: '#c2c240',
      margins: [{ color: '#1f7f8e', width: 16, opacity: 0.55, blur: 6 }],
    },
    pectoral: {
      base: '240,398 243,412 241,427',
      tips: '382,404 336,418 298,434 262,438',
      rayCount: 17,
      bend: [0.13, -0.03],
      membraneColor: '#4aa0a6',
      rayColor: '#17506a',
    },
    pelvic: {
      base: '238,476 274,480',
      tips: '396,562 356,526 318,496',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#3c8a8a',
      rayColor: '#16455a',
    },
  },
});

import { createFishPlate } from '../animals/fish/createFishPlate';
import { createFalcateTips } from '../animals/fish/falcateFin';
import type { HeadDefinition } from '../animals/fish/fishDefinition';
import { createMetallicSheen } from '../animals/fish/sheen';

const head = {
  eye: { center: [112, 356], radius: 14, irisColor: '#d6d0ae' },
  operculum: '204,304 238,332 256,374 248,416 220,450 180,460',
  preoperculum: '176,326 196,368 194,408 174,432 146,436',
  nostrils: '76,360 87,355',
  creases: ['58,404 108,421 158,426'],
} satisfies HeadDefinition;

export const plate = createFishPlate({
  palette: { shadow: '#212a2c', highlight: '#ffffff', outline: '#778587' },
  body: {
    dorsalProfile:
      '40,380 62,356 124,316 210,277 320,247 430,232 510,230 630,259 760,310 870,350 932,358 974,348',
    ventralProfile:
      '38,382 58,408 124,444 210,476 320,504 440,522 540,524 650,492 770,441 870,403 932,395 974,405',
    countershading: [
      [0, '#4b5850'],
      [0.11, '#74888a'],
      [0.28, '#aebdc0'],
      [0.48, '#d0d8da'],
      [0.72, '#eef0ee'],
    ],
    grainOpacity: 0.18,
    sheenOpacity: 0.34,
    markings: [
      { kind: 'stripes', depths: [0.25], startX: 200, width: 26, color: '#c9c084', opacity: 0.3, blur: 9 },
      ...createMetallicSheen(head),
      { kind: 'ellipse', center: [986, 376], radius: [40, 44], color: '#757c72', opacity: 0.7, blur: 14 },
    ],
    overlays: [
      {
        kind: 'ribbons',
        paths: [
          '226,320 272,312 326,297 376,312 420,366 464,416 524,432 590,410 660,380 750,371 860,377 972,376',
        ],
        width: [3, 5.5, 5.5, 4.5, 3.5, 1.5],
        color: '#1f292d',
        opacity: 0.8,
        distortion: 'wavy',
      },
    ],
  },
  head,
  mouth: {
    corner: [146, 408],
    bend: 0.04,
    lips: { color: '#9aa6a6', lowerColor: '#d6dbda', upperWidth: 7, lowerWidth: 8 },
    maxilla: { outline: '76,380 120,388 154,398 154,412 116,399', color: '#bfc8c9' },
  },
  fins: {
    colors: { membraneColor: '#979a88', rayColor: '#454b46', highlightColor: '#e8e8d8' },
    dorsal: [
      {
        startX: 496,
        endX: 888,
        rayCount: 21,
        tips: createFalcateTips({ lobeLength: 176, rearLength: 28, lobeExtent: 0.19, angleDeg: 47 }),
        markings: [
          {
            kind: 'ellipse',
            center: [606, 126],
            radius: [70, 64],
            color: '#14181b',
            opacity: 0.94,
            blur: 13,
          },
        ],
      },
    ],
    anal: [
      {
        startX: 534,
        endX: 888,
        rayCount: 20,
        tips: createFalcateTips({ lobeLength: 160, rearLength: 28, lobeExtent: 0.2, angleDeg: 51 }),
        membraneColor: '#bfc1b2',
        markings: [
          {
            kind: 'ellipse',
            center: [636, 622],
            radius: [70, 60],
            color: '#14181b',
            opacity: 0.94,
            blur: 13,
          },
        ],
      },
    ],
    caudal: {
      rayCount: 24,
      tips: '1158,176 1112,264 1064,338 1046,376 1064,414 1112,488 1158,576',
      bend: [0.09, -0.09],
      margins: [{ color: '#22282a', width: 26, opacity: 0.65, blur: 8 }],
    },
    pectoral: {
      base: '256,380 259,395 258,410',
      tips: '384,392 352,414 316,428 280,425',
      rayCount: 17,
      membraneColor: '#b9bcab',
      opacity: 0.8,
    },
    pelvic: {
      base: '288,482 318,488',
      tips: '388,548 370,524 352,506',
      spineCount: 1,
      rayCount: 5,
      membraneColor: '#d0d2c6',
      rayColor: '#757c76',
    },
  },
  appendages: [
    {
      paths: [
        '326,252 344,232',
        '350,248 369,227',
        '374,244 394,222',
        '398,241 418,218',
        '422,238 442,215',
        '446,236 466,214',
        '470,235 490,214',
        '484,520 503,540',
        '506,520 527,543',
      ],
      width: [9, 5, 0.6],
      color: '#525c58',
      isBehindBody: true,
    },
  ],
});

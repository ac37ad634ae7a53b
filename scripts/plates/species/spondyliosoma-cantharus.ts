import { createFishPlate } from '../animals/fish/createFishPlate';
import { createScaleSheen } from '../animals/fish/sheen';
import { createRange } from '../drawing/geometry';
import type { Marking } from '../drawing/markings';
import { createRandom } from '../drawing/random';

function createBrokenLine(depth: number): Marking {
  const random = createRandom(depth);
  const frequency = random(28, 48);
  const phase = random(0, 2 * Math.PI);
  const getWidth = (fraction: number): number =>
    (6 - 3.5 * fraction ** 2) * Math.sqrt(Math.max(0, 0.55 + 0.58 * Math.sin(fraction * frequency + phase)));
  return {
    kind: 'stripes',
    depths: [depth],
    startX: random(325, 350),
    endX: random(770, 830),
    width: getWidth,
    color: '#d2a838',
    opacity: 0.75,
    blur: 0.9,
  };
}

export const plate = createFishPlate({
  palette: { shadow: '#1e2632', highlight: '#f4f8ff', outline: '#6b7888' },
  body: {
    dorsalProfile:
      '104,382 116,362 156,326 198,294 250,238 330,196 430,182 540,193 648,228 742,280 810,323 858,337 902,333',
    ventralProfile:
      '101,385 114,410 166,450 248,494 350,526 462,537 574,525 674,490 756,446 816,416 860,408 902,413',
    countershading: [
      [0, '#3f4b59'],
      [0.14, '#71808f'],
      [0.4, '#9eabb6'],
      [0.74, '#d6dde2'],
    ],
    scales: { rowCount: 26, length: 16, opacity: 0.75 },
    lateralLine: { path: '304,284 420,254 550,264 680,308 790,356 897,373', width: 3, dashes: '6 3' },
    markings: [
      ...createScaleSheen([210, 402], 0.55),
      ...createRange(12, 0.14, 0.78).map(createBrokenLine),
      {
        kind: 'patch',
        outline: '104,370 196,286 262,222 280,268 214,320 150,366',
        color: '#36445c',
        opacity: 0.55,
        blur: 14,
      },
    ],
  },
  head: {
    eye: { center: [202, 338], radius: 25, irisColor: '#bfc0b0' },
    operculum: '272,282 302,314 322,358 314,400 286,444 250,474 210,473',
    preoperculum: '250,320 261,370 251,414 222,437 186,438',
    scaledRegion: '184,394 230,370 266,298 297,318 313,358 303,402 275,446 218,432',
    nostrils: '151,348 162,340',
  },
  mouth: {
    corner: [148, 404],
    bend: 0.04,
    lips: { color: '#808c9b', lowerColor: '#b7c0c8', upperWidth: 10, lowerWidth: 10 },
    maxilla: { outline: '116,374 140,383 158,396 152,407 134,394', color: '#97a4b3' },
  },
  fins: {
    colors: { membraneColor: '#7a8795', rayColor: '#313d4f', highlightColor: '#d5e0ec' },
    dorsal: [
      {
        startX: 350,
        endX: 804,
        spineCount: 11,
        rayCount: 12,
        notchDepth: 0.17,
        tips: { lengths: [34, 70, 80, 76, 70, 68, 70, 68, 46], anglesDeg: [54, 64, 62, 52] },
        margins: [{ color: '#232c3a', width: 18, opacity: 0.5, blur: 6 }],
      },
    ],
    anal: [
      {
        startX: 622,
        endX: 804,
        spineCount: 3,
        rayCount: 10,
        tips: '646,554 710,566 796,522 852,452',
        margins: [{ color: '#232c3a', width: 22, opacity: 0.5, blur: 6 }],
      },
    ],
    caudal: {
      rayCount: 19,
      tips: '1096,228 1078,286 1046,342 1034,373 1048,406 1078,460 1092,518',
      margins: [{ color: '#1f2733', width: 44, opacity: 0.65, blur: 9 }],
    },
    pectoral: {
      base: '325,400 327,417 331,434',
      tips: '560,378 492,414 434,442 376,454',
      rayCount: 15,
      bend: [0.07, -0.04],
      membraneColor: '#b0bcc8',
      rayColor: '#526074',
      opacity: 0.62,
    },
    pelvic: { base: '358,516 394,512', tips: '484,600 470,568 452,539', spineCount: 1, rayCount: 5 },
  },
});

import { createFishPlate } from '../animals/fish/createFishPlate';
import { groupLayers } from '../drawing/compositing';
import type { Plate } from '../plate';

const MARKING_COLOR = '#58b4de';
const OPPOSED_FIN = {
  startX: 774,
  endX: 818,
  tips: { lengths: [62, 50, 38, 28, 20, 15, 12], anglesDeg: [46, 44, 36] },
};

const horizontalPlate = createFishPlate({
  palette: { shadow: '#222b18', highlight: '#f6fbe8', outline: '#76845e' },
  body: {
    dorsalProfile:
      '20,373 25,367 48,368 130,366 210,362 248,356 276,351 320,351 400,351 520,350 660,353 780,358 880,366 962,370',
    ventralProfile:
      '14,377 22,384 48,384 130,384 210,386 280,391 350,395 440,398 540,399 660,397 780,392 880,385 962,381',
    countershading: [
      [0, '#535d34'],
      [0.24, '#848d52'],
      [0.56, '#aeb583'],
      [0.72, '#e6e9da'],
    ],
    sheenOpacity: 0.22,
    markings: [{ kind: 'mottling', color: '#39411f', opacity: 0.08, wavelength: 12 }],
    overlays: [
      {
        kind: 'stripes',
        depths: [0.14, 0.53],
        startX: 356,
        endX: 930,
        width: 2.8,
        color: MARKING_COLOR,
        opacity: 0.85,
        blur: 0.5,
      },
      {
        kind: 'spots',
        region:
          '360,364 360,364 520,364 660,365 780,368 900,372 900,372 780,371 660,370 520,369 360,368 360,368',
        count: 200,
        radius: 2.9,
        spacing: 13,
        color: MARKING_COLOR,
        opacity: 0.95,
        blur: 0.5,
      },
    ],
  },
  head: {
    eye: { center: [276, 367], radius: 11.5, irisColor: '#cfd29a', pupilScale: [0.64, 0.52] },
    operculum: '326,355 344,362 350,376 340,389 316,393',
    nostrils: '252,365',
    creases: ['42,376 140,376 250,376', '299,358 304,374 296,388'],
  },
  mouth: {
    corner: [34, 378],
    bend: 0,
    lips: { color: '#9aa26e', lowerColor: '#d2d6b4', upperWidth: 3, lowerWidth: 3.6 },
  },
  appendages: [
    { paths: ['956,375 1010,376 1070,379 1130,377 1188,366'], width: [6.5, 4.2, 3.2, 1.4], color: '#87966c' },
  ],
  fins: {
    colors: { membraneColor: '#d6c3a0', rayColor: '#80704a', highlightColor: '#fbeedb' },
    dorsal: [{ ...OPPOSED_FIN, rayCount: 15 }],
    anal: [{ ...OPPOSED_FIN, rayCount: 14 }],
    caudal: { tips: '1024,340 1020,358 1002,376 1020,393 1024,411', rayCount: 14 },
    pectoral: {
      base: '355,374 356,381 354,388',
      tips: '400,376 401,393 391,407 374,409',
      rayCount: 15,
      rayOpacity: 0.6,
      opacity: 0.9,
    },
    pelvic: { base: '474,395 484,395', tips: '498,420 506,416 508,407', rayCount: 6 },
  },
});

/** The body is stiff and straight, so it lies along the diagonal of the frame. */
export const plate: Plate = {
  draw: () => [groupLayers({ transform: 'rotate(27 600 375)' }, horizontalPlate.draw())],
};

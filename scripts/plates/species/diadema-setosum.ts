import { createUrchinPlate } from '../animals/urchins/createUrchinPlate';
import { BARE_ZONE_AZIMUTHS_DEG } from '../animals/urchins/projection';
import type { BodyProjection } from '../animals/urchins/urchinDefinition';
import { createRange } from '../drawing/geometry';
import { buildSpot } from '../drawing/patterns';
import { createRandom } from '../drawing/random';
import { drawEllipse, fillPolygons } from '../drawing/shapes';
import { drawDots } from '../drawing/speckles';
import type { Markup } from '../drawing/svg';

const BLACK_SPINES = {
  colors: ['#0e0d14', '#16141e', '#241f2c', '#3a3240'],
  repeatCount: 1,
  edgeColor: '#0c0b11',
  highlightColor: '#a4aac8',
};

function drawIridophores(getPoint: BodyProjection): Markup[] {
  const centers = BARE_ZONE_AZIMUTHS_DEG.flatMap((azimuthDeg) =>
    createRange(9, 20, 64).flatMap((colatitudeDeg) =>
      [-11, 11].map((offsetDeg) => getPoint(colatitudeDeg, azimuthDeg + offsetDeg)),
    ),
  );
  return [drawDots(centers, 1.3, { color: '#58a6ff', opacity: 0.7 })];
}

function drawWhiteDots(getPoint: BodyProjection): Markup[] {
  const centers = BARE_ZONE_AZIMUTHS_DEG.map((azimuthDeg) => getPoint(41, azimuthDeg));
  return [
    fillPolygons(
      centers.map((center) => buildSpot(center, 7.5, 0.1, createRandom(center))),
      { color: '#f0f3f6', blur: 0.8 },
    ),
  ];
}

function drawAnalCone(getPoint: BodyProjection): Markup[] {
  const [x, y] = getPoint(0, 0);
  const center = [x, y - 4] as const;
  return [
    drawEllipse([x + 2, y + 5], 27, { color: '#000', opacity: 0.8, blur: 4 }),
    drawEllipse([x, y], 25, {
      color: {
        center: [x - 6, y - 10],
        radius: 36,
        stops: [
          [0, '#6c7088'],
          [1, '#14121a'],
        ],
      },
    }),
    drawEllipse(center, 21, {
      color: {
        center,
        radius: 21,
        stops: [
          [0.36, '#060508'],
          [0.5, '#a83c08'],
          [0.66, '#fa9a30'],
          [0.84, '#f27512'],
          [1, '#8a3008', 0.5],
        ],
      },
    }),
    drawEllipse([x - 7, y - 15], [4, 2], { color: '#fff0d0', opacity: 0.5, blur: 1 }),
  ];
}

export const plate = createUrchinPlate({
  bodyRadius: 96,
  skin: { color: '#252030', shadowColor: '#060509', gloss: 0.01, heightScale: 0.6 },
  tubercles: {
    count: 420,
    radius: 2.4,
    color: '#221e2c',
    tipColor: '#6c7088',
    shadowColor: '#000',
    opacity: 0.9,
  },
  spineSeries: [
    {
      ...BLACK_SPINES,
      count: 108,
      colatitudeRangeDeg: [30, 112],
      lengthRange: [350, 420],
      widths: [6, 4.2, 2.6, 0.3],
    },
    {
      ...BLACK_SPINES,
      count: 170,
      colatitudeRangeDeg: [27, 105],
      lengthRange: [50, 130],
      widths: [2.8, 1.8, 0.2],
    },
  ],
  drawMarkings: drawIridophores,
  drawOverlays: (getPoint) => [...drawWhiteDots(getPoint), ...drawAnalCone(getPoint)],
});

import { createUrchinPlate } from '../animals/urchins/createUrchinPlate';
import { BARE_ZONE_AZIMUTHS_DEG } from '../animals/urchins/projection';
import { drawRibbons } from '../drawing/ribbon';
import { drawEllipse } from '../drawing/shapes';

const SHADOW_COLOR = '#180a12';
const BANDED_SPINES = { colors: ['#63346f', '#e8dabc'], edgeColor: '#4a2a4c', highlightColor: '#f6ecf4' };

export const plate = createUrchinPlate({
  bodyRadius: 92,
  skin: { color: '#3e2028', shadowColor: SHADOW_COLOR, gloss: 0.01, heightScale: 0.6 },
  tubercles: {
    count: 420,
    radius: 2.5,
    color: '#573038',
    tipColor: '#b08c88',
    shadowColor: SHADOW_COLOR,
    opacity: 0.7,
  },
  spineSeries: [
    {
      ...BANDED_SPINES,
      count: 80,
      repeatCount: 5,
      colatitudeRangeDeg: [32, 108],
      lengthRange: [310, 420],
      widths: [8.4, 7, 4.8, 1],
    },
    {
      ...BANDED_SPINES,
      colors: ['#48224e', '#a88898'],
      count: 170,
      repeatCount: 2,
      colatitudeRangeDeg: [27, 105],
      lengthRange: [45, 120],
      widths: [2.8, 1.8, 0.3],
    },
    {
      count: 20,
      colatitudeRangeDeg: [7, 22],
      lengthRange: [30, 40],
      widths: [3.5, 3.5, 4, 6, 8.5, 10, 9.5, 5],
      colors: ['#5c2a54', '#8c3896', '#b458b4'],
      repeatCount: 1,
      edgeColor: '#2c0f30',
      highlightColor: '#f8d0f8',
    },
  ],
  drawMarkings: (getPoint) => [
    drawRibbons(
      BARE_ZONE_AZIMUTHS_DEG.map((azimuthDeg) =>
        [10, 40, 75].map((colatitudeDeg) => getPoint(colatitudeDeg, azimuthDeg)),
      ),
      { color: SHADOW_COLOR, width: 14, opacity: 0.6, blur: 3 },
    ),
    drawEllipse(getPoint(0, 0), 12, { color: SHADOW_COLOR, opacity: 0.8, blur: 3 }),
  ],
});

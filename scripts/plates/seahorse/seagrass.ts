import { interpolateValues, type Point } from '../drawing/geometry';
import { buildRibbon } from '../drawing/ribbon';
import { fillPolygons, strokePolylines } from '../drawing/shapes';
import { createArc, offsetCurve, sampleCurve } from '../drawing/spline';
import type { Markup } from '../drawing/svg';
import type { SeagrassBlade } from './seahorseDefinition';

const BLADE_WIDTHS = [8, 13, 16, 18, 18, 16];
const TIP_EXPONENT = 22;

function getBladeWidth(fraction: number): number {
  return interpolateValues(BLADE_WIDTHS, fraction) * Math.sqrt(Math.max(0, 1 - fraction ** TIP_EXPONENT));
}

/** Draws the blade from the fraction `start` of its length to its tip. */
export function drawSeagrassBlade({ base, tip, bend }: SeagrassBlade, start = 0): Markup {
  const curve = createArc(base, tip, bend);
  const buildVein = (position: number): Point[] =>
    sampleCurve(
      offsetCurve(curve, (fraction) => getBladeWidth(fraction) * position),
      81,
      start,
      1,
    );
  return [
    fillPolygons([buildRibbon(curve, getBladeWidth, start)], {
      color: {
        start: curve(0),
        end: curve(1),
        stops: [
          [0, '#7d6c42'],
          [0.18, '#4b6a48'],
          [0.7, '#7b9970'],
          [1, '#a9b584'],
        ],
      },
    }),
    strokePolylines([buildVein(0.22)], { color: '#d5e6bd', width: 3.5, opacity: 0.22 }),
    strokePolylines([-0.3, -0.12, 0.08, 0.3].map(buildVein), { color: '#2c4d36', width: 0.7, opacity: 0.35 }),
    strokePolylines([-0.5, 0.5].map(buildVein), { color: '#41634a', width: 1, opacity: 0.8 }),
  ].join('');
}

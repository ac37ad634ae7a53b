import { getPolarPoint, type PointList } from '../geometry';
import { scatterPoints } from '../patterns';
import { createRandom } from '../random';
import { fillPolygons, strokePolylines } from '../shapes';
import { sampleClosedSpline } from '../spline';
import type { Markup } from '../svg';

/** From the shaded base of the turf to its lit tips. */
const LAYER_COLORS = ['#34321a', '#525426', '#74743a', '#a0985c'];

/** Covers `outline` with short filamentous algae, `filamentCount` in each colour. */
export function drawAlgalTurf(outline: PointList, filamentCount: number): Markup {
  const random = createRandom(outline);
  const region = sampleClosedSpline(outline);
  const layers = LAYER_COLORS.map((color, layerIndex) => {
    const filaments = scatterPoints(region, filamentCount, 0, random).map((base) => {
      const angleDeg = random(-160, -20);
      const middle = getPolarPoint(base, random(2, 6), angleDeg);
      return [base, middle, getPolarPoint(middle, random(2, 6), angleDeg + random(-50, 50))];
    });
    return strokePolylines(filaments, { color, width: 2 - 0.35 * layerIndex, opacity: 0.75 });
  });
  return (
    fillPolygons([region], { color: LAYER_COLORS[0], opacity: 0.6, distortion: 'rough' }) + layers.join('')
  );
}

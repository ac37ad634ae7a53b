import { clipLayers } from '../../drawing/compositing';
import { closePolygon, parsePoints, type Point } from '../../drawing/geometry';
import { drawRibbon } from '../../drawing/ribbon';
import { drawEllipse, drawShape, fillPolygons, strokePolylines } from '../../drawing/shapes';
import { drawSpeckles } from '../../drawing/speckles';
import { sampleClosedSpline } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';

/** Outlines in eye radii. */
const PUPIL_OUTLINES = {
  bar: '-0.68,-0.12 -0.45,-0.2 0,-0.13 0.45,-0.2 0.68,-0.12 0.66,0.14 0.42,0.19 0,0.14 -0.42,0.19 -0.66,0.14',
  wShaped:
    '-0.84,-0.24 -0.66,-0.18 -0.5,0.06 -0.34,0.12 -0.16,-0.04 0,-0.1 0.16,-0.02 0.34,0.12 0.52,0.02 0.68,-0.22 0.84,-0.26 0.7,0.18 0.4,0.44 0.16,0.32 0,0.2 -0.16,0.3 -0.4,0.42 -0.7,0.18',
};
const OPENING_OUTLINE = '-1.08,0.02 -0.7,-0.56 0,-0.76 0.7,-0.56 1.08,0.02 0.68,0.64 0,0.84 -0.68,0.64';

export interface CephalopodEye {
  center: Point;
  radius: number;
  pupil: keyof typeof PUPIL_OUTLINES;
  irisColor: string;
  lidColor: string;
  shadowColor: string;
}

/** Draws the eye of an octopus or a cuttlefish, set in a raised fold of skin. */
export function drawCephalopodEye({
  center,
  radius,
  pupil,
  irisColor,
  lidColor,
  shadowColor,
}: CephalopodEye): Markup {
  const mapPoints = (points: string): Point[] =>
    parsePoints(points).map(([x, y]) => [center[0] + x * radius, center[1] + y * radius]);
  const drawFold = (path: string, color: string, width: number, opacity: number): Markup =>
    drawRibbon(mapPoints(path), { color, opacity, width: width * radius, blur: width * radius * 0.28 });
  const opening = sampleClosedSpline(mapPoints(OPENING_OUTLINE));
  return [
    drawFold('-1.6,0.4 -0.9,1.35 0.3,1.6 1.4,1 1.75,-0.3', shadowColor, 0.55, 0.6),
    drawFold('-1.45,0 -0.9,-0.9 0,-1.2 0.9,-0.9 1.35,-0.2', lidColor, 0.5, 0.5),
    drawFold('-1.25,0.2 -0.7,0.88 0,1.06 0.7,0.88 1.25,0.2', lidColor, 0.2, 0.65),
    drawFold('-1.3,-0.5 -0.7,-1.1 0.1,-1.25 1.1,-0.85', shadowColor, 0.07, 0.55),
    drawFold('-1.1,0.8 -0.4,1.22 0.4,1.22 1.25,0.65', shadowColor, 0.07, 0.6),
    fillPolygons([opening], { color: irisColor }),
    clipLayers(opening, [
      drawSpeckles(opening, { count: 150, radius: radius * 0.035, color: shadowColor, opacity: 0.45 }),
      strokePolylines([opening], {
        color: shadowColor,
        width: radius * 0.3,
        opacity: 0.7,
        blur: radius * 0.1,
      }),
      drawFold('-1.1,-0.2 0,-0.72 1.1,-0.2', shadowColor, 0.4, 0.7),
      drawShape(mapPoints(PUPIL_OUTLINES[pupil]), { color: '#07080a' }),
      drawFold('-0.7,-0.25 -0.2,-0.48 0.4,-0.42', '#fff', 0.22, 0.4),
      drawEllipse(mapPoints('-0.3,-0.38')[0], [radius * 0.15, radius * 0.09], {
        color: '#fff',
        opacity: 0.95,
      }),
    ]),
    strokePolylines([closePolygon(opening)], { color: shadowColor, width: 1.6 }),
    drawFold('-1.25,0.12 -0.7,-0.58 0,-0.78 0.7,-0.58 1.3,0.12', '#1c0f0a', 0.13, 0.9),
  ].join('');
}

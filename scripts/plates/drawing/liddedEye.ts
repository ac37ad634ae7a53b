import { clipLayers, groupLayers } from './compositing';
import { parsePoints, type Point } from './geometry';
import { drawRibbon, drawRibbons } from './ribbon';
import { drawEllipse, drawShape, strokePolylines } from './shapes';
import { sampleClosedSpline } from './spline';
import type { Markup } from './svg';

export interface LiddedEye {
  center: Point;
  radius: number;
  /** Clockwise rotation of the opening. */
  tiltDeg: number;
  /** Narrows the opening, for foreshortening or a heavy lid. */
  openingScale: readonly [x: number, y: number];
  irisColor: string;
  lidColor: string;
  shadowColor: string;
}

/** In eye radii. */
const OPENING =
  '-1.2,0.14 -1.2,0.14 -0.68,-0.6 0.1,-0.8 0.8,-0.52 1.2,0.06 1.2,0.06 0.66,0.66 -0.05,0.82 -0.72,0.6';
const LID_RIMS = [
  '-1.3,-0.05 -0.7,-0.8 0.1,-1 0.9,-0.68 1.35,-0.05',
  '-1.2,0.4 -0.6,0.88 0,1 0.7,0.84 1.25,0.3',
];
const LID_FOLDS = ['-1.45,-0.15 -0.8,-1 0.1,-1.24 1,-0.9 1.55,-0.1', '-1.2,0.66 -0.5,1.15 0.5,1.16 1.4,0.5'];
const SKY_REFLECTION = '-0.7,-0.16 -0.4,-0.5 0.2,-0.56 0.6,-0.3 0,-0.26';

/** Draws the dark, almond-shaped eye of a reptile or a mammal. */
export function drawLiddedEye(eye: LiddedEye): Markup {
  const {
    center,
    radius,
    openingScale: [widthScale, heightScale],
    shadowColor,
  } = eye;
  const scalePoints = (points: string): Point[] =>
    parsePoints(points).map(([x, y]) => [
      center[0] + x * radius * widthScale,
      center[1] + y * radius * heightScale,
    ]);
  const opening = sampleClosedSpline(scalePoints(OPENING));
  const [glint] = scalePoints('-0.34,-0.34');
  return groupLayers({ transform: `rotate(${eye.tiltDeg} ${center.join(' ')})` }, [
    drawEllipse(center, [radius * 1.65 * widthScale, radius * 1.4 * heightScale], {
      color: shadowColor,
      opacity: 0.6,
      blur: radius * 0.22,
    }),
    drawRibbons(LID_FOLDS.map(scalePoints), { color: shadowColor, width: radius * 0.1, opacity: 0.5 }),
    drawRibbons(LID_RIMS.map(scalePoints), {
      color: eye.lidColor,
      width: radius * 0.15,
      opacity: 0.5,
      blur: 0.6,
    }),
    clipLayers(opening, [
      drawEllipse(center, radius * 1.3, {
        color: {
          center,
          radius,
          stops: [
            [0.48, '#050506'],
            [0.58, eye.irisColor],
            [1, '#120c08'],
          ],
        },
      }),
      drawRibbon(scalePoints(LID_RIMS[0]), {
        color: '#050506',
        width: radius * 1.1,
        opacity: 0.8,
        blur: 1.5,
      }),
      drawShape(scalePoints(SKY_REFLECTION), { color: '#c4dcec', opacity: 0.3, blur: 0.8 }),
      drawEllipse(glint, [radius * 0.18 * widthScale, radius * 0.12], { color: '#fff', opacity: 0.92 }),
    ]),
    strokePolylines([opening], { color: '#0e0a07', width: 1.5 }),
  ]);
}

import { clipLayers } from './compositing';
import { createRange, getPolarPoint, type Point } from './geometry';
import { createRandom } from './random';
import { drawRibbon } from './ribbon';
import { buildEllipse, drawEllipse, strokePolylines } from './shapes';
import type { Markup } from './svg';

export interface EyeDefinition {
  center: Point;
  radius: number;
  irisColor: string;
  /** Pupil radii as fractions of `radius`. Unequal values give a slit. */
  pupilScale?: readonly [x: number, y: number];
}

/** `shadowColor` tints the socket and the rim of the iris. */
export function drawEye(eye: EyeDefinition, shadowColor: string): Markup {
  const { center, radius, irisColor, pupilScale: [pupilX, pupilY] = [0.56, 0.53] } = eye;
  const random = createRandom(center);
  const scalePair = (x: number, y: number): Point => [x * radius, y * radius];
  const getPoint = (x: number, y: number): Point => [center[0] + x * radius, center[1] + y * radius];
  const fibers = createRange(40, 0, 351).map((angleDeg) => [
    getPolarPoint(center, radius * random(0.6, 0.8), angleDeg),
    getPolarPoint(center, radius, angleDeg + random(-5, 5)),
  ]);
  const lowerRim = createRange(7, 10, 170).map((angleDeg) => getPolarPoint(center, radius * 1.16, angleDeg));
  return [
    drawEllipse(getPoint(0, -0.08), radius * 1.32, { color: shadowColor, opacity: 0.5, blur: radius * 0.18 }),
    drawRibbon(lowerRim, { color: '#fff', width: radius * 0.15, opacity: 0.38, blur: 0.6 }),
    drawEllipse(center, radius * 1.06, { color: '#17120e', opacity: 0.8 }),
    drawEllipse(center, radius, { color: irisColor }),
    clipLayers(buildEllipse(center, radius), [
      drawEllipse(center, radius, {
        color: {
          center,
          radius,
          stops: [
            [0.66, shadowColor, 0],
            [1, shadowColor, 0.7],
          ],
        },
      }),
      strokePolylines(fibers, { color: shadowColor, width: radius * 0.035, opacity: 0.25 }),
      drawEllipse(getPoint(0, -0.8), scalePair(0.9, 0.4), {
        color: shadowColor,
        opacity: 0.6,
        blur: radius * 0.12,
      }),
    ]),
    drawEllipse(getPoint(-0.03, 0), scalePair(pupilX + 0.055, pupilY + 0.055), {
      color: '#f8e9b8',
      opacity: 0.75,
    }),
    drawEllipse(getPoint(-0.03, 0), scalePair(pupilX, pupilY), { color: '#05080b' }),
    drawEllipse(getPoint(-0.1, -0.36), scalePair(0.56, 0.3), {
      color: '#dcecf5',
      opacity: 0.16,
      blur: radius * 0.06,
    }),
    drawEllipse(getPoint(-0.25, -0.28), scalePair(0.16, 0.11), { color: '#fff', opacity: 0.92 }),
    drawEllipse(getPoint(0.12, 0.28), scalePair(0.25, 0.09), { color: '#7fa6bd', opacity: 0.35, blur: 0.6 }),
  ].join('');
}

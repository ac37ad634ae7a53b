import { clipLayers, groupLayers } from './compositing';
import { transformPoints, type Point, type PointList } from './geometry';
import { drawRibbon, drawRibbons } from './ribbon';
import { drawEllipse, drawShape, fillPolygons, strokePolylines } from './shapes';
import { drawSpeckles } from './speckles';
import { sampleClosedSpline } from './spline';
import type { Markup } from './svg';

export interface LiddedEye {
  center: Point;
  radius: number;
  /** Clockwise rotation of the opening. */
  tiltDeg?: number;
  /** Narrows the opening, for foreshortening or a heavy lid. */
  openingScale?: readonly [x: number, y: number];
  /** Omit for the round pupil of a reptile or a mammal. */
  pupil?: keyof typeof PUPIL_OUTLINES;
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
const PUPIL_OUTLINES = {
  bar: '-0.68,-0.12 -0.45,-0.2 0,-0.13 0.45,-0.2 0.68,-0.12 0.66,0.14 0.42,0.19 0,0.14 -0.42,0.19 -0.66,0.14',
  wShaped:
    '-0.84,-0.24 -0.66,-0.18 -0.5,0.06 -0.34,0.12 -0.16,-0.04 0,-0.1 0.16,-0.02 0.34,0.12 0.52,0.02 0.68,-0.22 0.84,-0.26 0.7,0.18 0.4,0.44 0.16,0.32 0,0.2 -0.16,0.3 -0.4,0.42 -0.7,0.18',
};
const PUPIL_COLOR = '#050506';

function scaleToEye(points: PointList, { center, radius, openingScale = [1, 1] }: LiddedEye): Point[] {
  return transformPoints(points, center, radius * openingScale[0], radius * openingScale[1]);
}

function drawIris(eye: LiddedEye, opening: readonly Point[]): Markup {
  const { center, radius, pupil, irisColor, shadowColor } = eye;
  if (!pupil) {
    const stops = [
      [0.48, PUPIL_COLOR],
      [0.58, irisColor],
      [1, '#120c08'],
    ] as const;
    return drawEllipse(center, radius * 1.3, { color: { center, radius, stops } });
  }
  const stops = [
    [0.45, irisColor],
    [1, shadowColor],
  ] as const;
  return [
    fillPolygons([opening], { color: { center, radius: radius * 1.25, stops } }),
    drawSpeckles(opening, { count: 150, radius: radius * 0.035, color: shadowColor, opacity: 0.45 }),
    drawShape(scaleToEye(PUPIL_OUTLINES[pupil], eye), { color: PUPIL_COLOR }),
  ].join('');
}

/** Draws an almond-shaped eye between folds of skin, as on a turtle, a seal, an octopus or a cuttlefish. */
export function drawLiddedEye(eye: LiddedEye): Markup {
  const { center, radius, tiltDeg = 0, openingScale: [widthScale, heightScale] = [1, 1], shadowColor } = eye;
  const scalePoints = (points: string): Point[] => scaleToEye(points, eye);
  const opening = sampleClosedSpline(scalePoints(OPENING));
  const [glint] = scalePoints('-0.34,-0.34');
  return groupLayers({ transform: `rotate(${tiltDeg} ${center.join(' ')})` }, [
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
      drawIris(eye, opening),
      drawRibbon(scalePoints(LID_RIMS[0]), {
        color: PUPIL_COLOR,
        width: radius * 1.1,
        opacity: 0.8,
        blur: radius * 0.1,
      }),
      drawShape(scalePoints(SKY_REFLECTION), { color: '#c4dcec', opacity: 0.3, blur: 0.8 }),
      drawEllipse(glint, [radius * 0.18 * widthScale, radius * 0.12], { color: '#fff', opacity: 0.92 }),
    ]),
    strokePolylines([opening], { color: '#0e0a07', width: 1.5 }),
  ]);
}

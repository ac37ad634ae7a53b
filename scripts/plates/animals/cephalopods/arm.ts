import { groupLayers } from '../../drawing/compositing';
import { createRange, interpolateValues, type Point, type PointList } from '../../drawing/geometry';
import { fillPolygons } from '../../drawing/shapes';
import { createElement, type Markup } from '../../drawing/svg';
import { createTube, getNormalDeg, type Tube } from '../../drawing/tube';

export interface ArmDefinition {
  path: PointList;
  widths: readonly number[];
  /** Direction of the suckers along the arm: 0 faces the viewer, 90 and -90 the edges, 180 away. */
  rollDeg: readonly number[];
  /** Fraction of the arm where the suckers start. A tentacle has them only on its club. */
  suckerStart?: number;
}

export type Arm = ArmDefinition & Tube;

export interface SuckerColors {
  rim: string;
  cup: string;
  shadow: string;
}

const ROW_ANGLE_DEG = 27;
const ORAL_SURFACE_ANGLE_DEG = 58;
const MAX_VISIBLE_ANGLE_DEG = 112;
const SUCKER_RADIUS_PER_WIDTH = 0.2;
const MIN_SUCKER_RADIUS = 1.3;

/** Projects an angle around the arm to an offset across it. */
function getOffset(angleDeg: number): number {
  return Math.sin((Math.max(-90, Math.min(90, angleDeg)) * Math.PI) / 180);
}

export function createArm(definition: ArmDefinition): Arm {
  return { ...definition, ...createTube(definition.path, definition.widths) };
}

/** Draws the visible part of the pale side that carries the suckers. */
export function drawOralSurfaces(arms: readonly Arm[], color: string): Markup {
  const buildEdge = (arm: Arm, angleDeg: number): Point[] =>
    createRange(160, arm.suckerStart, 1).map((fraction) =>
      arm.getPoint(fraction, 1.08 * getOffset(interpolateValues(arm.rollDeg, fraction) + angleDeg)),
    );
  return fillPolygons(
    arms.map((arm) => [
      ...buildEdge(arm, ORAL_SURFACE_ANGLE_DEG),
      ...buildEdge(arm, -ORAL_SURFACE_ANGLE_DEG).reverse(),
    ]),
    { color, opacity: 0.9, blur: 2.5 },
  );
}

function drawSucker(
  arm: Arm,
  fraction: number,
  angleDeg: number,
  radius: number,
  colors: SuckerColors,
): Markup {
  const offset = getOffset(angleDeg);
  const [x, y] = arm.getPoint(fraction, offset * 1.06);
  const foreshortening = Math.max(0.45, Math.sqrt(1 - offset ** 2));
  const drawDisc = (elevation: number, scale: number, fill: string, opacity = 1): Markup =>
    createElement('ellipse', {
      cx: elevation * offset * radius,
      rx: scale * radius * foreshortening,
      ry: scale * radius,
      fill,
      'fill-opacity': opacity,
    });
  const transform = `translate(${x} ${y}) rotate(${getNormalDeg(arm, fraction)})`;
  return [
    groupLayers({ transform: `translate(${radius * 0.1} ${radius * 0.22}) ${transform}` }, [
      drawDisc(-0.3, 1.15, colors.shadow, 0.35),
    ]),
    groupLayers({ transform }, [
      drawDisc(-0.35, 0.9, colors.cup),
      drawDisc(0.1, 1.07, colors.shadow, 0.7),
      drawDisc(0.1, 0.97, colors.rim),
      drawDisc(0.2, 0.7, colors.cup, 0.5),
      drawDisc(0.2, 0.52, colors.cup),
      drawDisc(0.2, 0.25, colors.shadow, 0.85),
    ]),
  ].join('');
}

/** Draws two staggered rows of suckers that shrink with the arm. */
export function drawSuckers(arm: Arm, colors: SuckerColors): Markup {
  const suckers: Markup[] = [];
  let rowSign = 1;
  for (let fraction = arm.suckerStart ?? 0; fraction < 0.99; rowSign *= -1) {
    const radius = Math.max(MIN_SUCKER_RADIUS, arm.getWidth(fraction) * SUCKER_RADIUS_PER_WIDTH);
    const angleDeg = interpolateValues(arm.rollDeg, fraction) + rowSign * ROW_ANGLE_DEG;
    if (Math.abs(angleDeg) < MAX_VISIBLE_ANGLE_DEG)
      suckers.push(drawSucker(arm, fraction, angleDeg, radius, colors));
    fraction += (radius * 1.22) / arm.length;
  }
  return suckers.join('');
}

import { getDistance, interpolatePoint, translatePoints, type Point } from '../../drawing/geometry';
import { buildRibbon } from '../../drawing/ribbon';
import { fillPolygons } from '../../drawing/shapes';
import type { Markup } from '../../drawing/svg';
import type { LobsterDefinition } from './lobsterDefinition';

export type Spine = readonly [base: Point, tip: Point];

/** Widths from base to tip, as fractions of the length. */
const WIDTH_PROFILE = [0.34, 0.54, 0.42, 0.28, 0.17, 0.09, 0.01];

export function buildSpine(spine: Spine): Point[] {
  const length = getDistance(...spine);
  return buildRibbon(
    spine,
    WIDTH_PROFILE.map((width) => width * length),
  );
}

/** Draws conical spines that rise from the shell, with pale tips and cast shadows. */
export function drawShellSpines(spines: readonly Spine[], colors: LobsterDefinition['tubercles']): Markup {
  const shadows = spines.map((spine) => translatePoints(buildSpine(spine), [0.5, 3]));
  const cones = spines.map((spine) =>
    fillPolygons([buildSpine(spine)], {
      color: {
        start: spine[0],
        end: interpolatePoint(...spine, 0.8),
        stops: [
          [0, colors.color, 0.2],
          [0.35, colors.color],
          [1, colors.tipColor],
        ],
      },
    }),
  );
  return fillPolygons(shadows, { color: colors.shadowColor, opacity: 0.85, blur: 1.4 }) + cones.join('');
}

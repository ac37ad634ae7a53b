import { insetCell } from '../../drawing/cells';
import { translatePoints, type Point } from '../../drawing/geometry';
import { fillPolygons } from '../../drawing/shapes';
import type { Markup } from '../../drawing/svg';
import type { TurtleColors } from './turtleDefinition';

export function drawTurtleScales(cells: readonly (readonly Point[])[], colors: TurtleColors): Markup {
  const scales = cells.map((cell) => insetCell(cell, 1.3));
  const centers = cells.map((cell) => insetCell(cell, 5));
  return [
    fillPolygons(
      scales.map((scale) => translatePoints(scale, [0.5, 1])),
      { color: colors.shadow, opacity: 0.45 },
    ),
    fillPolygons(scales, { color: colors.scale }),
    fillPolygons(
      centers.map((center) => translatePoints(center, [0.8, 1.4])),
      { color: colors.scaleCenter, blur: 2.2 },
    ),
  ].join('');
}

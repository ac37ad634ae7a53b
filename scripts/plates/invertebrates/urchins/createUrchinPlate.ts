import type { Point } from '../../drawing/geometry';
import { buildEllipse } from '../../drawing/shapes';
import type { Markup } from '../../drawing/svg';
import type { Plate } from '../../plate';
import { drawRelief, type Material } from '../relief';
import { drawTubercles, type TubercleStyle } from '../textures';
import { BODY_ASPECT_RATIO, BODY_CENTER, projectPosition } from './projection';
import { projectSpines, type SpineSeries } from './spines';

export type BodyProjection = (colatitudeDeg: number, azimuthDeg: number) => Point;

interface UrchinDefinition {
  bodyRadius: number;
  skin: Material;
  tubercles: TubercleStyle;
  spineSeries: readonly SpineSeries[];
  /** Drawn on the body, under the near spines. */
  drawMarkings: (getPoint: BodyProjection) => Markup[];
  /** Drawn over the spines. */
  drawOverlays?: (getPoint: BodyProjection) => Markup[];
}

export function createUrchinPlate(urchin: UrchinDefinition): Plate {
  const { bodyRadius } = urchin;
  const getPoint: BodyProjection = (colatitudeDeg, azimuthDeg) =>
    projectPosition({ colatitudeDeg, azimuthDeg }, bodyRadius).point;
  return {
    draw: () => {
      const outline = buildEllipse(BODY_CENTER, [bodyRadius, bodyRadius * BODY_ASPECT_RATIO]);
      const body = drawRelief(
        [outline],
        urchin.skin,
        [bodyRadius / 3],
        [drawTubercles(outline, urchin.tubercles), ...urchin.drawMarkings(getPoint)],
      );
      const layers = [
        { depth: 0, markup: body },
        ...urchin.spineSeries.flatMap((series) => projectSpines(series, bodyRadius)),
      ]
        .sort((first, second) => first.depth - second.depth)
        .map(({ markup }) => markup);
      return [...layers, ...(urchin.drawOverlays?.(getPoint) ?? [])];
    },
  };
}

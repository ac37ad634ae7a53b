import { drawMaterialPart } from '../../drawing/lighting/material';
import { buildEllipse } from '../../drawing/shapes';
import { drawTubercles } from '../../drawing/speckles';
import type { Plate } from '../../plate';
import { BODY_ASPECT_RATIO, BODY_CENTER, projectPosition } from './projection';
import { projectSpines } from './spines';
import type { BodyProjection, UrchinDefinition } from './urchinDefinition';

export function createUrchinPlate(urchin: UrchinDefinition): Plate {
  const { bodyRadius } = urchin;
  const getPoint: BodyProjection = (colatitudeDeg, azimuthDeg) =>
    projectPosition({ colatitudeDeg, azimuthDeg }, bodyRadius).point;
  return {
    draw: () => {
      const outline = buildEllipse(BODY_CENTER, [bodyRadius, bodyRadius * BODY_ASPECT_RATIO]);
      const body = drawMaterialPart([outline], urchin.skin, [
        drawTubercles(outline, urchin.tubercles),
        ...urchin.drawMarkings(getPoint),
      ]);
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

import { drawAlgalTurf } from '../../drawing/habitat/algalTurf';
import { drawSand } from '../../drawing/habitat/sand';
import { drawSeagrassShoot } from '../../drawing/habitat/seagrass';
import { drawMaterialPart } from '../../drawing/lighting/material';
import { drawEllipse, drawShape, type Paint } from '../../drawing/shapes';
import { sampleClosedSpline } from '../../drawing/spline';
import type { Plate } from '../../plate';
import type { BivalveDefinition } from './bivalveDefinition';
import { drawValve } from './valve';

const SAND_SHADOW_PAINT: Paint = { color: '#3c3420', opacity: 0.45, blur: 9 };
const GAPE_PAINT: Paint = { color: '#2c140c', blur: 1.5, distortion: 'rough' };

export function createBivalvePlate(bivalve: BivalveDefinition): Plate {
  const { nearValve, farValve, sand } = bivalve;
  return {
    draw: () => [
      drawSand(sand.rearOutline, [drawEllipse(sand.shadow.center, sand.shadow.radius, SAND_SHADOW_PAINT)]),
      ...bivalve.seagrassShoots.map(drawSeagrassShoot),
      drawMaterialPart([sampleClosedSpline(farValve.outline)], nearValve.material, [
        drawShape(farValve.gapeOutline, GAPE_PAINT),
      ]),
      drawValve(nearValve),
      ...bivalve.algalTurfs.map(({ outline, filamentCount }) => drawAlgalTurf(outline, filamentCount)),
      drawSand(sand.frontOutline),
    ],
  };
}

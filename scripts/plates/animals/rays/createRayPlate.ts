import type { Point } from '../../drawing/geometry';
import { drawReliefPart } from '../../drawing/lighting/relief';
import type { Markup } from '../../drawing/svg';
import type { Plate } from '../../plate';
import { createBodyFrame, drawPatches, type BodyFrame } from './bodyFrame';
import { createFinMargin, createRadialMarkings, drawCaudalFin, drawDorsalFins, drawPelvicFins } from './fins';
import { drawRayEyes, drawSpiracles } from './head';
import type { RayDefinition } from './rayDefinition';
import { drawSting, drawThorns } from './spines';
import { drawUnderside } from './underside';

const DISC_HEIGHT_SCALE = 0.2;
const TRUNK_BLUR = 7;

function drawBody(ray: RayDefinition, frame: BodyFrame, body: readonly Point[]): Markup {
  const { colors, trunk } = ray;
  return drawReliefPart(body, {
    color: colors.skin,
    outlineColor: colors.outline,
    heightScale: DISC_HEIGHT_SCALE,
    gloss: 0.08,
    grainOpacity: 0.26,
    forms: [
      {
        polygons: [frame.projectSymmetric(trunk.halfOutline)],
        heightScale: trunk.heightScale,
        blur: TRUNK_BLUR,
      },
      ...ray.forms.map((form) => ({ ...form, polygons: frame.projectShape(form) })),
    ],
    markings: [
      { kind: 'custom', draw: () => drawPatches(ray.patches, frame) },
      ...ray.texture,
      ...createRadialMarkings(ray.pectoralRadials, ray, frame),
      createFinMargin(body, ray),
    ],
  });
}

export function createRayPlate(ray: RayDefinition): Plate {
  return {
    draw: () => {
      const frame = createBodyFrame(ray.axis);
      const body = frame.projectSymmetric(ray.halfOutline);
      return [
        drawPelvicFins(ray, frame, body),
        drawCaudalFin(ray, frame, body),
        drawBody(ray, frame, body),
        drawPatches(ray.details ?? [], frame),
        drawThorns(ray, frame),
        drawDorsalFins(ray, frame, body),
        ray.sting ? drawSting(frame.projectPoints(ray.sting), ray.colors) : '',
        drawSpiracles(ray, frame),
        drawRayEyes(ray, frame),
        drawUnderside(ray, frame, body),
      ];
    },
  };
}

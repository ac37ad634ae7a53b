import { drawCastShadow } from '../../drawing/lighting/castShadow';
import { createRidges, drawReliefPart } from '../../drawing/lighting/relief';
import { sampleClosedSpline } from '../../drawing/spline';
import type { Plate } from '../../plate';
import { buildCarapaceOutline, drawCarapace } from './carapace';
import { buildFlipperOutline, drawFlipper } from './flipper';
import { drawTurtleHead } from './head';
import type { TurtleDefinition } from './turtleDefinition';

const PLASTRON_OUTLINE = '490,440 545,490 650,528 770,534 870,504 925,445 700,420';
const PLASTRON_SEAMS = [
  '622,470 616,500 622,526',
  '696,480 694,510 700,536',
  '772,480 774,510 770,536',
  '838,470 846,496 842,522',
];
const SHOULDER_REGION = '380,340 390,432 450,430 520,404 580,380 520,320';
const FRONT_EDGE_SCALE_COUNT = 17;
const REAR_EDGE_SCALE_COUNT = 9;

export function createTurtlePlate(turtle: TurtleDefinition): Plate {
  const { colors, flippers } = turtle;
  return {
    draw: () => {
      const shell = buildCarapaceOutline(turtle.carapace);
      const plastron = sampleClosedSpline(PLASTRON_OUTLINE);
      return [
        drawFlipper(flippers.farFront, colors, { edgeScaleCount: FRONT_EDGE_SCALE_COUNT }),
        drawFlipper(flippers.farRear, colors, { edgeScaleCount: REAR_EDGE_SCALE_COUNT }),
        drawFlipper(flippers.nearRear, colors, { edgeScaleCount: REAR_EDGE_SCALE_COUNT }),
        ...[flippers.farFront, flippers.farRear, flippers.nearRear].map((flipper) =>
          drawCastShadow(shell, buildFlipperOutline(flipper), 22, 0.6),
        ),
        drawReliefPart(plastron, {
          color: colors.underside,
          outlineColor: colors.outline,
          heightScale: 0.25,
          forms: [createRidges(PLASTRON_SEAMS, 7, -1, 1.5)],
        }),
        drawCastShadow(shell, plastron, 5, 0.4),
        drawTurtleHead(turtle),
        drawCastShadow(shell, sampleClosedSpline(turtle.head.outline), 16, 0.6),
        drawFlipper(flippers.nearFront, colors, {
          edgeScaleCount: FRONT_EDGE_SCALE_COUNT,
          fadeRegion: SHOULDER_REGION,
        }),
        drawCastShadow(shell, buildFlipperOutline(flippers.nearFront), 16, 0.5),
        drawCarapace(turtle),
      ];
    },
  };
}

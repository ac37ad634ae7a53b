import { createRange, type Point } from '../../drawing/geometry';
import { createRandom } from '../../drawing/random';
import { drawRibbons } from '../../drawing/ribbon';
import { buildEllipse, strokePolylines } from '../../drawing/shapes';
import { buildAxialLine, buildCrossLine, createTube, type Tube } from '../../drawing/tube';
import type { Flagellum, Limb, LobsterDefinition } from './lobsterDefinition';
import { buildSpine, drawShellSpines, type Spine } from './spines';
import type { Surface } from './surface';
import { mapToSide, type Side } from './symmetry';

const ANNULUS_LENGTH = 5;
const BAND_LENGTH = 17;

function buildSegmentSpines(segment: Tube, length: number): Spine[] {
  return [-0.75, 0, 0.75].flatMap((offset) =>
    [0.15, 0.6].map((fraction): Spine => [
      segment.getPoint(fraction, offset),
      segment.getPoint(fraction + length / segment.length, offset * 2.1),
    ]),
  );
}

export function buildLimbSurface(limb: Limb, side: Side, lobster: LobsterDefinition): Surface {
  const { widths, jointColor, stripeColor, spineLength, maxSwing = 0 } = limb;
  const random = createRandom([limb.joints, side]);
  const swing = random(-maxSwing, maxSwing);
  const joints = mapToSide(limb.joints, side).map(([x, y], index): Point => [x + swing * index, y]);
  const segments = joints.slice(1).map((joint, index) => {
    const [startWidth, endWidth] = widths.slice(index);
    return createTube(
      [joints[index], joint],
      [
        startWidth * 0.8,
        startWidth * 0.8 + endWidth * 0.24,
        (startWidth + endWidth) / 2,
        startWidth * 0.25 + endWidth * 0.75,
        endWidth,
      ],
    );
  });
  const condyles = joints.map((joint, index) => buildEllipse(joint, widths[index] / 2));
  const spines = spineLength ? segments.flatMap((segment) => buildSegmentSpines(segment, spineLength)) : [];
  const buildJointLines = (fraction: number): Point[][] =>
    segments.map((segment) => buildCrossLine(segment, fraction, -0.15));
  return {
    polygons: [...segments.map((segment) => segment.outline), ...condyles, ...spines.map(buildSpine)],
    details: [
      stripeColor
        ? drawRibbons(
            segments.map((segment) => buildAxialLine(segment, 0)),
            { color: stripeColor, width: widths[1] * 0.24, opacity: 0.85, blur: 0.7 },
          )
        : '',
      strokePolylines(buildJointLines(0.93), { color: jointColor, width: 10, opacity: 0.85, blur: 2.5 }),
      strokePolylines(buildJointLines(1), { color: lobster.shell.shadowColor, width: 1.8, opacity: 0.8 }),
      drawShellSpines(spines, lobster.tubercles),
    ],
  };
}

export function buildFlagellumSurface(flagellum: Flagellum, side: Side, lobster: LobsterDefinition): Surface {
  const tube = createTube(mapToSide(flagellum.path, side), flagellum.widths);
  const buildRings = (count: number): Point[][] =>
    createRange(count, 0.04, 0.98).map((fraction) => buildCrossLine(tube, fraction, 0.1));
  return {
    polygons: [tube.outline],
    details: [
      strokePolylines(buildRings(flagellum.bandCount), {
        color: flagellum.bandColor,
        width: BAND_LENGTH,
        blur: 2,
      }),
      strokePolylines(buildRings(Math.round(tube.length / ANNULUS_LENGTH)), {
        color: lobster.shell.shadowColor,
        width: 0.9,
        opacity: 0.35,
      }),
    ],
  };
}

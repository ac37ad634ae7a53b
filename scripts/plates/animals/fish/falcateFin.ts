import { createRange, interpolateNumber } from '../../drawing/geometry';
import type { MedianFinDefinition } from './finDefinition';

interface FalcateShape {
  lobeLength: number;
  rearLength: number;
  /** Approximate fraction of the fin base that the lobe occupies. */
  lobeExtent: number;
  /** Angle of the lobe from the body profile; 90 is erect. */
  angleDeg: number;
}

const SAMPLE_COUNT = 41;
const LOBE_DECAY = 2.6;
const REAR_ANGLE_DEG = 38;

/** Returns the `tips` of a sickle-shaped fin, whose tall front lobe falls in a concave curve to short rear rays. */
export function createFalcateTips(shape: FalcateShape): MedianFinDefinition['tips'] {
  const { lobeLength, rearLength, lobeExtent, angleDeg } = shape;
  return {
    lengths: createRange(SAMPLE_COUNT).map((fraction) =>
      interpolateNumber(rearLength, lobeLength, Math.exp(-LOBE_DECAY * (fraction / lobeExtent) ** 1.2)),
    ),
    anglesDeg: [angleDeg, angleDeg + 6, angleDeg, REAR_ANGLE_DEG],
  };
}

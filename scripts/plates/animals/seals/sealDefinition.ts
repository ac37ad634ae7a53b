import type { Point, PointList } from '../../drawing/geometry';
import type { LiddedEye } from '../../drawing/liddedEye';
import type { ReliefForm } from '../../drawing/lighting/heightField';
import type { Marking } from '../../drawing/markings';

export interface SealFlipper {
  outline: PointList;
  /** Each runs from the wrist or the ankle to the tip. */
  digits: readonly PointList[];
  hasClaws?: boolean;
  /** Where the flipper fades into the body. */
  fadeRegion?: PointList;
}

/** The whiskers grow from the curve `roots` to about the curve `tips`. */
interface WhiskerRow {
  roots: PointList;
  tips: PointList;
  count: number;
  bend: number;
}

interface SealFace {
  eyes: readonly Pick<LiddedEye, 'center' | 'radius' | 'tiltDeg' | 'openingScale'>[];
  nose: PointList;
  nostrils: readonly PointList[];
  lips: readonly PointList[];
  earOpening: Point;
  whiskerRows: readonly WhiskerRow[];
}

export interface SealDefinition {
  colors: { coat: string; flipper: string; highlight: string; shadow: string; outline: string };
  /** The head, the trunk and the tail. */
  outline: PointList;
  forms: readonly ReliefForm[];
  markings: readonly Marking[];
  face: SealFace;
  farFlippers: readonly SealFlipper[];
  nearFlippers: readonly SealFlipper[];
}

import type { Point, PointList } from '../../drawing/geometry';
import type { Marking } from '../../drawing/markings';

/** Points are plan coordinates: the distance from the front of the shell, then from its midline. */
export interface CarapaceDefinition {
  /** One side of the rim, from front to back. */
  halfOutline: PointList;
  /** The nine inner corners of the zigzag seam between the five vertebral scutes and the costal scutes. */
  vertebralEdge: PointList;
  /**
   * The seams that bound the costal scutes, so one more than their count. Each joins a corner of the
   * zigzag seam, 0 to 10 including both ends, to a fraction of the rim.
   */
  costalSeams: readonly (readonly [cornerIndex: number, rimFraction: number])[];
  marginalCount: number;
  /** How far the corners of the rear marginal scutes project. */
  serrationHeight: number;
  colors: { center: string; edge: string; seam: string; rim: string; streaks: readonly string[] };
  streakOpacity: number;
  gloss: number;
  /** In canvas coordinates. */
  texture: readonly Marking[];
  barnacles?: readonly { center: Point; radius: number }[];
}

interface TurtleHead {
  /** The head, the neck and the shoulders, which end under the shell. */
  outline: PointList;
  /** The raised area of the skull. The skin outside it has finer scales. */
  skull: PointList;
  /** The corners of each large scale. Neighbours share their corners. */
  scales: readonly PointList[];
  upperBeak: PointList;
  lowerBeak: PointList;
  mouth: PointList;
  nostril: Point;
  eye: { center: Point; radius: number };
  brow: PointList;
  neckFolds: readonly PointList[];
}

/** Both edges run from the base to the tip. */
export interface Flipper {
  leadingEdge: PointList;
  trailingEdge: PointList;
  /** Positions of the claws along the leading edge. */
  clawFractions?: readonly number[];
}

export interface TurtleColors {
  scale: string;
  scaleCenter: string;
  neck: string;
  underside: string;
  beak: string;
  shadow: string;
  outline: string;
}

/** A swimming turtle, seen from its left side and above. */
export interface TurtleDefinition {
  colors: TurtleColors;
  carapace: CarapaceDefinition;
  head: TurtleHead;
  flippers: Record<'nearFront' | 'farFront' | 'nearRear' | 'farRear', Flipper>;
}

import type { Point, PointList } from '../../drawing/geometry';
import type { SeagrassShoot } from '../../drawing/habitat/seagrass';
import type { Radius } from '../../drawing/shapes';
import type { Valve } from './valve';

/** A shell that stands upright in sand. Each outline is a closed spline. */
export interface BivalveDefinition {
  nearValve: Valve;
  /** Shows above the near valve, because a living animal gapes. */
  farValve: { outline: PointList; gapeOutline: PointList };
  algalTurfs: readonly { outline: PointList; filamentCount: number }[];
  seagrassShoots: readonly SeagrassShoot[];
  sand: { rearOutline: PointList; frontOutline: PointList; shadow: { center: Point; radius: Radius } };
}

import type { Point, PointList } from '../../drawing/geometry';
import type { Material } from '../../drawing/lighting/material';

/** In every point, x runs along the axis from the bell margin towards the arms, and y across it. */
export interface JellyfishDefinition {
  /** Canvas position of the centre of the bell margin. */
  origin: Point;
  axisDeg: number;
  bell: { radius: number; height: number; visibleLappetCount: number; material: Material; coreColor: string };
  /** Ordered from back to front. */
  oralArms: readonly PointList[];
  /** The frilled outgrowths at the base of the arms. */
  scapulets: readonly PointList[];
  armMaterial: Material;
  frillMaterial: Material;
}

import type { Point } from '../../drawing/geometry';
import type { Material } from '../../drawing/lighting/material';
import type { TubercleStyle } from '../../drawing/speckles';
import type { Markup } from '../../drawing/svg';
import type { SpineSeries } from './spines';

export type BodyProjection = (colatitudeDeg: number, azimuthDeg: number) => Point;

export interface UrchinDefinition {
  bodyRadius: number;
  skin: Material;
  tubercles: TubercleStyle;
  spineSeries: readonly SpineSeries[];
  /** Drawn on the body, under the near spines. */
  drawMarkings: (getPoint: BodyProjection) => Markup[];
  /** Drawn over the spines. */
  drawOverlays?: (getPoint: BodyProjection) => Markup[];
}

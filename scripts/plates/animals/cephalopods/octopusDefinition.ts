import type { PointList } from '../../drawing/geometry';
import type { LiddedEye } from '../../drawing/liddedEye';
import type { Material } from '../../drawing/lighting/material';
import type { Marking } from '../../drawing/markings';
import type { Mottling } from '../../drawing/mottling';
import type { TubercleStyle } from '../../drawing/speckles';
import type { ArmDefinition, SuckerColors } from './arm';

export interface OctopusDefinition {
  /** The mantle, the head and the crown from which the arms leave. */
  body: PointList;
  /** The funnel and the papillae. */
  protrusions: readonly PointList[];
  /** Ordered from left to right. The web joins each arm to the next. */
  nearArms: readonly ArmDefinition[];
  farArms: readonly ArmDefinition[];
  skin: Material;
  mottling: readonly Mottling[];
  tubercles: TubercleStyle;
  oralColor: string;
  suckerColors: SuckerColors;
  markings: readonly Marking[];
  eye: LiddedEye;
}

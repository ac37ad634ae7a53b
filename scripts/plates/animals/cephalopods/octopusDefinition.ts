import type { PointList } from '../../drawing/geometry';
import type { Material } from '../../drawing/lighting/material';
import type { Marking } from '../../drawing/markings';
import type { TubercleStyle } from '../../drawing/speckles';
import type { Mottling } from '../../invertebrates/mottling';
import type { ArmDefinition, SuckerColors } from './arm';
import type { CephalopodEye } from './liddedEye';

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
  eye: CephalopodEye;
}

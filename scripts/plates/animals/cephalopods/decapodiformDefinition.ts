import type { PointList } from '../../drawing/geometry';
import type { Material } from '../../drawing/lighting/material';
import type { Marking } from '../../drawing/markings';
import type { Mottling } from '../../drawing/mottling';
import type { SpeckleStyle } from '../../drawing/speckles';
import type { Markup } from '../../drawing/svg';
import type { ArmDefinition, SuckerColors } from './arm';
import type { MantleFin, MantleFinStyle } from './mantleFin';

interface BodyPart {
  outline: PointList;
  markings: readonly Marking[];
}

/** A squid or a cuttlefish. */
export interface DecapodiformDefinition {
  mantle: BodyPart;
  head: BodyPart;
  fins: readonly MantleFin[];
  finStyle: MantleFinStyle;
  /** Arms that merge with the head. */
  nearArms: readonly ArmDefinition[];
  /** Arms and tentacles behind the head, from back to front. */
  farArms: readonly ArmDefinition[];
  armStripes: { offsets: readonly number[]; color: string; width: number; blur: number };
  skin: Material;
  mottling: Mottling;
  /** Counts apply to the mantle; the head and the arms get a share of them. */
  chromatophores: readonly SpeckleStyle[];
  suckerColors: SuckerColors;
  drawEyes: () => Markup;
}

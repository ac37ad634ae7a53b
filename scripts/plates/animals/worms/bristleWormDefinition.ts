import type { PointList } from '../../drawing/geometry';
import type { Material } from '../../drawing/lighting/material';
import type { Mottling } from '../../drawing/mottling';
import type { TuftStyle } from './tuft';

export interface BristleWormDefinition {
  /** From head to tail. */
  path: PointList;
  widths: readonly number[];
  segmentCount: number;
  skin: Material;
  mottling: Mottling;
  segmentLineColor: string;
  flankColor: string;
  /** Each segment carries every tuft on both sides. Ordered from back to front. */
  tufts: readonly TuftStyle[];
  /** The pleated crest on the head. */
  caruncle: Material;
}

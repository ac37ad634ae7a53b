import type { Aperture } from './aperture';
import type { Whorl, WhorlStyle } from './whorl';

/** A coiled shell with its apex to the right and its aperture towards the viewer. */
export interface GastropodDefinition {
  /** From the apex to the body whorl. */
  whorlGroups: readonly { whorls: readonly Whorl[]; style: WhorlStyle }[];
  aperture: Aperture;
}

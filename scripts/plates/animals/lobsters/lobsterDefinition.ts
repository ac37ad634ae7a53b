import type { Point, PointList } from '../../drawing/geometry';
import type { Material } from '../../drawing/lighting/material';
import type { Mottling } from '../../drawing/mottling';
import type { RibbonPaint } from '../../drawing/ribbon';
import type { Paint } from '../../drawing/shapes';
import type { TubercleStyle } from '../../drawing/speckles';

/** Drawn on both sides of the midline. */
export type PairedMarking = ({ outline: PointList } & Paint) | ({ path: PointList } & RibbonPaint);

interface PartStyle {
  /** Defaults to the shell colour. */
  color?: string;
  markings?: readonly PairedMarking[];
}

/** A rigid plate. A `median` outline runs from the midline back to it; a `paired` one is closed. */
export interface Sclerite extends PartStyle {
  kind: 'median' | 'paired';
  outline: PointList;
  marginColor?: string;
  tubercleCount?: number;
  spines?: { count: number; length: number };
  /** Teeth along `path`, which runs from front to rear. */
  teeth?: { path: PointList; count: number; length: number };
  /** Ribs of the tail fan, from `origin` to points on `tips`. */
  ribs?: { origin: Point; tips: PointList };
}

/** A jointed leg or antennal stalk, with one width for each joint. */
export interface Limb extends PartStyle {
  kind: 'limb';
  joints: PointList;
  widths: readonly number[];
  jointColor: string;
  stripeColor?: string;
  spineLength?: number;
  /** Largest random shift in x at each joint, which makes the two sides differ. */
  maxSwing?: number;
}

export interface Flagellum extends PartStyle {
  kind: 'flagellum';
  path: PointList;
  widths: readonly number[];
  bandCount: number;
  bandColor: string;
}

export type LobsterPart = Sclerite | Limb | Flagellum;

/** A dorsal view. In every point, y is the distance from the midline. */
export interface LobsterDefinition {
  /** From back to front. */
  parts: readonly LobsterPart[];
  shell: Material;
  mottling: Mottling;
  tubercles: Omit<TubercleStyle, 'count'>;
  eye: { center: Point; radius: number };
}

import type { EyeDefinition } from '../../drawing/eye';
import type { Point, PointList } from '../../drawing/geometry';
import type { Marking } from '../../drawing/markings';
import type { Profile } from '../../drawing/profile';
import type { RibbonWidth } from '../../drawing/ribbon';
import type { Stroke } from '../../drawing/shapes';
import type { Markup } from '../../drawing/svg';
import type { Countershading } from './countershading';
import type { FinsDefinition } from './finDefinition';

export interface Palette {
  /** The darkest tone, for creases and shadows. */
  shadow: string;
  /** The lightest tone, for highlights. */
  highlight: string;
  /** A mid-tone that is visible on both light and dark backgrounds. */
  outline: string;
}

export interface ScalesDefinition {
  /** Scale rows from the back to the belly. */
  rowCount: number;
  /** Distance between neighbouring scales in a row, at the deepest part of the body. */
  length: number;
  /** Contrast, 0 to 1. */
  opacity: number;
}

export interface BodyDefinition {
  /** From the tip of the upper jaw, or of the bill, to the top of the caudal fin base. */
  dorsalProfile: PointList;
  /** From the tip of the lower jaw to the bottom of the caudal fin base. */
  ventralProfile: PointList;
  countershading: Countershading;
  /** Omit for scaleless skin. */
  scales?: ScalesDefinition;
  grainOpacity?: number;
  /** Opacity of the flank highlight: about 0.12 for matt skin and 0.35 for silver. */
  sheenOpacity?: number;
  lateralLine?: { path: PointList } & Partial<Stroke>;
  /** Drawn below the scales and the lighting. */
  markings?: readonly Marking[];
  /** Drawn above the scales and the lighting, for solid diagnostic marks. */
  overlays?: readonly Marking[];
}

export interface HeadDefinition {
  eye: EyeDefinition;
  /** Rear edge of the gill cover, from the top to the throat. Omit for a fish with only a gill slit. */
  operculum?: PointList;
  /** Rear edge of the cheek, from the top down. */
  preoperculum?: PointList;
  /** Closed outline of the scaled area of the head. */
  scaledRegion?: PointList;
  nostrils?: PointList;
  /** Grooves such as gill slits and throat folds. */
  creases?: readonly PointList[];
}

export interface ToothRow {
  /** A `beak` is one fused plate on each jaw; its `count` is 1. */
  shape: 'pointed' | 'incisor' | 'beak';
  count: number;
  length: number;
  /** Fractions of the jaw, from its tip (0) to the corner of the mouth (1). */
  range: readonly [start: number, end: number];
  /** Defaults to both jaws. */
  jaw?: 'upper' | 'lower';
}

/** The jaws run from the first point of each body profile to `corner`. Separate those points to open the mouth. */
export interface MouthDefinition {
  corner: Point;
  /** Curvature of the jaws; a positive value arches them upwards. */
  bend?: number;
  /** Omit for a lipless mouth. */
  lips?: { color: string; lowerColor?: string; upperWidth: number; lowerWidth: number };
  /** Closed outline of the exposed upper jaw bone. */
  maxilla?: { outline: PointList; color: string };
  teeth?: readonly ToothRow[];
}

/** A barbel, spine, skin flap, keel or tail filament. Each path starts at its root, which fades into the skin. */
export interface Appendage {
  paths: readonly PointList[];
  width: RibbonWidth;
  color: string;
  markings?: readonly Marking[];
  isBehindBody?: boolean;
}

/** A row of keeled plates, as on the lateral line of a jack. */
export interface ScutesDefinition {
  path: PointList;
  count: number;
  /** Plate heights, evenly spaced along `path`. */
  heights: readonly number[];
  color: string;
}

/** A bony fish in side view, facing left. */
export interface FishDefinition {
  palette: Palette;
  body: BodyDefinition;
  head: HeadDefinition;
  mouth: MouthDefinition;
  fins: FinsDefinition;
  appendages?: readonly Appendage[];
  scutes?: ScutesDefinition;
  /** Unclipped custom layers behind the fish. */
  drawBackground?: (profile: Profile) => Markup[];
  /** Unclipped custom layers in front of the fish. */
  drawForeground?: (profile: Profile) => Markup[];
}

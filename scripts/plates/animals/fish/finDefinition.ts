import type { PointList } from '../../drawing/geometry';
import type { Marking } from '../../drawing/markings';
import type { Stroke } from '../../drawing/shapes';

export interface FinColors {
  membraneColor: string;
  rayColor: string;
  highlightColor: string;
}

/** Rays that extend beyond the membrane as separate banded ribbons, as on a lionfish. */
export interface FreeRays {
  /** Fraction of each ray that the shared membrane covers. */
  membraneExtent: number;
  /** Ribbon widths, evenly spaced from the base to the tip. */
  widths: readonly number[];
  bandColor: string;
  bandPeriod: number;
}

interface FinStyle extends Partial<FinColors> {
  /** Spines, which precede the soft rays. A fin needs at least two spines or rays in total. */
  spineCount?: number;
  /** Soft rays. */
  rayCount: number;
  spineWidth?: number;
  /** Depth of the membrane notch behind each spine, as a fraction of the spine. */
  notchDepth?: number;
  /** Curvature of the first and last ray; a positive value bows a left-to-right ray upwards. */
  bend?: readonly [first: number, last: number];
  /** Contrast of the soft rays, 0 to 1. Use about 0.3 for the fleshy fins of tunas and eels. */
  rayOpacity?: number;
  /** Membrane opacity. Keep it above 0.85 outside the body, or the fin turns grey on a dark background. */
  opacity?: number;
  /** Strokes centred on the free edge, so half of each width is visible. */
  margins?: readonly Stroke[];
  /** A stroke centred on the first ray. */
  leadingEdge?: Stroke;
  raySpots?: { color: string; radius: number; spacing: number; opacity?: number };
  markings?: readonly Marking[];
  freeRays?: FreeRays;
}

/** Rays join evenly spaced points of `base` to evenly spaced points of `tips`, both from the leading edge. */
export interface FinDefinition extends FinStyle {
  base: PointList;
  tips: PointList;
}

/** A dorsal or anal fin, whose base follows the body profile from `startX` to `endX`. */
export interface MedianFinDefinition extends FinStyle {
  startX: number;
  endX: number;
  /** A curve, or ray lengths and angles from the body profile (90 is erect), evenly spaced along the base. */
  tips: PointList | { lengths: readonly number[]; anglesDeg: readonly number[] };
}

/** `tips` runs from the upper lobe to the lower lobe, and makes the fin forked, lunate, truncate or rounded. */
interface CaudalFinDefinition extends FinStyle {
  tips: PointList;
}

export interface FinletRow {
  side: 'dorsal' | 'ventral';
  startX: number;
  endX: number;
  count: number;
  height: number;
  color: string;
  edgeColor: string;
}

export interface FinsDefinition {
  /** Defaults for every fin. */
  colors: FinColors;
  dorsal: readonly MedianFinDefinition[];
  anal: readonly MedianFinDefinition[];
  caudal?: CaudalFinDefinition;
  pectoral?: FinDefinition;
  pelvic?: FinDefinition;
  finlets?: readonly FinletRow[];
}

export type ResolvedFin = FinDefinition & FinColors;

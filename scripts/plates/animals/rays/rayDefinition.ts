import type { Point, PointList } from '../../drawing/geometry';
import type { Marking } from '../../drawing/markings';
import type { RibbonWidth } from '../../drawing/ribbon';
import type { Paint } from '../../drawing/shapes';

/** A closed spline, or a tapered line. It is mirrored to the other side of the body. */
export type PairedShape = { outline: PointList } | { path: PointList; width: RibbonWidth };

export type Patch = PairedShape & Paint;

/** The cartilage rods of a fin, which fan out from the curve `bases` to the curve `tips`. */
export interface Radials {
  bases: PointList;
  tips: PointList;
  count: number;
}

interface RayEye {
  center: Point;
  radius: number;
  irisColor: string;
}

interface Spiracle {
  outline: PointList;
  papillaCount?: number;
}

interface ThornRow {
  path: PointList;
  count: number;
  radius: number;
}

/** A small second view, for marks that are visible only from below. */
interface Underside {
  /** An SVG transform list that moves the view from the position of the main figure. */
  transform: string;
  color: string;
  patches: readonly Patch[];
  mouth: PointList;
  gillSlits: { firstPath: PointList; step: Point; width: number };
  /** The part to leave out, in canvas coordinates before `transform`. */
  fadeRegion?: PointList;
}

/**
 * A ray or a flat shark, seen from above. Points are body coordinates unless stated otherwise:
 * the distance along `axis`, then the distance from the midline.
 */
export interface RayDefinition {
  /** The midline from snout to tail, in canvas coordinates. It must be straight across the disc. */
  axis: PointList;
  /** One side of the disc and the tail, from the snout backwards. */
  halfOutline: PointList;
  colors: { skin: string; fin: string; shadow: string; highlight: string; outline: string };
  /** The raised trunk and tail, as one side of their outline. */
  trunk: { halfOutline: PointList; heightScale: number };
  forms: readonly (PairedShape & { heightScale: number; blur: number })[];
  /** Symmetric colour areas, below `texture`. */
  patches: readonly Patch[];
  /** Applied to the body and to each fin, in canvas coordinates. */
  texture: readonly Marking[];
  /** Symmetric lines and marks above the lighting. They may extend beyond the outline. */
  details?: readonly Patch[];
  pectoralRadials: Radials;
  pelvicFin: { outline: PointList; radials: Radials };
  /** Laid over to one side, as in a museum specimen. Each outline starts and ends at the fin base. */
  dorsalFins?: readonly PointList[];
  /** A caudal fin or a tail fold, turned to show its profile. */
  caudalFin?: PointList;
  eye: RayEye;
  spiracle: Spiracle;
  thornRows?: readonly ThornRow[];
  /** The path of the serrated barb, from base to tip. */
  sting?: PointList;
  underside?: Underside;
}

import type { EyeDefinition } from '../../drawing/eye';
import type { Point, PointList } from '../../drawing/geometry';
import type { SeagrassBlade } from '../../drawing/habitat/seagrass';
import type { Marking } from '../../drawing/markings';

/** The rays fan out from the curve `bases` to the curve `tips`. */
export interface SeahorseFin {
  bases: PointList;
  tips: PointList;
  rayCount: number;
}

export interface SeahorseDefinition {
  colors: { skin: string; belly: string; highlight: string; shadow: string; outline: string; fin: string };
  /** Applied to the head and the body. */
  texture: readonly Marking[];
  body: {
    /** The centre line from the nape to the tip of the tail. */
    axis: PointList;
    /** Evenly spaced along `axis`. */
    widths: readonly number[];
    /** The fraction of `axis` at which the tail starts. */
    tailFraction: number;
    trunkRingCount: number;
    tailRingCount: number;
  };
  head: {
    outline: PointList;
    /** Where the head fades into the neck. */
    nape: PointList;
    ridges: readonly PointList[];
    mouth: PointList;
    gillCover: { center: Point; radius: number };
    eye: EyeDefinition;
  };
  dorsalFin: SeahorseFin;
  pectoralFin: SeahorseFin;
  /** The fleshy threads of the mane, each from base to tip. */
  filaments: readonly PointList[];
  seagrass: {
    backgroundBlades: readonly SeagrassBlade[];
    graspedBlade: SeagrassBlade;
    /** The grasped blade passes in front of the tail from this fraction of its length. */
    crossingFraction: number;
  };
}

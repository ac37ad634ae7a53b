import type { Point } from '../../drawing/geometry';
import type { Markup } from '../../drawing/svg';

/** One body part in canvas coordinates, before lighting. */
export interface Surface {
  polygons: Point[][];
  /** Drawn over the part's markings. */
  details: Markup[];
}

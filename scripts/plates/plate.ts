import type { Markup } from './drawing/svg';

/** The `plate` export of each file in species/. */
export interface Plate {
  /** Returns the layers of the subject, back to front, in canvas coordinates. */
  draw: () => Markup[];
}

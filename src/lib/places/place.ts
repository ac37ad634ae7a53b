import type { Coordinates } from '../geo/coordinates';
import type { LocalizedText } from '../text/localizedText';

export type PlaceKind = 'town' | 'cape' | 'bay';

/** 1 is labelled on the whole-island view; 4 only at the closest zoom levels. */
export type PlaceRank = 1 | 2 | 3 | 4;

/** A bay's position is where its label sits, at sea. It is not a landmark. */
export interface Place extends Coordinates {
  kind: PlaceKind;
  name: LocalizedText;
  rank: PlaceRank;
}

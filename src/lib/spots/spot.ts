import type { Coordinates } from '../geo/coordinates';
import type { LocalizedText } from '../text/localizedText';

/** In coastal order, from east to north-west. */
export const REGIONS = ['famagusta', 'larnaca', 'limassol', 'paphos', 'polis', 'tillyria'] as const;

export type Region = (typeof REGIONS)[number];

export type Exposure = 'north' | 'east' | 'south' | 'west';

export interface Spot extends Coordinates {
  id: string;
  name: LocalizedText;
  region: Region;
  /** The direction from the shore towards the sea. */
  coastBearingDeg: number;
  exposure: Exposure;
  /** The depth 500 m from shore. */
  depthMaxM: number;
  note?: LocalizedText;
  /** Set on a spot that the user added. Its exact position must not leave the phone. */
  isOwn?: boolean;
}

import type { ZoneDefinition } from '../../lib/zones/zone';
import { FIRING_RANGES } from './definitions/firingRanges';
import { FISH_FARMS } from './definitions/fishFarms';
import { PORTS } from './definitions/ports';
import { RESERVES } from './definitions/reserves';

/** Run `npm run map:build` after adding a zone or changing its `corners` or `bufferM`. */
export const ZONE_DEFINITIONS: readonly ZoneDefinition[] = [
  ...RESERVES,
  ...FISH_FARMS,
  ...PORTS,
  ...FIRING_RANGES,
];

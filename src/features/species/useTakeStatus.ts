import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import type { Species } from '../../lib/species/species';
import { getTakeStatus, type TakeStatus } from '../../lib/species/takeStatus';

/** Follows the clock, but renders again only when a season opens or closes. */
export function useTakeStatus(species: Species): TakeStatus {
  return useStore(useStores().device, ({ nowMs }) => getTakeStatus(species, nowMs));
}

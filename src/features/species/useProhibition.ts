import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import type { Species } from '../../lib/species/species';
import { findProhibition, type Prohibition } from '../../lib/species/prohibition';

/** Follows the clock, but renders again only when a season opens or closes. */
export function useProhibition(species: Species): Prohibition | null {
  return useStore(useStores().device, ({ nowMs }) => findProhibition(species, nowMs));
}

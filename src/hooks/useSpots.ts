import { useStore } from 'zustand';

import { SHELF_PROFILES } from '../data/shelfProfiles';
import { SPOTS } from '../data/spots';
import { toSpot, type OwnSpot } from '../lib/spots/ownSpot';
import type { Spot } from '../lib/spots/spot';
import { useLoadDocument } from './useLoadDocument';
import { useStores } from './useStores';

/** Every caller gets the same spot objects, which other caches use as keys. */
const spotsByOwnSpots = new WeakMap<OwnSpot[], readonly Spot[]>();

function getAllSpots(ownSpots: OwnSpot[]): readonly Spot[] {
  if (ownSpots.length === 0) return SPOTS;
  let spots = spotsByOwnSpots.get(ownSpots);
  if (!spots) {
    spots = [...SPOTS, ...ownSpots.map((ownSpot) => toSpot(ownSpot, SPOTS, SHELF_PROFILES))];
    spotsByOwnSpots.set(ownSpots, spots);
  }
  return spots;
}

/** The bundled spots, then the user's own. */
export function useSpots(): readonly Spot[] {
  return useStore(useStores().ownSpots, (state) => getAllSpots(state.value));
}

/** Starts loading the user's own spots unless they are loaded. */
export function useAreSpotsLoaded(): boolean {
  const { ownSpots } = useStores();
  useLoadDocument(ownSpots);
  return useStore(ownSpots, (state) => state.isLoaded);
}

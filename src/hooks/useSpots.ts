import { SPOTS } from '../data/spots';
import type { Spot } from '../lib/spots/spot';

export function useSpots(): readonly Spot[] {
  return SPOTS;
}

export function useAreSpotsLoaded(): boolean {
  return true;
}

import { useStores } from '../../hooks/useStores';
import type { Spot } from '../../lib/spots/spot';

/** Returns the handler of a refresh that the user asks for. */
export function useRefreshForecasts(spots: readonly Spot[]): () => void {
  const { forecast, favourites } = useStores();
  return () => void forecast.getState().refresh(spots, favourites.getState().value, 'manual');
}

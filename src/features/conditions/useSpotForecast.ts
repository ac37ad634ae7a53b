import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import type { SpotForecast } from '../../lib/forecast/spotForecast';

/** The stored forecast of one spot, of any age. Another spot's refresh causes no render. */
export function useSpotForecast(spotId: string): SpotForecast | undefined {
  return useStore(useStores().forecast, (state) => state.forecasts[spotId]);
}

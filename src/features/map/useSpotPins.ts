import { useMemo } from 'react';
import { useStore } from 'zustand';

import { RULE_PARAMS } from '../../data/ruleParams';
import { findSpotZone, getSpotRestriction } from '../../data/zones/zoneQueries';
import { useNowMs } from '../../hooks/useNowMs';
import { useSpots } from '../../hooks/useSpots';
import { useStores } from '../../hooks/useStores';
import { getUsableForecast } from '../../lib/forecast/freshness';
import { buildSpotPin, type SpotPin } from '../../lib/map/spotPin';

export function useSpotPins(timeMs: number): readonly SpotPin[] {
  const spots = useSpots();
  const nowMs = useNowMs();
  const forecasts = useStore(useStores().forecast, (state) => state.forecasts);

  return useMemo(
    () =>
      spots.map((spot) => {
        const forecast = getUsableForecast(spot, forecasts[spot.id], nowMs);
        return buildSpotPin(
          { spot, forecast, zone: findSpotZone(spot, timeMs), restriction: getSpotRestriction(spot, timeMs) },
          timeMs,
          RULE_PARAMS,
        );
      }),
    [spots, forecasts, nowMs, timeMs],
  );
}

import { useMemo } from 'react';
import { useStore } from 'zustand';

import { RULE_PARAMS } from '../../data/ruleParams';
import { findSpotZone } from '../../data/zones/zoneQueries';
import { useNowMs } from '../../hooks/useNowMs';
import { useSpots } from '../../hooks/useSpots';
import { useStores } from '../../hooks/useStores';
import { getForecastHour } from '../../lib/conditions/forecastHour';
import { getUsableForecast } from '../../lib/forecast/freshness';
import type { SpotPin } from '../../lib/map/spotPin';
import { computeLegalHours, isWithinLegalHours } from '../../lib/rules/legalHours';

export function useSpotPins(timeMs: number): readonly SpotPin[] {
  const spots = useSpots();
  const nowMs = useNowMs();
  const forecasts = useStore(useStores().forecast, (state) => state.forecasts);

  return useMemo(
    () =>
      spots.map((spot) => {
        const forecast = getUsableForecast(spot, forecasts[spot.id], nowMs);
        const legalHours = computeLegalHours(spot, timeMs, RULE_PARAMS);
        return {
          spot,
          hour: getForecastHour(spot, forecast, timeMs),
          fetchedAtMs: forecast?.fetchedAtMs,
          legalHours,
          isLegalHour: isWithinLegalHours(legalHours, timeMs),
          zone: findSpotZone(spot, timeMs),
        };
      }),
    [spots, forecasts, nowMs, timeMs],
  );
}

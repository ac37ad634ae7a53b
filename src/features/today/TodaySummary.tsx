import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { getSpotRestriction } from '../../data/zones/zoneQueries';
import { useStores } from '../../hooks/useStores';
import type { DayOutlook } from '../../lib/conditions/dayOutlook';
import { findBestWindow, getWindowDayOffset } from '../../lib/conditions/diveWindow';
import { getFreshness, getLatestFetchMs } from '../../lib/forecast/freshness';
import type { Spot } from '../../lib/spots/spot';
import { isRecommendable } from '../../lib/spots/spotRestriction';
import { getDayOutlook } from '../../store/conditions/getDayOutlook';
import { NoForecastCard } from '../conditions/NoForecastCard';
import { StaleNotice } from '../conditions/StaleNotice';
import { BestWindowCard } from './BestWindowCard';
import { NoWindowCard } from './NoWindowCard';
import { SummarySkeleton } from './SummarySkeleton';
import { useRankingOptions } from './useRankingOptions';

interface TodaySummaryProps {
  spots: readonly Spot[];
  dayOffset: number;
}

/** The answer at the top of Today: the best window among `spots`, or why there is none. */
export function TodaySummary({ spots, dayOffset }: TodaySummaryProps): ReactElement {
  const { forecasts, isLoaded, progress } = useStore(useStores().forecast);
  const rankingOptions = useRankingOptions();
  const { nowMs } = rankingOptions;

  function getOutlooks(offset: number): DayOutlook[] {
    return spots.map((spot) => getDayOutlook(spot, forecasts[spot.id], nowMs, offset));
  }

  const windowDayOffset = dayOffset === 0 ? getWindowDayOffset(getOutlooks(0), nowMs) : dayOffset;
  const outlooks = getOutlooks(windowDayOffset);
  const openOutlooks = outlooks.filter(({ spot, dayStartMs }) =>
    isRecommendable(getSpotRestriction(spot, dayStartMs)),
  );
  const bestWindow = findBestWindow(openOutlooks, rankingOptions);
  const fetchedAtMs = bestWindow?.outlook.forecast?.fetchedAtMs ?? getLatestFetchMs(forecasts);

  if (!bestWindow && (!isLoaded || progress)) return <SummarySkeleton />;
  const isDayCovered = outlooks.some(({ hours }) => hours.findLast(({ isLegal }) => isLegal)?.score !== null);
  if (fetchedAtMs === null || (!bestWindow && !isDayCovered)) {
    return (
      <NoForecastCard
        spots={spots}
        hasExpired={fetchedAtMs !== null && getFreshness(fetchedAtMs, nowMs) === 'expired'}
      />
    );
  }
  return (
    <>
      <StaleNotice fetchedAtMs={fetchedAtMs} />
      {bestWindow ? (
        <BestWindowCard {...bestWindow} dayOffset={windowDayOffset} />
      ) : (
        <NoWindowCard dayOffset={windowDayOffset} />
      )}
    </>
  );
}

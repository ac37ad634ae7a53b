import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { getSpotRestriction } from '../../data/zones/zoneQueries';
import { useStores } from '../../hooks/useStores';
import type { DayOutlook } from '../../lib/conditions/dayOutlook';
import { rankSpots } from '../../lib/conditions/ranking';
import type { Spot } from '../../lib/spots/spot';
import { isRecommendable } from '../../lib/spots/spotRestriction';
import { getDayOutlook } from '../../store/conditions/getDayOutlook';
import { SPACING } from '../../theme/tokens';
import { ListCardSegment } from '../../ui/ListCardSegment';
import { SkeletonList } from '../../ui/SkeletonList';
import { ForecastAttribution } from '../conditions/ForecastAttribution';
import { ForecastRefreshControl } from './ForecastRefreshControl';
import { SpotRow } from './SpotRow';
import { useRankingOptions } from './useRankingOptions';
import { useSettledForecasts } from './useSettledForecasts';

interface RankedSpotListProps {
  spots: readonly Spot[];
  dayOffset: number;
  header: ReactElement;
  emptyState: ReactElement;
}

/** The top of the list is a recommendation, so a spot that must not be recommended goes to the end. */
function compareRestrictedLast(first: DayOutlook, second: DayOutlook): number {
  return (
    Number(isRecommendable(getSpotRestriction(second.spot, second.dayStartMs))) -
    Number(isRecommendable(getSpotRestriction(first.spot, first.dayStartMs)))
  );
}

export function RankedSpotList({ spots, dayOffset, header, emptyState }: RankedSpotListProps): ReactElement {
  const isLoaded = useStore(useStores().forecast, (state) => state.isLoaded);
  const { forecasts, touchHandlers } = useSettledForecasts();
  const rankingOptions = useRankingOptions();
  const listRef = useRef<FlashListRef<Spot>>(null);
  useScrollToTop(listRef);

  const rankedSpots = useMemo(() => {
    if (!isLoaded) return [];
    const outlooks = spots.map((spot) =>
      getDayOutlook(spot, forecasts[spot.id], rankingOptions.nowMs, dayOffset),
    );
    return rankSpots(outlooks, rankingOptions)
      .map(({ outlook }) => outlook)
      .sort(compareRestrictedLast)
      .map(({ spot }) => spot);
  }, [isLoaded, spots, forecasts, rankingOptions, dayOffset]);

  return (
    <FlashList
      ref={listRef}
      data={rankedSpots}
      keyExtractor={(spot) => spot.id}
      renderItem={({ item, index }) => (
        <ListCardSegment
          testID={`spot-rank-${index + 1}`}
          isFirst={index === 0}
          isLast={index === rankedSpots.length - 1}
        >
          <SpotRow spot={item} dayOffset={dayOffset} />
        </ListCardSegment>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={isLoaded ? emptyState : <SkeletonList rowCount={5} />}
      ListFooterComponent={<ForecastAttribution />}
      refreshControl={<ForecastRefreshControl />}
      // After a new ranking the list must stay where it is, not follow the row that was on top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...touchHandlers}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  header: { gap: SPACING.md },
});

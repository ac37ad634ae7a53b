import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ForecastAttribution } from '../features/conditions/ForecastAttribution';
import { NoSpotsState } from '../features/conditions/NoSpotsState';
import { SpotFilterChips } from '../features/conditions/SpotFilterChips';
import { useFavouriteIds } from '../features/conditions/useFavourites';
import { useRefreshToast } from '../features/conditions/useRefreshToast';
import { WeekDayHeader } from '../features/week/WeekDayHeader';
import { WeekForecastStatus } from '../features/week/WeekForecastStatus';
import { WeekRow } from '../features/week/WeekRow';
import { useSpots } from '../hooks/useSpots';
import { useI18n } from '../i18n/I18nContext';
import { filterSpots, sortAlongCoast, type SpotFilter } from '../lib/spots/spotFilter';
import { SPACING } from '../theme/tokens';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function WeekScreen(): ReactElement {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const allSpots = useSpots();
  const favouriteIds = useFavouriteIds();
  const [filter, setFilter] = useState<SpotFilter>('all');
  const spots = useMemo(
    () => sortAlongCoast(filterSpots(allSpots, filter, favouriteIds), favouriteIds),
    [allSpots, filter, favouriteIds],
  );
  useRefreshToast();

  return (
    <Screen>
      <StackHeader title={t('week.title')} />
      <View style={styles.controls}>
        <SpotFilterChips value={filter} onChange={setFilter} />
        <WeekForecastStatus />
      </View>
      {spots.length === 0 ? (
        <NoSpotsState
          cause={filter === 'favourites' ? 'noFavourites' : 'noMatches'}
          onShowAll={() => setFilter('all')}
        />
      ) : (
        <>
          <WeekDayHeader />
          <FlashList
            key={filter}
            data={spots}
            keyExtractor={(spot) => spot.id}
            renderItem={({ item }) => <WeekRow spot={item} />}
            ListFooterComponent={<ForecastAttribution />}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

import { useState, type ReactElement } from 'react';

import { NoSpotsState } from '../features/conditions/NoSpotsState';
import { useRefreshToast } from '../features/conditions/useRefreshToast';
import { useSelectedDay } from '../features/conditions/useSelectedDay';
import { ForecastStatusText } from '../features/today/ForecastStatusText';
import { LocationPrompt } from '../features/today/LocationPrompt';
import { RankedSpotList } from '../features/today/RankedSpotList';
import { RankingTitle } from '../features/today/RankingTitle';
import { RefreshProgressBar } from '../features/today/RefreshProgressBar';
import { TodayControls } from '../features/today/TodayControls';
import { TodaySummary } from '../features/today/TodaySummary';
import { EMPTY_SEARCH, useMatchingSpots, type SpotSearch } from '../features/today/useMatchingSpots';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useI18n } from '../i18n/I18nContext';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/TabHeader';

export function TodayScreen(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { dayOffset, selectDay } = useSelectedDay();
  const [search, setSearch] = useState<SpotSearch | null>(null);
  const spots = useMatchingSpots(search);
  const hasQuery = Boolean(search?.query);
  useRefreshToast();

  return (
    <Screen>
      <TabHeader
        title={t('tabs.Today')}
        subtitle={<ForecastStatusText />}
        actions={
          <IconButton
            icon="calendar-month-outline"
            label={t('week.title')}
            onPress={() => navigation.navigate('Week')}
          />
        }
      />
      <RefreshProgressBar />
      <RankedSpotList
        spots={spots}
        dayOffset={dayOffset}
        header={
          <>
            <TodayControls
              dayOffset={dayOffset}
              onSelectDay={selectDay}
              search={search}
              onChangeSearch={setSearch}
            />
            {spots.length > 0 && !hasQuery && <TodaySummary spots={spots} dayOffset={dayOffset} />}
            {search === null && <LocationPrompt />}
            {spots.length > 0 && <RankingTitle spots={spots} dayOffset={dayOffset} />}
          </>
        }
        emptyState={
          <NoSpotsState
            cause={search?.filter === 'favourites' && !hasQuery ? 'noFavourites' : 'noMatches'}
            onShowAll={() => setSearch(EMPTY_SEARCH)}
          />
        }
      />
    </Screen>
  );
}

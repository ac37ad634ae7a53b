import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useNowMs } from '../../hooks/useNowMs';
import { useSpots } from '../../hooks/useSpots';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { getFreshness, getLatestFetchMs } from '../../lib/forecast/freshness';
import { AppText } from '../../ui/AppText';
import { NoForecastCard } from '../conditions/NoForecastCard';
import { StaleNotice } from '../conditions/StaleNotice';

/** Says what is wrong with the forecast or, when it is fresh, how to read the table. */
export function WeekForecastStatus(): ReactElement {
  const { t } = useI18n();
  const spots = useSpots();
  const nowMs = useNowMs();
  const fetchedAtMs = useStore(useStores().forecast, (state) => getLatestFetchMs(state.forecasts));
  if (fetchedAtMs === null) return <NoForecastCard spots={spots} hasExpired={false} />;

  switch (getFreshness(fetchedAtMs, nowMs)) {
    case 'expired':
      return <NoForecastCard spots={spots} hasExpired />;
    case 'stale':
      return <StaleNotice fetchedAtMs={fetchedAtMs} />;
    case 'fresh':
      return (
        <AppText variant="caption" isMuted>
          {t('week.legend')}
        </AppText>
      );
  }
}

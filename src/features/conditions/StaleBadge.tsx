import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useNowMs } from '../../hooks/useNowMs';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { getFreshness, getLatestFetchMs } from '../../lib/forecast/freshness';
import type { SpotForecast } from '../../lib/forecast/spotForecast';
import { Badge } from '../../ui/Badge';

/** Marks a stale row among fresh ones. When every row is stale, the list's `StaleNotice` says so once. */
export function StaleBadge({ forecast }: { forecast: SpotForecast | undefined }): ReactElement | null {
  const { t } = useI18n();
  const nowMs = useNowMs();
  const isStale = forecast !== undefined && getFreshness(forecast.fetchedAtMs, nowMs) === 'stale';
  const isVisible = useStore(
    useStores().forecast,
    ({ forecasts }) => isStale && getFreshness(getLatestFetchMs(forecasts) ?? 0, nowMs) === 'fresh',
  );
  return isVisible ? (
    <Badge tone="fair" icon="clock-alert-outline" label={t('conditions.stale.title')} />
  ) : null;
}

import { useStore } from 'zustand';

import { useNowMs } from '../../hooks/useNowMs';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { getLatestFetchMs } from '../../lib/forecast/freshness';
import { describeFetchTime, formatDateAndTime } from '../conditions/describeFetchTime';

/** The subtitle of Today. */
export function ForecastStatusText(): string {
  const localizer = useI18n();
  const { t } = localizer;
  const { device, forecast } = useStores();
  const nowMs = useNowMs();
  const isOffline = useStore(device, (state) => state.isConnected === false);
  const { isLoaded, progress, forecasts } = useStore(forecast);
  const fetchedAtMs = getLatestFetchMs(forecasts);

  if (!isLoaded) return t('common.loading');
  if (progress)
    return t('today.status.updating', { done: progress.completedCount, total: progress.totalCount });
  if (fetchedAtMs === null) return t(isOffline ? 'today.status.offlineEmpty' : 'today.status.empty');
  return isOffline
    ? t('today.status.offline', { date: formatDateAndTime(localizer, fetchedAtMs) })
    : t('today.status.updated', { time: describeFetchTime(localizer, fetchedAtMs, nowMs) });
}

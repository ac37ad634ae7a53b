import type { Localizer } from '../../i18n/localizer';
import { getFreshness, getLatestFetchMs } from '../../lib/forecast/freshness';
import type { ForecastState } from '../../store/conditions/forecastStore';
import type { Toast } from '../../store/toastStore';
import { describeFetchTime } from './describeFetchTime';

/** The one toast of a finished refresh. A successful update needs none, because the header shows its time. */
export function buildRefreshToast(
  localizer: Localizer,
  { lastOutcome, forecasts }: ForecastState,
  nowMs: number,
): Toast | null {
  if (!lastOutcome) return null;
  const { t } = localizer;
  const { failure, updatedCount, failedCount, hasCacheWriteFailed } = lastOutcome;

  if (failure === null) {
    if (hasCacheWriteFailed) return { kind: 'error', message: t('conditions.refresh.notSaved') };
    return updatedCount === 0 ? { kind: 'success', message: t('conditions.refresh.upToDate') } : null;
  }
  if (updatedCount > 0)
    return { kind: 'error', message: t('conditions.refresh.partial', { count: failedCount }) };

  const cause = t(failure === 'rate_limited' ? 'conditions.refresh.busy' : 'conditions.refresh.failed');
  const fetchedAtMs = getLatestFetchMs(forecasts);
  if (fetchedAtMs === null || getFreshness(fetchedAtMs, nowMs) === 'expired')
    return { kind: 'error', message: cause };
  const time = describeFetchTime(localizer, fetchedAtMs, nowMs);
  return { kind: 'error', message: `${cause} ${t('conditions.refresh.showingCache', { time })}` };
}

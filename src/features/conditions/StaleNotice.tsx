import type { ReactElement } from 'react';

import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { getFreshness } from '../../lib/forecast/freshness';
import { Notice } from '../../ui/Notice';
import { formatDateAndTime } from './describeFetchTime';

/** Renders nothing unless the forecast is stale. */
export function StaleNotice({ fetchedAtMs }: { fetchedAtMs: number }): ReactElement | null {
  const localizer = useI18n();
  const nowMs = useNowMs();
  if (getFreshness(fetchedAtMs, nowMs) !== 'stale') return null;

  const { t } = localizer;
  return (
    <Notice
      tone="fair"
      icon="clock-alert-outline"
      title={t('conditions.stale.title')}
      body={t('conditions.stale.body', { time: formatDateAndTime(localizer, fetchedAtMs) })}
    />
  );
}

import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { DailyLimit } from '../../lib/catches/dailyLimit';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';

/** Shown when the last 24 hours leave less room than the calendar day suggests. */
export function RollingLimitNotice({
  limit: { day, last24Hours },
}: {
  limit: DailyLimit;
}): ReactElement | null {
  const { t, formatWeight } = useI18n();
  if (day.status === 'exceeded') return null;
  if (last24Hours.status === 'exceeded') {
    const weight = formatWeight(last24Hours.countedGrams);
    return (
      <Notice
        tone="poor"
        title={t('log.limit.last24Hours')}
        body={t('log.limit.last24HoursBody', { weight })}
      />
    );
  }
  if (last24Hours.status !== 'unknown' && last24Hours.remainingGrams >= day.remainingGrams) return null;
  return (
    <AppText variant="caption" face="semibold">
      {last24Hours.status === 'unknown'
        ? t('log.limit.incomplete')
        : t('log.limit.last24HoursLeft', { weight: formatWeight(last24Hours.remainingGrams) })}
    </AppText>
  );
}

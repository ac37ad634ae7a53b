import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { getMonthStartMs } from '../../lib/catches/monthKey';
import type { ReadFailure } from '../../storage/storedValue';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

const MAX_LISTED_MONTH_COUNT = 4;

export function UnreadableNotice(): ReactElement | null {
  const { t, formatDate } = useI18n();
  const { unreadablePages, load } = useStore(useStores().catchLog);
  if (unreadablePages.length === 0) return null;
  const readFailures = [...new Set(unreadablePages.map((page) => page.readFailure))];

  function describeFailure(readFailure: ReadFailure): string {
    const pages = unreadablePages.filter((page) => page.readFailure === readFailure);
    const monthKeys = [...new Set(pages.map((page) => page.monthKey))].sort().reverse();
    const monthNames = monthKeys
      .slice(0, MAX_LISTED_MONTH_COUNT)
      .map((monthKey) => formatDate(getMonthStartMs(monthKey), 'LLLL yyyy'));
    const months = monthNames.join(', ') + (monthKeys.length > monthNames.length ? '…' : '');
    return t(`log.unreadable.${readFailure}`, { months });
  }

  return (
    <Notice tone="fair" title={t('log.unreadable.title')} body={readFailures.map(describeFailure).join('\n')}>
      {readFailures.includes('read_failed') && <Button isCompact label={t('common.retry')} onPress={load} />}
    </Notice>
  );
}

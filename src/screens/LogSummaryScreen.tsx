import type { ReactElement } from 'react';

import { CatchLogLoader } from '../features/catches/CatchLogLoader';
import { LogSummary } from '../features/catches/LogSummary';
import { useI18n } from '../i18n/I18nContext';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function LogSummaryScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen>
      <StackHeader title={t('log.summary.title')} />
      <CatchLogLoader>
        <LogSummary />
      </CatchLogLoader>
    </Screen>
  );
}

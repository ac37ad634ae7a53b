import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { BreathSession } from '../../lib/timer/breathSession';
import { formatTimerDuration } from '../../lib/timer/duration';
import { summarizeProgress } from '../../lib/timer/progress';
import { SectionTitle } from '../../ui/SectionTitle';
import { ProgressChart } from './ProgressChart';
import { StatsHero } from './StatsHero';

export function HistoryOverview({ sessions }: { sessions: readonly BreathSession[] }): ReactElement {
  const { t } = useI18n();
  const { doneCount, longestHoldS, totalHoldS, chartSessions } = summarizeProgress(sessions);
  return (
    <>
      <StatsHero
        headline={{ label: t('timer.longestHold'), value: formatTimerDuration(longestHoldS) }}
        details={[
          { label: t('timer.history.doneCount'), value: String(doneCount) },
          { label: t('timer.totalHold'), value: formatTimerDuration(totalHoldS) },
        ]}
      />
      {chartSessions.length > 0 && <ProgressChart sessions={chartSessions} />}
      <SectionTitle>{t('timer.history.sessions')}</SectionTitle>
    </>
  );
}

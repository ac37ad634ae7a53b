import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { BreathSession } from '../../lib/timer/breathSession';
import { formatTimerDuration } from '../../lib/timer/duration';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScreenScroll } from '../../ui/ScreenScroll';
import { SaveFailureNotice } from './SaveFailureNotice';
import { StatsHero } from './StatsHero';

export function SessionSummary({ session }: { session: BreathSession }): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const dismissSummary = useStore(useStores().timer, (state) => state.dismissSummary);
  const isDone = session.state === 'done';

  useEffect(() => navigation.addListener('beforeRemove', dismissSummary), [navigation, dismissSummary]);

  return (
    <>
      <ScreenScroll contentContainerStyle={styles.content}>
        <EmptyState
          illustration={
            <IconTile icon={isDone ? 'check-bold' : 'stop'} tone={isDone ? 'good' : 'neutral'} size={88} />
          }
          title={t(`timer.summary.${session.state}`)}
          body={t('timer.summaryAdvice')}
        />
        <SaveFailureNotice />
        <StatsHero
          headline={{
            label: t('timer.parameters.roundCount'),
            value: `${session.completedRounds}/${session.rounds}`,
          }}
          details={[
            { label: t('timer.longestHold'), value: formatTimerDuration(session.longestHoldS) },
            { label: t('timer.totalHold'), value: formatTimerDuration(session.totalHoldS) },
          ]}
        />
      </ScreenScroll>
      <ScreenFooter>
        <Button label={t('common.done')} onPress={dismissSummary} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });

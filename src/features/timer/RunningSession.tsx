import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { isSessionRunning, type ActiveSession } from '../../lib/timer/activeSession';
import { buildPhases, findPhaseIndex } from '../../lib/timer/timeline';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { Notice } from '../../ui/Notice';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScreenScroll } from '../../ui/ScreenScroll';
import { PhaseCountdown } from './PhaseCountdown';
import { RoundProgress } from './RoundProgress';

export function RunningSession({ session }: { session: ActiveSession }): ReactElement {
  const { t } = useI18n();
  const { timer } = useStores();
  const { rounds } = session.table;
  const phases = useMemo(() => buildPhases(rounds), [rounds]);
  const phaseIndex = useStore(timer, (state) => findPhaseIndex(phases, state.elapsedS));
  const isNotificationDenied = useStore(timer, (state) => state.isNotificationDenied);
  const hasSchedulingFailed = useStore(timer, (state) => state.hasSchedulingFailed);
  const [isConfirmingAbort, setIsConfirmingAbort] = useState(false);
  const { pauseSession, resumeSession, endSession } = timer.getState();
  const phase = phases[phaseIndex];
  const isPaused = !isSessionRunning(session);

  usePreventRemove(true, () => setIsConfirmingAbort(true));

  return (
    <>
      <ScreenScroll alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {(isNotificationDenied || hasSchedulingFailed) && (
          <Notice
            tone="fair"
            icon="bell-off-outline"
            title={t('timer.keepScreenOn')}
            body={t(isNotificationDenied ? 'timer.notificationsDenied' : 'timer.schedulingFailed')}
          />
        )}
        <AppText isMuted isCentered>
          {t('timer.roundOf', { round: phase.roundIndex + 1, total: rounds.length })}
        </AppText>
        <PhaseCountdown phase={phase} nextPhase={phases.at(phaseIndex + 1)} isPaused={isPaused} />
        <RoundProgress roundCount={rounds.length} currentIndex={phase.roundIndex} />
        <AppText variant="caption" isMuted isCentered>
          {t('timer.reminder')}
        </AppText>
      </ScreenScroll>
      <ScreenFooter>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t('timer.end')}
            onPress={() => setIsConfirmingAbort(true)}
            style={styles.endButton}
          />
          <Button
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'timer.resume' : 'timer.pause')}
            onPress={isPaused ? resumeSession : pauseSession}
            style={styles.pauseButton}
          />
        </View>
      </ScreenFooter>
      {isConfirmingAbort && (
        <ConfirmationSheet
          title={t('timer.abort.title')}
          body={t('timer.abort.body')}
          confirmLabel={t('timer.abort.confirm')}
          cancelLabel={t('timer.abort.cancel')}
          onConfirm={endSession}
          onCancel={() => setIsConfirmingAbort(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, paddingBottom: SPACING.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  endButton: { flexGrow: 1 },
  pauseButton: { flexGrow: 3 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { formatTimerDuration } from '../../lib/timer/duration';
import type { Phase, PhaseKind } from '../../lib/timer/timeline';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import { AppText } from '../../ui/AppText';
import { CountdownRing } from './CountdownRing';

const PHASE_TONES: Record<PhaseKind, Tone> = { ready: 'neutral', hold: 'accent', recovery: 'good' };
const MAX_RING_SIZE = 300;
const MIN_RING_SIZE = 264;
/** Larger text would overlap the ring. */
const MAX_TEXT_SCALE = 1.2;

interface PhaseCountdownProps {
  phase: Phase;
  nextPhase: Phase | undefined;
  isPaused: boolean;
}

/** The only component that renders on every tick. */
export function PhaseCountdown({ phase, nextPhase, isPaused }: PhaseCountdownProps): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  const elapsedS = useStore(useStores().timer, (state) => state.elapsedS);
  const colors = palette[isPaused ? 'neutral' : PHASE_TONES[phase.kind]];

  return (
    <View style={styles.countdown}>
      <CountdownRing
        key={phase.startS}
        elapsedS={elapsedS - phase.startS}
        durationS={phase.endS - phase.startS}
        isPaused={isPaused}
        color={colors.solid}
      />
      <AppText
        variant="heading"
        aria-live="polite"
        color={colors.text}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {isPaused ? t('timer.paused') : t(`timer.phases.${phase.kind}`)}
      </AppText>
      <AppText variant="display" role="timer">
        {formatTimerDuration(phase.endS - elapsedS)}
      </AppText>
      <AppText variant="caption" isMuted maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {nextPhase
          ? t(phase.kind === 'hold' ? 'timer.next.recovery' : 'timer.next.hold', {
              duration: formatTimerDuration(nextPhase.endS - nextPhase.startS),
            })
          : t('timer.next.done')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    width: '85%',
    minWidth: MIN_RING_SIZE,
    maxWidth: MAX_RING_SIZE,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

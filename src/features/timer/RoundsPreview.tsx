import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { Round } from '../../lib/timer/breathTable';
import { formatTimerDuration } from '../../lib/timer/duration';
import { createStylesHook } from '../../theme/createStylesHook';
import { usePalette } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';

export function RoundsPreview({ rounds }: { rounds: readonly Round[] }): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  const styles = useStyles();
  const longestRoundS = Math.max(...rounds.map(({ holdS, recoveryS }) => holdS + recoveryS));

  return (
    <Card title={t('timer.preview')}>
      <View aria-hidden style={styles.legend}>
        <AppText variant="small" color={palette.accent.text}>
          {t('timer.phases.hold')}
        </AppText>
        <AppText variant="small" isMuted>
          {t('timer.phases.recovery')}
        </AppText>
      </View>
      {rounds.map(({ holdS, recoveryS }, roundIndex) => {
        const round = roundIndex + 1;
        const hold = formatTimerDuration(holdS);
        const recovery = formatTimerDuration(recoveryS);
        return (
          <View
            key={round}
            accessible
            aria-label={t('timer.roundSummary', { round, hold, recovery })}
            style={styles.row}
          >
            <AppText variant="caption" isMuted style={styles.roundNumber}>
              {round}
            </AppText>
            <AppText variant="caption" face="semibold" color={palette.accent.text} style={styles.duration}>
              {hold}
            </AppText>
            <View style={styles.bars}>
              <View style={[styles.holdBar, { flex: holdS }]} />
              <View style={[styles.recoveryBar, { flex: recoveryS }]} />
              <View style={{ flex: longestRoundS - holdS - recoveryS }} />
            </View>
            <AppText variant="caption" isMuted style={styles.duration}>
              {recovery}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  legend: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: SPACING.xl + SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  roundNumber: { minWidth: SPACING.xl },
  duration: { fontVariant: ['tabular-nums'] },
  bars: { flex: 1, flexDirection: 'row', gap: 2, height: 10 },
  holdBar: { borderRadius: RADIUS.pill, backgroundColor: palette.accent.solid },
  recoveryBar: { borderRadius: RADIUS.pill, backgroundColor: palette.neutral.soft },
}));

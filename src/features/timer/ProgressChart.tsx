import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { BreathSession } from '../../lib/timer/breathSession';
import { formatTimerDuration } from '../../lib/timer/duration';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';

const MAX_BAR_HEIGHT = 110;

/** `sessions` is oldest first and not empty. */
export function ProgressChart({ sessions }: { sessions: readonly BreathSession[] }): ReactElement {
  const { t, formatShortDate } = useI18n();
  const styles = useStyles();
  const holdsS = sessions.map((session) => session.longestHoldS);
  const maxHoldS = Math.max(...holdsS);
  const summary = t('timer.history.chartSummary', { durations: holdsS.map(formatTimerDuration).join(', ') });

  return (
    <Card title={t('timer.history.chart')}>
      <View accessible role="img" aria-label={summary} style={styles.plot}>
        {sessions.map(({ id, longestHoldS }) => (
          <View key={id} style={styles.column}>
            <AppText
              variant="small"
              isMuted={longestHoldS < maxHoldS}
              isCentered
              maxFontSizeMultiplier={1}
              style={styles.value}
            >
              {formatTimerDuration(longestHoldS)}
            </AppText>
            <View style={[styles.bar, { height: (MAX_BAR_HEIGHT * longestHoldS) / maxHoldS }]} />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {[sessions[0], sessions[sessions.length - 1]].map(({ startedAt }, index) => (
          <AppText key={index} variant="caption" isMuted>
            {formatShortDate(Date.parse(startedAt))}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    gap: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  column: { flex: 1, maxWidth: 40, gap: SPACING.xs },
  // A label may be wider than its bar on a narrow phone.
  value: { marginHorizontal: -SPACING.sm },
  bar: {
    borderTopLeftRadius: RADIUS.badge,
    borderTopRightRadius: RADIUS.badge,
    backgroundColor: palette.accent.solid,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));

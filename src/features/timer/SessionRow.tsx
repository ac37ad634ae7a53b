import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import { formatClockTime } from '../../lib/time/cyprusTime';
import type { BreathSession } from '../../lib/timer/breathSession';
import { formatTimerDuration } from '../../lib/timer/duration';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { BadgeRow } from '../../ui/BadgeRow';
import { IconButton } from '../../ui/IconButton';

interface SessionRowProps {
  session: BreathSession;
  onDelete: (session: BreathSession) => void;
}

export function SessionRow({ session, onDelete }: SessionRowProps): ReactElement {
  const { t, formatDate } = useI18n();
  const palette = usePalette();
  const startedAtMs = Date.parse(session.startedAt);
  const date = `${formatDate(startedAtMs, 'd MMM yyyy')}, ${formatClockTime(startedAtMs)}`;
  const rounds = t('timer.completedRounds', { completed: session.completedRounds, count: session.rounds });

  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="label">{date}</AppText>
        <AppText variant="caption" isMuted>{`${t(`timer.kinds.${session.kind}`)} · ${rounds}`}</AppText>
        <BadgeRow>
          <Badge
            label={t(`timer.states.${session.state}`)}
            tone={session.state === 'done' ? 'good' : 'neutral'}
          />
          {session.completedRounds > 0 && (
            <Badge
              tone="accent"
              label={`${t('timer.phases.hold')} ${formatTimerDuration(session.longestHoldS)}`}
            />
          )}
        </BadgeRow>
      </View>
      <IconButton
        isPlain
        icon="trash-can-outline"
        label={t('timer.history.deleteSession', { date })}
        color={palette.textMuted}
        onPress={() => onDelete(session)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xs },
});

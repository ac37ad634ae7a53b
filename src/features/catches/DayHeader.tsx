import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import type { LimitUsage } from '../../lib/catches/dailyLimit';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { formatCatchDay } from './catchLabels';

export function DayHeader({ timeMs, usage }: { timeMs: number; usage: LimitUsage }): ReactElement {
  const i18n = useI18n();
  const { t, formatWeight } = i18n;
  const palette = usePalette();
  const nowMs = useNowMs();
  const isExceeded = usage.status === 'exceeded';
  const weightText = isExceeded
    ? t('log.limit.overLimit', { weight: formatWeight(-usage.remainingGrams) })
    : formatWeight(usage.totalGrams);

  return (
    <View style={styles.header}>
      <AppText variant="overline" role="heading" isMuted>
        {formatCatchDay(timeMs, nowMs, i18n)}
      </AppText>
      <AppText variant="small" isMuted color={isExceeded ? palette.poor.text : undefined}>
        {`${t('log.fishCount', { count: usage.catchCount })} · ${weightText}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg + SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});

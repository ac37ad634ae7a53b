import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { MonthTotal } from '../../lib/catches/seasonSummary';
import { createStylesHook } from '../../theme/createStylesHook';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;

export function MonthChart({ months }: { months: readonly MonthTotal[] }): ReactElement {
  const { t, formatDate } = useI18n();
  const styles = useStyles();
  const maxCatchCount = Math.max(1, ...months.map((month) => month.catchCount));
  const spokenSummary = months
    .filter((month) => month.catchCount > 0)
    .map(
      (month) =>
        `${formatDate(month.monthStartMs, 'LLLL')}: ${t('log.fishCount', { count: month.catchCount })}`,
    )
    .join(', ');

  return (
    <Card title={t('log.summary.byMonth')}>
      <View accessible role="img" aria-label={spokenSummary} style={styles.chart}>
        {months.map(({ monthStartMs, catchCount }) => (
          <View key={monthStartMs} style={styles.column}>
            {catchCount > 0 && (
              <AppText variant="small" isCentered maxFontSizeMultiplier={1} style={styles.count}>
                {catchCount}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                catchCount === 0 && styles.emptyBar,
                { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * catchCount) / maxCatchCount) },
              ]}
            />
            <AppText variant="small" isMuted isCentered maxFontSizeMultiplier={1.3}>
              {formatDate(monthStartMs, 'LLLLL')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  column: { flex: 1, gap: SPACING.xs },
  // A count of three digits is wider than its bar.
  count: { marginHorizontal: -SPACING.sm },
  bar: { borderRadius: SPACING.xs, backgroundColor: palette.accent.solid },
  emptyBar: { backgroundColor: palette.neutral.soft },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { getDayStartMs } from '../../lib/time/cyprusTime';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { DAY_OFFSETS } from '../conditions/forecastDays';

/** The column titles. Screen readers get the date from each cell. */
export function WeekDayHeader(): ReactElement {
  const { formatDate, formatWeekday } = useI18n();
  const nowMs = useNowMs();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {DAY_OFFSETS.map((dayOffset) => getDayStartMs(nowMs, dayOffset)).map((dayStartMs) => (
        <View key={dayStartMs} style={styles.column}>
          <AppText variant="small" isMuted maxFontSizeMultiplier={1.4}>
            {formatWeekday(dayStartMs)}
          </AppText>
          <AppText variant="label" maxFontSizeMultiplier={1.4}>
            {formatDate(dayStartMs, 'd')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    marginHorizontal: -1,
    paddingHorizontal: 6,
    paddingVertical: SPACING.sm,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  column: { flex: 1, alignItems: 'center' },
}));

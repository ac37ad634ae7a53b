import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../../i18n/I18nContext';
import type { DayOutlook } from '../../../lib/conditions/dayOutlook';
import { formatClockTime } from '../../../lib/time/cyprusTime';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';

export interface HourSelectionProps {
  outlook: DayOutlook;
  hourIndex: number;
  onSelectHour: (hourIndex: number) => void;
}

/** The visible alternative to scrubbing. */
export function HourStepper({ outlook, hourIndex, onSelectHour }: HourSelectionProps): ReactElement {
  const { t, formatWeekday } = useI18n();
  const { timeMs } = outlook.hours[hourIndex];
  return (
    <View style={styles.row}>
      <IconButton
        isPlain
        icon="chevron-left"
        label={t('spot.previousHour')}
        disabled={hourIndex === 0}
        onPress={() => onSelectHour(hourIndex - 1)}
      />
      <AppText variant="heading" aria-live="polite">
        {`${formatWeekday(timeMs)} ${formatClockTime(timeMs)}`}
      </AppText>
      <IconButton
        isPlain
        icon="chevron-right"
        label={t('spot.nextHour')}
        disabled={hourIndex === outlook.hours.length - 1}
        onPress={() => onSelectHour(hourIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', margin: -SPACING.md },
});

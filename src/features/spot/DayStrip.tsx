import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { findBestHour, type DayOutlook } from '../../lib/conditions/dayOutlook';
import { createStylesHook } from '../../theme/createStylesHook';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { describeDayScore } from '../conditions/describeDayScore';
import { ScoreBadge } from '../conditions/ScoreBadge';

interface DayStripProps {
  outlooks: readonly DayOutlook[];
  dayOffset: number;
  onSelectDay: (dayOffset: number) => void;
}

export function DayStrip({ outlooks, dayOffset, onSelectDay }: DayStripProps): ReactElement {
  const localizer = useI18n();
  const nowMs = useNowMs();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.strip}
    >
      {outlooks.map((outlook, offset) => {
        const bestHour = findBestHour(outlook, nowMs);
        const isSelected = offset === dayOffset;
        return (
          <Touchable
            key={outlook.dayStartMs}
            aria-label={describeDayScore(localizer, outlook.dayStartMs, bestHour)}
            aria-selected={isSelected}
            onPress={() => onSelectDay(offset)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText variant="small" isMuted={!isSelected}>
              {localizer.formatWeekday(outlook.dayStartMs)}
            </AppText>
            <ScoreBadge size="small" hour={bestHour} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  scroll: { marginHorizontal: -SPACING.lg },
  strip: { flexGrow: 1, paddingHorizontal: SPACING.md },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedDay: { borderColor: palette.accent.solid, backgroundColor: palette.surface },
}));

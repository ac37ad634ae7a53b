import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RULE_PARAMS } from '../../data/ruleParams';
import { useNowMs } from '../../hooks/useNowMs';
import { useSpots } from '../../hooks/useSpots';
import { useI18n } from '../../i18n/I18nContext';
import { computeLegalHours, isWithinLegalHours } from '../../lib/rules/legalHours';
import type { Spot } from '../../lib/spots/spot';
import { formatClockTime, getHourStartMs } from '../../lib/time/cyprusTime';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { useRefreshForecasts } from '../conditions/useRefreshForecasts';

interface RankingTitleProps {
  spots: readonly Spot[];
  dayOffset: number;
}

/** Says what the list is ranked by. Its button is the visible alternative to pulling the list. */
export function RankingTitle({ spots, dayOffset }: RankingTitleProps): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  const nowMs = useNowMs();
  const refreshForecasts = useRefreshForecasts(useSpots());
  const isAnySpotOpen = spots.some((spot) =>
    isWithinLegalHours(computeLegalHours(spot, nowMs, RULE_PARAMS), nowMs),
  );
  const criterion = dayOffset === 0 ? formatClockTime(getHourStartMs(nowMs)) : t('today.byBestHour');

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="overline" role="heading" isMuted>
          {`${t('today.spotCount', { count: spots.length })} · ${criterion}`}
        </AppText>
        {dayOffset === 0 && !isAnySpotOpen && (
          <Badge tone="poor" icon="weather-night" label={t('conditions.verdict.outside_legal_hours')} />
        )}
      </View>
      <IconButton
        isPlain
        icon="refresh"
        color={palette.accent.text}
        label={t('today.refresh')}
        onPress={refreshForecasts}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: -SPACING.md, paddingLeft: SPACING.xs },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});

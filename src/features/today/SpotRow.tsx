import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSpotRestriction } from '../../data/zones/zoneQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { getLegalStartMs } from '../../lib/conditions/dayOutlook';
import { findHeadlineHour } from '../../lib/conditions/headlineHour';
import { isWithinLegalHours } from '../../lib/rules/legalHours';
import type { Spot } from '../../lib/spots/spot';
import { formatClockTime } from '../../lib/time/cyprusTime';
import { isRecommendable } from '../../lib/spots/spotRestriction';
import { getDayOutlook } from '../../store/conditions/getDayOutlook';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { BadgeRow } from '../../ui/BadgeRow';
import { Touchable } from '../../ui/Touchable';
import { describeLegalHours } from '../conditions/describeLegalHours';
import { HazardBadges } from '../conditions/HazardBadges';
import { ScoreBadge } from '../conditions/ScoreBadge';
import { SpotName } from '../conditions/SpotName';
import { StaleBadge } from '../conditions/StaleBadge';
import { useSpotForecast } from '../conditions/useSpotForecast';
import { WindTag } from '../conditions/WindTag';
import { RestrictionBadge } from '../conditions/RestrictionBadge';
import { DayScoreBars } from './DayScoreBars';
import { NoForecastBadge } from './NoForecastBadge';
import { SpotDistance } from './SpotDistance';

interface SpotRowProps {
  spot: Spot;
  dayOffset: number;
}

export const SpotRow = memo(function SpotRow({ spot, dayOffset }: SpotRowProps): ReactElement {
  const localizer = useI18n();
  const navigation = useAppNavigation();
  const nowMs = useNowMs();
  const outlook = getDayOutlook(spot, useSpotForecast(spot.id), nowMs, dayOffset);
  const { dayStartMs, legalHours } = outlook;
  const hour = findHeadlineHour(outlook, nowMs);
  const restriction = getSpotRestriction(spot, dayStartMs);
  const isClosedHour = dayOffset === 0 && !isWithinLegalHours(legalHours, nowMs);

  return (
    <Touchable
      onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id, dayStartMs })}
      style={styles.row}
    >
      <View style={styles.score}>
        <ScoreBadge hour={hour} isSoft={isClosedHour || !isRecommendable(restriction)} />
        {dayOffset > 0 && hour && (
          <AppText variant="small" isMuted maxFontSizeMultiplier={1.4}>
            {formatClockTime(getLegalStartMs(outlook, hour))}
          </AppText>
        )}
      </View>
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <SpotName spot={spot} />
          <DayScoreBars outlook={outlook} />
        </View>
        <BadgeRow>
          {hour ? (
            <>
              <HazardBadges isCompact hour={hour} />
              <WindTag hour={hour} />
              <Badge icon="waves" label={localizer.formatWaveHeight(hour.waveHeightM)} />
            </>
          ) : (
            <NoForecastBadge spotId={spot.id} />
          )}
          <RestrictionBadge restriction={restriction} />
          <StaleBadge forecast={outlook.forecast} />
        </BadgeRow>
        <View style={styles.captionLine}>
          <AppText variant="caption" isMuted>
            {describeLegalHours(localizer, legalHours, restriction)}
          </AppText>
          <SpotDistance spot={spot} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  score: { alignItems: 'center', gap: 2 },
  details: { flex: 1, gap: SPACING.xs },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  captionLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

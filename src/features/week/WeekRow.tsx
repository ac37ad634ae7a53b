import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getSpotRestriction } from '../../data/zones/zoneQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { findBestHour } from '../../lib/conditions/dayOutlook';
import { getVerdict } from '../../lib/conditions/verdict';
import type { Spot } from '../../lib/spots/spot';
import { isRecommendable } from '../../lib/spots/spotRestriction';
import { getDayOutlook } from '../../store/conditions/getDayOutlook';
import { createStylesHook } from '../../theme/createStylesHook';
import { SPACING } from '../../theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { describeDayScore } from '../conditions/describeDayScore';
import { DAY_OFFSETS } from '../conditions/forecastDays';
import { ScoreBadge } from '../conditions/ScoreBadge';
import { SpotName } from '../conditions/SpotName';
import { StaleBadge } from '../conditions/StaleBadge';
import { useSpotForecast } from '../conditions/useSpotForecast';
import { RestrictionBadge } from '../conditions/RestrictionBadge';

/** One spot's best legal score on each day. Its best good day is drawn solid. */
export const WeekRow = memo(function WeekRow({ spot }: { spot: Spot }): ReactElement {
  const localizer = useI18n();
  const navigation = useAppNavigation();
  const nowMs = useNowMs();
  const forecast = useSpotForecast(spot.id);
  const styles = useStyles();

  const days = DAY_OFFSETS.map((dayOffset) => {
    const outlook = getDayOutlook(spot, forecast, nowMs, dayOffset);
    return { dayStartMs: outlook.dayStartMs, hour: findBestHour(outlook, nowMs) };
  });
  const restrictions = days.map(({ dayStartMs }) => getSpotRestriction(spot, dayStartMs));
  const restriction = restrictions.includes('closed') ? 'closed' : restrictions[0];
  const goodScores = days.map(({ hour }) =>
    hour && isRecommendable(restriction) && getVerdict(hour, true) === 'good' ? hour.score : null,
  );
  const bestScore = Math.max(...goodScores.filter((score) => score !== null));

  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <SpotName spot={spot} />
        <RestrictionBadge restriction={restriction} />
        <StaleBadge forecast={forecast} />
      </View>
      <View style={styles.cells}>
        {days.map(({ dayStartMs, hour }, dayOffset) => (
          <Touchable
            key={dayOffset}
            aria-label={`${spot.name[localizer.nameLanguage]}, ${describeDayScore(localizer, dayStartMs, hour)}`}
            onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id, dayStartMs })}
            style={styles.cell}
          >
            <ScoreBadge
              size="small"
              hour={hour}
              isSoft={goodScores[dayOffset] !== bestScore}
              style={styles.score}
            />
          </Touchable>
        ))}
      </View>
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  row: { paddingHorizontal: 6, paddingTop: SPACING.sm, backgroundColor: palette.surface },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: 6,
  },
  cells: { flexDirection: 'row' },
  // Seven columns are 44 wide on a 320 dp screen, and at least 48 from 348 dp.
  cell: { flex: 1, minWidth: 0, justifyContent: 'center', paddingHorizontal: 2 },
  score: { width: '100%', height: 38 },
}));

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RULE_PARAMS } from '../../data/ruleParams';
import { getSpotRestriction } from '../../data/zones/zoneQueries';
import { useI18n } from '../../i18n/I18nContext';
import { computeLegalHours } from '../../lib/rules/legalHours';
import { formatClockTime } from '../../lib/time/cyprusTime';
import type { Trip } from '../../lib/trip/trip';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { HeroSurface } from '../../ui/HeroSurface';
import { describeLegalHours } from '../conditions/describeLegalHours';

interface TripHeroProps {
  trip: Trip;
  timeLabel: string;
  /** Shown beside the time. */
  accessory: ReactElement;
  /** Shown above the spot's name. */
  badge?: ReactElement;
}

export function TripHero({ trip, timeLabel, accessory, badge }: TripHeroProps): ReactElement {
  const localizer = useI18n();
  const { onHero, onHeroMuted } = usePalette();
  const legalHours = computeLegalHours(trip.position, trip.closesAtMs, RULE_PARAMS);
  const restriction = getSpotRestriction(trip.position, trip.closesAtMs);
  const dueBackTime = formatClockTime(trip.dueBackAtMs);

  return (
    <HeroSurface style={styles.hero}>
      <View>
        {badge && <View style={styles.badge}>{badge}</View>}
        <AppText variant="heading" color={onHero}>
          {trip.spotName[localizer.nameLanguage]}
        </AppText>
        <AppText variant="caption" color={onHeroMuted}>
          {describeLegalHours(localizer, legalHours, restriction)}
        </AppText>
      </View>
      <View style={styles.timeRow}>
        <View accessible aria-live="polite" aria-label={`${timeLabel} ${dueBackTime}`}>
          <AppText variant="overline" color={onHeroMuted}>
            {timeLabel}
          </AppText>
          <AppText variant="figure" color={onHero}>
            {dueBackTime}
          </AppText>
        </View>
        <View style={styles.accessory}>{accessory}</View>
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.lg, padding: SPACING.lg },
  badge: { flexDirection: 'row', marginBottom: SPACING.sm },
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  accessory: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.xs },
});

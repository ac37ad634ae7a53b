import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RULE_PARAMS } from '../../data/ruleParams';
import { useI18n } from '../../i18n/I18nContext';
import { computeLegalHours } from '../../lib/rules/legalHours';
import { formatClockTime } from '../../lib/time/cyprusTime';
import type { Trip } from '../../lib/trip/trip';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { HeroSurface } from '../../ui/HeroSurface';

interface TripHeroProps {
  trip: Trip;
  timeLabel: string;
  /** Shown beside the time. */
  accessory: ReactElement;
}

export function TripHero({ trip, timeLabel, accessory }: TripHeroProps): ReactElement {
  const { t, nameLanguage } = useI18n();
  const { onHero, onHeroMuted } = usePalette();
  const { opensAtMs } = computeLegalHours(trip.position, trip.closesAtMs, RULE_PARAMS);
  const dueBackTime = formatClockTime(trip.dueBackAtMs);

  return (
    <HeroSurface style={styles.hero}>
      <View>
        <AppText variant="heading" color={onHero}>
          {trip.spotName[nameLanguage]}
        </AppText>
        <AppText variant="caption" color={onHeroMuted}>
          {t('trip.legalHours', {
            opens: formatClockTime(opensAtMs),
            closes: formatClockTime(trip.closesAtMs),
          })}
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
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  accessory: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.xs },
});

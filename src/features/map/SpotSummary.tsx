import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../i18n/I18nContext';
import type { SpotPin } from '../../lib/map/spotPin';
import { isRecommendable } from '../../lib/spots/spotRestriction';
import { formatClockTime, getDayStartMs } from '../../lib/time/cyprusTime';
import type { Zone } from '../../lib/zones/zone';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { BadgeRow } from '../../ui/BadgeRow';
import { Button } from '../../ui/Button';
import { describeLegalHours } from '../conditions/describeLegalHours';
import { HazardBadges } from '../conditions/HazardBadges';
import { RestrictionBadge } from '../conditions/RestrictionBadge';
import { ScoreBadge } from '../conditions/ScoreBadge';
import { WindTag } from '../conditions/WindTag';
import { ForecastStatusBadges } from './ForecastStatusBadges';
import { ZoneList } from './ZoneList';

interface SpotSummaryProps {
  pin: SpotPin;
  onSelectZone(zone: Zone): void;
}

export function SpotSummary({ pin, onSelectZone }: SpotSummaryProps): ReactElement {
  const localizer = useI18n();
  const { t, nameLanguage, formatWeekday, formatWaveHeight, formatDepth } = localizer;
  const navigation = useAppNavigation();
  const { spot, hour, legalHours, isLegalHour, zone, restriction } = pin;

  return (
    <>
      <View style={styles.header}>
        <View
          accessible
          role="img"
          aria-label={
            hour.score === null ? t('conditions.noScore') : t('conditions.score', { score: hour.score })
          }
        >
          <ScoreBadge hour={hour} isSoft={!isLegalHour || !isRecommendable(restriction)} />
        </View>
        <View style={styles.title}>
          <AppText variant="heading" role="heading">
            {spot.name[nameLanguage]}
          </AppText>
          <AppText variant="caption" isMuted>
            {`${formatWeekday(hour.timeMs)} ${formatClockTime(hour.timeMs)} · ${describeLegalHours(localizer, legalHours, restriction)}`}
          </AppText>
        </View>
      </View>
      <BadgeRow>
        <ForecastStatusBadges pins={[pin]} />
        {!isRecommendable(restriction) && <RestrictionBadge restriction={restriction} />}
        <HazardBadges hour={hour} />
        <WindTag hour={hour} />
        {hour.waveHeightM !== null && (
          <Badge icon="waves" label={t('map.waves', { height: formatWaveHeight(hour.waveHeightM) })} />
        )}
        {hour.visibilityEstM !== null && (
          <Badge
            icon="eye-outline"
            label={t('map.visibility', { distance: formatDepth(hour.visibilityEstM) })}
          />
        )}
      </BadgeRow>
      {zone && <ZoneList zones={[zone]} timeMs={hour.timeMs} onSelectZone={onSelectZone} />}
      <Button
        label={t('map.openSpot')}
        icon="chart-line"
        onPress={() =>
          navigation.navigate('SpotDetail', { spotId: spot.id, dayStartMs: getDayStartMs(hour.timeMs) })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingRight: SPACING.xxl },
  title: { flex: 1 },
});

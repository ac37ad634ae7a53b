import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSpotRestriction } from '../../data/zones/zoneQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../i18n/I18nContext';
import type { DiveWindow } from '../../lib/conditions/diveWindow';
import { formatClockRange } from '../../lib/time/cyprusTime';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { HeroSurface } from '../../ui/HeroSurface';
import { IconText } from '../../ui/IconText';
import { Touchable } from '../../ui/Touchable';
import { describeConditions } from '../conditions/describeConditions';
import { MurkyNote } from '../conditions/MurkyNote';
import { RestrictionBadge } from '../conditions/RestrictionBadge';
import { WindowHeading } from './WindowHeading';

interface BestWindowCardProps extends DiveWindow {
  dayOffset: number;
}

/** Takes the window's fields as props, so that the refresh of another spot does not render it. */
export const BestWindowCard = memo(function BestWindowCard({
  outlook,
  hour,
  startMs,
  endMs,
  dayOffset,
}: BestWindowCardProps): ReactElement {
  const localizer = useI18n();
  const { nameLanguage, formatWaveHeight, formatDepth, formatTemperature } = localizer;
  const navigation = useAppNavigation();
  const { onHero, onHeroMuted } = usePalette();
  const { spot, forecast, dayStartMs } = outlook;

  return (
    <Touchable onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id, dayStartMs })}>
      <HeroSurface style={styles.card}>
        <View style={styles.headline}>
          <View style={styles.text}>
            <WindowHeading dayOffset={dayOffset} />
            <AppText variant="heading" color={onHero}>
              {spot.name[nameLanguage]}
            </AppText>
            <AppText variant="label" color={onHero}>
              {formatClockRange(startMs, endMs)}
            </AppText>
            <AppText variant="caption" color={onHeroMuted}>
              {describeConditions(localizer, hour)}
            </AppText>
          </View>
          <AppText variant="figure" color={onHero}>
            {hour.score}
          </AppText>
        </View>
        <View style={styles.facts}>
          <IconText icon="waves" face="semibold" color={onHero} text={formatWaveHeight(hour.waveHeightM)} />
          <IconText
            icon="eye-outline"
            face="semibold"
            color={onHero}
            text={`~${formatDepth(hour.visibilityEstM)}`}
          />
          {hour.seaTempC !== null && (
            <IconText
              icon="thermometer"
              face="semibold"
              color={onHero}
              text={formatTemperature(hour.seaTempC)}
            />
          )}
          <RestrictionBadge restriction={getSpotRestriction(spot, dayStartMs)} />
        </View>
        <MurkyNote forecast={forecast} timeMs={hour.timeMs} color={onHero} />
      </HeroSurface>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
});

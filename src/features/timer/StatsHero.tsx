import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { HeroSurface } from '../../ui/HeroSurface';

interface Statistic {
  label: string;
  value: string;
}

interface StatsHeroProps {
  headline: Statistic;
  details: readonly Statistic[];
}

export function StatsHero({ headline, details }: StatsHeroProps): ReactElement {
  const { onHero, onHeroMuted } = usePalette();
  return (
    <HeroSurface style={styles.hero}>
      <View accessible aria-label={`${headline.label}: ${headline.value}`}>
        <AppText variant="overline" color={onHeroMuted}>
          {headline.label}
        </AppText>
        <AppText variant="figure" color={onHero}>
          {headline.value}
        </AppText>
      </View>
      <View style={styles.details}>
        {details.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`}>
            <AppText variant="caption" color={onHeroMuted}>
              {label}
            </AppText>
            <AppText variant="heading" color={onHero}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  details: { gap: SPACING.xs },
});

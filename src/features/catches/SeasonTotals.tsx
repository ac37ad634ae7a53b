import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { SeasonSummary } from '../../lib/catches/seasonSummary';
import { convertWeight } from '../../lib/units/quantity';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { HeroSurface } from '../../ui/HeroSurface';

export function SeasonTotals({ year, summary }: { year: number; summary: SeasonSummary }): ReactElement {
  const { t, units, formatQuantity } = useI18n();
  const { onHero, onHeroMuted } = usePalette();
  const totals = [
    {
      label: t('log.summary.weight'),
      value: formatQuantity({ ...convertWeight(summary.totalGrams, units), decimalCount: 1 }),
    },
    { label: t('log.summary.days'), value: summary.dayCount },
    { label: t('log.summary.species'), value: summary.speciesCount },
  ];

  return (
    <HeroSurface style={styles.hero}>
      <AppText variant="overline" role="heading" color={onHeroMuted}>
        {t('log.summary.season', { year })}
      </AppText>
      <View accessible style={styles.figure}>
        <AppText variant="display" color={onHero}>
          {summary.catchCount}
        </AppText>
        <AppText variant="heading" color={onHeroMuted}>
          {t('log.summary.fish', { count: summary.catchCount })}
        </AppText>
      </View>
      <View style={styles.totals}>
        {totals.map(({ label, value }) => (
          <View key={label} accessible>
            <AppText variant="heading" color={onHero}>
              {value}
            </AppText>
            <AppText variant="caption" color={onHeroMuted}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.xs, padding: SPACING.lg },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  totals: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.md },
});

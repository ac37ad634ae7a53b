import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RULE_PARAMS } from '../../data/ruleParams';
import { LICENCE_FEE_EUR, MAX_BUOY_DISTANCE_M } from '../../data/ruleSections';
import { useI18n } from '../../i18n/I18nContext';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { HeroSurface } from '../../ui/HeroSurface';
import { Icon } from '../../ui/Icon';
import { BuoyIllustration } from './BuoyIllustration';
import { RULE_SECTION_ICONS } from './ruleSectionIcons';

const SUMMARIZED_SECTION_IDS = ['hours', 'buoy', 'licence'] as const;

export function KeyFigures(): ReactElement {
  const { t } = useI18n();
  const { onHero, onHeroMuted } = usePalette();

  return (
    <HeroSurface style={styles.surface}>
      <View style={styles.row}>
        <View accessible style={styles.text}>
          <AppText variant="overline" color={onHeroMuted}>
            {t('rules.keyFigures.limitLabel')}
          </AppText>
          <View style={styles.limit}>
            <AppText variant="figure" color={onHero}>
              {t('rules.keyFigures.limit', { weightKg: RULE_PARAMS.dailyKgLimit })}
            </AppText>
            <AppText variant="heading" color={onHero}>
              {t('rules.keyFigures.extraFish', { count: RULE_PARAMS.extraFishAllowed })}
            </AppText>
          </View>
        </View>
        <BuoyIllustration />
      </View>
      {SUMMARIZED_SECTION_IDS.map((sectionId) => (
        <View key={sectionId} style={styles.row}>
          <Icon name={RULE_SECTION_ICONS[sectionId]} size={22} color={onHeroMuted} />
          <AppText variant="label" color={onHero} style={styles.text}>
            {t(`rules.keyFigures.${sectionId}`, { distanceM: MAX_BUOY_DISTANCE_M, feeEur: LICENCE_FEE_EUR })}
          </AppText>
        </View>
      ))}
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  surface: { gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  limit: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});

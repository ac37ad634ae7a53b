import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BuoyIllustration } from '../features/rules/BuoyIllustration';
import { SafetyAdvice } from '../features/safety/SafetyAdvice';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useI18n } from '../i18n/I18nContext';
import { usePalette } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { HeroSurface } from '../ui/HeroSurface';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { StackHeader } from '../ui/StackHeader';

export function SafetyNoticeScreen(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const palette = usePalette();
  return (
    <Screen>
      <StackHeader title={t('safety.title')} />
      <ScreenScroll>
        <HeroSurface style={styles.hero}>
          <AppText variant="title" color={palette.onHero} style={styles.heading}>
            {t('safety.heading')}
          </AppText>
          <BuoyIllustration />
        </HeroSurface>
        <SafetyAdvice />
        <Button
          variant="secondary"
          label={t('species.rules.all')}
          onPress={() => navigation.navigate('Rules')}
        />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  heading: { flex: 1 },
});

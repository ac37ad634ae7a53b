import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import logo from '../../../assets/icons/splash.png';
import { useI18n } from '../../i18n/I18nContext';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { HeroSurface } from '../../ui/HeroSurface';

export function WelcomeHero(): ReactElement {
  const { t } = useI18n();
  const { onHero, onHeroMuted } = usePalette();
  return (
    <HeroSurface isBelowHeader style={styles.hero}>
      <Image aria-hidden source={logo} contentFit="contain" style={styles.logo} />
      <AppText variant="title" role="heading" color={onHero}>
        {t('safety.appName')}
      </AppText>
      <AppText isCentered color={onHeroMuted}>
        {t('safety.tagline')}
      </AppText>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xl,
  },
  logo: { width: 140, minHeight: 64, maxHeight: 140, flexGrow: 1 },
});

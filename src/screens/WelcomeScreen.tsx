import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SafetyAdvice } from '../features/safety/SafetyAdvice';
import { WelcomeHero } from '../features/safety/WelcomeHero';
import { useChangeSettings } from '../hooks/useChangeSettings';
import { useI18n } from '../i18n/I18nContext';
import { LANGUAGE_NAMES } from '../i18n/languageNames';
import { createStylesHook } from '../theme/createStylesHook';
import { SPACING } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { HeaderBar } from '../ui/HeaderBar';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenScroll } from '../ui/ScreenScroll';
import { SectionTitle } from '../ui/SectionTitle';
import { SosButton } from '../ui/SosButton';

export function WelcomeScreen(): ReactElement {
  const { t, language } = useI18n();
  const changeSettings = useChangeSettings();
  const styles = useStyles();
  const otherLanguage = language === 'en' ? 'el' : 'en';

  return (
    <Screen statusBarStyle="light">
      <View style={styles.header}>
        <HeaderBar>
          <Chip
            icon="translate"
            label={LANGUAGE_NAMES[otherLanguage]}
            isSelected={false}
            onPress={() => changeSettings({ language: otherLanguage })}
            style={styles.language}
          />
          <SosButton />
        </HeaderBar>
      </View>
      <ScreenScroll contentContainerStyle={styles.content}>
        <WelcomeHero />
        <SectionTitle>{t('safety.heading')}</SectionTitle>
        <SafetyAdvice />
      </ScreenScroll>
      <ScreenFooter>
        <Button
          label={t('safety.acknowledge')}
          onPress={() => changeSettings({ safetyAcknowledged: true })}
        />
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { backgroundColor: palette.heroGradient[0] },
  language: { marginRight: 'auto' },
  content: { flexGrow: 1, paddingBottom: SPACING.lg },
}));

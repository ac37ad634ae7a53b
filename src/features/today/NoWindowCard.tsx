import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { HeroSurface } from '../../ui/HeroSurface';
import { WindowHeading } from './WindowHeading';

export function NoWindowCard({ dayOffset }: { dayOffset: number }): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  return (
    <HeroSurface style={styles.card}>
      <WindowHeading dayOffset={dayOffset} />
      <AppText variant="heading" color={palette.onHero}>
        {t('today.window.noneTitle')}
      </AppText>
      <AppText color={palette.onHeroMuted}>{t('today.window.noneBody')}</AppText>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, padding: SPACING.lg } });

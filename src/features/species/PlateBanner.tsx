import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTES, type Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';

interface PlateBannerProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function PlateBanner({ label, icon, tone }: PlateBannerProps): ReactElement {
  const palette = usePalette();
  // The plate is light in every theme, and the dark theme's pale status colours are too weak on it.
  const colors = (palette.name === 'dark' ? PALETTES.light : palette)[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors.solid }]}>
      <Icon name={icon} color={colors.onSolid} />
      <AppText variant="label" face="bold" color={colors.onSolid} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});

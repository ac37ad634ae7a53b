import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { usePlatePalette } from './usePlatePalette';

interface PlateBannerProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function PlateBanner({ label, icon, tone }: PlateBannerProps): ReactElement {
  const colors = usePlatePalette()[tone];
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

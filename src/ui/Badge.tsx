import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/palettes';
import { usePalette } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  iconRotationDeg?: number;
  isSolid?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, iconRotationDeg, isSolid }: BadgeProps): ReactElement {
  const colors = usePalette()[tone];
  const contentColor = isSolid ? colors.onSolid : colors.text;
  return (
    <View style={[styles.badge, { backgroundColor: isSolid ? colors.solid : colors.soft }]}>
      {icon && <Icon name={icon} size={13} color={contentColor} rotationDeg={iconRotationDeg} />}
      <AppText variant="small" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
});

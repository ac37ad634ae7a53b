import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Palette } from '../theme/palettes';
import { usePalette } from '../theme/ThemeContext';
import { MAIN_ACTION_HEIGHT, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  isCompact?: boolean;
  isBusy?: boolean;
}

function getButtonColors(palette: Palette, variant: ButtonVariant): { background: string; content: string } {
  switch (variant) {
    case 'primary':
      return { background: palette.accent.solid, content: palette.accent.onSolid };
    case 'secondary':
      return { background: palette.accent.soft, content: palette.accent.text };
    case 'danger':
      return { background: palette.poor.solid, content: palette.poor.onSolid };
    case 'text':
      return { background: 'transparent', content: palette.accent.text };
  }
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = getButtonColors(usePalette(), variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, !isCompact && styles.large, { backgroundColor: colors.background }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors.content} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={colors.content} />}
      <AppText variant="label" color={colors.content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  large: { minHeight: MAIN_ACTION_HEIGHT, borderRadius: RADIUS.card },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { usePalette } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
  icon?: IconName;
  /** Shows `icon` alone. Screen readers still read `label`. */
  isLabelHidden?: boolean;
}

export function Chip({
  label,
  isSelected,
  icon,
  isLabelHidden,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const contentColor = isSelected ? palette.onInverse : palette.text;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={contentColor} />}
        {!isLabelHidden && (
          <AppText variant="caption" face="semibold" color={contentColor} style={styles.label}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.inverse, backgroundColor: palette.inverse },
  label: { flexShrink: 1 },
}));

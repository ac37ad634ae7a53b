import type { ReactElement } from 'react';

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
}

export function Chip({ label, isSelected, icon, style, ...touchableProps }: ChipProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const contentColor = isSelected ? palette.onInverse : palette.text;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant="caption" face="semibold" color={contentColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.inverse, backgroundColor: palette.inverse },
}));

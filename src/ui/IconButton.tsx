import type { ReactElement } from 'react';

import { createStylesHook } from '../theme/createStylesHook';
import { usePalette } from '../theme/ThemeContext';
import { RADIUS } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  /** Without a surface and border. */
  isPlain?: boolean;
  color?: string;
}

export function IconButton({
  icon,
  label,
  isPlain,
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !isPlain && styles.outlined, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color ?? (isPlain ? palette.text : palette.accent.text)} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
  outlined: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
}));

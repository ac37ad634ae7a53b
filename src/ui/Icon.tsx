import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { usePalette } from '../theme/ThemeContext';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  rotationDeg?: number;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({ name, size = 24, color, rotationDeg }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette.text}
      style={rotationDeg === undefined ? undefined : { transform: [{ rotate: `${rotationDeg}deg` }] }}
    />
  );
}

import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';

import { usePalette } from '../theme/ThemeContext';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../theme/typography';

/** An axis label inside an SVG chart. */
export function ChartLabel(props: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      fontFamily={FONT_FAMILIES.regular}
      fontSize={TEXT_VARIANTS.small.fontSize}
      fill={palette.textMuted}
      textAnchor="middle"
      {...props}
    />
  );
}

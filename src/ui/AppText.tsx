import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '../theme/ThemeContext';
import { FONT_FAMILIES, TEXT_VARIANTS, type FontFace, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  face?: FontFace;
  /** A palette colour. It takes precedence over `isMuted`. */
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
}

/** Greek capitals take no accents, and `textTransform` keeps them on some platforms. */
function removeAcuteAccents(text: string): string {
  return text.normalize('NFD').replaceAll('\u0301', '').normalize('NFC');
}

export function AppText({
  variant = 'body',
  face,
  color,
  isMuted,
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const { face: defaultFace, fontSize, lineHeight, letterSpacing, maxScale } = TEXT_VARIANTS[variant];
  const isUppercase = variant === 'overline';

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      // Unlike View, the native Text does not read `aria-live`.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[
        {
          fontFamily: FONT_FAMILIES[face ?? defaultFace],
          fontSize,
          lineHeight,
          letterSpacing,
          color: color ?? (isMuted ? palette.textMuted : palette.text),
        },
        (variant === 'display' || variant === 'figure' || typeof children === 'number') && styles.tabular,
        isUppercase && styles.uppercase,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    >
      {isUppercase && typeof children === 'string' ? removeAcuteAccents(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Inter's tabular set also widens hyphens, so it is not applied to prose.
  tabular: { fontVariant: ['tabular-nums'] },
  uppercase: { textTransform: 'uppercase' },
  centered: { textAlign: 'center' },
});

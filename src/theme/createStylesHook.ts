import { StyleSheet } from 'react-native';

import type { Palette, ThemeName } from './palettes';
import { usePalette } from './ThemeContext';

/** Returns a hook for a style sheet that depends on the palette. Each theme's sheet is built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};

  function getStyles(palette: Palette): Styles {
    return (stylesByTheme[palette.name] ??= StyleSheet.create(buildStyles(palette)));
  }

  return function useStyles() {
    return getStyles(usePalette());
  };
}

import { PALETTES, type Palette } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';

/** The palette for content that is drawn on a plate, which is light in the dark theme too. */
export function usePlatePalette(): Palette {
  const palette = usePalette();
  return palette.name === 'dark' ? PALETTES.light : palette;
}

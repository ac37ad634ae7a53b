import { MAP_PALETTES, type MapPalette } from '../../theme/mapPalettes';
import { usePalette } from '../../theme/ThemeContext';

export function useMapPalette(): MapPalette {
  return MAP_PALETTES[usePalette().name];
}

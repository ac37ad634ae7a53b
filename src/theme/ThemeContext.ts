import { createContext, useContext } from 'react';

import { PALETTES, type Palette } from './palettes';

export const ThemeContext = createContext<Palette>(PALETTES.light);

export function usePalette(): Palette {
  return useContext(ThemeContext);
}

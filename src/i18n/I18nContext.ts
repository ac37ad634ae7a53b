import { createContext, useContext } from 'react';

import type { Localizer } from './localizer';

export const I18nContext = createContext<Localizer | null>(null);

export function useI18n(): Localizer {
  const localizer = useContext(I18nContext);
  if (!localizer) throw new Error('useI18n requires an I18nContext provider');
  return localizer;
}

import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../hooks/useServices';
import { useSetting } from '../hooks/useSetting';
import { I18nContext } from '../i18n/I18nContext';
import { createLocalizer } from '../i18n/localizer';
import { PALETTES } from '../theme/palettes';
import { ThemeContext } from '../theme/ThemeContext';

const COLOR_SCHEMES = { system: 'unspecified', light: 'light', dark: 'dark', sunlight: 'light' } as const;

/** Provides the palette, language and units that the settings select. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance, appInfo } = useServices();
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useSetting('theme');
  const language = useSetting('language');
  const nameLanguage = useSetting('nameLanguage');
  const units = useSetting('units');
  const windUnit = useSetting('windUnit');

  useEffect(() => appearance.setColorScheme(COLOR_SCHEMES[theme]), [appearance, theme]);

  const localizer = useMemo(
    () => createLocalizer({ language, nameLanguage, units, windUnit }, appInfo.getDeviceLanguage()),
    [language, nameLanguage, units, windUnit, appInfo],
  );

  return (
    <ThemeContext value={PALETTES[theme === 'system' ? systemTheme : theme]}>
      <I18nContext value={localizer}>{children}</I18nContext>
    </ThemeContext>
  );
}

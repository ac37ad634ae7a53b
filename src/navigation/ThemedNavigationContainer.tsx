import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { usePalette } from '../theme/ThemeContext';

export function ThemedNavigationContainer({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: palette.name === 'dark',
      colors: {
        primary: palette.accent.text,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.border,
        notification: palette.poor.solid,
      },
    }),
    [palette],
  );
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}

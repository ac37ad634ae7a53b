import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { usePalette } from '../theme/ThemeContext';

interface ScreenProps extends PropsWithChildren {
  /** The colour of the status bar's text. Defaults to contrast with the theme's background. */
  statusBarStyle?: 'light' | 'dark';
}

/** The root of every screen. It shrinks above the keyboard. */
export function Screen({ statusBarStyle, children }: ScreenProps): ReactElement {
  const palette = usePalette();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor: palette.background }]}>
      {isFocused && <StatusBar style={statusBarStyle ?? (palette.name === 'dark' ? 'light' : 'dark')} />}
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });

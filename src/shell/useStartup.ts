import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useLoadDocument } from '../hooks/useLoadDocument';
import { useServices } from '../hooks/useServices';
import { useStores } from '../hooks/useStores';

/** After this the app opens with defaults, so that a stalled read never hides SOS behind the splash screen. */
const STARTUP_TIMEOUT_MS = 3000;

const FONTS = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Loads fonts and settings, then hides the splash screen. Returns whether the app can render. */
export function useStartup(): boolean {
  const { lifecycle } = useServices();
  const { settings } = useStores();
  const [areFontsLoaded] = useFonts(FONTS);
  const areSettingsLoaded = useStore(settings, (state) => state.isLoaded);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isReady = (areFontsLoaded && areSettingsLoaded) || hasTimedOut;

  useLoadDocument(settings);

  useEffect(() => {
    if (isReady) {
      lifecycle.hideSplashScreen();
      return;
    }
    const timeout = setTimeout(() => setHasTimedOut(true), STARTUP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isReady, lifecycle]);

  return isReady;
}

import * as SplashScreen from 'expo-splash-screen';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';

/** iOS reports `inactive` under a system prompt or Control Centre, where the app is visible and running. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

/** Keeps the splash screen visible until `hideSplashScreen`, so it must be called before the first render. */
export function createDeviceLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();

  return {
    isForeground: () => isForegroundState(AppState.currentState),
    subscribe(listener) {
      let wasForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', (state) => {
        const isForeground = isForegroundState(state);
        if (isForeground === wasForeground) return;
        wasForeground = isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}

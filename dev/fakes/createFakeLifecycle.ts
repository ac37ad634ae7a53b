import type { AppLifecycle } from '../../src/services/AppLifecycle';
import { createEmitter } from './createEmitter';

export interface FakeLifecycle extends AppLifecycle {
  isSplashScreenVisible: boolean;
  /** `false` locks the screen or leaves the app; `true` resumes it. */
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  const lifecycle: FakeLifecycle = {
    isSplashScreenVisible: true,
    isForeground: () => isForeground,
    setForeground(value) {
      isForeground = value;
      changes.emit(value);
    },
    subscribe: changes.subscribe,
    hideSplashScreen() {
      lifecycle.isSplashScreenVisible = false;
    },
  };
  return lifecycle;
}

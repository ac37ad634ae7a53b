import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenWakeLock } from '../ScreenWakeLock';

const WAKE_LOCK_TAG = 'bounatsa';

/** Android rejects both calls once the activity is destroyed. */
function logFailure(error: unknown): void {
  console.warn(`Wake lock call failed: tag=${WAKE_LOCK_TAG}`, error);
}

export function createDeviceWakeLock(): ScreenWakeLock {
  return {
    acquire: () => void activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(logFailure),
    release: () => void deactivateKeepAwake(WAKE_LOCK_TAG).catch(logFailure),
  };
}

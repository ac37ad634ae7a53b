import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { Services } from '../Services';
import { createDeviceAppInfo } from './createDeviceAppInfo';
import { createDeviceBackgroundLocation } from './createDeviceBackgroundLocation';
import { createDeviceDocumentPicker } from './createDeviceDocumentPicker';
import { createDeviceHaptics } from './createDeviceHaptics';
import { createDeviceLifecycle } from './createDeviceLifecycle';
import { createDeviceLinks } from './createDeviceLinks';
import { createDeviceLocation } from './createDeviceLocation';
import { createDeviceMapAssets } from './createDeviceMapAssets';
import { createDeviceNetwork } from './createDeviceNetwork';
import { createDeviceNotifier } from './createDeviceNotifier';
import { createDeviceShareSheet } from './createDeviceShareSheet';
import { createDeviceSounds } from './createDeviceSounds';
import { createDeviceWakeLock } from './createDeviceWakeLock';

/** Call once, at module scope: it defines the background task and installs process-wide handlers. */
export function createDeviceServices(): Services {
  const lifecycle = createDeviceLifecycle();
  return {
    appearance: Appearance,
    appInfo: createDeviceAppInfo(),
    backgroundLocation: createDeviceBackgroundLocation(),
    clock: { getNowMs: () => Date.now() },
    createId: randomUUID,
    documentPicker: createDeviceDocumentPicker(),
    fetch: (url, init) => fetch(url, init),
    haptics: createDeviceHaptics(),
    lifecycle,
    links: createDeviceLinks(),
    location: createDeviceLocation(),
    mapAssets: createDeviceMapAssets(),
    network: createDeviceNetwork(),
    notifier: createDeviceNotifier(lifecycle),
    shareSheet: createDeviceShareSheet(),
    sounds: createDeviceSounds(),
    storage: AsyncStorage,
    wakeLock: createDeviceWakeLock(),
  };
}

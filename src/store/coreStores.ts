import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/Services';
import { createDeviceStore, type DeviceState } from './deviceStore';
import { createLocationStore, type LocationState } from './locationStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createToastStore, type ToastState } from './toastStore';

/** The stores that every feature may use. */
export interface CoreStores {
  device: StoreApi<DeviceState>;
  location: StoreApi<LocationState>;
  settings: StoreApi<SettingsState>;
  toast: StoreApi<ToastState>;
}

export function createCoreStores(services: Services): CoreStores {
  return {
    device: createDeviceStore(services),
    location: createLocationStore(services),
    settings: createSettingsStore(services.storage),
    toast: createToastStore(),
  };
}

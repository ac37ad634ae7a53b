import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';

export interface DeviceState {
  /** Updated at every full minute and on resume. */
  nowMs: number;
  /** `null` until the system reports the first network state. */
  isConnected: boolean | null;
  isForeground: boolean;
  startMonitoring(): Unsubscribe;
}

export function createDeviceStore({
  clock,
  network,
  lifecycle,
}: Pick<Services, 'clock' | 'network' | 'lifecycle'>): StoreApi<DeviceState> {
  return createStore<DeviceState>((set) => ({
    nowMs: clock.getNowMs(),
    isConnected: null,
    isForeground: lifecycle.isForeground(),
    startMonitoring() {
      let minuteTimeout: ReturnType<typeof setTimeout> | undefined;

      function updateTime(): void {
        const nowMs = clock.getNowMs();
        clearTimeout(minuteTimeout);
        minuteTimeout = setTimeout(updateTime, millisecondsInMinute - (nowMs % millisecondsInMinute));
        set({ nowMs });
      }

      function updateLifecycle(isForeground: boolean): void {
        updateTime();
        set({ isForeground });
      }

      updateLifecycle(lifecycle.isForeground());
      const unsubscribeLifecycle = lifecycle.subscribe(updateLifecycle);
      const unsubscribeNetwork = network.subscribe((isConnected) => set({ isConnected }));

      return () => {
        clearTimeout(minuteTimeout);
        unsubscribeLifecycle();
        unsubscribeNetwork();
      };
    },
  }));
}

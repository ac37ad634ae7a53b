import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getGpsCheckData } from '../../data/zones/zoneQueries';
import { evaluateGpsCheck } from '../../lib/zones/evaluateGpsCheck';
import { getNextAlertKey } from '../../lib/zones/gpsAlert';
import type { GpsCheck } from '../../lib/zones/gpsCheck';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { CoreStores } from '../coreStores';

/** A stationary phone may deliver no fix, while the fix ages and legal hours end. */
const CHECK_INTERVAL_MS = 30_000;
const IDLE_CHECK: GpsCheck = { state: 'no_fix' };

export interface GpsCheckState {
  /** Keeps its identity until a visible field changes. It is `no_fix` whenever the check is not running. */
  check: GpsCheck;
  /** Reset when the next alert starts. */
  isAlertDismissed: boolean;
  /** Keeps the GPS and the check running, in the foreground, until the returned function is called. */
  retainCheck(): Unsubscribe;
  dismissAlert(): void;
}

export function createGpsCheckStore(
  { clock, haptics }: Pick<Services, 'clock' | 'haptics'>,
  { device, location }: CoreStores,
): StoreApi<GpsCheckState> {
  return createStore<GpsCheckState>((set, get) => {
    let retainCount = 0;
    let stopChecking: Unsubscribe | undefined;
    let alertKey: string | null = null;

    /** The diver can leave a zone and return while nothing is checked, so the alert is forgotten too. */
    function resetCheck(): void {
      alertKey = null;
      set({ check: IDLE_CHECK });
    }

    function updateCheck(): void {
      const { access, fix } = location.getState();
      if (access === null || !device.getState().isForeground) return resetCheck();
      const check = evaluateGpsCheck(getGpsCheckData(), { access, fix, nowMs: clock.getNowMs() });
      if (shallow(check, get().check)) return;
      const previousAlertKey = alertKey;
      alertKey = getNextAlertKey(previousAlertKey, check);
      const isNewAlert = alertKey !== null && alertKey !== previousAlertKey;
      set({ check, isAlertDismissed: get().isAlertDismissed && !isNewAlert });
      if (isNewAlert) haptics.play('alarm');
    }

    function startChecking(): Unsubscribe {
      const interval = setInterval(updateCheck, CHECK_INTERVAL_MS);
      const subscriptions = [
        location.subscribe(updateCheck),
        device.subscribe(updateCheck),
        location.getState().retainWatch(),
      ];
      return () => {
        clearInterval(interval);
        subscriptions.forEach((unsubscribe) => unsubscribe());
        resetCheck();
      };
    }

    return {
      check: IDLE_CHECK,
      isAlertDismissed: false,
      retainCheck() {
        retainCount += 1;
        if (retainCount === 1) stopChecking = startChecking();
        return () => {
          retainCount -= 1;
          if (retainCount === 0) stopChecking?.();
        };
      },
      dismissAlert: () => set({ isAlertDismissed: true }),
    };
  });
}

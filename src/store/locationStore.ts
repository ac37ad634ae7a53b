import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess, LocationFix } from '../lib/geo/locationFix';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';

/** Location can be switched from the quick settings without the app leaving the foreground. */
const ACCESS_POLL_INTERVAL_MS = 10_000;

export interface LocationState {
  /** `null` until the first check completes. */
  access: LocationAccess | null;
  /** The latest fix, of any age. */
  fix: LocationFix | null;
  /** Keeps the GPS on, in the foreground, until the returned function is called. It never prompts. */
  retainWatch(): Unsubscribe;
  /** Reads the access state and the last known fix without switching the GPS on. */
  refreshAccess(): Promise<void>;
  /** Shows the permission prompt, or opens the settings page that can grant precise location. */
  requestAccess(): Promise<void>;
}

export function createLocationStore({
  location,
  lifecycle,
  links,
}: Pick<Services, 'location' | 'lifecycle' | 'links'>): StoreApi<LocationState> {
  return createStore<LocationState>((set, get) => {
    let retainCount = 0;
    let stopWatch: Unsubscribe | null = null;
    let accessPollInterval: ReturnType<typeof setInterval> | undefined;

    function hasAccess(): boolean {
      return get().access === 'precise' || get().access === 'approximate';
    }

    function endWatch(): void {
      stopWatch?.();
      stopWatch = null;
    }

    /** A watch that ends with an error restarts at the next access poll. */
    function synchronizeWatch(): void {
      if (retainCount > 0 && hasAccess() && lifecycle.isForeground()) {
        stopWatch ??= location.watchFixes((fix) => set({ fix }), endWatch);
      } else {
        endWatch();
      }
    }

    async function applyAccess(pendingAccess: Promise<LocationAccess>): Promise<void> {
      set({ access: await pendingAccess.catch(() => 'services_off' as const) });
      synchronizeWatch();
      if (!hasAccess()) return;
      const lastKnownFix = await location.getLastKnownFix().catch(() => null);
      if (lastKnownFix && lastKnownFix.timeMs > (get().fix?.timeMs ?? 0)) set({ fix: lastKnownFix });
    }

    return {
      access: null,
      fix: null,
      refreshAccess: () => applyAccess(location.getAccess()),
      retainWatch() {
        retainCount += 1;
        if (retainCount === 1) accessPollInterval = setInterval(get().refreshAccess, ACCESS_POLL_INTERVAL_MS);
        void get().refreshAccess();
        return () => {
          retainCount -= 1;
          if (retainCount === 0) clearInterval(accessPollInterval);
          synchronizeWatch();
        };
      },
      async requestAccess() {
        const { access } = get();
        if (access === null || access === 'undetermined') return applyAccess(location.requestAccess());
        await links.openSettings(access === 'services_off' ? 'location_services' : 'app');
      },
    };
  });
}

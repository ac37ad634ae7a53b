import type { LocationAccess, LocationFix } from '../../src/lib/geo/locationFix';
import type { AppLifecycle } from '../../src/services/AppLifecycle';
import type { Clock } from '../../src/services/Clock';
import type { LocationProvider } from '../../src/services/LocationProvider';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { createEmitter } from './createEmitter';

export interface FakePosition {
  lat: number;
  lon: number;
  /** Defaults to `DEFAULT_ACCURACY_M`. */
  accuracyM?: number | null;
}

const DEFAULT_ACCURACY_M = 8;
export const DEFAULT_POSITION: FakePosition = { lat: 34.64638, lon: 32.73502, accuracyM: DEFAULT_ACCURACY_M };

export interface FakeLocation extends LocationProvider {
  /** Assignable, like a change in the system settings: the app is not notified. */
  access: LocationAccess;
  /** What `access` becomes when the app prompts while it is `undetermined`. */
  promptAnswer: LocationAccess;
  promptCount: number;
  /** The last fix produced. Assign it to simulate one that the system cached before the app started. */
  lastKnownFix: LocationFix | null;
  hasPermission(): boolean;
  getPosition(): FakePosition | null;
  /** Moves the phone and emits a fix there. With `null` the receiver has no fix. */
  setPosition(position: FakePosition | null): void;
  /** Emits a fix at the current position and time. */
  emitFix(): void;
  /** Fails and ends every watch, as a Core Location error does. */
  emitError(): void;
  getWatchCount(): number;
  /** Every emitted fix, in the background too. */
  subscribeToAllFixes(listener: (fix: LocationFix) => void): Unsubscribe;
}

interface FakeLocationOptions {
  clock: Clock;
  lifecycle: AppLifecycle;
  access?: LocationAccess;
  position?: FakePosition | null;
}

interface Watch {
  onFix(fix: LocationFix): void;
  onError(): void;
}

export function createFakeLocation({
  clock,
  lifecycle,
  access = 'precise',
  position: initialPosition = DEFAULT_POSITION,
}: FakeLocationOptions): FakeLocation {
  const allFixes = createEmitter<LocationFix>();
  const watches = new Set<Watch>();
  let position = initialPosition;

  function acquireFix(): LocationFix | null {
    if (position === null || !location.hasPermission()) return null;
    const { lat, lon, accuracyM = DEFAULT_ACCURACY_M } = position;
    location.lastKnownFix = { lat, lon, accuracyM, timeMs: clock.getNowMs() };
    return location.lastKnownFix;
  }

  const location: FakeLocation = {
    access,
    promptAnswer: 'precise',
    promptCount: 0,
    lastKnownFix: null,
    hasPermission: () => location.access === 'precise' || location.access === 'approximate',
    getAccess: async () => location.access,
    async requestAccess() {
      if (location.access === 'undetermined') {
        location.promptCount += 1;
        location.access = location.promptAnswer;
      }
      return location.access;
    },
    getLastKnownFix: async () => (location.hasPermission() ? location.lastKnownFix : null),
    watchFixes(onFix, onError) {
      const watch = { onFix, onError };
      watches.add(watch);
      // A native watch never calls back before it has returned.
      void Promise.resolve().then(() => {
        if (!watches.has(watch)) return;
        if (!location.hasPermission()) return location.emitError();
        const fix = lifecycle.isForeground() ? acquireFix() : null;
        if (fix) onFix(fix);
      });
      return () => void watches.delete(watch);
    },
    getPosition: () => position,
    setPosition(value) {
      position = value;
      location.emitFix();
    },
    emitFix() {
      const fix = acquireFix();
      if (!fix) return;
      if (lifecycle.isForeground()) [...watches].forEach((watch) => watch.onFix(fix));
      allFixes.emit(fix);
    },
    emitError() {
      const endedWatches = [...watches];
      watches.clear();
      endedWatches.forEach((watch) => watch.onError());
    },
    getWatchCount: () => watches.size,
    subscribeToAllFixes: allFixes.subscribe,
  };
  return location;
}

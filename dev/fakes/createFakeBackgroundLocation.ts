import type { BackgroundLocation, ForegroundServiceText } from '../../src/services/BackgroundLocation';
import type { AppLifecycle } from '../../src/services/AppLifecycle';
import type { FakeLocation } from './createFakeLocation';

export interface FakeBackgroundLocation extends BackgroundLocation {
  /** The text passed to `start`, or `null` while updates are stopped. */
  serviceText: ForegroundServiceText | null;
  isRunning(): boolean;
}

/** While running, delivers every fix that `location` emits, with the screen locked too. */
export function createFakeBackgroundLocation(
  location: FakeLocation,
  lifecycle: AppLifecycle,
): FakeBackgroundLocation {
  const backgroundLocation: FakeBackgroundLocation = {
    serviceText: null,
    isRunning: () => backgroundLocation.serviceText !== null,
    async start(text) {
      if (!location.hasPermission()) throw new Error(`Location is not permitted: access=${location.access}`);
      if (!lifecycle.isForeground()) throw new Error('A foreground service cannot start in the background');
      backgroundLocation.serviceText = text;
    },
    async stop() {
      backgroundLocation.serviceText = null;
    },
    subscribe: (listener) =>
      location.subscribeToAllFixes((fix) => {
        if (backgroundLocation.isRunning()) void listener(fix);
      }),
  };
  return backgroundLocation;
}

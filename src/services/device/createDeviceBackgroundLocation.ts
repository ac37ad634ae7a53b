import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationFix } from '../../lib/geo/locationFix';
import type { BackgroundLocation } from '../BackgroundLocation';
import { convertToLocationFix, LOCATION_UPDATE_OPTIONS } from './locationUpdates';

/** The system persists this name with a running task, so it must not change between releases. */
const TASK_NAME = 'trip-location';

/** Defines the background task, so it must be called while the entry module loads. */
export function createDeviceBackgroundLocation(): BackgroundLocation {
  const listeners = new Set<(fix: LocationFix) => Promise<void>>();

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // The system can batch fixes, oldest first. Only the current position matters.
    const location = error ? undefined : data.locations.at(-1);
    if (!location) return;
    const fix = convertToLocationFix(location);
    await Promise.all([...listeners].map((listener) => listener(fix)));
  });

  return {
    start: ({ title, body }) =>
      Location.startLocationUpdatesAsync(TASK_NAME, {
        ...LOCATION_UPDATE_OPTIONS,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        // A foreground service needs only the while-in-use permission. It stops when the user closes the app,
        // because that removes the listeners and its notification would promise a check that no longer runs.
        foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: true },
      }),
    async stop() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

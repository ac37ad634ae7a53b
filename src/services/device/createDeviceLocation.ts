import * as Location from 'expo-location';

import type { LocationAccess, LocationFix } from '../../lib/geo/locationFix';
import type { LocationProvider } from '../LocationProvider';
import type { Unsubscribe } from '../Unsubscribe';
import { convertToLocationFix, LOCATION_UPDATE_OPTIONS } from './locationUpdates';

async function classifyAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  if (!permission.granted) return permission.canAskAgain ? 'undetermined' : 'denied';
  const isApproximate = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'precise';
}

function watchFixes(onFix: (fix: LocationFix) => void, onError: () => void): Unsubscribe {
  let isActive = true;
  let subscription: Location.LocationSubscription | null = null;

  function stopWatch(): void {
    isActive = false;
    subscription?.remove();
    subscription = null;
  }

  function handleLocation(location: Location.LocationObject): void {
    if (isActive) onFix(convertToLocationFix(location));
  }

  function handleError(): void {
    if (!isActive) return;
    stopWatch();
    onError();
  }

  Location.watchPositionAsync(LOCATION_UPDATE_OPTIONS, handleLocation, handleError).then((started) => {
    // The caller can unsubscribe before the native watch has started.
    if (isActive) subscription = started;
    else started.remove();
  }, handleError);

  return stopWatch;
}

export function createDeviceLocation(): LocationProvider {
  return {
    getAccess: async () => classifyAccess(await Location.getForegroundPermissionsAsync()),
    requestAccess: async () => classifyAccess(await Location.requestForegroundPermissionsAsync()),
    async getLastKnownFix() {
      // The native call rejects without permission.
      const location = await Location.getLastKnownPositionAsync().catch(() => null);
      return location && convertToLocationFix(location);
    },
    watchFixes,
  };
}

import { Accuracy, type LocationObject, type LocationOptions } from 'expo-location';

import type { LocationFix } from '../../lib/geo/locationFix';

export const LOCATION_UPDATE_OPTIONS: LocationOptions = {
  accuracy: Accuracy.High,
  // Android otherwise waits for 50 m of movement, and the last fix of a stationary phone would expire.
  distanceInterval: 0,
  timeInterval: 5000,
  // Declining that dialog would reject the watch even though GPS works.
  mayShowUserSettingsDialog: false,
};

export function convertToLocationFix({ coords, timestamp }: LocationObject): LocationFix {
  const { latitude, longitude, accuracy } = coords;
  return {
    lat: latitude,
    lon: longitude,
    // An unknown accuracy is 0 on Android and negative on iOS.
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
    // iOS reports fractional milliseconds.
    timeMs: Math.floor(timestamp),
  };
}

import type { LocationObject } from 'expo-location';

export function buildNativeLocation(
  coords: Partial<LocationObject['coords']> = {},
  timestamp = 1000,
): LocationObject {
  return {
    timestamp,
    coords: {
      latitude: 34.9,
      longitude: 33.6,
      accuracy: 8,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
      ...coords,
    },
  };
}

export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

import type { LocationAccess, LocationFix } from '../lib/geo/locationFix';
import type { Unsubscribe } from './Unsubscribe';

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system permission prompt. */
  requestAccess(): Promise<LocationAccess>;
  getLastKnownFix(): Promise<LocationFix | null>;
  /** Foreground fixes at high accuracy. After `onError` the watch delivers no more fixes. */
  watchFixes(onFix: (fix: LocationFix) => void, onError: () => void): Unsubscribe;
}

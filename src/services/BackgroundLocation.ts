import type { LocationFix } from '../lib/geo/locationFix';
import type { Unsubscribe } from './Unsubscribe';

/** The text of Android's foreground service notification. */
export interface ForegroundServiceText {
  title: string;
  body: string;
}

/** Location updates that continue with the screen locked. */
export interface BackgroundLocation {
  /** Must be called in the foreground. Rejects without location permission. */
  start(text: ForegroundServiceText): Promise<void>;
  /** Does nothing when updates are not running. */
  stop(): Promise<void>;
  /** The background task completes when the listener's promise settles. */
  subscribe(listener: (fix: LocationFix) => Promise<void>): Unsubscribe;
}

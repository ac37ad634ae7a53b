import type { AppInfo } from './AppInfo';
import type { AppLifecycle } from './AppLifecycle';
import type { BackgroundLocation } from './BackgroundLocation';
import type { Clock } from './Clock';
import type { DocumentPicker } from './DocumentPicker';
import type { Haptics } from './Haptics';
import type { HttpFetch } from './HttpFetch';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationProvider } from './LocationProvider';
import type { MapAssets } from './MapAssets';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { ScreenWakeLock } from './ScreenWakeLock';
import type { ShareSheet } from './ShareSheet';
import type { SoundPlayer } from './SoundPlayer';
import type { SystemAppearance } from './SystemAppearance';
import type { SystemLinks } from './SystemLinks';

/** Everything that the app needs from the phone. An entry point passes the implementations to `App`. */
export interface Services {
  appearance: SystemAppearance;
  appInfo: AppInfo;
  backgroundLocation: BackgroundLocation;
  clock: Clock;
  /** Returns a UUID. */
  createId(): string;
  documentPicker: DocumentPicker;
  fetch: HttpFetch;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  links: SystemLinks;
  location: LocationProvider;
  mapAssets: MapAssets;
  network: NetworkMonitor;
  notifier: Notifier;
  shareSheet: ShareSheet;
  sounds: SoundPlayer;
  storage: KeyValueStorage;
  wakeLock: ScreenWakeLock;
}

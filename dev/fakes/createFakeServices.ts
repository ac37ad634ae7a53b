import type { LocationAccess } from '../../src/lib/geo/locationFix';
import type { Language } from '../../src/lib/text/localizedText';
import type { Services } from '../../src/services/Services';
import { createFakeAppInfo, type FakeAppInfo } from './createFakeAppInfo';
import { createFakeBackgroundLocation, type FakeBackgroundLocation } from './createFakeBackgroundLocation';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeDocumentPicker, type FakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeHaptics, type FakeHaptics } from './createFakeHaptics';
import { createFakeId } from './createFakeId';
import { createFakeLifecycle, type FakeLifecycle } from './createFakeLifecycle';
import { createFakeLinks, type FakeLinks } from './createFakeLinks';
import { createFakeLocation, type FakeLocation, type FakePosition } from './createFakeLocation';
import { createFakeMapAssets, type FakeMapAssets } from './createFakeMapAssets';
import { createFakeNetwork, type FakeNetwork } from './createFakeNetwork';
import { createFakeNotifier, type FakeNotifier } from './createFakeNotifier';
import { createFakeShareSheet, type FakeShareSheet } from './createFakeShareSheet';
import { createFakeSounds, type FakeSounds } from './createFakeSounds';
import { createFakeStorage, type FakeStorage } from './createFakeStorage';
import { createFakeWakeLock, type FakeWakeLock } from './createFakeWakeLock';
import { createFakeFetch, type FakeFetch, type ForecastScenario } from './forecast/createFakeFetch';

/** 09:00 in Cyprus on a summer Saturday, inside the legal hours. */
const DEFAULT_NOW_MS = Date.parse('2027-07-10T06:00:00Z');

export interface FakeServices extends Services {
  appInfo: FakeAppInfo;
  backgroundLocation: FakeBackgroundLocation;
  clock: FakeClock;
  documentPicker: FakeDocumentPicker;
  fetch: FakeFetch;
  haptics: FakeHaptics;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  location: FakeLocation;
  mapAssets: FakeMapAssets;
  network: FakeNetwork;
  notifier: FakeNotifier;
  shareSheet: FakeShareSheet;
  sounds: FakeSounds;
  storage: FakeStorage;
  wakeLock: FakeWakeLock;
}

export interface FakeServicesOptions {
  nowMs?: number;
  isConnected?: boolean;
  /** With `null` the receiver has no fix. */
  position?: FakePosition | null;
  locationAccess?: LocationAccess;
  forecastScenario?: ForecastScenario;
  deviceLanguage?: Language;
  /** Pass the storage of earlier services to simulate a restart. */
  storage?: FakeStorage;
}

/** By default: an English phone that is online, has precise location access and is at a bundled spot. */
export function createFakeServices(options: FakeServicesOptions = {}): FakeServices {
  const clock = createFakeClock(options.nowMs ?? DEFAULT_NOW_MS);
  const lifecycle = createFakeLifecycle();
  const network = createFakeNetwork(options.isConnected);
  const location = createFakeLocation({
    clock,
    lifecycle,
    access: options.locationAccess,
    position: options.position,
  });
  return {
    // The simulated phone has no system dialogs.
    appearance: { setColorScheme: () => undefined },
    appInfo: createFakeAppInfo(options.deviceLanguage),
    backgroundLocation: createFakeBackgroundLocation(location, lifecycle),
    clock,
    createId: createFakeId,
    documentPicker: createFakeDocumentPicker(),
    fetch: createFakeFetch({ clock, isConnected: network.isConnected, scenario: options.forecastScenario }),
    haptics: createFakeHaptics(),
    lifecycle,
    links: createFakeLinks(),
    location,
    mapAssets: createFakeMapAssets(),
    network,
    notifier: createFakeNotifier(clock),
    shareSheet: createFakeShareSheet(),
    sounds: createFakeSounds(),
    storage: options.storage ?? createFakeStorage(),
    wakeLock: createFakeWakeLock(),
  };
}

import type { HttpFetch } from '../../src/services/HttpFetch';
import type { Services } from '../../src/services/Services';
import { startStores, type Stores } from '../../src/store/stores';
import type { FakeNetwork } from '../fakes/createFakeNetwork';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { PreviewParameters } from '../previewParameters';
import { seedSampleBreathSessions } from '../samples/sampleBreathSessions';
import { seedSampleLog } from '../samples/sampleLog';
import { createBrowserDocumentPicker } from './createBrowserDocumentPicker';
import { createBrowserLinks } from './createBrowserLinks';
import { createBrowserShareSheet } from './createBrowserShareSheet';
import { createBrowserSounds } from './createBrowserSounds';
import { createBrowserStorage } from './createBrowserStorage';
import { createBrowserMapAssets } from './map/createBrowserMapAssets';
import { seedSettings } from './seedSettings';

/** A simulated phone. */
export interface Simulator {
  /** Controls the phone and records what the app does. */
  fakes: FakeServices;
  /** What the app receives: the fakes, some of them with a visible or audible effect added. */
  services: Services;
  stores: Stores;
  isForecastLive: boolean;
}

function createLiveFetch(network: FakeNetwork): HttpFetch {
  return async (url, init) => {
    if (!network.isConnected()) throw new TypeError('Network request failed');
    return fetch(url, init);
  };
}

export async function createSimulator(parameters: PreviewParameters): Promise<Simulator> {
  const { forecast, position } = parameters;
  const isForecastLive = forecast === 'live';
  // Separate namespaces keep a cached sample forecast from appearing as live data.
  const storage = await createBrowserStorage(isForecastLive ? 'bounatsa-live/' : 'bounatsa/');
  const nowMs = parameters.now ?? Date.now();
  await seedSettings(storage, parameters);
  if (parameters.data === 'sample') {
    await seedSampleLog(storage, nowMs);
    await seedSampleBreathSessions(storage, nowMs);
  }

  const fakes = createFakeServices({
    nowMs,
    isConnected: parameters.network === 'online',
    position: position === 'none' ? null : position === 'denied' ? undefined : position,
    locationAccess: position === 'denied' ? 'denied' : parameters.access,
    forecastScenario: isForecastLive ? undefined : forecast,
    deviceLanguage: navigator.language.startsWith('el') ? 'el' : 'en',
    storage,
  });
  fakes.notifier.isPermitted = parameters.notifications === 'granted';

  const services: Services = {
    ...fakes,
    documentPicker: createBrowserDocumentPicker(),
    fetch: isForecastLive ? createLiveFetch(fakes.network) : fakes.fetch,
    links: createBrowserLinks(fakes.links),
    mapAssets: createBrowserMapAssets(),
    shareSheet: createBrowserShareSheet(fakes.shareSheet),
    sounds: createBrowserSounds(fakes.sounds),
  };
  return { fakes, services, stores: startStores(services).stores, isForecastLive };
}

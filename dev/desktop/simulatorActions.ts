import type { LocationAccess } from '../../src/lib/geo/locationFix';
import type { Simulator } from '../browser/createSimulator';
import type { FakeServices } from '../fakes/createFakeServices';
import type { ForecastScenario } from '../fakes/forecast/createFakeFetch';
import { formatPosition, type PreviewQuery } from '../previewParameters';

/** On a phone the time and permissions change while the app is away, and it reads them when it resumes. */
async function resumeApp({ lifecycle, location }: FakeServices): Promise<void> {
  if (lifecycle.isForeground()) {
    lifecycle.setForeground(false);
    // Lets the app render the background state; React would otherwise batch the two changes into none.
    await Promise.resolve();
    lifecycle.setForeground(true);
  }
  location.emitFix();
}

export function setTime(fakes: FakeServices, timeMs: number): void {
  fakes.clock.setNowMs(timeMs);
  setTimeout(resumeApp, 0, fakes);
}

export function setLocationAccess(fakes: FakeServices, access: LocationAccess): void {
  fakes.location.access = access;
  setTimeout(resumeApp, 0, fakes);
}

export function setNotificationPermission({ notifier }: FakeServices, isPermitted: boolean): void {
  notifier.isPermitted = isPermitted;
}

export function setForecastScenario({ fetch }: FakeServices, scenario: ForecastScenario): void {
  fetch.scenario = scenario;
}

export async function eraseStorage({ storage }: FakeServices): Promise<void> {
  // The app runs until the frame reloads, and must not write in the meantime.
  storage.setItem = async () => undefined;
  const keys = await storage.getAllKeys();
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/** The parameters that start the app again on a phone in the same state. */
export function captureQuery({ fakes, isForecastLive }: Simulator): PreviewQuery {
  const position = fakes.location.getPosition();
  return {
    now: new Date(fakes.clock.getNowMs()).toISOString(),
    position: position ? formatPosition(position) : 'none',
    access: fakes.location.access,
    network: fakes.network.isConnected() ? 'online' : 'offline',
    forecast: isForecastLive ? 'live' : fakes.fetch.scenario,
    notifications: fakes.notifier.isPermitted ? 'granted' : 'denied',
  };
}

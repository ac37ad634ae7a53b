import { createFakeServices, type FakeServicesOptions } from '../../dev/fakes/createFakeServices';
import { createLocationStore } from '../../src/store/locationStore';

jest.useFakeTimers();

async function startWatch(options?: FakeServicesOptions) {
  const services = createFakeServices(options);
  const store = createLocationStore(services);
  const releaseWatch = store.getState().retainWatch();
  await jest.advanceTimersByTimeAsync(0);
  return { ...services, store, releaseWatch };
}

describe('the location store', () => {
  it('keeps one watch until its last user releases it', async () => {
    const { location, store, releaseWatch } = await startWatch();
    const releaseSecondWatch = store.getState().retainWatch();

    releaseWatch();
    expect(location.getWatchCount()).toBe(1);
    releaseSecondWatch();

    expect(location.getWatchCount()).toBe(0);
  });

  it('does not prompt for a watch', async () => {
    const { location } = await startWatch({ locationAccess: 'undetermined' });

    expect(location.promptCount).toBe(0);
  });

  it('restarts a watch that ended with an error', async () => {
    const { location } = await startWatch();
    location.emitError();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(location.getWatchCount()).toBe(1);
  });

  it('notices that location services were switched off', async () => {
    const { location, store } = await startWatch();
    location.access = 'services_off';

    await jest.advanceTimersByTimeAsync(10_000);

    expect(store.getState().access).toBe('services_off');
  });
});

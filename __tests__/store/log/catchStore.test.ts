import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createCatchStore } from '../../../src/store/log/catchStore';
import { buildCatchFixture } from '../../support/buildCatchFixture';

describe('catch store', () => {
  it('reads nothing until the log is requested', () => {
    const services = createFakeServices();
    const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');
    expect(createCatchStore(services).getState().status).toBe('loading');
    expect(getAllKeys).not.toHaveBeenCalled();
  });

  it('reads storage once for repeated loads', async () => {
    const services = createFakeServices();
    const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');
    const { load } = createCatchStore(services).getState();
    await Promise.all([load(), load()]);
    expect(getAllKeys).toHaveBeenCalledTimes(1);
  });

  it('reports a failed load and recovers on the next', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Injected failure'));
    const store = createCatchStore(services);
    await store.getState().load();
    expect(store.getState().status).toBe('failed');
    await store.getState().load();
    expect(store.getState().status).toBe('ready');
  });

  it('writes nothing while the stored keys cannot be listed', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('Injected failure'));
    await expect(createCatchStore(services).getState().saveCatch(buildCatchFixture())).rejects.toThrow();
    expect(services.storage.entries.size).toBe(0);
  });
});

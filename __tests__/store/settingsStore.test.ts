import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createSettingsStore } from '../../src/store/settingsStore';

describe('the settings store', () => {
  it('stores a change whose write failed together with the next one', async () => {
    const storage = createFakeStorage();
    const { changeSettings } = createSettingsStore(storage).getState();
    storage.shouldFailWrite = () => true;
    await expect(changeSettings({ theme: 'dark' })).rejects.toThrow();
    storage.shouldFailWrite = () => false;

    await changeSettings({ units: 'imperial' });

    const restartedStore = createSettingsStore(storage);
    await restartedStore.getState().load();
    expect(restartedStore.getState().value).toMatchObject({ theme: 'dark', units: 'imperial' });
  });
});

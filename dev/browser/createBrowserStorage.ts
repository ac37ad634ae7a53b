import { createFakeStorage, type FakeStorage } from '../fakes/createFakeStorage';

/** Below the quota of `localStorage`, so that a write is rejected whole before the browser refuses part of it. */
const CAPACITY_BYTES = 5_000_000;

/** The fake storage, written through to `localStorage` so that it survives a reload. */
export async function createBrowserStorage(keyPrefix: string): Promise<FakeStorage> {
  const storage = createFakeStorage(CAPACITY_BYTES);
  const { setItem, removeItem } = storage;

  for (const [key, value] of Object.entries(localStorage)) {
    if (key.startsWith(keyPrefix)) await setItem(key.slice(keyPrefix.length), value);
  }

  storage.setItem = async (key, value) => {
    await setItem(key, value);
    localStorage.setItem(keyPrefix + key, value);
  };
  storage.removeItem = async (key) => {
    await removeItem(key);
    localStorage.removeItem(keyPrefix + key);
  };
  return storage;
}

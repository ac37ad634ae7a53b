import type { StorageEntry } from '../../src/services/KeyValueStorage';
import { createFakeStorage, type FakeStorage } from '../fakes/createFakeStorage';

/** Below the quota of `localStorage`, so that a write is rejected whole before the browser refuses part of it. */
const CAPACITY_BYTES = 5_000_000;

/** The fake storage, written through to `localStorage` so that it survives a reload. */
export async function createBrowserStorage(keyPrefix: string): Promise<FakeStorage> {
  const storage = createFakeStorage(CAPACITY_BYTES);
  const { multiSet, removeItem } = storage;

  await multiSet(
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith(keyPrefix))
      .map(([key, value]): StorageEntry => [key.slice(keyPrefix.length), value]),
  );

  storage.multiSet = async (entries) => {
    await multiSet(entries);
    entries.forEach(([key, value]) => localStorage.setItem(keyPrefix + key, value));
  };
  storage.removeItem = async (key) => {
    await removeItem(key);
    localStorage.removeItem(keyPrefix + key);
  };
  return storage;
}

import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { countBytes } from './countBytes';

/** Android writes a larger value but cannot read it back. */
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;
/** The database size that the Android build configures. */
const DEFAULT_CAPACITY_BYTES = 100 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  /** The stored values, for a test to inspect or corrupt. */
  entries: Map<string, string>;
  shouldFailRead: (key: string) => boolean;
  shouldFailWrite: (key: string) => boolean;
}

/** In-memory storage with the limits of AsyncStorage on Android. */
export function createFakeStorage(capacityBytes = DEFAULT_CAPACITY_BYTES): FakeStorage {
  const writtenBytesByKey = new Map<string, number>();

  const storage: FakeStorage = {
    entries: new Map(),
    shouldFailRead: () => false,
    shouldFailWrite: () => false,
    getAllKeys: async () => [...storage.entries.keys()],
    async getItem(key) {
      if (storage.shouldFailRead(key)) throw new Error(`Injected read failure: key=${key}`);
      const value = storage.entries.get(key) ?? null;
      if (value !== null && countBytes(value) > MAX_READABLE_VALUE_BYTES) {
        throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
      }
      return value;
    },
    async setItem(key, value) {
      if (storage.shouldFailWrite(key)) throw new Error(`Injected write failure: key=${key}`);
      const valueBytes = countBytes(value);
      const bytesByKey = new Map(writtenBytesByKey).set(key, valueBytes);
      const totalBytes = [...bytesByKey.values()].reduce((sum, byteCount) => sum + byteCount, 0);
      if (totalBytes > capacityBytes) throw new Error(`Database is full: totalBytes=${totalBytes}`);
      storage.entries.set(key, value);
      writtenBytesByKey.set(key, valueBytes);
    },
    async removeItem(key) {
      if (storage.shouldFailWrite(key)) throw new Error(`Injected write failure: key=${key}`);
      storage.entries.delete(key);
      writtenBytesByKey.delete(key);
    },
  };
  return storage;
}

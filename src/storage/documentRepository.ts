import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from '../services/KeyValueStorage';
import { readStoredValue, serializeStoredValue, type ReadFailure, type StoredFormat } from './storedValue';

/** A small value that is read and written whole, such as the settings. */
export interface DocumentDefinition<T> extends StoredFormat<T> {
  key: string;
  defaultValue: T;
}

export interface LoadedDocument<T> {
  /** The default value when nothing is stored or `readFailure` is set. */
  value: T;
  readFailure: ReadFailure | null;
}

export interface DocumentRepository<T> {
  load(): Promise<LoadedDocument<T>>;
  /** Applies `transform` to the stored value and resolves to the result once it is written. */
  update(transform: (value: T) => T): Promise<T>;
}

/**
 * Never overwrites what it cannot read. A corrupt value stays under its key and the document continues
 * under `key~1`, `key~2` and so on. After a failed read, or on a newer version, `update` rejects.
 */
export function createDocumentRepository<T>(
  storage: KeyValueStorage,
  definition: DocumentDefinition<T>,
): DocumentRepository<T> {
  const mutex = new Mutex();

  async function readActiveGeneration(generation = 0): Promise<LoadedDocument<T> & { key: string }> {
    const key = generation === 0 ? definition.key : `${definition.key}~${generation}`;
    const result = await readStoredValue(storage, key, definition);
    switch (result.status) {
      case 'ok':
        return { key, value: result.value, readFailure: null };
      case 'corrupt':
        return readActiveGeneration(generation + 1);
      case 'missing':
        return { key, value: definition.defaultValue, readFailure: generation > 0 ? 'corrupt' : null };
      default:
        return { key, value: definition.defaultValue, readFailure: result.status };
    }
  }

  return {
    load: () =>
      mutex.runExclusive(async () => {
        const { value, readFailure } = await readActiveGeneration();
        return { value, readFailure };
      }),
    update: (transform) =>
      mutex.runExclusive(async () => {
        const { key, value, readFailure } = await readActiveGeneration();
        if (readFailure === 'read_failed' || readFailure === 'newer_version') {
          throw new Error(`Document is not writable: key=${key}, readFailure=${readFailure}`);
        }
        // Validation before the write keeps an invalid value from making the document unreadable.
        const updatedValue = definition.schema.parse(transform(value));
        await storage.setItem(key, serializeStoredValue(definition, updatedValue));
        return updatedValue;
      }),
  };
}

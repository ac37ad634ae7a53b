import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../services/KeyValueStorage';
import {
  createDocumentRepository,
  type DocumentDefinition,
  type LoadedDocument,
} from '../storage/documentRepository';

export interface DocumentState<T> extends LoadedDocument<T> {
  isLoaded: boolean;
  load(): Promise<void>;
  /** Changes `value` once the write succeeds, and rejects if it fails. */
  update(transform: (value: T) => T): Promise<void>;
}

export type DocumentStore<T> = StoreApi<DocumentState<T>>;

export function createDocumentStore<T>(
  storage: KeyValueStorage,
  definition: DocumentDefinition<T>,
): DocumentStore<T> {
  const repository = createDocumentRepository(storage, definition);
  return createStore<DocumentState<T>>((set) => ({
    value: definition.defaultValue,
    readFailure: null,
    isLoaded: false,
    load: async () => set({ ...(await repository.load()), isLoaded: true }),
    update: async (transform) => set({ value: await repository.update(transform), readFailure: null }),
  }));
}

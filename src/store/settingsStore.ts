import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '../lib/settings/settings';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { createDocumentRepository, type LoadedDocument } from '../storage/documentRepository';
import { SETTINGS_DOCUMENT } from '../storage/settingsDocument';

export interface SettingsState extends LoadedDocument<Settings> {
  isLoaded: boolean;
  load(): Promise<void>;
  /** Applies at once, so that the app stays usable on broken storage. Rejects if the write fails. */
  changeSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(storage: KeyValueStorage): StoreApi<SettingsState> {
  const repository = createDocumentRepository(storage, SETTINGS_DOCUMENT);
  // Every write repeats the changes made since launch, which also stores those whose write failed.
  let changesSinceLaunch: Partial<Settings> = {};

  return createStore<SettingsState>((set) => ({
    value: DEFAULT_SETTINGS,
    readFailure: null,
    isLoaded: false,
    async load() {
      const { value, readFailure } = await repository.load();
      set({ value: { ...value, ...changesSinceLaunch }, readFailure, isLoaded: true });
    },
    async changeSettings(changes) {
      changesSinceLaunch = { ...changesSinceLaunch, ...changes };
      set(({ value }) => ({ value: { ...value, ...changes } }));
      await repository.update((storedSettings) => ({ ...storedSettings, ...changesSinceLaunch }));
    },
  }));
}

import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { createDocumentRepository } from '../../src/storage/documentRepository';
import { SETTINGS_DOCUMENT } from '../../src/storage/settingsDocument';
import type { PreviewParameters } from '../previewParameters';

/** Stores the settings that the URL names, as if the user had chosen them in an earlier run. */
export async function seedSettings(
  storage: KeyValueStorage,
  { theme, language, notice }: PreviewParameters,
): Promise<void> {
  if (!theme && !language && !notice) return;
  await createDocumentRepository(storage, SETTINGS_DOCUMENT)
    .update((settings) => ({
      ...settings,
      theme: theme ?? settings.theme,
      language: language ?? settings.language,
      safetyAcknowledged: notice === 'skip' || settings.safetyAcknowledged,
    }))
    // The app must still start, to show how it handles settings that it cannot read.
    .catch((error) => console.warn('Settings were not seeded', error));
}

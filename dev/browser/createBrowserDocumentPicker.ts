import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../../src/services/DocumentPicker';

/** Opens the browser's file input. */
export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      const file = (await getDocumentAsync()).assets?.[0]?.file;
      return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
    },
  };
}

import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../DocumentPicker';

export function createDeviceDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      // No type filter: mail and cloud apps often label a JSON file as `application/octet-stream`.
      const result = await getDocumentAsync({ copyToCacheDirectory: true });
      if (result.canceled) return null;
      const [{ name, uri }] = result.assets;
      const file = new File(uri);
      return { name, sizeBytes: file.size, readText: () => file.text() };
    },
  };
}

import type { DocumentPicker } from '../../src/services/DocumentPicker';
import { countBytes } from './countBytes';

export interface FakeDocument {
  name: string;
  content: string;
  /** Defaults to the UTF-8 size of `content`. */
  sizeBytes?: number;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** What the user picks. With `null` the user cancels. A `SharedFile` is assignable. */
  document: FakeDocument | null;
  /** Makes `readText` reject. */
  shouldFailRead: boolean;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    document: null,
    shouldFailRead: false,
    async pickDocument() {
      if (picker.document === null) return null;
      const { name, content, sizeBytes = countBytes(content) } = picker.document;
      return {
        name,
        sizeBytes,
        async readText() {
          if (picker.shouldFailRead) throw new Error(`Injected read failure: name=${name}`);
          return content;
        },
      };
    },
  };
  return picker;
}

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile, ShareSheet } from '../ShareSheet';

const UNIFORM_TYPE_IDS: Record<SharedFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

export function createDeviceShareSheet(): ShareSheet {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    async shareFile({ name, mimeType, content }) {
      // The file stays in the cache: the receiving app may read it after `shareAsync` resolves.
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDS[mimeType] });
    },
  };
}

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createDeviceDocumentPicker } from '../../../src/services/device/createDeviceDocumentPicker';

jest.mock('expo-document-picker');

it('resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await createDeviceDocumentPicker().pickDocument()).toBeNull();
});

it('measures and reads a document whose provider reports no size', async () => {
  const copy = new File(Paths.cache, 'copy');
  copy.write('{"version":1}');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'backup.json', uri: copy.uri, lastModified: 0 }],
  });

  const document = await createDeviceDocumentPicker().pickDocument();
  expect(document).toMatchObject({ name: 'backup.json', sizeBytes: 13 });
  expect(await document?.readText()).toBe('{"version":1}');
});

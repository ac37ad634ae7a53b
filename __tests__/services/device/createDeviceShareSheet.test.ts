import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createDeviceShareSheet } from '../../../src/services/device/createDeviceShareSheet';

jest.mock('expo-sharing');

it('shares a local file that replaces an earlier export of the same name', async () => {
  const shareSheet = createDeviceShareSheet();
  await shareSheet.shareFile({ name: 'log.csv', mimeType: 'text/csv', content: 'a longer, earlier export' });
  await shareSheet.shareFile({ name: 'log.csv', mimeType: 'text/csv', content: 'Ροφός,3.2' });

  const [uri, options] = jest.mocked(shareAsync).mock.calls[1];
  expect(uri).toMatch(/^file:\/\/.*\/log\.csv$/);
  expect(options).toEqual({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  expect(await new File(uri).text()).toBe('Ροφός,3.2');
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await createDeviceShareSheet().shareText('Back by 12:00');
  expect(share).toHaveBeenCalledWith({ message: 'Back by 12:00' });
});

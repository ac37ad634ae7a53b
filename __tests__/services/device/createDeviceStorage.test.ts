import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceStorage } from '../../../src/services/device/createDeviceStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => jest.clearAllMocks());

it('reads back what was written and not removed', async () => {
  const storage = createDeviceStorage();
  await storage.setItem('first', '1');
  await storage.multiSet([['second', '2']]);
  await storage.removeItem('first');
  expect(await storage.getAllKeys()).toEqual(['second']);
  expect(await storage.getItem('second')).toBe('2');
});

it('skips an empty multiSet, which AsyncStorage would reject', async () => {
  await createDeviceStorage().multiSet([]);
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

it('rejects when the write fails', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(createDeviceStorage().multiSet([['key', 'value']])).rejects.toThrow('disk is full');
});

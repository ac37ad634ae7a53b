import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createDeviceWakeLock } from '../../../src/services/device/createDeviceWakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

it('releases the tag that it acquired', () => {
  const wakeLock = createDeviceWakeLock();
  wakeLock.acquire();
  wakeLock.release();
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('bounatsa');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('bounatsa');
});

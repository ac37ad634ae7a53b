import { notificationAsync, selectionAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { createDeviceHaptics } from '../../../src/services/device/createDeviceHaptics';
import { flushPromises } from './nativeFixtures';

jest.mock('expo-haptics');

const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

beforeEach(() => jest.clearAllMocks());

it("vibrates in the platform's pattern format", () => {
  createDeviceHaptics().play('recovery');
  expect(vibrate).toHaveBeenCalledWith(Platform.select({ ios: [0, 600], android: [0, 350, 150, 350] }));
});

it('gives every cue and the alarm a distinct vibration', () => {
  (['hold', 'warning', 'recovery', 'done', 'alarm'] as const).forEach(createDeviceHaptics().play);
  expect(new Set(vibrate.mock.calls.map(String)).size).toBe(5);
});

it('uses the system feedback for a success', () => {
  createDeviceHaptics().play('success');
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it('logs a native failure instead of throwing', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(selectionAsync).mockRejectedValueOnce(new Error('No vibrator'));
  createDeviceHaptics().play('selection');
  await flushPromises();
  expect(warn).toHaveBeenCalledWith('Haptic feedback failed: pattern=selection', expect.any(Error));
});

import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import { createDeviceLinks } from '../../../src/services/device/createDeviceLinks';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'cy.bounatsa.app' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS',
    REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
  },
  startActivityAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('opens the dialer without asking whether it can', async () => {
  await createDeviceLinks().openDialer('112');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it('removes the separators of a phone number', async () => {
  await createDeviceLinks().openDialer('+357 00 000-000');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+35700000000');
});

it.each([
  ['location_services', ['android.settings.LOCATION_SOURCE_SETTINGS']],
  ['exact_alarms', ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:cy.bounatsa.app' }]],
] as const)("opens %s by intent on Android, and the app's settings on iOS", async (page, expectedIntent) => {
  await createDeviceLinks().openSettings(page);
  expect(jest.mocked(startActivityAsync).mock.calls).toEqual(
    Platform.OS === 'android' ? [expectedIntent] : [],
  );
  expect(Linking.openSettings).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it.each([
  [30, false],
  [31, Platform.OS === 'android'],
])('at system version %i, hasExactAlarmSetting is %s', (version, expectedValue) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  expect(createDeviceLinks().hasExactAlarmSetting).toBe(expectedValue);
});

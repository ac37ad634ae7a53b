import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import type { SettingsPage, SystemLinks } from '../SystemLinks';

const ANDROID_12_API_LEVEL = 31;

async function openSettings(page: SettingsPage): Promise<void> {
  // iOS lets an app open only its own settings page.
  if (page === 'app' || Platform.OS === 'ios') {
    await Linking.openSettings();
  } else if (page === 'location_services') {
    await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
  } else {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig?.android?.package}`,
    });
  }
}

export function createDeviceLinks(): SystemLinks {
  return {
    // No `canOpenURL` check: it reports false for a scheme that the manifest does not declare.
    openDialer: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
    openWebPage: (url) => Linking.openURL(url),
    openSettings,
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
  };
}

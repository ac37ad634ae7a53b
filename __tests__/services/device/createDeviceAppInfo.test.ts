import { getLocales } from 'expo-localization';

import { createDeviceAppInfo } from '../../../src/services/device/createDeviceAppInfo';

jest.mock('expo-localization');

it.each([
  [['el', 'en'], 'el'],
  [['ru', 'el', 'en'], 'el'],
  [['en', 'el'], 'en'],
  [['tr', null], 'en'],
])('selects the language for the preferences %j as %s', (languageCodes, expectedLanguage) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  jest.mocked(getLocales).mockReturnValue(locales as ReturnType<typeof getLocales>);
  expect(createDeviceAppInfo().getDeviceLanguage()).toBe(expectedLanguage);
});

import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '../../lib/text/localizedText';
import type { AppInfo } from '../AppInfo';

function isSupportedLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

export function createDeviceAppInfo(): AppInfo {
  return {
    version: Constants.expoConfig?.version ?? '',
    getDeviceLanguage() {
      const languageCodes = getLocales().map(({ languageCode }) => languageCode);
      return languageCodes.find(isSupportedLanguage) ?? 'en';
    },
  };
}

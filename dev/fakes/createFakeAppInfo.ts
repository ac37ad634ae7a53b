import packageManifest from '../../package.json';
import type { Language } from '../../src/lib/text/localizedText';
import type { AppInfo } from '../../src/services/AppInfo';

export interface FakeAppInfo extends AppInfo {
  deviceLanguage: Language;
}

export function createFakeAppInfo(deviceLanguage: Language = 'en'): FakeAppInfo {
  const appInfo: FakeAppInfo = {
    version: packageManifest.version,
    deviceLanguage,
    getDeviceLanguage: () => appInfo.deviceLanguage,
  };
  return appInfo;
}

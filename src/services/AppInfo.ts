import type { Language } from '../lib/text/localizedText';

export interface AppInfo {
  version: string;
  /** The first supported language in the phone's preference list, or English. */
  getDeviceLanguage(): Language;
}

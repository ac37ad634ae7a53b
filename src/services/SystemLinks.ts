export type SettingsPage = 'app' | 'location_services' | 'exact_alarms';

/** Opens other apps. Every method rejects when the target cannot be opened. */
export interface SystemLinks {
  openDialer(phoneNumber: string): Promise<void>;
  openWebPage(url: string): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
  /** True from Android 12, where notifications are late unless the user allows exact alarms. */
  hasExactAlarmSetting: boolean;
}

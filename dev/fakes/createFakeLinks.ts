import type { SettingsPage, SystemLinks } from '../../src/services/SystemLinks';

export interface FakeLinks extends SystemLinks {
  dialedNumbers: string[];
  openedUrls: string[];
  openedSettingsPages: SettingsPage[];
  /** Makes every method reject, as on a device without a dialer or browser. */
  shouldFail: boolean;
}

export function createFakeLinks(): FakeLinks {
  async function recordTarget<T extends string>(targets: T[], target: T): Promise<void> {
    if (links.shouldFail) throw new Error(`Injected link failure: target=${target}`);
    targets.push(target);
  }

  const links: FakeLinks = {
    dialedNumbers: [],
    openedUrls: [],
    openedSettingsPages: [],
    shouldFail: false,
    hasExactAlarmSetting: false,
    openDialer: (phoneNumber) => recordTarget(links.dialedNumbers, phoneNumber),
    openWebPage: (url) => recordTarget(links.openedUrls, url),
    openSettings: (page) => recordTarget(links.openedSettingsPages, page),
  };
  return links;
}

import type { Page } from '@playwright/test';

import { formatPreviewQuery, type PreviewQuery } from '../../dev/previewParameters';

/** 09:00 in Cyprus on a summer Saturday, after the safety notice. Pass `undefined` to clear a default. */
const DEFAULT_QUERY: PreviewQuery = { now: '2027-07-10T06:00:00Z', notice: 'skip' };

/** Opens the preview in a phone-sized window and waits until the app has hidden its splash screen. */
export async function openApp(page: Page, query: PreviewQuery = {}): Promise<void> {
  await page.goto(`/${formatPreviewQuery({ ...DEFAULT_QUERY, ...query })}`);
  await page.waitForFunction(() => window.simulator?.fakes.lifecycle.isSplashScreenVisible === false);
}

import type { Locator, Page } from '@playwright/test';

import type { PreviewQuery } from '../../dev/previewParameters';
import { createTranslate, type MessageKey, type Translate } from '../../src/i18n/translate';
import type { Language } from '../../src/lib/text/localizedText';
import { openApp } from '../support/openApp';

/** Longer than any sheet or toast transition. */
const TRANSITION_WAIT_MS = 700;

/** Operates the app by message key, so that a scene works in either language. */
export interface SceneDriver {
  page: Page;
  t: Translate;
  getButton(name: string | RegExp): Locator;
  pressButton(key: MessageKey): Promise<void>;
  openTab(key: MessageKey): Promise<void>;
  fillField(key: MessageKey, text: string): Promise<void>;
  /** Locks the phone and unlocks it at `isoTime`. */
  resumeAt(isoTime: string): Promise<void>;
}

/** One state of one screen. The layout tests and the screenshots both visit every scene. */
export interface Scene {
  name: string;
  query?: PreviewQuery;
  navigate?: (driver: SceneDriver) => Promise<void>;
}

function createDriver(page: Page, language: Language): SceneDriver {
  const t = createTranslate(language);
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  return {
    page,
    t,
    getButton,
    // The last match is in the topmost sheet, if one is open.
    pressButton: (key) => getButton(t(key)).last().click(),
    openTab: (key) => page.getByRole('tab', { name: t(key) }).click(),
    fillField: (key, text) => page.getByLabel(t(key), { exact: true }).fill(text),
    resumeAt: (isoTime) =>
      page.evaluate((timeMs) => {
        const { clock, lifecycle } = window.simulator!.fakes;
        lifecycle.setForeground(false);
        clock.setNowMs(timeMs);
        lifecycle.setForeground(true);
      }, Date.parse(isoTime)),
  };
}

export async function openScene(page: Page, scene: Scene, query: PreviewQuery & { language: Language }) {
  await openApp(page, { ...query, ...scene.query });
  await scene.navigate?.(createDriver(page, query.language));
}

export async function resizeScene(page: Page, viewport: { width: number; height: number }) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(TRANSITION_WAIT_MS);
}

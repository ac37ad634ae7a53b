import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const port = Number(process.env.E2E_PORT ?? 8099);
const runningServerUrl = process.env.E2E_BASE_URL;
const baseURL = runningServerUrl ?? `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
  // The map renders in software, which is slow on a busy machine.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Neither UTC nor Cyprus time, so any dependency on the phone's time zone fails a test.
    timezoneId: 'America/Los_Angeles',
    // Without a GPU, emulating one for the whole page is slower than software compositing.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu-compositing'] },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: runningServerUrl
    ? undefined
    : {
        command: `npm run preview:export && npx sirv dev/dist --host 127.0.0.1 --port ${port} --quiet`,
        cwd: __dirname,
        url: baseURL,
        timeout: 900_000,
      },
});

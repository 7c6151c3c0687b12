import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const candidates = (process.env.PATH ?? '').split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));

export default defineConfig({
  testDir: 'e2e',
  testIgnore: process.env.TEST_DATABASE_URL ? [] : ['*.postgres.spec.ts'],
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  workers: 2,
  // A test that needs its retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Vienna',
    actionTimeout: 20_000,
    // Nothing is half faded in when axe measures contrast or a picture is taken.
    contextOptions: { reducedMotion: 'reduce' },
    // A worker would answer requests behind the back of `page.route`. Offline tests allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path)) },
  },
});

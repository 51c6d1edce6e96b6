import { defineConfig } from '@playwright/test';
import { chromiumPath } from './web-build';

export const SMALL_PHONE = { width: 360, height: 640 };
export const LARGE_PHONE = { width: 390, height: 844 };

export default defineConfig({
  globalSetup: './global-setup.ts',
  outputDir: '../../test-results/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumPath },
    // Far from every price area, so that a screen which uses the phone's time zone fails.
    timezoneId: 'Pacific/Auckland',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testIgnore: 'screens/*', use: { locale: 'en-GB', viewport: LARGE_PHONE } },
    { name: 'screens', testDir: 'screens', use: { locale: 'sv-SE', viewport: SMALL_PHONE } },
  ],
});

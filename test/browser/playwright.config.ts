import { defineConfig } from '@playwright/test';
import { chromiumPath } from './web-build';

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
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from every price area, so that a screen which uses the phone's time zone fails.
    timezoneId: 'Pacific/Auckland',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});

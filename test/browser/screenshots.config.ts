/** `npm run screenshots`: saves every screen and state in each language, phone size and theme. */
import { defineConfig } from '@playwright/test';
import testConfig, { LARGE_PHONE, SMALL_PHONE } from './playwright.config';
import type { ScreenOptions } from './screens/fixtures';

const projects = ['en-GB', 'sv-SE'].flatMap((locale) =>
  [SMALL_PHONE, LARGE_PHONE].map((viewport) => {
    const name = `${locale}-${viewport.width}`;
    return {
      name,
      testDir: 'screens',
      use: { locale, viewport, screenshotDirectory: `test-results/screenshots/${name}` },
    };
  }),
);

export default defineConfig<ScreenOptions>({ ...testConfig, projects });

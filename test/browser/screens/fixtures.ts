/** The tests in this directory visit every screen, sheet and state, in the language of the project's locale. */
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { test as base, expect } from '../fixtures';
import { auditScreen } from './audit-screen';
import { createExtremeHousehold } from './extreme-household';

export interface ScreenOptions {
  screenshotDirectory: string | undefined;
}

interface TestFixtures extends ScreenOptions {
  t: (key: string, values?: object) => string;
  /** Waits for `expectedText` and for the screen to finish loading, then audits it. */
  audit: (screenName: string, expectedText: string | RegExp) => Promise<void>;
}

interface WorkerFixtures {
  /** Shared by the tests of a worker, so they must not change it. */
  household: Awaited<ReturnType<typeof createExtremeHousehold>>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  screenshotDirectory: [undefined, { option: true }],

  page: async ({ page }, use) => {
    // The dev build's push banner would cover the header.
    await page.route('**/notifications/*', (route) => route.fulfill({ json: [] }));
    await use(page);
    // A `rewriteResponses` handler that is still fetching would fail when the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  household: [
    async ({ server }, use) => use(await createExtremeHousehold(server)),
    { scope: 'worker' },
  ],

  t: async ({ locale }, use) => {
    const { language } = new Intl.Locale(locale!);
    const fileUrl = new URL(`../../../apps/mobile/src/i18n/${language}.json`, import.meta.url);
    const resources = { [language]: { translation: JSON.parse(await readFile(fileUrl, 'utf8')) } };
    await use(
      await createInstance().init({
        resources,
        lng: language,
        interpolation: { escapeValue: false },
      }),
    );
  },

  audit: ({ app, page, screenshotDirectory }, use) =>
    use(async (screenName, expectedText) => {
      await expect(app.getText(expectedText)).toBeVisible();
      await expect(
        page.locator('[role=progressbar]:not([aria-hidden]):visible'),
      ).not.toBeInViewport();
      await auditScreen(page, screenName, screenshotDirectory);
    }),
});

/** Rewrites the server's JSON responses to `url`, for a state that would take long to reach. */
export const rewriteResponses = (page: Page, url: string, editBody: (body: any) => unknown) =>
  page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editBody(await response.json()) });
  });

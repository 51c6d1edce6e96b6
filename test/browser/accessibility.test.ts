/** Visits every screen and kind of sheet in both themes. SCREENSHOT_DIR also saves a picture of each. */
import { AxeBuilder } from '@axe-core/playwright';
import { createEmail, expect, test } from './fixtures';

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe finds no serious violation in ${colorScheme}`, () => {
    test.use({ colorScheme });

    async function auditScreen(page, screenName: string) {
      await expect(page.getByRole('progressbar').filter({ visible: true })).not.toBeInViewport();
      await page.waitForFunction(
        'document.getAnimations().every((animation) => animation.effect.getTiming().iterations === Infinity)',
      );
      if (process.env.SCREENSHOT_DIR)
        await page.screenshot({
          path: `${process.env.SCREENSHOT_DIR}/${screenName}-${colorScheme}.png`,
        });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(findings, screenName).toEqual([]);
    }

    test('while signing in', async ({ app, page }) => {
      await app.openSignedOut();
      await expect(app.getText('Charge at low tide')).toBeVisible();
      await auditScreen(page, 'welcome');
      await app.tapButton('Sign in');
      await auditScreen(page, 'sign-in');
      await app.fillField('E-mail', createEmail());
      await app.tapButton('E-mail me a code');
      await app.fillField('Six-digit code', '204');
      await auditScreen(page, 'code');
    });

    test('during setup', async ({ app, page }) => {
      await app.openSignedOut();
      await app.tapButton('Create account');
      await app.fillField('E-mail', createEmail());
      await app.tapButton('Create account');
      await auditScreen(page, 'sign-up');
      await app.fillField('Password', 'correct horse');
      await app.tapButton('Create account');
      await app.tapButton('Price area');
      await auditScreen(page, 'picker');
      await app.selectOption('SE3');
      await auditScreen(page, 'setup-location');
      await app.tapButton('Continue');
      await expect(app.getText('Add your charger')).toBeVisible();
      await auditScreen(page, 'setup-charger');
      await app.tapButton('Continue');
      await expect(app.getText('Connect it')).toBeVisible();
      await auditScreen(page, 'setup-pairing');
      await app.tapButton('Skip');
      await auditScreen(page, 'setup-car');
      await app.tapButton('Skip');
      await auditScreen(page, 'home-empty');
    });

    test('on the tabs', async ({ app, demo, page }) => {
      await app.openSignedIn(demo.owner);
      for (const tabName of ['Home', 'More', 'Prices', 'Strategy']) {
        await app.openTab(tabName);
        await auditScreen(page, tabName.toLowerCase());
      }
      await app.selectOption('Solar');
      await auditScreen(page, 'strategy-solar');
      await app.openTab('Sessions');
      await auditScreen(page, 'sessions');
      await page.getByTestId('session-row').nth(1).click();
      await auditScreen(page, 'session');
    });

    test('under More', async ({ app, demo, page }) => {
      async function openAndAudit(buttonName: string, screenName: string) {
        await app.tapButton(buttonName);
        await auditScreen(page, screenName);
      }
      await app.openSignedIn(demo.owner);
      await app.openTab('More');
      await openAndAudit('Load management', 'load');
      await app.tapButton('Back');
      await openAndAudit('Notifications', 'notifications');
      await app.tapButton('Back');
      await openAndAudit('Members', 'members');
      await openAndAudit('Invite someone', 'form-sheet');
      await app.tapButton('Close');
      await app.tapButton('Back');
      await openAndAudit(demo.owner.email, 'account');
      await openAndAudit('Delete account', 'confirm-sheet');
      await app.tapButton('Close');
      await app.tapButton('Back');
      await openAndAudit('Devices', 'devices');
      await openAndAudit('Garage', 'charger');
      await app.tapButton('Back');
      await openAndAudit('Harbour Road', 'location');
    });
  });
}

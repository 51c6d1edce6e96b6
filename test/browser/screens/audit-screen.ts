import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MAX_SCREENSHOT_HEIGHT = 2000;

async function waitUntilSettled(page: Page) {
  await page.evaluate(
    'new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
  );
  await page.waitForFunction(
    'document.getAnimations().every((animation) => animation.effect.getTiming().iterations === Infinity)',
  );
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** A screen that scrolls gets a second screenshot, with its whole content. */
async function saveScreenshots(page: Page, pathPrefix: string) {
  await page.screenshot({ path: `${pathPrefix}.png` });
  const overflows = await page
    .locator('[tabindex="0"], [role=dialog] *')
    .evaluateAll((elements) =>
      elements.map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight),
    );
  const overflow = Math.max(...overflows);
  if (overflow <= 0) return;

  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_SCREENSHOT_HEIGHT) });
  await page.screenshot({ path: `${pathPrefix}-whole.png` });
  await page.setViewportSize({ width, height });
}

/** Expects axe to find no serious violation on the current screen, in light and in dark. */
export async function auditScreen(page: Page, screenName: string, screenshotDirectory?: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitUntilSettled(page);
    expect.soft(await listSeriousViolations(page), `${screenName} in ${colorScheme}`).toEqual([]);
    if (screenshotDirectory)
      await saveScreenshots(page, `${screenshotDirectory}/${screenName}-${colorScheme}`);
  }
}

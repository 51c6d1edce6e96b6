import { expect, type Page } from '@playwright/test';
import axe, { type AxeResults } from 'axe-core';

const MAX_SCREENSHOT_HEIGHT = 2000;

async function waitForAnimations(page: Page) {
  await page.evaluate(
    'new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
  );
  await page.waitForFunction(
    'document.getAnimations().every((animation) => animation.effect.getTiming().iterations === Infinity)',
  );
  // A sheet gets its role in the render that follows its fade-in.
  await expect(page.locator('[aria-modal]:not([role=dialog])')).toHaveCount(0);
}

async function listSeriousViolations(page: Page) {
  if (!(await page.evaluate(`'axe' in window`))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<AxeResults>(`axe.run({ reporter: 'no-passes' })`);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** The text of each element that extends past a side of the screen and cannot be scrolled into view. */
const listClippedTexts = (page: Page) =>
  page.locator('[dir=auto]:visible').evaluateAll((elements) =>
    elements
      .filter((element) => {
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          if (getComputedStyle(parent).overflowX === 'auto') return false;
        }
        const { left, right } = element.getBoundingClientRect();
        return left < 0 || right > window.innerWidth;
      })
      .map((element) => element.textContent),
  );

/** How far the view at the center of the screen can scroll, in pixels. */
const measureOverflow = (page: Page) =>
  page.evaluate(() => {
    let element = document.elementFromPoint(window.innerWidth / 2, window.innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto')
      element = element.parentElement;
    return element ? element.scrollHeight - element.clientHeight : 0;
  });

/** A screen that scrolls gets a second screenshot, with its whole content. */
async function saveScreenshots(page: Page, pathPrefix: string) {
  await page.screenshot({ path: `${pathPrefix}.png` });
  const overflow = await measureOverflow(page);
  if (overflow === 0) return;

  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_SCREENSHOT_HEIGHT) });
  await waitForAnimations(page);
  await page.screenshot({ path: `${pathPrefix}-whole.png` });
  await page.setViewportSize({ width, height });
}

/** Expects no serious axe violation in light or dark, and no clipped text. */
export async function auditScreen(page: Page, screenName: string, screenshotDirectory?: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForAnimations(page);
    expect.soft(await listSeriousViolations(page), `${screenName} in ${colorScheme}`).toEqual([]);
    if (screenshotDirectory)
      await saveScreenshots(page, `${screenshotDirectory}/${screenName}-${colorScheme}`);
  }
  expect.soft(await listClippedTexts(page), `clipped text on ${screenName}`).toEqual([]);
}

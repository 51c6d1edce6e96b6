import { readFile } from 'node:fs/promises';
import { expect, test } from './fixtures';

test.beforeEach(async ({ app, demo }) => {
  await app.openSignedIn(demo.owner);
  await app.openTab('Sessions');
});

test('check 8: a 10 kWh session with cost 1.00 and baseline 1.80 shows savings of 0.80', async ({
  app,
}) => {
  await app.tapButton(/17:40.* 10\skWh/);
  await expect(app.getText('€0.80')).toBeVisible();
  await expect(
    app.getText('Charging right away at 17:40 at 11 kW would have cost €1.80. You paid €1.00.'),
  ).toBeVisible();
});

test('touching the chart reads out time, power and price', async ({ app, page }) => {
  await app.tapButton(/17:40.* 10\skWh/);
  await page.getByRole('img', { name: /^Charging power/ }).click({ position: { x: 10, y: 80 } });
  await expect(app.getText(/17:40 · 0\skW · €0.1800\/kWh/)).toBeVisible();
});

test('the active session is on top, and its detail updates live', async ({ app, page }) => {
  await page.getByTestId('session-row').first().click();
  await expect(app.getText('Active')).toBeVisible();
  const totalRow = app.getText('Total').locator('..');
  await expect(totalRow).not.toHaveText((await totalRow.textContent())!);
});

test('the car filter lists only that car', async ({ app, page }) => {
  await app.selectOption('Kia Niro EV');
  const rows = page.getByTestId('session-row');
  await expect(rows.filter({ hasText: 'Volvo' })).toHaveCount(0);
  await expect(rows.filter({ hasText: 'Kia' }).first()).toBeVisible();
});

test('a month bar jumps to its month', async ({ page }) => {
  const bar = page.getByRole('button', { name: /^\w+ \d{4}: Saved/ }).nth(3);
  const [month] = (await bar.getAttribute('aria-label'))!.split(':');
  await bar.click();
  await expect(page.getByRole('heading', { name: month }).first()).toBeInViewport();
});

test('scrolling loads the next page', async ({ page }) => {
  const nextPage = page.waitForResponse(/sessions\?cursor=/);
  await page.getByTestId('session-row').first().hover();
  await page.mouse.wheel(0, 3000);
  expect((await (await nextPage).json()).items.length).toBeGreaterThan(0);
});

test('a month downloads as CSV with a byte order mark', async ({ page }) => {
  const download = page.waitForEvent('download');
  await page
    .getByRole('button', { name: /^Export/ })
    .first()
    .click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^\uFEFFStarted,Ended,Car,.*\r\n\d{4}-/,
  );
});

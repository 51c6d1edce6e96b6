import { floorTo, HOUR, localTime } from '@lowtide/core';
import { expect, test } from './fixtures';

test('check 3: Start sends RemoteStartTransaction, and the connector charges in an active session', async ({
  app,
  home,
}) => {
  home.charger.plugIn(1);
  await app.openSignedIn(home.owner);
  await expect(app.getText('Plugged in')).toBeVisible();

  await app.tapButton('Start charging');

  await expect(app.getText('9.9')).toBeVisible();
  await expect(app.getButton('Stop charging')).toBeEnabled();
  expect(home.charger.received.map(({ action }) => action)).toContain('RemoteStartTransaction');
  expect((await home.owner.get(`/chargers/${home.chargerId}`)).connectors[0].state).toBe(
    'charging',
  );
  expect((await home.owner.get(`${home.path}/sessions`)).items).toMatchObject([
    { status: 'active' },
  ]);
});

test('check 4: an unanswered Stop times out with an error, and Retry sends it again', async ({
  app,
  home,
  page,
}) => {
  await home.owner.put(`${home.path}/strategy`, { mode: 'immediate' });
  home.charger.plugIn(1);
  await app.openSignedIn(home.owner);
  await expect(app.getText('9.9')).toBeVisible();
  home.charger.habits.ignoresCommands = true;

  const response = page.waitForResponse((candidate) => candidate.status() === 202);
  await app.tapButton('Stop charging');
  const { id } = await (await response).json();

  await expect(app.getText('The charger did not answer within 30 seconds.')).toBeVisible({
    timeout: 50_000,
  });
  expect(await home.owner.get(`/commands/${id}`)).toMatchObject({ status: 'timeout' });

  home.charger.habits.ignoresCommands = false;
  await app.tapButton('Retry');
  await expect(app.getText('Stopped')).toBeVisible();
  await expect(app.getButton('Retry')).toBeHidden();
});

test('check 7: two cars on a 3×16 A fuse are allocated 4.97 kW each', async ({
  app,
  home,
  page,
}) => {
  await home.owner.put(`${home.path}/strategy`, { mode: 'immediate' });
  home.charger.plugIn(1);
  home.charger.plugIn(2);
  await app.openSignedIn(home.owner);
  await app.openTab('More');
  await app.tapButton('Load management');
  await expect(page.getByText('4.97 kW', { exact: true })).toHaveCount(2);
  await expect(page.getByText('14.4 / 16 A')).toHaveCount(3);
});

test('a new fuse reaches the charger at once', async ({ app, home, page }) => {
  await home.owner.put(`${home.path}/strategy`, { mode: 'immediate' });
  home.charger.plugIn(1);
  await app.openSignedIn(home.owner);
  await app.openTab('More');
  await app.tapButton('Load management');
  await app.tapButton('Edit the fuse');
  await app.fillField('Main fuse', '10');
  await app.tapButton('Save');
  await expect(page.getByText('9.0 / 10 A')).toHaveCount(3);
});

test('the car charges under a high price limit, and pauses under a low one', async ({
  app,
  home,
}) => {
  async function saveLimit(priceLimit: string) {
    await app.openTab('Strategy');
    await app.fillField('Highest price', priceLimit);
    await app.tapButton(/^Save$/);
    await expect(app.getButton(/^Saved$/)).toBeDisabled();
    await app.openTab('Home');
  }
  home.charger.plugIn(1);
  await app.openSignedIn(home.owner);

  await saveLimit('0,9');
  await expect(app.getText('9.9')).toBeVisible();

  await saveLimit('−0,5');
  await expect(app.getText('Paused')).toBeVisible();
  await expect(app.getButton('Start charging')).toBeEnabled();
});

test("Home states the next start in the location's time zone", async ({ app, home }) => {
  const start = floorTo(Date.now(), HOUR) + 3 * HOUR;
  const [scheduleStart, scheduleEnd] = [start, start + HOUR].map((at) =>
    localTime(at, 'Europe/Stockholm'),
  );
  await home.owner.put(`${home.path}/strategy`, { mode: 'scheduled', scheduleStart, scheduleEnd });
  home.charger.plugIn(1);
  await app.openSignedIn(home.owner);
  await expect(
    app.getText(new RegExp(`Waiting for your schedule. Starts (tomorrow )?${scheduleStart}`)),
  ).toBeVisible();
});

test('price settings are remembered across modes and restarts', async ({ app, home, page }) => {
  await home.owner.put(`${home.path}/strategy`, {
    mode: 'priceLimit',
    priceLimit: 0.12,
    readyBy: '07:00',
    targetKwh: 20,
  });
  await app.openSignedIn(home.owner);
  await app.openTab('Strategy');
  await app.selectOption('Immediate');
  await app.tapButton(/^Save$/);
  await expect(app.getButton(/^Saved$/)).toBeVisible();

  await page.reload();
  await app.openTab('Strategy');
  await expect(page.getByRole('radio', { name: 'Immediate' })).toBeChecked();
  await app.selectOption('Price limit');
  await expect(app.getField('Highest price')).toHaveValue('0.12');
  await expect(app.getField('Ready by')).toHaveValue('07:00');
});

test('a value out of range keeps its text and shows the allowed range', async ({ app, home }) => {
  await app.openSignedIn(home.owner);
  await app.openTab('Strategy');
  await app.fillField('Highest price', '12');
  await app.tapButton(/^Save$/);
  await expect(app.getText('Enter a value from -1 to 10.')).toBeVisible();
  await expect(app.getField('Highest price')).toHaveValue('12');
});

test('check 11: with location permission denied, Solar asks for coordinates and refuses to save without them', async ({
  app,
  home,
  context,
  page,
}) => {
  await context.grantPermissions([]);
  await app.openSignedIn(home.owner);
  await app.openTab('Strategy');
  await app.selectOption('Solar');
  await app.tapButton('Use my position');
  await expect(app.getText(/permission is denied. Enter the coordinates by hand/)).toBeVisible();

  await app.fillField('Panel power', '8');
  await app.tapButton(/^Save$/);
  await expect(page.getByText('This is required.')).toHaveCount(2);
  expect(await home.owner.get(`${home.path}/strategy`)).toMatchObject({ mode: null });
});

test('Solar mode saves typed coordinates with its settings', async ({ app, home }) => {
  await app.openSignedIn(home.owner);
  await app.openTab('Strategy');
  await app.selectOption('Solar');
  await app.fillField('Latitude', '59,3');
  await app.fillField('Longitude', '18.1');
  await app.fillField('Panel power', '8');
  await expect(app.getText('A typical day')).toBeVisible();
  await app.tapButton(/^Save$/);
  await expect(app.getButton(/^Saved$/)).toBeVisible();
  expect(await home.owner.get('/locations')).toMatchObject([{ lat: 59.3, lon: 18.1 }]);
  expect(await home.owner.get(`${home.path}/strategy`)).toMatchObject({ mode: 'solar', pvKwp: 8 });
});

test('a fault is pushed to the device and listed under Notifications', async ({
  app,
  home,
  page,
}) => {
  const registration = page.waitForResponse('**/me/device-token');
  await app.openSignedIn(home.owner);
  await registration;
  home.charger.fault(1);
  await app.tapButton('Dismiss');
  await app.tapButton('1 new alert');
  await expect(app.getText('New')).toBeVisible();
});

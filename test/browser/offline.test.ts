import { createAirplaneMode, createUser, expect, test } from './fixtures';

const readStorage = (page): Promise<string> => page.evaluate('JSON.stringify(localStorage)');

test('check 9: a cold start in airplane mode shows cached data, a banner and a disabled button', async ({
  app,
  demo,
  page,
  server,
}) => {
  const setAirplaneMode = await createAirplaneMode(page, server);
  await app.openSignedIn(demo.owner);
  await expect(app.getButton('Stop charging')).toBeEnabled();
  for (const endpoint of ['getChargers', 'getLocationCars', 'getSessions', 'getMonthTotals']) {
    await expect.poll(() => readStorage(page)).toContain(`endpointName\\\\\\":\\\\\\"${endpoint}`);
  }

  await setAirplaneMode(true);
  await page.reload();

  await expect(app.getText(/^Offline. Last updated/)).toBeVisible();
  await expect(app.getText('Volvo EX30')).toBeVisible();
  await expect(app.getButton('Stop charging')).toBeDisabled();
  await app.openTab('Sessions');
  await expect(page.getByTestId('session-row').first()).toBeVisible();
});

test('losing the network disables saving', async ({ app, home, context }) => {
  await app.openSignedIn(home.owner);
  await app.openTab('Strategy');
  await app.fillField('Highest price', '0.1');
  await context.setOffline(true);
  await expect(app.getButton(/^Save$/)).toBeDisabled();
});

test('the app reconnects and catches up after a dropped socket', async ({
  app,
  home,
  page,
  server,
}) => {
  const setAirplaneMode = await createAirplaneMode(page, server);
  await app.openSignedIn(home.owner);
  await expect(app.getText('Available')).toBeVisible();
  await setAirplaneMode(true);
  await expect(app.getText(/^Offline/)).toBeVisible();

  home.charger.plugIn(1);
  await home.charger.tick();
  await setAirplaneMode(false);

  await expect(app.getButton('Start charging')).toBeEnabled();
  await expect(app.getText(/^Offline/)).toBeHidden();
});

test("a charger's ID is never written to storage", async ({ app, home, page }) => {
  const { ocppId } = home.charger.options;
  await app.openSignedIn(home.owner);
  await app.openTab('More');
  await app.tapButton('Devices');
  await app.tapButton('Garage');
  await expect(app.getText(ocppId)).toBeVisible();
  await home.owner.patch(`/chargers/${home.chargerId}`, { name: 'Carport' });
  await expect.poll(() => readStorage(page)).toContain('Carport');
  expect(await readStorage(page)).not.toContain(ocppId);
});

test('the next account sees nothing of the last', async ({ app, home, page, server }) => {
  await app.openSignedIn(home.owner);
  await expect.poll(() => readStorage(page)).toContain('Garage');
  await app.openTab('More');
  await app.tapButton(home.owner.email);
  await app.tapButton('Sign out');
  await expect.poll(() => readStorage(page)).not.toMatch(new RegExp(`Garage|${home.owner.email}`));

  await app.submitSignInForm(await createUser(server));
  await expect(app.getButton('Add a charger')).toBeVisible();
});

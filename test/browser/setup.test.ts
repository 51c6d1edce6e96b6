import { CHARGER_ID_PATTERN, createEmail, createUser, expect, test } from './fixtures';

async function createAccount(app) {
  await app.openSignedOut();
  await app.tapButton('Create account');
  await app.fillField('E-mail', createEmail());
  await app.fillField('Password', 'correct horse');
  await app.tapButton('Create account');
  await expect(app.getText('Where do you charge?')).toBeVisible();
}

/** Skips the location step, and returns the charger ID that the pairing step shows. */
async function startPairing(app) {
  await createAccount(app);
  await app.tapButton('Skip');
  await app.tapButton('Price area');
  await app.selectOption('SE3');
  await app.tapButton('Continue');
  await app.fillField('Maximum power', '22');
  await app.tapButton('Continue');
  return app.getText(CHARGER_ID_PATTERN).innerText();
}

test('check 1: a new user who skips every step sees "Add a charger" on Home', async ({
  app,
  page,
}) => {
  await createAccount(app);
  for (let step = 1; step <= 3; step++) await app.tapButton('Skip');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(app.getButton('Add a charger')).toBeVisible();
});

test('check 2: a charger that boots with the shown ID is listed online with two connectors', async ({
  app,
  server,
}) => {
  await server.simulators.addCharger({ ocppId: await startPairing(app) });
  await expect(app.getText('Online')).toBeVisible();
  await expect(app.getText('Connector 1')).toBeVisible();
  await expect(app.getText('Connector 2')).toBeVisible();
});

test('going back from the car step shows the paired charger', async ({ app, server }) => {
  await server.simulators.addCharger({ ocppId: await startPairing(app) });
  await app.tapButton('Continue');
  await app.tapButton('Back');
  await expect(app.getText('Your charger is connected')).toBeVisible();
});

test('pairing times out after five minutes, and Retry keeps the ID', async ({ app, page }) => {
  const chargerId = await startPairing(app);
  await page.clock.setSystemTime(Date.now() + 301_000);
  await expect(app.getText('The charger has not connected')).toBeVisible();
  await app.tapButton('Retry');
  await expect(app.getText('Waiting for the charger')).toBeVisible();
  await expect(app.getText(chargerId)).toBeVisible();
});

test('an abandoned pairing is reused by the next one', async ({ app }) => {
  const chargerId = await startPairing(app);
  await app.tapButton('Skip');
  await app.tapButton('Skip');
  await app.tapButton('Add a charger');
  await app.tapButton('Continue');
  await expect(app.getText(chargerId)).toBeVisible();
});

test('a location takes its country and currency from the area, and a fee with a decimal comma', async ({
  app,
  server,
}) => {
  const user = await createUser(server);
  await app.openSignedIn(user);
  await app.openTab('Prices');
  await app.tapButton('Add a location');
  await app.tapButton('Price area');
  await app.fillField('Search', 'MALMO');
  await app.selectOption('SE4');
  await app.fillField('Grid fee', ' 0,55 ');
  await app.tapButton('Continue');
  await expect(app.getText('Price now')).toBeVisible();
  expect(await user.get('/locations')).toMatchObject([
    {
      priceArea: 'SE4',
      country: 'SE',
      currency: 'SEK',
      gridFeePerKwh: 0.55,
      mainFuseAmps: 16,
      phases: 3,
    },
  ]);
});

test('the device position fills in the coordinates', async ({ app, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 59.32931, longitude: 18.06858 });
  await createAccount(app);
  await app.tapButton('Use my position');
  await expect(app.getField('Latitude')).toHaveValue('59.33');
  await expect(app.getField('Longitude')).toHaveValue('18.07');
});

test('a VIN offers the models of its maker', async ({ app }) => {
  await createAccount(app);
  await app.tapButton('Skip');
  await app.tapButton('Skip');
  await app.fillField('VIN (optional)', 'sjn faaze1u 0123456');
  await app.tapButton('Choose your Nissan');
  await app.selectOption('Leaf');
  await expect(app.getField('Make')).toHaveValue('Nissan');
  await expect(app.getField('AC power')).toHaveValue('6.6');
});

test('Skip asks before it discards typed input', async ({ app }) => {
  await createAccount(app);
  await app.fillField('Name', 'Cabin');
  await app.tapButton('Skip');
  await app.tapButton('Keep editing');
  await expect(app.getField('Name')).toHaveValue('Cabin');
  await app.tapButton('Skip');
  await app.tapButton('Discard');
  await expect(app.getText('First, your price area')).toBeVisible();
});

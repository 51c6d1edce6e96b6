import { test } from './fixtures';

test.beforeEach(({ app, household }) => app.openSignedIn(household.owner));

test('Home, its pickers and Prices pass the audit', async ({ app, audit, t }) => {
  await audit('home', t('home.stop'));
  await app.tapButton('Mercedes-Benz');
  await audit('car-picker', t('car.choose'));
  await app.tapButton(t('common.close'));
  await app.tapButton('Sommarstugan');
  await audit('location-picker', t('devices.locations'));
  await app.tapButton(t('common.close'));
  await app.openTab(t('tabs.Prices'));
  await audit('prices', t('prices.now'));
});

test('every mode of Strategy passes the audit', async ({ app, audit, context, t }) => {
  await context.grantPermissions([]);
  await app.openTab(t('tabs.Strategy'));
  await audit('strategy-price-limit', t('strategy.preview'));
  await app.selectOption(t('strategy.modes.immediate'));
  await audit('strategy-immediate', t('strategy.descriptions.immediate'));
  await app.selectOption(t('strategy.modes.scheduled'));
  await audit('strategy-scheduled', t('strategy.descriptions.scheduled'));

  await app.selectOption(t('strategy.modes.solar'));
  await app.tapButton(t('coordinates.useDevice'));
  await app.fillField(t('coordinates.latitude'), '59,3');
  await app.fillField(t('coordinates.longitude'), '18,1');
  await app.fillField(t('strategy.panelPower'), '20');
  await audit('strategy-solar', t('solar.title'));
});

test('Sessions and a session pass the audit', async ({ app, audit, page, t }) => {
  await app.openTab(t('tabs.Sessions'));
  await audit('sessions', t('sessions.totalSaved'));
  await page.getByTestId('session-row').first().click();
  await audit('session-active', t('session.receipt'));
  await app.tapButton(t('common.back'));
  await app.tapButton(t('sessions.failed'));
  await audit('session-failed', t('session.stopReason'));
});

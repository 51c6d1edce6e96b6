import { CHARGER_ID_PATTERN, createEmail } from '../fixtures';
import { test } from './fixtures';

test('every step of Setup passes the audit', async ({ app, audit, page, server, t }) => {
  await app.openSignedOut();
  await app.tapButton(t('auth.createAccount'));
  await app.fillField(t('auth.email'), createEmail());
  await app.fillField(t('auth.password'), 'correct horse');
  await app.tapButton(t('auth.createAccount'));
  await audit('setup-location', t('location.headline'));

  await app.tapButton(t('common.skip'));
  await audit('setup-area', t('pairing.areaHeadline'));
  await app.tapButton(t('location.priceArea'));
  await audit('setup-area-picker', /SE3/);
  await app.selectOption('SE3');
  await app.tapButton(t('common.continue'));
  await audit('setup-charger', t('pairing.formHeadline'));

  await app.tapButton(t('common.continue'));
  await audit('pairing', t('pairing.waiting'));
  await page.clock.setSystemTime(Date.now() + 301_000);
  await audit('pairing-timeout', t('pairing.timeoutTitle'));
  await server.simulators.addCharger({ ocppId: await app.getText(CHARGER_ID_PATTERN).innerText() });
  await audit('pairing-found', t('pairing.foundText', { count: 2 }));

  await app.tapButton(t('common.continue'));
  await app.fillField(t('car.vin'), 'WVWZZZE1ZMP012345');
  await audit('setup-car', t('car.headline'));
  await app.tapButton(t('car.chooseModel', { make: 'Volkswagen' }));
  await audit('setup-car-picker', 'Volkswagen');
  await app.tapButton(t('common.close'));
  await app.tapButton(t('common.skip'));
  await audit('discard', t('discard.title'));
});

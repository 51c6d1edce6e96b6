import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressElement, renderApp } from './render-app';

test.each([
  [
    'Home',
    'Home',
    [],
    /^Waiting for cheaper hours. Starts tomorrow 02:00. 20\skWh by 07:00, about €1.84.$/,
  ],
  ['Prices', 'Prices', [], 'Cheapest window'],
  ['Strategy', 'Strategy', [], 'Preview'],
  ['Sessions', 'Sessions', [], 'Total saved'],
  ['Session', 'Sessions', ['Volvo EX30'], 'Receipt'],
  ['More', 'More', [], 'Appearance'],
  ['Account', 'More', ['Account'], 'Sign out'],
  ['EmailProof', 'More', ['Account', 'Confirm'], 'Confirm your address'],
  ['Devices', 'More', ['Devices'], 'Locations'],
  ['Charger', 'More', ['Devices', 'Garage'], 'AAAAA-BBBBB-CCCCC-DDDDD'],
  ['AddCharger', 'More', ['Devices', 'Add a charger'], 'Maximum power'],
  ['CarForm', 'More', ['Devices', 'Volvo EX30'], 'Delete car'],
  ['LocationForm', 'More', ['Devices', 'Harbour Road'], 'Sweden, Stockholm (SE3)'],
  ['Load', 'More', ['Load management'], 'Draw against the fuse'],
  ['Members', 'More', ['Members', 'Invite someone'], 'Send invitation'],
  ['Notifications', 'More', ['Notifications'], 'All quiet'],
])('the %s screen renders', async (_screenName, tabName, buttonNames, expectedText) => {
  await renderApp();
  await pressElement(tabName, 'tab');
  for (const name of buttonNames) await pressElement(name);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('signing up leads through Setup', async () => {
  await renderApp({ token: null });
  await pressElement('Create account');
  await fillField('E-mail', 'driver@example.com');
  await fillField('Password', 'correct horse');
  await pressElement('Create account');
  expect(await screen.findByText('Set up')).toBeOnTheScreen();
});

test('a forgotten password leads through Code to a new password', async () => {
  await renderApp({ token: null });
  await pressElement('Sign in');
  await fillField('E-mail', 'driver@example.com');
  await pressElement('Forgot your password?');
  await fillField('Six-digit code', '123 456');
  expect(await screen.findByText('Choose a new password')).toBeOnTheScreen();
});

test('a chart reads out the hour that is touched', async () => {
  await renderApp();
  const chart = await screen.findByRole('img', { name: /^Hourly prices/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  fireEvent(screen.getByTestId('chart-touch-area'), 'responderGrant', {
    nativeEvent: { locationX: 0 },
  });
  expect(screen.getByText('Tue 18:00–19:00 · €0.1200')).toBeOnTheScreen();
});

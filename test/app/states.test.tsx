import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fillField, flushUpdates, pressElement, renderApp } from './render-app';
import { connector } from './sample-household';

const DECEMBER_IN_SEK = {
  month: '2026-12',
  currency: 'SEK',
  sessions: 1,
  energyKwh: 5,
  cost: 9,
  savings: 7,
};

test('a live reading updates the power on Home', async () => {
  const server = await renderApp();
  act(() =>
    server.emitEvent({
      name: 'connector:update',
      payload: { ...connector, state: 'charging', currentKw: 7.4 },
    }),
  );
  expect(await screen.findByText('7.4')).toBeOnTheScreen();
});

test('a dropped connection disables Start', async () => {
  const server = await renderApp();
  act(() => server.dropConnection());
  expect(screen.getByRole('button', { name: 'Start charging' })).toBeDisabled();
});

test('a member can start charging', async () => {
  await renderApp({ role: 'member' });
  await pressElement('Start charging');
  expect(await screen.findByText('Starting…')).toBeOnTheScreen();
});

test('a rejected command offers Retry', async () => {
  await renderApp({
    editResources: (resources) => (resources['/commands/start'].status = 'rejected'),
  });
  await pressElement('Start charging');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a save that the server refuses shows why, and keeps the input', async () => {
  const server = await renderApp();
  await pressElement('Strategy', 'tab');
  await fillField('Highest price', '0,15');
  server.role = 'member';
  await pressElement('Save');
  expect(await screen.findByText('Only the owner can do this.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Highest price')).toHaveDisplayValue('0,15');
});

test('the price limit has a keyboard with a minus key', async () => {
  await renderApp();
  await pressElement('Strategy', 'tab');
  const expectedKeyboard = { ios: 'numbers-and-punctuation', android: 'numeric' }[Platform.OS];
  expect(screen.getByLabelText('Highest price')).toHaveProp('keyboardType', expectedKeyboard);
});

test('a spot price of 0.07 plus a fee of 0.05 is within a limit of 0.12', async () => {
  await renderApp();
  await pressElement('Prices', 'tab');
  expect(await screen.findByText('Within limit')).toBeOnTheScreen();
});

test('prices fetched more than 26 hours ago are marked stale', async () => {
  await renderApp({
    editResources(resources) {
      for (const point of resources['/prices']) point.fetchedAt = '2027-01-11T14:00:00Z';
    },
  });
  await pressElement('Prices', 'tab');
  expect(await screen.findByText(/These prices are stale/)).toBeOnTheScreen();
});

test('a session that cost more than its baseline says how much more', async () => {
  await renderApp({
    editResources: (resources) =>
      Object.assign(resources['/sessions/last-night'], { cost: 2.1, savings: 0 }),
  });
  await pressElement('Sessions', 'tab');
  await pressElement('Volvo EX30');
  expect(await screen.findByText(/This session cost €0.30 more/)).toBeOnTheScreen();
});

test('savings in another currency are not added to the total', async () => {
  await renderApp({
    editResources: (resources) =>
      resources['/locations/home/sessions/months'].push(DECEMBER_IN_SEK),
  });
  await pressElement('Sessions', 'tab');
  expect(await screen.findByText(/And SEK\s7.00 in another currency/)).toBeOnTheScreen();
});

test('a screen that failed to load recovers on Retry', async () => {
  const server = await renderApp({
    editResources: (resources) => delete resources['/locations/home/sessions/months'],
  });
  await pressElement('Sessions', 'tab');
  await screen.findByText('Could not load this');
  server.resources['/locations/home/sessions/months'] = [];
  await pressElement('Retry');
  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});

test('Retry after a failed "Don’t charge this time" sends Stop again', async () => {
  const server = await renderApp({
    editResources: (resources) =>
      Object.assign(resources['/commands/start'], { kind: 'stop', status: 'timeout' }),
  });
  await pressElement('Don’t charge this time');
  await pressElement('Retry');
  expect(
    server.requests.filter(({ url }) => url.endsWith('/commands')).map(({ data }) => data),
  ).toEqual([{ kind: 'stop' }, { kind: 'stop' }]);
});

test('input in a closed sheet is gone when it reopens', async () => {
  await renderApp();
  await pressElement('More', 'tab');
  await pressElement('Load management');
  await pressElement('Edit the fuse');
  await fillField('Main fuse', '63');
  await pressElement('Close');
  await pressElement('Edit the fuse');
  expect(screen.getByLabelText('Main fuse')).toHaveDisplayValue('25');
});

test('the Strategy tab shows that it has unsaved input', async () => {
  await renderApp();
  await pressElement('Strategy', 'tab');
  await fillField('Highest price', '0,15');
  await pressElement('Home', 'tab');
  expect(screen.getByRole('tab', { name: 'Strategy, Unsaved' })).toBeOnTheScreen();
});

test('unsaved Strategy input stays with its location across a switch', async () => {
  await renderApp({
    editResources(resources) {
      resources['/locations'].push({ ...resources['/locations'][0], id: 'cabin', name: 'Cabin' });
      resources['/locations/cabin/strategy'] = { mode: 'priceLimit', priceLimit: 0.3 };
    },
  });
  await pressElement('Strategy', 'tab');
  await fillField('Highest price', '0,15');

  await pressElement('Harbour Road. Switch location');
  await pressElement('Cabin', 'radio');
  expect(screen.getByLabelText('Highest price')).toHaveDisplayValue('0.30');

  await pressElement('Cabin. Switch location');
  await pressElement('Harbour Road', 'radio');
  expect(screen.getByLabelText('Highest price')).toHaveDisplayValue('0,15');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('a session with a negative cost says what it earned', async () => {
  await renderApp({
    editResources: (resources) => (resources['/sessions/last-night'].cost = -0.2),
  });
  await pressElement('Sessions', 'tab');
  await pressElement('Volvo EX30');
  expect(await screen.findByText(/Negative prices earned you €0.20/)).toBeOnTheScreen();
});

test("the account takes the app's language", async () => {
  const server = await renderApp({
    editResources: (resources) => (resources['/me'].language = 'sv'),
  });
  expect(server.resources['/me'].language).toBe('en');
});

test('months in an earlier currency keep their bars', async () => {
  await renderApp({
    editResources: (resources) =>
      resources['/locations/home/sessions/months'].push(DECEMBER_IN_SEK),
  });
  await pressElement('Sessions', 'tab');
  expect(await screen.findByLabelText(/^December 2026: Saved SEK\s7.00/)).toBeOnTheScreen();
});

test('an unsaved price limit does not carry over to a new currency', async () => {
  const server = await renderApp();
  await pressElement('Strategy', 'tab');
  await fillField('Highest price', '0,15');
  server.resources['/locations'][0].currency = 'SEK';
  server.resources['/locations/home/strategy'].priceLimit = 1.34;
  act(() => server.emitEvent({ name: 'location:update', payload: { locationId: 'home' } }));
  await flushUpdates();
  expect(screen.getByLabelText('Highest price')).toHaveDisplayValue('1.34');
});

test('choosing the same country again keeps the price area', async () => {
  await renderApp({ editResources: (resources) => resources['/market'].areas.push('SE4') });
  await pressElement('More', 'tab');
  for (const name of ['Devices', 'Harbour Road', 'Country: Sweden']) await pressElement(name);
  await pressElement('Sweden', 'radio');
  expect(screen.getByText('Sweden, Stockholm (SE3)')).toBeOnTheScreen();
});

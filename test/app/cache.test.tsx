import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pressElement, renderApp } from './render-app';

const readStorage = () => AsyncStorage.getItem('persist:lowtide');

test('a cache of an older version is dropped, and the preferences are kept', async () => {
  const outdatedQuery = {
    status: 'fulfilled',
    endpointName: 'getChargers',
    originalArgs: 'home',
    data: [],
  };
  await AsyncStorage.setItem(
    'persist:lowtide',
    JSON.stringify({
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
      preferences: JSON.stringify({ appearance: 'system', language: 'sv' }),
      api: JSON.stringify({
        queries: { 'getChargers("home")': outdatedQuery },
        mutations: {},
        provided: { tags: {}, keys: {} },
      }),
    }),
  );
  await renderApp();
  expect(await screen.findByRole('button', { name: 'Starta laddning' })).toBeEnabled();
});

describe('a member who is removed with a session open', () => {
  beforeEach(async () => {
    const server = await renderApp({ role: 'member' });
    await pressElement('Sessions', 'tab');
    await pressElement('Volvo EX30');
    await waitFor(async () => expect(await readStorage()).toContain('getSession('));
    server.resources['/locations'] = [];
    act(() => server.emitEvent({ name: 'account:update', payload: { userId: 'user' } }));
  });

  test('leaves that session', async () => {
    await waitFor(() => expect(screen.queryByText('Receipt')).toBeNull());
  });

  test("has none of the location's data in storage", async () => {
    await waitFor(async () => expect(await readStorage()).not.toMatch(/Garage|Harbour Road/));
  });
});

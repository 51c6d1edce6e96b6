import type { Role } from '@lowtide/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { createInMemoryBackend } from './in-memory-backend';
import { NOW } from './sample-household';

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: NOW });
});
afterEach(() => jest.clearAllTimers());

export const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(100));

interface RenderOptions {
  role?: Role;
  token?: string | null;
  /** Edits the in-memory API's replies before the app starts. */
  editResources?: (resources: Record<string, any>) => void;
}

export async function renderApp({
  role = 'owner',
  token = 'token',
  editResources,
}: RenderOptions = {}) {
  const { backend, server } = createInMemoryBackend(role);
  editResources?.(server.resources);
  const tokenStore = {
    readToken: async () => token,
    writeToken: jest.fn(),
    deleteToken: jest.fn(),
  };
  render(<App adapters={{ backend, tokenStore, shareCsvFile: jest.fn() }} />);
  await screen.findByText('Lowtide');
  await flushUpdates();
  return server;
}

export async function pressElement(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushUpdates();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
  await flushUpdates();
}

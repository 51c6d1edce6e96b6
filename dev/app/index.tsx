/** The app's dev entry point. It hands in browser stand-ins for the keychain, share sheet and push. */
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import type { Adapters } from '@/services/adapters';
import { createHttpBackend } from '@/services/http-backend';
import { browserTokenStore, downloadCsvFile } from './browser-adapters';
import { LocalPushBanner } from './LocalPushBanner';

// Browser tests set these keys, so that one build can use a separate server for each test.
const serverUrl = localStorage.getItem('serverUrl') ?? String(process.env.EXPO_PUBLIC_API_URL);
const controlUrl =
  localStorage.getItem('controlUrl') ?? String(process.env.EXPO_PUBLIC_CONTROL_URL);
const deviceToken = crypto.randomUUID();

const adapters: Adapters = {
  backend: createHttpBackend(serverUrl),
  tokenStore: browserTokenStore,
  shareCsvFile: downloadCsvFile,
  getDeviceToken: () => Promise.resolve({ token: deviceToken, platform: 'local' }),
};

registerRootComponent(() => (
  <App adapters={adapters}>
    {controlUrl !== '' && (
      <LocalPushBanner queueUrl={`${controlUrl}/notifications/${deviceToken}`} />
    )}
  </App>
));

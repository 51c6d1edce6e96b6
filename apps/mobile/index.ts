import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { z } from 'zod';
import { App } from '@/App';
import { createHttpBackend } from '@/services/http-backend';
import { secureTokenStore } from '@/services/secure-token-store';
import { shareCsvFile } from '@/services/share-csv-file';

const serverUrl = z
  .url("EXPO_PUBLIC_API_URL must be set to the server's address when the app is built.")
  .parse(process.env.EXPO_PUBLIC_API_URL);

const adapters = {
  backend: createHttpBackend(serverUrl),
  tokenStore: secureTokenStore,
  shareCsvFile,
};

registerRootComponent(() => createElement(App, { adapters }));

import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { Adapters } from '@/services/adapters';
import { accountApi } from './api/account-api';
import { baseApi } from './api/base-api';
import { signedIn, signedOut } from './auth-slice';
import { connectionChanged } from './connection-slice';

/** Keeps the keychain, the persisted cache and the push registration in step with the account. */
export function createAuthListener(
  { tokenStore, getDeviceToken }: Adapters,
  flushCache: () => Promise<unknown>,
) {
  const listener = createListenerMiddleware();

  listener.startListening({
    actionCreator: signedIn,
    effect: ({ payload }) => tokenStore.writeToken(payload.token),
  });

  listener.startListening({
    actionCreator: signedOut,
    async effect(_action, { dispatch }) {
      dispatch(baseApi.util.resetApiState());
      await Promise.all([tokenStore.deleteToken(), flushCache()]);
    },
  });

  // On every connection, because a push service may have replaced the device's token.
  listener.startListening({
    actionCreator: connectionChanged,
    async effect({ payload }, { dispatch }) {
      if (payload.status !== 'online' || !getDeviceToken) return;
      await dispatch(
        accountApi.endpoints.registerDevice.initiate(await getDeviceToken(), { track: false }),
      );
    },
  });

  return listener;
}

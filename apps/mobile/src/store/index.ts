import {
  combineReducers,
  configureStore,
  isAnyOf,
  type Action,
  type ThunkAction,
  type ThunkDispatch,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import type { Adapters } from '@/services/adapters';
import { baseApi } from './api/base-api';
import { authSlice, signedIn, signedOut, tokenRestored } from './auth-slice';
import { connectionSlice } from './connection-slice';
import { createAuthListener } from './auth-listener';
import { draftsSlice } from './drafts-slice';
import { withPersistence } from './persistence';
import { preferencesSlice } from './preferences-slice';
import { selectionSlice } from './selection-slice';

const combinedReducer = combineReducers({
  api: baseApi.reducer,
  auth: authSlice.reducer,
  connection: connectionSlice.reducer,
  drafts: draftsSlice.reducer,
  preferences: preferencesSlice.reducer,
  selection: selectionSlice.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;
export type AppDispatch = ThunkDispatch<RootState, Adapters, Action>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Adapters, Action>;

const isAccountChange = isAnyOf(signedIn, signedOut);

/** Only the device's preferences outlive an account. */
function rootReducer(state: RootState | undefined, action: Action): RootState {
  return combinedReducer(
    isAccountChange(action) ? { preferences: state?.preferences } : state,
    action,
  );
}

export function createAppStore(adapters: Adapters) {
  const authListener = createAuthListener(adapters, () => persistor.flush());
  const store = configureStore({
    reducer: withPersistence(rootReducer),
    middleware: (getDefaultMiddleware) =>
      // The two development checks walk the whole cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: adapters },
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(authListener.middleware)
        .concat(baseApi.middleware),
  });

  async function restoreToken() {
    // An unreadable keychain entry, as after a restore to a new phone, means signing in again.
    const token = await adapters.tokenStore.readToken().catch(() => null);
    store.dispatch(token ? tokenRestored(token) : signedOut());
  }
  const persistor = persistStore(store, null, () => void restoreToken());
  return store;
}

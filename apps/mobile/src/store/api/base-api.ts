import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';
import type { Adapters, ApiError, ApiRequest } from '@/services/adapters';
import { signedOut, type AuthState } from '../auth-slice';

/** `Location` covers everything that the `location:update` event may have changed. */
export const TAG_TYPES = [
  'Account',
  'Alerts',
  'Location',
  'Chargers',
  'Command',
  'Sessions',
  'MonthTotals',
  'Session',
] as const;

export const getLocationTags = (locationId: string) =>
  [{ type: 'Location', id: locationId }] as const;

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, api) => {
  const getToken = () => (api.getState() as { auth: AuthState }).auth.token;
  const token = getToken();
  const result = await (api.extra as Adapters).backend.sendRequest(request, token);
  const isTokenRejected = 'error' in result && result.error.code === 'signedOut';
  // A late reply to the previous account's request must not sign out the current one.
  if (isTokenRejected && token && token === getToken())
    api.dispatch(signedOut({ isTokenRejected }));
  return result;
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: TAG_TYPES,
  keepUnusedDataFor: Infinity,
  extractRehydrationInfo: ({ type, payload }: UnknownAction) =>
    type === REHYDRATE ? (payload as { api?: never } | undefined)?.api : undefined,
  endpoints: () => ({}),
});

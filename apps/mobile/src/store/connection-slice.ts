import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ConnectionStatus } from '@/services/adapters';
import { accountApi } from './api/account-api';

export interface ConnectionState {
  status: ConnectionStatus;
  /** The last instant at which the cache was known to be current. */
  syncedAt: number | null;
}

const initialState: ConnectionState = { status: 'connecting', syncedAt: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<{ status: ConnectionStatus; at: number }>) {
      if (state.status === 'online' || payload.status === 'online') state.syncedAt = payload.at;
      state.status = payload.status;
    },
    eventReceived(state, { payload }: PayloadAction<{ at: number }>) {
      state.syncedAt = payload.at;
    },
  },
  extraReducers: (builder) =>
    // The first responses can arrive before the socket has connected.
    builder.addMatcher(accountApi.endpoints.getUser.matchFulfilled, (state, { meta }) => {
      state.syncedAt = meta.fulfilledTimeStamp;
    }),
});

export const { connectionChanged, eventReceived } = connectionSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Not persisted, so that the favourite location opens first. */
const initialState: { locationId: string | null } = { locationId: null };

export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    locationSelected: (_state, { payload }: PayloadAction<string>) => ({ locationId: payload }),
  },
});

export const { locationSelected } = selectionSlice.actions;

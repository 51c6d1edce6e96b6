import type { Language } from '@lowtide/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Appearance } from '@/theme';

interface PreferencesState {
  appearance: Appearance;
  /** Null follows the device's language. */
  language: Language | null;
}

const initialState: PreferencesState = { appearance: 'system', language: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

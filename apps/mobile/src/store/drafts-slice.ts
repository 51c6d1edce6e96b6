import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The edited fields of a form, by field name. */
type Draft = Record<string, unknown>;

/** By form key. Not persisted. */
const initialState: Record<string, Draft> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftStored(state, { payload }: PayloadAction<{ key: string; draft: Draft }>) {
      state[payload.key] = payload.draft;
    },
  },
});

export const { draftStored } = draftsSlice.actions;

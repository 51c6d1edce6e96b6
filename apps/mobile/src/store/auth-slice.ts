import type { SignedIn } from '@lowtide/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Screens that are offered once after signing in, before Home. */
export type Prompt = 'newPassword' | 'emailProof' | 'setup';

export interface AuthState {
  isRestored: boolean;
  token: string | null;
  /** The server ended the sign-in, so the app opens on Sign in instead of Welcome. */
  isTokenRejected?: boolean;
  prompts: Partial<Record<Prompt, boolean>>;
}

const initialState: AuthState = { isRestored: false, token: null, prompts: {} };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    tokenRestored: (_state, { payload }: PayloadAction<string>) => ({
      isRestored: true,
      token: payload,
      prompts: {},
    }),
    signedIn: (
      _state,
      { payload }: PayloadAction<SignedIn & { isPasswordForgotten?: boolean }>,
    ) => ({
      isRestored: true,
      token: payload.token,
      prompts: {
        newPassword: payload.isPasswordRevoked || payload.isPasswordForgotten,
        emailProof: payload.user.invitationWaiting,
        setup: payload.isNewAccount,
      },
    }),
    signedOut: (_state, { payload }: PayloadAction<{ isTokenRejected: true } | undefined>) => ({
      ...initialState,
      ...payload,
      isRestored: true,
    }),
    promptClosed(state, { payload }: PayloadAction<Prompt>) {
      state.prompts[payload] = false;
    },
  },
});

export const { tokenRestored, signedIn, signedOut, promptClosed } = authSlice.actions;

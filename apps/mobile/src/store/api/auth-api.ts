import type {
  CodeRequestInput,
  CodeSignInInput,
  SignedIn,
  SignInInput,
  SignUpInput,
} from '@lowtide/contract';
import type { z } from 'zod';
import type { AppThunk } from '..';
import { signedOut } from '../auth-slice';
import { baseApi } from './base-api';

const authApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation<SignedIn, z.output<typeof SignUpInput>>({
      query: (data) => ({ method: 'POST', url: '/auth/sign-up', data }),
    }),
    signIn: build.mutation<SignedIn, z.output<typeof SignInInput>>({
      query: (data) => ({ method: 'POST', url: '/auth/sign-in', data }),
    }),
    requestCode: build.mutation<unknown, z.output<typeof CodeRequestInput>>({
      query: (data) => ({ method: 'POST', url: '/auth/code', data }),
    }),
    verifyCode: build.mutation<SignedIn, z.output<typeof CodeSignInInput>>({
      query: (data) => ({ method: 'POST', url: '/auth/code/verify', data }),
    }),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
} = authApi;

/** Does not wait for the server, so that signing out works offline. An unrevoked token expires. */
export const signOut =
  (): AppThunk =>
  (dispatch, getState, { backend }) => {
    void backend.sendRequest({ method: 'POST', url: '/auth/sign-out' }, getState().auth.token);
    dispatch(signedOut());
  };

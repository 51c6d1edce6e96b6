import type { DeviceTokenInput, PasswordInput, User, UserPatch } from '@lowtide/contract';
import type { z } from 'zod';
import { baseApi } from './base-api';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getUser: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Account'],
    }),
    updateUser: build.mutation<User, z.output<typeof UserPatch>>({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: ['Account', 'Alerts'],
      // Optimistic, because a native switch springs back unless its value changes at once, and
      // `useAccountLanguageSync` compares against the cached language.
      async onQueryStarted({ notifications, language }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          accountApi.util.updateQueryData('getUser', undefined, (user) => {
            Object.assign(user.notifications, notifications);
            if (language) user.language = language;
          }),
        );
        await queryFulfilled.catch(patch.undo);
      },
    }),
    setPassword: build.mutation<User, z.output<typeof PasswordInput>>({
      query: (data) => ({ method: 'PUT', url: '/me/password', data }),
      invalidatesTags: ['Account'],
    }),
    proveEmail: build.mutation<User, { code: string }>({
      query: (data) => ({ method: 'POST', url: '/me/email-proof', data }),
      invalidatesTags: ['Account'],
    }),
    registerDevice: build.mutation<unknown, z.output<typeof DeviceTokenInput>>({
      query: (data) => ({ method: 'PUT', url: '/me/device-token', data }),
    }),
    deleteAccount: build.mutation<unknown, void>({
      query: () => ({ method: 'DELETE', url: '/me' }),
    }),
  }),
});

export const {
  useGetUserQuery,
  useUpdateUserMutation,
  useSetPasswordMutation,
  useProveEmailMutation,
  useDeleteAccountMutation,
} = accountApi;

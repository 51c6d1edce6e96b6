import type { Membership } from '@lowtide/contract';
import { baseApi, getLocationTags } from './base-api';

export const {
  useGetMembersQuery,
  useInviteMemberMutation,
  useResendInvitationMutation,
  useRemoveMemberMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMembers: build.query<Membership[], string>({
      query: (locationId) => ({ url: `/locations/${locationId}/members` }),
      providesTags: (_result, _error, locationId) => getLocationTags(locationId),
    }),
    inviteMember: build.mutation<Membership, { locationId: string; email: string }>({
      query: ({ locationId, ...data }) => ({
        method: 'POST',
        url: `/locations/${locationId}/members`,
        data,
      }),
      invalidatesTags: (_result, _error, { locationId }) => getLocationTags(locationId),
    }),
    resendInvitation: build.mutation<unknown, Membership>({
      query: ({ locationId, id }) => ({
        method: 'POST',
        url: `/locations/${locationId}/members/${id}/resend`,
      }),
    }),
    removeMember: build.mutation<unknown, Membership>({
      query: ({ locationId, id }) => ({
        method: 'DELETE',
        url: `/locations/${locationId}/members/${id}`,
      }),
      invalidatesTags: (_result, _error, { locationId }) => getLocationTags(locationId),
    }),
  }),
});

import type { Location, LocationInput, LocationPatch } from '@lowtide/contract';
import type { z } from 'zod';
import { baseApi, getLocationTags } from './base-api';

export const { useGetLocationsQuery, useCreateLocationMutation, useUpdateLocationMutation, useDeleteLocationMutation, useLeaveLocationMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getLocations: build.query<Location[], void>({
      query: () => ({ url: '/locations' }),
      providesTags: ['Account'],
    }),
    createLocation: build.mutation<Location, z.output<typeof LocationInput>>({
      query: (data) => ({ method: 'POST', url: '/locations', data }),
      invalidatesTags: ['Account'],
    }),
    updateLocation: build.mutation<Location, { id: string } & z.output<typeof LocationPatch>>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/locations/${id}`, data }),
      invalidatesTags: (_result, _error, { id }) => ['Account', ...getLocationTags(id)],
    }),
    deleteLocation: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', url: `/locations/${id}` }),
      invalidatesTags: ['Account', 'Alerts'],
    }),
    leaveLocation: build.mutation<unknown, string>({
      query: (id) => ({ method: 'POST', url: `/locations/${id}/leave` }),
      invalidatesTags: ['Account', 'Alerts'],
    }),
  }),
});

import type { Location, LocationInput, LocationPatch } from '@lowtide/contract';
import type { z } from 'zod';
import { locationSelected } from '../selection-slice';
import { baseApi, getLocationTags } from './base-api';

const locationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getLocations: build.query<Location[], void>({
      query: () => ({ url: '/locations' }),
      providesTags: ['Account'],
    }),
    createLocation: build.mutation<Location, z.output<typeof LocationInput>>({
      query: (data) => ({ method: 'POST', url: '/locations', data }),
      invalidatesTags: ['Account'],
      // The next setup step needs the location before the refetch completes.
      async onQueryStarted(_fields, { dispatch, queryFulfilled }) {
        const { data: created } = await queryFulfilled.catch(() => ({ data: null }));
        if (!created) return;
        dispatch(
          locationsApi.util.updateQueryData('getLocations', undefined, (locations) => [
            ...locations.filter(({ id }) => id !== created.id),
            created,
          ]),
        );
        dispatch(locationSelected(created.id));
      },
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

export const {
  useGetLocationsQuery,
  useCreateLocationMutation,
  useUpdateLocationMutation,
  useDeleteLocationMutation,
  useLeaveLocationMutation,
} = locationsApi;

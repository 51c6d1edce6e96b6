import type { Car, CarInput } from '@lowtide/contract';
import type { z } from 'zod';
import { baseApi, getLocationTags } from './base-api';

type CarFields = z.output<typeof CarInput>;

export const {
  useGetOwnCarsQuery,
  useGetLocationCarsQuery,
  useCreateCarMutation,
  useUpdateCarMutation,
  useDeleteCarMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getOwnCars: build.query<Car[], void>({
      query: () => ({ url: '/cars' }),
      providesTags: ['Account'],
    }),
    getLocationCars: build.query<Car[], string>({
      query: (locationId) => ({ url: `/locations/${locationId}/cars` }),
      providesTags: (_result, _error, locationId) => getLocationTags(locationId),
    }),
    createCar: build.mutation<Car, CarFields>({
      query: (data) => ({ method: 'POST', url: '/cars', data }),
      invalidatesTags: ['Account', 'Location'],
    }),
    updateCar: build.mutation<Car, { id: string } & CarFields>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/cars/${id}`, data }),
      invalidatesTags: ['Account', 'Location'],
    }),
    deleteCar: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', url: `/cars/${id}` }),
      invalidatesTags: ['Account', 'Location'],
    }),
  }),
});

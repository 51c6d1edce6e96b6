import type {
  ChargeCommand,
  Charger,
  ChargerInput,
  Connector,
  DriverAction,
} from '@lowtide/contract';
import type { z } from 'zod';
import { createChargerCache, type ChargerCache, type ChargerSummary } from '../charger-cache';
import { baseApi, getLocationTags } from './base-api';

type ChargerFields = z.output<typeof ChargerInput>;

export const chargersApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getChargers: build.query<ChargerCache, string>({
      query: (locationId) => ({ url: `/locations/${locationId}/chargers` }),
      transformResponse: createChargerCache,
      providesTags: (_result, _error, id) => [{ type: 'Chargers', id }, ...getLocationTags(id)],
    }),
    getCharger: build.query<Charger, string>({
      query: (id) => ({ url: `/chargers/${id}` }),
      providesTags: (_result, _error, id) => [{ type: 'Chargers', id }],
      keepUnusedDataFor: 0,
    }),
    createCharger: build.mutation<Charger, { locationId: string } & ChargerFields>({
      query: ({ locationId, ...data }) => ({
        method: 'POST',
        url: `/locations/${locationId}/chargers`,
        data,
      }),
      invalidatesTags: ['Chargers'],
    }),
    updateCharger: build.mutation<Charger, { id: string } & ChargerFields>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/chargers/${id}`, data }),
      invalidatesTags: ['Chargers'],
    }),
    renewCredentials: build.mutation<Charger, string>({
      query: (id) => ({ method: 'POST', url: `/chargers/${id}/renew` }),
      invalidatesTags: ['Chargers'],
    }),
    deleteCharger: build.mutation<unknown, ChargerSummary>({
      query: ({ id }) => ({ method: 'DELETE', url: `/chargers/${id}` }),
      invalidatesTags: (_result, _error, { locationId }) => getLocationTags(locationId),
    }),
    assignCar: build.mutation<Connector, { connectorId: string; carId: string | null }>({
      query: ({ connectorId, ...data }) => ({
        method: 'PATCH',
        url: `/connectors/${connectorId}`,
        data,
      }),
      invalidatesTags: ['Chargers'],
    }),
    sendCommand: build.mutation<ChargeCommand, { connectorId: string; kind: DriverAction }>({
      query: ({ connectorId, ...data }) => ({
        method: 'POST',
        url: `/connectors/${connectorId}/commands`,
        data,
      }),
    }),
    getCommand: build.query<ChargeCommand, string>({
      query: (id) => ({ url: `/commands/${id}` }),
      providesTags: (_result, _error, id) => [{ type: 'Command', id }],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useGetChargersQuery,
  useGetChargerQuery,
  useCreateChargerMutation,
  useUpdateChargerMutation,
  useRenewCredentialsMutation,
  useDeleteChargerMutation,
  useAssignCarMutation,
  useSendCommandMutation,
} = chargersApi;

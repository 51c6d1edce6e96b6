import type { Alert } from '@lowtide/contract';
import { baseApi } from './base-api';

export const { useGetAlertsQuery, useMarkAlertsReadMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAlerts: build.query<Alert[], void>({
      query: () => ({ url: '/alerts' }),
      providesTags: ['Alerts'],
    }),
    markAlertsRead: build.mutation<unknown, void>({
      query: () => ({ method: 'POST', url: '/alerts/read' }),
      invalidatesTags: ['Alerts'],
    }),
  }),
});

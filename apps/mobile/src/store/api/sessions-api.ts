import type { Language, MonthTotal, SessionDetail, SessionPage } from '@lowtide/contract';
import type { Adapters } from '@/services/adapters';
import { baseApi } from './base-api';

export interface SessionFilterArgs {
  locationId: string;
  carId?: string;
}

export const sessionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** `month` starts the list at the end of that month. */
    getSessions: build.infiniteQuery<
      SessionPage,
      SessionFilterArgs & { month?: string },
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { locationId, ...filter }, pageParam }) => ({
        url: `/locations/${locationId}/sessions`,
        params: { ...filter, cursor: pageParam ?? undefined },
      }),
      providesTags: (_result, _error, { locationId }) => [{ type: 'Sessions', id: locationId }],
    }),
    getMonthTotals: build.query<MonthTotal[], SessionFilterArgs>({
      query: ({ locationId, ...params }) => ({
        url: `/locations/${locationId}/sessions/months`,
        params,
      }),
      providesTags: (_result, _error, { locationId }) => [{ type: 'MonthTotals', id: locationId }],
    }),
    getSession: build.query<SessionDetail, string>({
      query: (id) => ({ url: `/sessions/${id}` }),
      providesTags: (session, _error, id) => [
        { type: 'Session', id },
        session && { type: 'Session', id: session.locationId },
      ],
    }),
    correctSessionCar: build.mutation<SessionDetail, { id: string; carId: string | null }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/sessions/${id}`, data }),
      invalidatesTags: (_result, _error, { id }) => [{ type: 'Session', id }],
    }),
    shareMonthCsv: build.mutation<null, SessionFilterArgs & { month: string; language: Language }>({
      async queryFn({ locationId, ...params }, { extra }, _options, sendRequest) {
        // Decoding the reply as text would strip the byte order mark that spreadsheets need.
        const result = await sendRequest({
          url: `/locations/${locationId}/sessions/export`,
          params,
          responseType: 'arraybuffer',
        });
        if (result.error) return { error: result.error };
        await (extra as Adapters).shareCsvFile(
          `lowtide-${params.month}.csv`,
          result.data as ArrayBuffer,
        );
        return { data: null };
      },
    }),
  }),
});

export const {
  useGetSessionsInfiniteQuery,
  useGetMonthTotalsQuery,
  useGetSessionQuery,
  useCorrectSessionCarMutation,
  useShareMonthCsvMutation,
} = sessionsApi;

import type {
  ModeSettings,
  Strategy,
  StrategyPreview,
  StrategyPreviewInput,
} from '@lowtide/contract';
import type { z } from 'zod';
import { baseApi, getLocationTags } from './base-api';

export type PreviewSettings = z.output<typeof StrategyPreviewInput>;

export const { useGetStrategyQuery, useSaveStrategyMutation, usePreviewStrategyQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getStrategy: build.query<Strategy, string>({
        query: (locationId) => ({ url: `/locations/${locationId}/strategy` }),
        providesTags: (_result, _error, locationId) => getLocationTags(locationId),
      }),
      saveStrategy: build.mutation<Strategy, { locationId: string; settings: ModeSettings }>({
        query: ({ locationId, settings }) => ({
          method: 'PUT',
          url: `/locations/${locationId}/strategy`,
          data: settings,
        }),
        invalidatesTags: (_result, _error, { locationId }) => getLocationTags(locationId),
      }),
      previewStrategy: build.query<
        StrategyPreview,
        { locationId: string; settings: PreviewSettings }
      >({
        query: ({ locationId, settings }) => ({
          method: 'POST',
          url: `/locations/${locationId}/strategy/preview`,
          data: settings,
        }),
        providesTags: (_result, _error, { locationId }) => getLocationTags(locationId),
        keepUnusedDataFor: 0,
      }),
    }),
  });

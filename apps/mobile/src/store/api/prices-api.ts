import type { Location, Market, PricePoint } from '@lowtide/contract';
import { localMidnight, toIso } from '@lowtide/core';
import { baseApi, getLocationTags } from './base-api';

type PriceArgs = Pick<Location, 'id' | 'priceArea' | 'currency' | 'timeZone'>;

const pricesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMarket: build.query<Market, void>({
      query: () => ({ url: '/market' }),
      providesTags: ['Location'],
    }),
    // The range is not part of the cache key, so that the cached prices are still found after midnight.
    getPrices: build.query<PricePoint[], PriceArgs>({
      query: ({ priceArea, currency, timeZone }) => ({
        url: '/prices',
        params: {
          area: priceArea,
          currency,
          from: toIso(localMidnight(Date.now(), timeZone, -1)),
          to: toIso(localMidnight(Date.now(), timeZone, 3)),
        },
      }),
      providesTags: (_result, _error, { id }) => getLocationTags(id),
    }),
  }),
});

export const { useGetMarketQuery } = pricesApi;

export const usePricePoints = ({ id, priceArea, currency, timeZone }: PriceArgs) =>
  pricesApi.useGetPricesQuery({ id, priceArea, currency, timeZone });

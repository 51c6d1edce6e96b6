import { limits, Market, PricePoint, PriceQuery } from '@lowtide/contract';
import { DAY } from '@lowtide/core';
import { z } from 'zod';
import { signedIn } from '../http/access';
import type { Api, RouteContext } from '../http/api';
import { Refusal } from '../http/refusal';
import { offeredCurrencies, spotPrices } from './store';

export function priceRoutes(api: Api, context: RouteContext) {
  api.get(
    '/prices',
    {
      config: signedIn,
      schema: {
        summary: 'Hourly spot prices',
        querystring: PriceQuery,
        response: { 200: z.array(PricePoint) },
      },
    },
    ({ query: { area, currency = 'EUR', ...range } }) => {
      const [from, to] = [Date.parse(range.from), Date.parse(range.to)];
      if (from < 0 || to < from || to - from > limits.priceQueryDays * DAY)
        throw new Refusal('badRange', 'to');
      return spotPrices(context, area, currency, { from, to });
    },
  );

  api.get(
    '/market',
    {
      config: signedIn,
      schema: { summary: 'The price areas and currencies on offer', response: { 200: Market } },
    },
    async () => ({ areas: context.areas, currencies: await offeredCurrencies(context) }),
  );
}

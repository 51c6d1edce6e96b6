import { z } from 'zod';
import { Instant } from './fields';
import { AreaCode, CurrencyCode } from './locations';

/** The mean spot price of one hour. */
export const PricePoint = z.object({
  area: z.string(),
  startsAt: Instant,
  pricePerMwh: z.number(),
  currency: z.string(),
  fetchedAt: Instant,
});
export type PricePoint = z.infer<typeof PricePoint>;

/** Hours that start at or after `from` and before `to`; in euros unless `currency` is given. */
export const PriceQuery = z.object({
  area: AreaCode,
  from: Instant,
  to: Instant,
  currency: CurrencyCode.optional(),
});

/** What this server can offer a location: the areas of its feed and the currencies it has rates for. */
export const Market = z.object({ areas: z.array(z.string()), currencies: z.array(z.string()) });
export type Market = z.infer<typeof Market>;

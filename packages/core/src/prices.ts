import type { PricePoint } from '@lowtide/contract';
import { Decimal } from 'decimal.js';
import { sum } from './numbers';
import {
  atLocalTime,
  contains,
  HOUR,
  localMidnight,
  nextLocalTime,
  overlapMs,
  type Interval,
} from './time';

/** What a kWh costs the driver: spot price plus grid fee, in the location's currency. */
export interface Price extends Interval {
  pricePerKwh: number;
}

/** The day-ahead auction keeps Central European time, and its results are out by 13:00. */
const MARKET_ZONE = 'Europe/Brussels';
const PUBLICATION_TIME = '13:00';

const STALE_AFTER_MS = 26 * HOUR;

/** Prices are shown and compared at 4 decimals. */
export const roundPrice = (price: Decimal.Value) =>
  new Decimal(price).toDecimalPlaces(4).toNumber() + 0;

export function toPrice(
  { startsAt, pricePerMwh }: Pick<PricePoint, 'startsAt' | 'pricePerMwh'>,
  gridFeePerKwh: number,
): Price {
  const from = Date.parse(startsAt);
  const pricePerKwh = roundPrice(Decimal.div(pricePerMwh, 1000).plus(gridFeePerKwh));
  return { from, to: from + HOUR, pricePerKwh };
}

export const withinLimit = (pricePerKwh: number, limit: number) => pricePerKwh <= roundPrice(limit);

export const priceAt = (prices: Price[], at: number) =>
  prices.find((price) => contains(price, at))?.pricePerKwh ?? null;

export const isPriced = (prices: Price[], span: Interval) =>
  sum(prices.map((price) => overlapMs(price, span))) >= span.to - span.from;

export const isStale = (fetchedAt: number, now: number) => now - fetchedAt > STALE_AFTER_MS;

export const nextPublication = (now: number) => nextLocalTime(now, MARKET_ZONE, PUBLICATION_TIME);

export const marketMidnight = (now: number, days: number) => localMidnight(now, MARKET_ZONE, days);

/** How far ahead the market has published its prices. */
export const publishedUntil = (now: number) =>
  marketMidnight(now, now < atLocalTime(now, MARKET_ZONE, PUBLICATION_TIME) ? 1 : 2);

/** The cheapest unbroken run of that length still ahead, with its mean price; the earliest of equals. */
export function cheapestWindow(prices: Price[], now: number, lengthMs: number): Price | null {
  // The mean changes linearly between the starts at which either end meets a change of price.
  const starts = [now, ...prices.flatMap(({ from, to }) => [from, to - lengthMs])];
  const windows = starts
    .map((from) => ({ from, to: from + lengthMs }))
    .filter((span) => span.from >= now && isPriced(prices, span))
    .map((span) => {
      const weighted = prices.map((it) => Decimal.mul(it.pricePerKwh, overlapMs(it, span)));
      return { ...span, mean: Decimal.sum(...weighted).div(lengthMs) };
    });
  const [best] = windows.sort((a, b) => a.mean.comparedTo(b.mean) || a.from - b.from);
  return best ? { from: best.from, to: best.to, pricePerKwh: roundPrice(best.mean) } : null;
}

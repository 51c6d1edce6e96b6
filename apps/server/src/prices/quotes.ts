import { HOUR, hoursOf, overlapMs, type Interval } from '@lowtide/core';
import { Decimal } from 'decimal.js';
import { z } from 'zod';

/** The price of one traded period. */
export interface Quote extends Interval {
  euroPerMwh: number;
}

/** Far outside the auction's own bounds, a figure is rubbish and not a price. */
export const EuroPerMwh = z.number().min(-10_000).max(100_000);

/** How one published format is asked and read. */
export interface FeedFormat {
  areas: string[];
  query(area: string, span: Interval, token: string | undefined): Record<string, string>;
  /** Gives nothing where nothing is published, and throws on anything that it cannot read. */
  read(status: number, body: string): Quote[];
  /** How long to stay away after a 429 that does not say. */
  banMs: number;
}

/** The mean of each hour that is quoted in full. Where quotes overlap, the earlier and shorter counts. */
export function hourlyMeans(quotes: Quote[]): Quote[] {
  const hours = new Map<number, { quotedMs: number; weighted: Decimal }>();
  let quotedUntil = -Infinity;
  for (const quote of [...quotes].sort((a, b) => a.from - b.from || a.to - b.to)) {
    if (quote.from < quotedUntil) continue;
    quotedUntil = quote.to;
    for (const hour of hoursOf(quote)) {
      const ms = overlapMs(hour, quote);
      const { quotedMs = 0, weighted = 0 } = hours.get(hour.from) ?? {};
      hours.set(hour.from, {
        quotedMs: quotedMs + ms,
        weighted: Decimal.mul(quote.euroPerMwh, ms).plus(weighted),
      });
    }
  }
  return [...hours]
    .filter(([, { quotedMs }]) => quotedMs === HOUR)
    .map(([from, { weighted }]) => ({
      from,
      to: from + HOUR,
      euroPerMwh: weighted.div(HOUR).toNumber(),
    }));
}

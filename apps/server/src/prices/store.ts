import type { PricePoint } from '@lowtide/contract';
import { toIso, toPrice, type Interval, type Price } from '@lowtide/core';
import { and, eq, gte, lt, ne, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { createBatcher } from '../db/batching';
import { excluded, theRow } from '../db/database';
import { exchangeRates, pricePoints } from '../db/schema';
import type { Rate } from './euro-rates';
import type { Quote } from './quotes';

/** Converted at the latest known rate. Without a rate there are no prices. */
export async function spotPrices(
  { db }: Context,
  area: string,
  currency: string,
  { from, to }: Interval,
): Promise<PricePoint[]> {
  const rate =
    currency === 'EUR'
      ? sql`1`
      : sql`(select per_euro from exchange_rates where currency = ${currency})`;
  const rows = await db
    .select({
      startsAt: pricePoints.startsAt,
      fetchedAt: pricePoints.fetchedAt,
      pricePerMwh: sql`${pricePoints.euroPerMwh} * ${rate}`.mapWith(Number),
    })
    .from(pricePoints)
    .where(
      and(
        eq(pricePoints.area, area),
        gte(pricePoints.startsAt, from),
        lt(pricePoints.startsAt, to),
        sql`${rate} is not null`,
      ),
    )
    .orderBy(pricePoints.startsAt);
  return rows.map((row) => ({
    area,
    currency,
    pricePerMwh: row.pricePerMwh,
    startsAt: toIso(row.startsAt),
    fetchedAt: toIso(row.fetchedAt),
  }));
}

interface Tariff {
  priceArea: string;
  currency: string;
  gridFeePerKwh: number;
}

/** Locations that are planned together share one query for each area, currency and span. */
const loadSpotPrices = createBatcher(
  (context: Context, requests: (Omit<Tariff, 'gridFeePerKwh'> & Interval)[]) => {
    const pointsByRequest = new Map<string, Promise<PricePoint[]>>();
    return Promise.all(
      requests.map((request) => {
        const key = JSON.stringify(request);
        const points =
          pointsByRequest.get(key) ??
          spotPrices(context, request.priceArea, request.currency, request);
        pointsByRequest.set(key, points);
        return points;
      }),
    );
  },
);

export async function loadPrices(
  context: Context,
  { priceArea, currency, gridFeePerKwh }: Tariff,
  span: Interval,
): Promise<Price[]> {
  const points = await loadSpotPrices(context, { priceArea, currency, ...span });
  return points.map((point) => toPrice(point, gridFeePerKwh));
}

export async function offeredCurrencies({ db }: Context): Promise<string[]> {
  const rates = await db.select().from(exchangeRates).orderBy(exchangeRates.currency);
  return ['EUR', ...rates.map(({ currency }) => currency)];
}

/** Units of `currency` per euro. `currency` must be one of `offeredCurrencies`. */
export async function getEuroRate({ db }: Context, currency: string): Promise<number> {
  if (currency === 'EUR') return 1;
  return theRow(await db.select().from(exchangeRates).where(eq(exchangeRates.currency, currency)))
    .perEuro;
}

/** Erases nothing. Tells whether any price is new or corrected. */
export async function storePrices(
  { db, now }: Context,
  area: string,
  hours: Quote[],
): Promise<boolean> {
  if (hours.length === 0) return false;
  const euroPerMwh = excluded('euro_per_mwh');
  const { rowCount } = await db
    .insert(pricePoints)
    .values(
      hours.map((hour) => ({
        area,
        startsAt: hour.from,
        euroPerMwh: hour.euroPerMwh,
        fetchedAt: now(),
      })),
    )
    .onConflictDoUpdate({
      target: [pricePoints.area, pricePoints.startsAt],
      set: { euroPerMwh, fetchedAt: now() },
      setWhere: ne(pricePoints.euroPerMwh, euroPerMwh),
    });
  return rowCount !== 0;
}

export async function storeRates({ db }: Context, rates: Rate[]): Promise<boolean> {
  const perEuro = excluded('per_euro');
  const { rowCount } = await db
    .insert(exchangeRates)
    .values(rates)
    .onConflictDoUpdate({
      target: exchangeRates.currency,
      set: { perEuro },
      setWhere: ne(exchangeRates.perEuro, perEuro),
    });
  return rowCount !== 0;
}

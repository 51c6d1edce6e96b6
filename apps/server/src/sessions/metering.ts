import { takeReading, type Meter, type Reading, type Schedule, type Supply } from '@lowtide/core';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { connectors, transactions } from '../db/schema';

/** The part of a connector that readings are judged against. */
export interface Metered {
  meter: Meter;
  held: Schedule | null;
  car: { maxChargeKw: number } | null;
  station: { maxKw: number; location: Supply };
}

export function meterAfter(
  { meter, held, car, station }: Metered,
  readings: Reading[],
  now: number,
): Meter {
  const setting = {
    held,
    supply: station.location,
    ratedKw: Math.min(station.maxKw, car?.maxChargeKw ?? Infinity),
  };
  return readings.reduce((state, reading) => takeReading(state, reading, setting, now), meter);
}

export interface Sample extends Pick<Reading, 'at' | 'registerWh' | 'powerKw'> {
  transactionId: number;
}

/** As one parameter, however many there are. */
export const insertSamples = (samples: Sample[]) => sql`
  insert into meter_samples (transaction_id, at, register_wh, power_kw)
  select "transactionId", to_timestamp(at / 1000), "registerWh", "powerKw"
  from json_to_recordset(${JSON.stringify(samples)})
    as sample("transactionId" integer, at float8, "registerWh" float8, "powerKw" float8)`;

export async function storeSamples(
  { db }: Context,
  transactionId: number,
  readings: Omit<Sample, 'transactionId'>[],
) {
  if (readings.length > 0)
    await db.execute(insertSamples(readings.map((reading) => ({ ...reading, transactionId }))));
}

/** A charger's own transactions, and never another's: the one with the stated id first, then the latest. */
export const recentTransactions = (
  { db }: Context,
  chargerId: string,
  statedId: number | undefined,
) =>
  db
    .select({ ...getTableColumns(transactions), connectorNo: connectors.connectorNo })
    .from(transactions)
    .innerJoin(connectors, eq(connectors.id, transactions.connectorId))
    .where(eq(connectors.chargerId, chargerId))
    .orderBy(sql`${transactions.id} <> ${statedId ?? 0}::float8`, desc(transactions.id))
    .limit(50);

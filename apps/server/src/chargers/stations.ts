/** Reads chargers whole. The pass, the OCPP handlers and the views all work from this one picture. */
import { blankMeter, type Meter } from '@lowtide/core';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import {
  cars,
  chargers,
  connectors,
  locations,
  meters,
  sessions,
  transactions,
  type CarRow,
  type ChargerRow,
  type ConnectorRow,
  type LocationRow,
  type TransactionRow,
} from '../db/schema';

export interface Station extends ChargerRow {
  location: LocationRow;
  connectors: StationConnector[];
}

export interface StationConnector extends ConnectorRow {
  station: Station;
  car: CarRow | null;
  meter: Meter;
  /** The open one. */
  transaction: TransactionRow | null;
  /** The active one. */
  sessionId: string | null;
}

async function loadStations({ db }: Context, which: SQL): Promise<Station[]> {
  const rows = await db
    .select({
      charger: chargers,
      location: locations,
      connector: connectors,
      car: cars,
      meter: meters.state,
      transaction: transactions,
      sessionId: sessions.id,
    })
    .from(chargers)
    .innerJoin(locations, eq(locations.id, chargers.locationId))
    .leftJoin(connectors, eq(connectors.chargerId, chargers.id))
    .leftJoin(cars, eq(cars.id, connectors.carId))
    .leftJoin(meters, eq(meters.connectorId, connectors.id))
    .leftJoin(
      transactions,
      and(eq(transactions.connectorId, connectors.id), isNull(transactions.closedAt)),
    )
    .leftJoin(
      sessions,
      and(eq(sessions.connectorId, connectors.id), sql`${sessions.status} = 'active'`),
    )
    .where(which)
    .orderBy(chargers.createdAt, chargers.name, connectors.connectorNo);

  const stations = new Map<string, Station>();
  for (const { charger, location, connector, meter, ...rest } of rows) {
    const station = stations.get(charger.id) ?? { ...charger, location, connectors: [] };
    stations.set(charger.id, station);
    if (connector)
      station.connectors.push({
        ...connector,
        ...rest,
        station,
        meter: { ...blankMeter, ...meter },
      });
  }
  return [...stations.values()];
}

export const stationsAt = (context: Context, locationId: string) =>
  loadStations(context, eq(chargers.locationId, locationId));

export const connectorsOf = (stations: Station[]) =>
  stations.flatMap((station) => station.connectors);

export async function findCharger(context: Context, id: string): Promise<Station | undefined> {
  return (await loadStations(context, eq(chargers.id, id)))[0];
}

export async function findConnector(
  context: Context,
  id: string,
): Promise<StationConnector | undefined> {
  const stations = await loadStations(
    context,
    sql`${chargers.id} = (select charger_id from connectors where id = ${id})`,
  );
  return connectorsOf(stations).find((connector) => connector.id === id);
}

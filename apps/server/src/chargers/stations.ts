/** Reads chargers whole. The pass, the OCPP handlers and the views all work from this one picture. */
import { blankMeter, type Meter } from '@lowtide/core';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { batchByKey } from '../db/batching';
import { anyOf, type Database } from '../db/database';
import { selectRow } from '../db/rows';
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

const stationFields = {
  charger: selectRow(chargers),
  location: selectRow(locations),
  connector: selectRow(connectors) as SQL<ConnectorRow | null>,
  car: selectRow(cars),
  meter: meters.state,
  transaction: selectRow(transactions),
  sessionId: sessions.id,
};

async function loadStations(db: Database, which: SQL): Promise<Station[]> {
  const rows = await db
    .select(stationFields)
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

const loadByLocation = batchByKey(
  (db, ids) => loadStations(db, anyOf(chargers.locationId, ids)),
  (station) => station.locationId,
);
const loadById = batchByKey(
  (db, ids) => loadStations(db, anyOf(chargers.id, ids)),
  (station) => station.id,
);

export const stationsAt = ({ db }: Context, locationId: string) => loadByLocation(db, locationId);

export const connectorsOf = (stations: Station[]) =>
  stations.flatMap((station) => station.connectors);

export async function findCharger({ db }: Context, id: string): Promise<Station | undefined> {
  return (await loadById(db, id))[0];
}

export async function findConnector(
  { db }: Context,
  id: string,
): Promise<StationConnector | undefined> {
  const stations = await loadStations(
    db,
    sql`${chargers.id} = (select charger_id from connectors where id = ${id})`,
  );
  return connectorsOf(stations).find((connector) => connector.id === id);
}

/** Reads chargers whole. The pass, the OCPP handlers and the views all work from this one picture. */
import { blankMeter, type Meter } from '@lowtide/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { batchByKey } from '../db/batching';
import { anyOf, type Database } from '../db/database';
import { selectRow } from '../db/rows';
import {
  cars,
  chargers,
  connectors,
  locations,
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

/**
 * A correlated subquery with a limit is always an index lookup. As a join, PostgreSQL may scan every
 * open transaction once per connector, because the daytime statistics say that there are none.
 */
export const openTransactionOfConnector = sql`(select * from transactions where connector_id = connectors.id and closed_at is null limit 1)`;

const stationFields = {
  charger: selectRow(chargers),
  location: selectRow(locations, sql`(select * from locations where id = location_id)`),
  connector: selectRow(connectors) as SQL<ConnectorRow | null>,
  car: selectRow(cars, sql`(select * from cars where id = car_id)`),
  meter: sql<Meter | null>`(select state from meters where connector_id = connectors.id)`,
  transaction: selectRow(transactions, openTransactionOfConnector),
  sessionId: sql<
    string | null
  >`(select id from sessions where connector_id = connectors.id and status = 'active')`,
};

async function loadStations(db: Database, which: SQL): Promise<Station[]> {
  const rows = await db
    .select(stationFields)
    .from(chargers)
    .leftJoin(connectors, eq(connectors.chargerId, chargers.id))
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

export const loadLocationStations = ({ db }: Context, locationId: string) =>
  loadByLocation(db, locationId);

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

/** Each writes what differs, and applies it to the loaded picture too, so that later steps see it. */
import { isDeepStrictEqual } from 'node:util';
import type { Meter } from '@lowtide/core';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { chargers, connectors, meters, type ChargerRow, type ConnectorRow } from '../db/schema';
import type { Station, StationConnector } from './stations';

function apply<Row extends object>(row: Row, change: Partial<Row>): Partial<Row> | null {
  const entries = Object.entries(change).filter(
    ([key, value]) => !isDeepStrictEqual(row[key as keyof Row], value),
  );
  const difference = Object.fromEntries(entries) as Partial<Row>;
  Object.assign(row, difference);
  return entries.length > 0 ? difference : null;
}

export async function updateStation(
  { db, announce }: Context,
  station: Station,
  change: Partial<ChargerRow>,
) {
  const difference = apply<ChargerRow>(station, change);
  if (!difference) return;
  await db.update(chargers).set(difference).where(eq(chargers.id, station.id));
  announce({ about: 'charger', locationId: station.locationId, id: station.id });
}

/** Also closes the charger's present socket, in whichever process holds it. */
export async function replaceLink(
  context: Context,
  station: Station,
  change: Partial<ChargerRow> & Pick<ChargerRow, 'linkId'>,
) {
  if (station.linkId)
    context.announce({ about: 'linkEnded', chargerId: station.id, linkId: station.linkId });
  await updateStation(context, station, change);
}

export async function updateConnector(
  { db, announce }: Context,
  connector: StationConnector,
  change: Partial<ConnectorRow>,
) {
  const difference = apply<ConnectorRow>(connector, change);
  if (!difference) return;
  await db.update(connectors).set(difference).where(eq(connectors.id, connector.id));
  announce({ about: 'connector', locationId: connector.station.locationId, id: connector.id });
}

export async function updateMeter(
  { db }: Context,
  connector: StationConnector,
  change: Partial<Meter>,
) {
  const difference = apply(connector.meter, change);
  if (!difference) return;
  const state = sql`${meters.state} || ${JSON.stringify(difference)}::jsonb`;
  await db.update(meters).set({ state }).where(eq(meters.connectorId, connector.id));
}

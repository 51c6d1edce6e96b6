/** Each writes what differs, and applies it to the loaded picture too, so that later steps see it. */
import { isDeepStrictEqual } from 'node:util';
import type { Meter } from '@lowtide/core';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { createBatcher } from '../db/batching';
import type { Database } from '../db/database';
import { batchUpdates } from '../db/rows';
import { chargers, connectors, type ChargerRow, type ConnectorRow } from '../db/schema';
import type { Station, StationConnector } from './stations';

const updateChargerRow = batchUpdates(chargers);
const updateConnectorRow = batchUpdates(connectors);

const mergeMeterState = createBatcher(
  async (db: Database, changes: { id: string; state: Partial<Meter> }[]) => {
    await db.execute(sql`
    update meters set state = meters.state || change.state
    from json_to_recordset(${JSON.stringify(changes)}) as change(id uuid, state jsonb)
    where connector_id = any(${sql.param(changes.map(({ id }) => id))}) and connector_id = change.id`);
    return changes.map(() => undefined);
  },
);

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
  await updateChargerRow(db, { ...difference, id: station.id });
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
  await updateConnectorRow(db, { ...difference, id: connector.id });
  announce({ about: 'connector', locationId: connector.station.locationId, id: connector.id });
}

export async function updateMeter(
  { db }: Context,
  connector: StationConnector,
  change: Partial<Meter>,
) {
  const difference = apply(connector.meter, change);
  if (!difference) return;
  await mergeMeterState(db, { id: connector.id, state: difference });
}

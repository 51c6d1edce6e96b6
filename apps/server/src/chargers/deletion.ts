import type { Context } from '../context';
import { anyOf } from '../db/database';
import { chargers } from '../db/schema';
import { Refusal } from '../http/refusal';
import { connectorsOf, type Station } from './stations';

/** Call it with the location locked. */
export async function deleteChargers({ db, announce }: Context, stations: Station[]) {
  if (connectorsOf(stations).some((connector) => connector.sessionId))
    throw new Refusal('sessionActive');
  await db.delete(chargers).where(
    anyOf(
      chargers.id,
      stations.map(({ id }) => id),
    ),
  );
  for (const { id } of stations) announce({ about: 'chargerRemoved', chargerId: id });
}

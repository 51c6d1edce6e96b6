import { DAY } from '@lowtide/core';
import type { Context } from '../context';
import { anyOf } from '../db/database';
import { chargers } from '../db/schema';
import { Refusal } from '../http/refusal';
import { endSession } from '../sessions/lifecycle';
import { connectorsOf, type Station } from './stations';

/** Only a charger can end its session, so a broken one would otherwise keep its share of the fuse forever. */
const OFFLINE_SESSION_TIMEOUT_MS = DAY;

/** Call it with the location locked. */
export async function deleteChargers(context: Context, stations: Station[]) {
  const { db, now, announce } = context;
  for (const connector of connectorsOf(stations).filter(({ sessionId }) => sessionId)) {
    if (now() - (connector.station.lastSeenAt ?? 0) < OFFLINE_SESSION_TIMEOUT_MS)
      throw new Refusal('sessionActive');
    await endSession(context, connector, 'Other');
  }
  await db.delete(chargers).where(
    anyOf(
      chargers.id,
      stations.map(({ id }) => id),
    ),
  );
  for (const { id } of stations) announce({ about: 'chargerRemoved', chargerId: id });
}

import { SECOND, toIso } from '@lowtide/core';
import { sql } from 'drizzle-orm';
import { changeStation } from '../charging/changes';
import type { Context } from '../context';
import { chargers } from '../db/schema';
import { updateStation } from './updates';

export const HEARTBEAT_SECONDS = 60;

const OFFLINE_AFTER_MS = 3 * HEARTBEAT_SECONDS * SECOND;

/** Stores when chargers were last heard from, and notes which have gone silent or come back. */
export async function updatePresence(
  context: Context,
  lastMessages: { id: string; at: number }[],
  listeningSince: number,
) {
  const { db, now } = context;
  if (lastMessages.length > 0) {
    const rows = JSON.stringify(lastMessages.map(({ id, at }) => ({ id, at: toIso(at) })));
    // A locked row is updated on a later tick. Waiting for it could deadlock with a group commit.
    await db.execute(sql`
      with outdated as (
        select id, message.at from chargers
        join json_to_recordset(${rows}) as message(id uuid, at timestamptz) using (id)
        where last_seen_at < message.at for no key update of chargers skip locked)
      update chargers set last_seen_at = outdated.at from outdated where chargers.id = outdated.id`);
  }

  const silentSince = now() - OFFLINE_AFTER_MS;
  // Silence while the server itself was away is not the charger's.
  if (silentSince < listeningSince) return;
  const changed = await db
    .select({ id: chargers.id, locationId: chargers.locationId })
    .from(chargers)
    .where(sql`${chargers.online} <> (${chargers.lastSeenAt} > ${toIso(silentSince)})`);
  const lastMessageAtById = new Map(lastMessages.map(({ id, at }) => [id, at]));
  await Promise.all(
    changed.map((charger) =>
      changeStation(context, charger, (inside, station) => {
        const lastSeenAt = Math.max(
          station.lastSeenAt ?? 0,
          lastMessageAtById.get(station.id) ?? 0,
        );
        return updateStation(inside, station, { lastSeenAt, online: lastSeenAt > silentSince });
      }),
    ),
  );
}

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
  heard: { id: string; at: number }[],
  listeningSince: number,
) {
  const { db, now } = context;
  if (heard.length > 0) {
    const rows = JSON.stringify(heard.map(({ id, at }) => ({ id, at: toIso(at) })));
    await db.execute(sql`
      update chargers set last_seen_at = heard.at
      from json_to_recordset(${rows}) as heard(id uuid, at timestamptz)
      where chargers.id = heard.id and last_seen_at < heard.at`);
  }

  const silentSince = now() - OFFLINE_AFTER_MS;
  // Silence while the server itself was away is not the charger's.
  if (silentSince < listeningSince) return;
  const changed = await db
    .select({ id: chargers.id, locationId: chargers.locationId })
    .from(chargers)
    .where(sql`${chargers.online} <> (${chargers.lastSeenAt} > ${toIso(silentSince)})`);
  for (const charger of changed) {
    await changeStation(context, charger, async (inside, station) => {
      await updateStation(inside, station, { online: (station.lastSeenAt ?? 0) > silentSince });
    });
  }
}

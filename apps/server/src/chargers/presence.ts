import { SECOND, toIso } from '@lowtide/core';
import { and, eq, gt, isNotNull, lte, or, sql } from 'drizzle-orm';
import { changeStation } from '../charging/changes';
import type { Context } from '../context';
import { chargers } from '../db/schema';
import { updateStation } from './updates';

export const HEARTBEAT_SECONDS = 60;

const OFFLINE_AFTER_MS = 3 * HEARTBEAT_SECONDS * SECOND;

export type PresenceTracker = ReturnType<typeof createPresenceTracker>;

/** Derives each charger's `lastSeenAt` and `online` from the arrival times of its messages. */
export function createPresenceTracker(context: Context) {
  const { db, now } = context;
  const startedAt = now();
  const unstoredTimesById = new Map<string, number>();

  async function storeMessageTimes() {
    const entries = [...unstoredTimesById];
    if (entries.length === 0) return;
    const json = JSON.stringify(entries.map(([id, at]) => ({ id, at: toIso(at) })));
    // A locked row is skipped until the next call. Waiting for it could deadlock with a group commit.
    const { rows: skippedRows } = await db.execute<{ id: string }>(sql`
      with outdated as (
        select id, message.at from chargers
        join json_to_recordset(${json}) as message(id uuid, at timestamptz) using (id)
        where last_seen_at < message.at),
      locked as (
        select outdated.* from chargers join outdated using (id) for no key update of chargers skip locked),
      updated as (
        update chargers set last_seen_at = greatest(last_seen_at, locked.at) from locked where chargers.id = locked.id)
      select id from outdated except select id from locked`);

    const skippedIds = new Set(skippedRows.map(({ id }) => id));
    for (const [id, at] of entries) {
      if (!skippedIds.has(id) && unstoredTimesById.get(id) === at) unstoredTimesById.delete(id);
    }
  }

  async function updateOnlineFlags() {
    const cutoff = now() - OFFLINE_AFTER_MS;
    // The server's own downtime does not count as missed heartbeats.
    if (cutoff < startedAt) return;

    const hasTimedOut = and(eq(chargers.online, true), lte(chargers.lastSeenAt, cutoff));
    // A charger whose ID was just renewed was seen recently, but has no socket.
    const hasResumed = and(
      eq(chargers.online, false),
      gt(chargers.lastSeenAt, cutoff),
      isNotNull(chargers.linkId),
    );
    const changed = await db
      .select({ id: chargers.id, locationId: chargers.locationId })
      .from(chargers)
      .where(or(hasTimedOut, hasResumed));
    await Promise.all(
      changed.map((charger) =>
        changeStation(context, charger, (inside, station) => {
          const lastSeenAt = Math.max(
            station.lastSeenAt ?? 0,
            unstoredTimesById.get(station.id) ?? 0,
          );
          return updateStation(inside, station, { lastSeenAt, online: lastSeenAt > cutoff });
        }),
      ),
    );
  }

  return {
    recordMessage: (chargerId: string, arrivedAt: number) =>
      void unstoredTimesById.set(chargerId, arrivedAt),
    async updateChargers() {
      await storeMessageTimes();
      await updateOnlineFlags();
    },
  };
}

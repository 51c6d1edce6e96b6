import { DAY } from '@lowtide/core';
import { and, isNull, lt, lte } from 'drizzle-orm';
import type { Context } from './context';
import { alerts, chargers, commands, mailedCodes, sessions, tokens } from './db/schema';

/** Removes what has been kept for as long as it is meant to be. */
export async function purge({ db, now }: Context) {
  const daysAgo = (days: number) => now() - days * DAY;
  await db.delete(sessions).where(lte(sessions.anonymisedAt, daysAgo(30)));
  await db
    .delete(chargers)
    .where(and(isNull(chargers.lastSeenAt), lt(chargers.createdAt, daysAgo(7))));
  await db.delete(commands).where(lt(commands.createdAt, daysAgo(30)));
  await db.delete(alerts).where(lt(alerts.createdAt, daysAgo(365)));
  await db.delete(tokens).where(lt(tokens.expiresAt, now()));
  await db.delete(mailedCodes).where(lt(mailedCodes.expiresAt, now()));
}

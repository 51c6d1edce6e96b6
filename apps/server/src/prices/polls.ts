/** The timetable of fetches. It is stored, so that several processes share the work and its pauses. */
import { MINUTE } from '@lowtide/core';
import { and, eq, inArray, lt, lte, ne, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { feedPolls } from '../db/schema';

export type Poll = typeof feedPolls.$inferSelect;

export const RATES = 'exchange rates';

/** Longer than a fetch can take. If the process dies, another takes over after it. */
const LEASE_MS = MINUTE;

/** An area that is new to the server is due at once. */
export async function watchArea({ db }: Context, subject: string) {
  await db.insert(feedPolls).values({ subject, dueAt: 0 }).onConflictDoNothing();
}

/** Brings the next fetch forward, unless the feed is being given a rest. */
export async function askForBackfill({ db }: Context, area: string) {
  await db
    .update(feedPolls)
    .set({ dueAt: 0 })
    .where(and(eq(feedPolls.subject, area), eq(feedPolls.misses, 0)));
}

/** A server that starts may have new settings, so it tries every feed at once. */
export async function forgetPauses({ db }: Context) {
  await db.update(feedPolls).set({ dueAt: 0, misses: 0 });
}

export async function claimPoll({ db, now }: Context): Promise<Poll | undefined> {
  const isDue = lte(feedPolls.dueAt, now());
  const inUse = sql`(subject = ${RATES} or exists (select from locations where price_area = subject)
    or exists (select from sessions where price_area = subject and prices_missing))`;
  const next = db
    .select({ subject: feedPolls.subject })
    .from(feedPolls)
    .where(and(isDue, inUse))
    .orderBy(feedPolls.dueAt)
    .limit(1);
  const [poll] = await db
    .update(feedPolls)
    .set({ dueAt: now() + LEASE_MS })
    .where(and(inArray(feedPolls.subject, next), isDue))
    .returning();
  return poll;
}

export async function reschedule({ db }: Context, poll: Poll) {
  await db.update(feedPolls).set(poll).where(eq(feedPolls.subject, poll.subject));
}

/** A feed's limit is on the server, whichever area it asks for. */
export async function restFeed({ db }: Context, dueAt: number) {
  await db
    .update(feedPolls)
    .set({ dueAt })
    .where(and(ne(feedPolls.subject, RATES), lt(feedPolls.dueAt, dueAt)));
}

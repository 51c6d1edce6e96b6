import { lte } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { locations } from '../db/schema';
import { runPass } from './pass';

/** Few, so that replanning a whole price area leaves connections for chargers and drivers. */
const PASSES_AT_ONCE = 3;

export function createWaker(context: Context) {
  const limit = pLimit(PASSES_AT_ONCE);
  const waiting = new Set<string>();
  let stopped = false;
  return {
    wake(locationId: string) {
      if (waiting.has(locationId)) return;
      waiting.add(locationId);
      context.background(
        limit(async () => {
          waiting.delete(locationId);
          if (!stopped) await runPass(context, locationId);
        }),
      );
    },
    /** Passes left waiting stay due in the database. */
    stop: () => (stopped = true),
  };
}

export async function wakeOverdue({ db, now, wake }: Context) {
  const overdue = await db
    .select({ id: locations.id })
    .from(locations)
    .where(lte(locations.wakeAt, now()));
  for (const { id } of overdue) wake(id);
}

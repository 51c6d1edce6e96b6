import { lte } from 'drizzle-orm';
import type { Context } from '../context';
import { createGroupCommit } from '../db/batching';
import { locations } from '../db/schema';
import { runPass } from './pass';

export function createWaker(context: Context) {
  let isStopped = false;

  function createPassQueue() {
    const commitInGroup = createGroupCommit({ concurrency: 1 });
    const queuedIds = new Set<string>();
    return function enqueuePass(locationId: string) {
      if (queuedIds.has(locationId)) return;
      queuedIds.add(locationId);
      async function work(inside: Context) {
        queuedIds.delete(locationId);
        if (!isStopped) await runPass(inside, locationId);
      }
      // `work` never runs if the transaction cannot begin.
      context.background(
        commitInGroup(context, { locationId, work }).finally(() => queuedIds.delete(locationId)),
      );
    };
  }

  // Separate queues, so that replanning a whole price area does not delay a car that was just plugged in.
  const enqueueUrgentPass = createPassQueue();
  const enqueueOverduePass = createPassQueue();

  return {
    wake: enqueueUrgentPass,
    async wakeOverdue() {
      const overdue = await context.db
        .select({ id: locations.id })
        .from(locations)
        .where(lte(locations.wakeAt, context.now()));
      for (const { id } of overdue) enqueueOverduePass(id);
    },
    /** Queued passes stay due in the database. */
    stop: () => (isStopped = true),
  };
}

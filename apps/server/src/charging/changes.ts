/**
 * The ways to change what a plan depends on. Each locks the location and makes its pass due in the
 * transaction of the change itself, so that no change goes unplanned, even if the process dies.
 */
import type { SQL } from 'drizzle-orm';
import { findCharger, type Station } from '../chargers/stations';
import { transact, type Context } from '../context';
import { createGroupCommit } from '../db/batching';
import { locations, type LocationRow } from '../db/schema';
import { orNotFound } from '../http/refusal';
import { markLocationDue, markLocationsDue } from './location-locks';
import { runPass } from './pass';

export interface ChargerRef {
  id: string;
  locationId: string;
}

type Work<Subject, Result> = (inside: Context, subject: Subject) => Promise<Result>;

const commitInGroup = createGroupCommit({ concurrency: 3 });

/** For what a charger reports. `work` may run twice, so it must have no effect outside the transaction. */
export const changeStation = <Result>(
  context: Context,
  { id, locationId }: ChargerRef,
  work: Work<Station, Result>,
) =>
  commitInGroup(context, {
    locationId,
    async work(inside) {
      await markLocationDue(inside.db, locationId);
      inside.wake(locationId);
      return work(inside, orNotFound(await findCharger(inside, id)));
    },
  });

/** For a driver who is waiting: the pass runs ahead of the queue, and before the reply. */
export async function changeAndPlan<Result>(
  context: Context,
  id: string,
  work: Work<LocationRow, Result>,
) {
  const result = await transact(context, async (inside) => {
    const [marked] = await markLocationDue(inside.db, id);
    return work(inside, orNotFound(marked).location);
  });
  // The change stands even if this fails, and the pass is still due.
  await transact(context, (inside) => runPass(inside, id)).catch((err: unknown) =>
    context.log.error({ err }, 'A pass failed'),
  );
  return result;
}

/** For the owner's settings, which the household's apps then read again. */
export const editLocation = <Result>(
  context: Context,
  id: string,
  work: Work<LocationRow, Result>,
) =>
  changeAndPlan(context, id, (inside, location) => {
    inside.announce({ about: 'location', locationId: id });
    return work(inside, location);
  });

/** For what many locations depend on. Call it inside the change's transaction; the next tick runs the passes. */
export async function replanLocations({ db, announce }: Context, condition: SQL) {
  const changed = await markLocationsDue(db, condition).returning({ locationId: locations.id });
  for (const { locationId } of changed) announce({ about: 'location', locationId });
}

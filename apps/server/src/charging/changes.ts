/**
 * The ways to change what a plan depends on. Each locks the location and makes its pass due in the
 * transaction of the change itself, so that no change goes unplanned, even if the process dies.
 */
import { eq, inArray, type SQL } from 'drizzle-orm';
import { findCharger, type Station } from '../chargers/stations';
import { transact, type Context } from '../context';
import { locations, type LocationRow } from '../db/schema';
import { orNotFound } from '../http/refusal';
import { runPass } from './pass';

export interface ChargerRef {
  id: string;
  locationId: string;
}

/** Earlier than any process's clock. */
const due = { wakeAt: 0 };

type Work<Subject, Result> = (inside: Context, subject: Subject) => Promise<Result>;

export const changeLocation = <Result>(
  context: Context,
  id: string,
  work: Work<LocationRow, Result>,
) =>
  transact(context, async (inside) => {
    const [location] = await inside.db
      .update(locations)
      .set(due)
      .where(eq(locations.id, id))
      .returning();
    inside.wake(id);
    return work(inside, orNotFound(location));
  });

export const changeStation = <Result>(
  context: Context,
  charger: ChargerRef,
  work: Work<Station, Result>,
) =>
  changeLocation(context, charger.locationId, async (inside) =>
    work(inside, orNotFound(await findCharger(inside, charger.id))),
  );

/** For a driver who is waiting: the pass runs ahead of the queue, and before the reply. */
export async function changeAndPlan<Result>(
  context: Context,
  id: string,
  work: Work<LocationRow, Result>,
) {
  const result = await changeLocation({ ...context, wake: () => undefined }, id, work);
  // The change stands even if this fails, and the pass is still due.
  await runPass(context, id).catch((err: unknown) => context.log.error({ err }, 'A pass failed'));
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

/** For what many locations depend on. Call it inside the change's transaction. */
export async function replanLocations({ db, announce, wake }: Context, which: SQL) {
  // Locked in one order, so that two such changes can't deadlock.
  const locked = db
    .select({ id: locations.id })
    .from(locations)
    .where(which)
    .orderBy(locations.id)
    .for('no key update');
  const changed = await db
    .update(locations)
    .set(due)
    .where(inArray(locations.id, locked))
    .returning({ id: locations.id });
  for (const { id } of changed) {
    announce({ about: 'location', locationId: id });
    wake(id);
  }
}

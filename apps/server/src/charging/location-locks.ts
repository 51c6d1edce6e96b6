/** A location's row lock serializes its changes and its passes. Each lock lasts until the transaction ends. */
import { inArray, type SQL } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { batchByKey } from '../db/batching';
import { anyOf, type Database } from '../db/database';
import { selectRow } from '../db/rows';
import { locations } from '../db/schema';

const locationFields = { location: selectRow(locations) };

/** Locks in id order, so that two transactions cannot deadlock. */
const lockInOrder = <Query extends PgSelect>(query: Query, condition: SQL) =>
  query.where(condition).orderBy(locations.id).for('no key update');

export const lockLocation = batchByKey(
  (db, ids) =>
    lockInOrder(db.select(locationFields).from(locations).$dynamic(), anyOf(locations.id, ids)),
  ({ location }) => location.id,
);

/** Locks the locations that match `condition`, and makes their passes due. */
export function markLocationsDue(db: Database, condition: SQL) {
  const lockedIds = lockInOrder(
    db.select({ id: locations.id }).from(locations).$dynamic(),
    condition,
  );
  // 0 is earlier than any process's clock.
  return db.update(locations).set({ wakeAt: 0 }).where(inArray(locations.id, lockedIds));
}

export const markLocationDue = batchByKey(
  (db, ids) => markLocationsDue(db, anyOf(locations.id, ids)).returning(locationFields),
  ({ location }) => location.id,
);

import { eq } from 'drizzle-orm';
import { deleteChargers } from '../chargers/deletion';
import { loadLocationStations } from '../chargers/stations';
import type { Context } from '../context';
import { locations, memberships, sessions } from '../db/schema';

/** Call it inside a transaction. The sessions stay, with nothing that tells whose they were, until they are purged. */
export async function deleteLocation(context: Context, id: string) {
  const { db, now, announce } = context;
  await db.select({ id: locations.id }).from(locations).where(eq(locations.id, id)).for('update');
  await deleteChargers(context, await loadLocationStations(context, id));
  await db
    .update(sessions)
    .set({ locationId: null, carId: null, carName: null, chargerName: '', anonymisedAt: now() })
    .where(eq(sessions.locationId, id));
  const members = await db.delete(memberships).where(eq(memberships.locationId, id)).returning();
  await db.delete(locations).where(eq(locations.id, id));
  for (const { userId } of members) if (userId) announce({ about: 'account', userId });
}

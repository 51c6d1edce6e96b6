import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { alerts, memberships, type UserRow } from '../db/schema';
import { orNotFound, Refusal } from '../http/refusal';

export const invitationsTo = (email: string) =>
  and(eq(memberships.invitedEmail, email), isNull(memberships.userId));

/** Only for a user who has proved the address. */
export async function acceptInvitations({ db, announce }: Context, user: UserRow) {
  const accepted = await db
    .update(memberships)
    .set({ userId: user.id })
    .where(invitationsTo(user.email))
    .returning();
  for (const { locationId } of accepted) announce({ about: 'location', locationId });
  announce({ about: 'account', userId: user.id });
}

export async function removeMember({ db, announce }: Context, locationId: string, which: SQL) {
  const [found] = await db
    .select()
    .from(memberships)
    .where(and(eq(memberships.locationId, locationId), which));
  const { id, role, userId } = orNotFound(found);
  if (role === 'owner') throw new Refusal('ownerCannotLeave');
  await db.delete(memberships).where(eq(memberships.id, id));
  announce({ about: 'location', locationId });
  if (!userId) return;
  await db.delete(alerts).where(and(eq(alerts.locationId, locationId), eq(alerts.userId, userId)));
  announce({ about: 'account', userId });
}

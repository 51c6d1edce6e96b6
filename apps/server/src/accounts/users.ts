import type { User } from '@lowtide/contract';
import { toIso } from '@lowtide/core';
import { eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { memberships, users, type UserRow } from '../db/schema';
import { orNotFound } from '../http/refusal';
import { invitationsTo } from '../locations/members';

export async function loadUser({ db }: Context, userId: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return orNotFound(user);
}

/** Holds the account until the transaction ends, so that its locations can be counted or deleted as a whole. */
export async function lockUser({ db }: Context, userId: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId)).for('no key update');
  return orNotFound(user);
}

export async function updateUser(
  { db, announce }: Context,
  userId: string,
  change: PgUpdateSetSource<typeof users>,
) {
  const [user] = await db
    .update(users)
    .set({ id: userId, ...change })
    .where(eq(users.id, userId))
    .returning();
  announce({ about: 'account', userId });
  return orNotFound(user);
}

export async function userView({ db }: Context, { passwordHash, ...user }: UserRow): Promise<User> {
  return {
    ...user,
    createdAt: toIso(user.createdAt),
    hasPassword: passwordHash !== null,
    invitationWaiting: (await db.$count(memberships, invitationsTo(user.email))) > 0,
  };
}

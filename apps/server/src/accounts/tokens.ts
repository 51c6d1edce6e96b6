import { randomBytes } from 'node:crypto';
import { DAY, MINUTE } from '@lowtide/core';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { tokens } from '../db/schema';
import { digest } from '../secrets';

/** A token expires after this long unused. */
const LIFETIME_MS = 60 * DAY;

const PASSWORD_RESET_WINDOW_MS = 15 * MINUTE;

export type SignInMethod = 'password' | 'code';

export interface Caller {
  userId: string;
  tokenHash: string;
  canResetPassword: boolean;
}

export async function issueToken(
  { db, now }: Context,
  userId: string,
  method: SignInMethod,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(tokens).values({
    hash: digest(token),
    userId,
    expiresAt: now() + LIFETIME_MS,
    passwordResetUntil: method === 'code' ? now() + PASSWORD_RESET_WINDOW_MS : null,
  });
  return token;
}

export async function authenticate({ db, now }: Context, token: string): Promise<Caller | null> {
  const isThisToken = eq(tokens.hash, digest(token));
  const [found] = await db
    .select()
    .from(tokens)
    .where(and(isThisToken, gt(tokens.expiresAt, now())));
  if (!found) return null;
  const expiresAt = now() + LIFETIME_MS;
  if (expiresAt - found.expiresAt > DAY)
    await db.update(tokens).set({ expiresAt }).where(isThisToken);
  return {
    userId: found.userId,
    tokenHash: found.hash,
    canResetPassword: now() < (found.passwordResetUntil ?? 0),
  };
}

/** Revokes the user's tokens, or those of them that match, and cuts their live links. */
export async function revokeTokens({ db, announce }: Context, userId: string, which?: SQL) {
  await db.delete(tokens).where(and(eq(tokens.userId, userId), which));
  announce({ about: 'signOut', userId });
}

import { randomInt } from 'node:crypto';
import { MINUTE } from '@lowtide/core';
import { hash, verify } from '@node-rs/argon2';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { mailedCodes } from '../db/schema';
import { Refusal } from '../http/refusal';

const LIFETIME_MS = 10 * MINUTE;
const MAX_TRIES = 5;

/** Replaces any earlier code. Six digits are few, so they get a password's slow hash. */
export async function issueCode({ db, now }: Context, email: string): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = { email, hash: await hash(code), tries: 0, expiresAt: now() + LIFETIME_MS };
  await db
    .insert(mailedCodes)
    .values(row)
    .onConflictDoUpdate({ target: mailedCodes.email, set: row });
  return code;
}

/** Uses the code up, or refuses. Call it outside a transaction, whose rollback would undo the count of tries. */
export async function redeemCode({ db, now }: Context, email: string, code: string) {
  const forAddress = eq(mailedCodes.email, email);
  const [issued] = await db
    .update(mailedCodes)
    .set({ tries: sql`${mailedCodes.tries} + 1` })
    .where(and(forAddress, lt(mailedCodes.tries, MAX_TRIES), gt(mailedCodes.expiresAt, now())))
    .returning();
  if (issued && (await verify(issued.hash, code))) {
    const { rowCount } = await db
      .delete(mailedCodes)
      .where(and(forAddress, eq(mailedCodes.hash, issued.hash)));
    if (rowCount) return;
  }
  throw new Refusal('wrongCode', 'code');
}

import type { Language } from '@lowtide/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';

/** What is to go out. Each is a stored job, tried again until it is delivered. */
export interface Deliveries {
  code: { email: string; language: Language };
  invitation: { email: string; language: Language; inviter: string; location: string };
  alert: { alertId: string };
}

export async function enqueue<Kind extends keyof Deliveries>(
  { db }: Context,
  kind: Kind,
  payload: Deliveries[Kind],
) {
  await db.execute(
    sql`select graphile_worker.add_job(${kind}, ${JSON.stringify(payload)}::json, max_attempts => 100)`,
  );
}

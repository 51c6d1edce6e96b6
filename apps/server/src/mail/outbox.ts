import type { Language } from '@lowtide/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { digest } from '../secrets';

/** What is to go out. Each is a stored job, tried again until it is delivered. */
export interface Deliveries {
  code: { email: string; language: Language };
  invitation: { email: string; language: Language; inviter: string; location: string };
  alert: { alertId: string };
}

export async function enqueueDelivery<Kind extends keyof Deliveries>(
  { db }: Context,
  kind: Kind,
  payload: Deliveries[Kind],
) {
  const json = JSON.stringify(payload);
  // The key replaces an equal job that waits for a retry, whose code would invalidate this one's.
  await db.execute(
    sql`select graphile_worker.add_job(${kind}, ${json}::json, max_attempts => 100, job_key => ${digest(kind + json)})`,
  );
}

import { alertKindOf, type Alert } from '@lowtide/contract';
import { toIso } from '@lowtide/core';
import { desc, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { alerts, users } from '../db/schema';
import { alertText } from './texts';

const SHOWN_AT_MOST = 100;

/** Newest first, each in its recipient's language. */
export async function readAlerts({ db }: Context, which: SQL) {
  const rows = await db
    .select({ row: alerts, recipient: users })
    .from(alerts)
    .innerJoin(users, eq(users.id, alerts.userId))
    .where(which)
    .orderBy(desc(alerts.createdAt))
    .limit(SHOWN_AT_MOST);
  return rows.map(({ row: { id, locationId, cause, details, read, createdAt }, recipient }) => {
    const words = alertText(cause, details, recipient.language);
    const alert: Alert = {
      id,
      locationId,
      cause,
      read,
      ...words,
      kind: alertKindOf[cause],
      createdAt: toIso(createdAt),
    };
    return { alert, recipient };
  });
}

export const findAlert = async (context: Context, id: string) =>
  (await readAlerts(context, eq(alerts.id, id)))[0];

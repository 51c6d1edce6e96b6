import type { IncomingMessage } from 'node:http';
import { eq } from 'drizzle-orm';
import { carriesPassword, OCPP_ID } from '../chargers/credentials';
import type { ChargerRef } from '../charging/changes';
import type { Context } from '../context';
import { batchByKey } from '../db/batching';
import { anyOf } from '../db/database';
import { chargers } from '../db/schema';

const MAX_PATH_SEGMENTS = 8;

const loadByOcppId = batchByKey(
  (db, ids) => db.select().from(chargers).where(anyOf(chargers.ocppId, ids)),
  (charger) => charger.ocppId,
);

/** The charger that is calling, or the HTTP status to turn it away with. */
export async function admitCharger(
  { db }: Context,
  { url = '', headers }: IncomingMessage,
): Promise<ChargerRef | 401 | 404> {
  // Chargers add slashes and their own serial number to the address that they were given.
  const ids = url
    .toUpperCase()
    .split(/[/?]|%20/)
    .filter((segment) => OCPP_ID.test(segment));
  const [charger] = (
    await Promise.all(ids.slice(0, MAX_PATH_SEGMENTS).map((id) => loadByOcppId(db, id)))
  ).flat();
  if (!charger) return 404;

  const { id, locationId, password, passwordRequired } = charger;
  const hasPassword = carriesPassword(headers.authorization, password);
  if (passwordRequired && !hasPassword) return 401;
  if (hasPassword && !passwordRequired)
    await db.update(chargers).set({ passwordRequired: true }).where(eq(chargers.id, id));
  return { id, locationId };
}

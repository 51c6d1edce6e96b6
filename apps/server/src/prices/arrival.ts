/** What new prices and rates set off: new plans, and the completion of sessions that lacked them. */
import { and, eq, ne, type SQL } from 'drizzle-orm';
import { replanLocations } from '../charging/changes';
import { transact, type Context } from '../context';
import { locations, sessions } from '../db/schema';
import { revalueSession } from '../sessions/worth';
import type { Rate } from './euro-rates';
import type { Quote } from './quotes';
import { storePrices, storeRates } from './store';

export const unpricedSessions = ({ db }: Context, which: SQL) =>
  db
    .select({ id: sessions.id, pluggedInAt: sessions.pluggedInAt })
    .from(sessions)
    .where(and(eq(sessions.pricesMissing, true), which));

async function arrive(
  context: Context,
  store: (inside: Context) => Promise<boolean>,
  affected: { locations: SQL; sessions: SQL },
) {
  await transact(context, async (inside) => {
    if (await store(inside)) await replanLocations(inside, affected.locations);
  });
  for (const { id } of await unpricedSessions(context, affected.sessions)) {
    await transact(context, (inside) => revalueSession(inside, id));
  }
}

export const receivePrices = (context: Context, area: string, hours: Quote[]) =>
  arrive(context, (inside) => storePrices(inside, area, hours), {
    locations: eq(locations.priceArea, area),
    sessions: eq(sessions.priceArea, area),
  });

export const receiveRates = (context: Context, rates: Rate[]) =>
  arrive(context, (inside) => storeRates(inside, rates), {
    locations: ne(locations.currency, 'EUR'),
    sessions: ne(sessions.currency, 'EUR'),
  });

import type { LivePayloads } from '@lowtide/contract';
import { eq } from 'drizzle-orm';
import { findAlert } from '../alerts/alerts';
import { findCharger, findConnector } from '../chargers/stations';
import { chargerView, connectorView } from '../chargers/views';
import { commandView } from '../charging/commands';
import type { Context } from '../context';
import { commands } from '../db/schema';
import { findSession } from '../sessions/history';
import type { LocationNews, UserNews } from './news';

type LiveEvent = { [Name in keyof LivePayloads]: [Name, LivePayloads[Name]] }[keyof LivePayloads];

/** The event that tells an app the news, or nothing if its subject is gone. */
export async function eventFor(
  context: Context,
  news: LocationNews | UserNews,
): Promise<LiveEvent | undefined> {
  const { db } = context;
  switch (news.about) {
    case 'connector': {
      const connector = await findConnector(context, news.id);
      return connector && ['connector:update', connectorView(connector)];
    }
    case 'charger': {
      const station = await findCharger(context, news.id);
      return station && ['charger:status', chargerView(context, station)];
    }
    case 'session': {
      const session = await findSession(context, news.id);
      return session && ['session:update', session];
    }
    case 'command': {
      const [command] = await db.select().from(commands).where(eq(commands.id, news.id));
      return command && ['command:update', commandView(command)];
    }
    case 'alert': {
      const found = await findAlert(context, news.id);
      return found && ['alert:new', found.alert];
    }
    case 'location':
      return ['location:update', { locationId: news.locationId }];
    case 'account':
      return ['account:update', { userId: news.userId }];
    case 'signOut':
      return undefined;
  }
}

/** The app's live link. Who may hear an event is looked up for each event, never remembered. */
import type { Server as HttpServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { LiveEvents } from '@lowtide/contract';
import { and, gt } from 'drizzle-orm';
import { Server } from 'socket.io';
import { authenticate, type Caller } from '../accounts/tokens';
import type { Context } from '../context';
import { anyOf } from '../db/database';
import { memberships, tokens } from '../db/schema';
import { createCoalescingQueue } from './coalescing-queue';
import { eventFor } from './events';
import type { LocationNews, NewsChannel, UserNews } from './news';

/** Bounds the rate of membership lookups on a busy server. */
const MIN_ROUND_INTERVAL_MS = 20;

export function serveLiveEvents(context: Context, httpServer: HttpServer, channel: NewsChannel) {
  const { db, now } = context;
  const io = new Server<object, LiveEvents, object, Caller>(httpServer, {
    // Chargers upgrade on the same port.
    destroyUpgrade: false,
    serveClient: false,
    cors: { origin: '*' },
    maxHttpBufferSize: 4096,
  });

  io.use((socket, next) => {
    authenticate(context, String(socket.handshake.auth.token)).then(
      (caller) => {
        if (caller) socket.data = caller;
        next(caller ? undefined : new Error('signedOut'));
      },
      () => next(new Error('unavailable')),
    );
  });

  const connected = () => [...io.sockets.sockets.values()];

  async function dropSignedOut(userIds: Set<string | null>) {
    const sockets = connected().filter(({ data }) => userIds.has(data.userId));
    if (sockets.length === 0) return [];
    const valid = await db
      .select({ hash: tokens.hash })
      .from(tokens)
      .where(
        and(
          anyOf(
            tokens.hash,
            sockets.map(({ data }) => data.tokenHash),
          ),
          gt(tokens.expiresAt, now()),
        ),
      );
    const hashes = new Set(valid.map(({ hash }) => hash));
    for (const socket of sockets) if (!hashes.has(socket.data.tokenHash)) socket.disconnect(true);
    return sockets.filter((socket) => socket.connected);
  }

  async function tell(news: (LocationNews | UserNews)[]) {
    const members = await db
      .select({ userId: memberships.userId, locationId: memberships.locationId })
      .from(memberships)
      .where(
        anyOf(
          memberships.locationId,
          news.flatMap((it) => ('locationId' in it ? it.locationId : [])),
        ),
      );
    const addressed = news.map((item) => ({
      item,
      userIds:
        'userId' in item
          ? [item.userId]
          : members.filter((it) => it.locationId === item.locationId).map((it) => it.userId),
    }));
    const sockets = await dropSignedOut(new Set(addressed.flatMap(({ userIds }) => userIds)));

    await Promise.all(
      addressed.map(async ({ item, userIds }) => {
        const audience = sockets.filter(({ data }) => userIds.includes(data.userId));
        const event = audience.length > 0 && (await eventFor(context, item));
        if (event) for (const socket of audience) socket.emit(event[0], event[1] as never);
      }),
    );
  }

  // One round at a time, so that an older state never overtakes a newer.
  const enqueueNews = createCoalescingQueue<LocationNews | UserNews>(
    (round) => Promise.all([tell(round), sleep(MIN_ROUND_INTERVAL_MS)]),
    context.background,
  );
  channel.listen((news) => {
    if (io.sockets.sockets.size === 0) return;
    for (const item of news) if (!('chargerId' in item)) enqueueNews(item);
  });

  // Closing the transports, unlike a disconnect, lets the apps reconnect by themselves.
  return { close: () => io.engine.close() };
}

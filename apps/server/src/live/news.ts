/** Tells every server process what has changed. News names things; whoever cares reads them afresh. */
import { randomUUID } from 'node:crypto';
import { SECOND } from '@lowtide/core';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';
import createSubscriber from 'pg-listen';

export type LocationNews =
  | { about: 'connector' | 'charger' | 'session' | 'command'; locationId: string; id: string }
  | { about: 'location'; locationId: string };

export type UserNews =
  { about: 'account' | 'signOut'; userId: string } | { about: 'alert'; userId: string; id: string };

export type LinkNews =
  | { about: 'outbox' | 'setup' | 'chargerRemoved'; chargerId: string }
  | { about: 'linkEnded'; chargerId: string; linkId: string };

export type News = LocationNews | UserNews | LinkNews;

export type NewsChannel = Awaited<ReturnType<typeof openNewsChannel>>;

/** A NOTIFY carries at most 8,000 bytes. */
const NEWS_PER_NOTIFY = 50;

export async function openNewsChannel(
  connectionString: string,
  background: (work: Promise<unknown>) => void,
) {
  const self = randomUUID();
  const listeners: ((news: readonly News[]) => Promise<void> | void)[] = [];
  const hear = (news: readonly News[]) =>
    Promise.all(listeners.map(async (listener) => listener(news)));

  const subscriber = createSubscriber<{ news: { from: string; news: readonly News[] } }>(
    { connectionString },
    { retryInterval: SECOND, retryTimeout: Infinity },
  );
  subscriber.events.on('error', (error) => background(Promise.reject(error)));
  subscriber.notifications.on('news', ({ from, news }) => {
    if (from !== self) background(hear(news));
  });
  await subscriber.connect();
  await subscriber.listenTo('news');

  const oneAtATime = pLimit(1);
  const batch = new DataLoader<News, null>(
    async (news) => {
      await Promise.all([
        hear(news),
        oneAtATime(() => subscriber.notify('news', { from: self, news })),
      ]);
      return news.map(() => null);
    },
    { cache: false, maxBatchSize: NEWS_PER_NOTIFY, batchScheduleFn: setImmediate },
  );

  return {
    announce: (news: News) => background(batch.load(news)),
    listen: (listener: (typeof listeners)[number]) => listeners.push(listener),
    close: () => subscriber.close(),
  };
}

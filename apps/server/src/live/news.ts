/** Tells every server process what has changed. News names things; whoever cares reads them afresh. */
import { randomUUID } from 'node:crypto';
import { SECOND } from '@lowtide/core';
import createSubscriber from 'pg-listen';
import { createCoalescingQueue } from './coalescing-queue';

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
  const listeners: ((news: readonly News[]) => void)[] = [];
  function notifyListeners(news: readonly News[]) {
    for (const listener of listeners) listener(news);
  }

  const subscriber = createSubscriber<{ news: { from: string; news: readonly News[] } }>(
    { connectionString },
    { retryInterval: SECOND, retryTimeout: Infinity },
  );
  subscriber.events.on('error', (error) => background(Promise.reject(error)));
  subscriber.notifications.on('news', ({ from, news }) => {
    if (from !== self) notifyListeners(news);
  });
  await subscriber.connect();
  await subscriber.listenTo('news');

  const deliverLocally = createCoalescingQueue<News>(notifyListeners, background);
  const deliverRemotely = createCoalescingQueue<News>(async (news) => {
    for (let index = 0; index < news.length; index += NEWS_PER_NOTIFY) {
      await subscriber.notify('news', {
        from: self,
        news: news.slice(index, index + NEWS_PER_NOTIFY),
      });
    }
  }, background);

  return {
    announce: (news: News) => {
      deliverLocally(news);
      deliverRemotely(news);
    },
    listen: (listener: (typeof listeners)[number]) => listeners.push(listener),
    close: () => subscriber.close(),
  };
}

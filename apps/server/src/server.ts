import type { PushGateway } from '@lowtide/contract';
import { HOUR, SECOND } from '@lowtide/core';
import type { Logger } from 'pino';
import { createBackground } from './background';
import { createPresenceTracker } from './chargers/presence';
import { createWaker } from './charging/waking';
import type { Clock } from './clock';
import type { Context } from './context';
import { openDatabase } from './db/database';
import { createHttpApp } from './http/app';
import { startJobs } from './jobs';
import { openNewsChannel } from './live/news';
import { serveLiveEvents } from './live/sockets';
import type { SendMail } from './mail/mailer';
import { serveChargers } from './ocpp/endpoint';
import type { Feeds } from './prices/feeds';
import { createPoller } from './prices/polling';
import { purge } from './purge';
import { BadSetting } from './settings';

export interface ServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  publicUrl: string;
  trustProxy: string;
  clock: Clock;
  log: Logger;
  sendMail: SendMail;
  feeds: Feeds;
  /** Without one, alerts go by e-mail. */
  push?: PushGateway;
}

export type Server = Awaited<ReturnType<typeof startServer>>;

const JOB_RECOVERY_INTERVAL_MS = 15 * SECOND;

const blame = (setting: string) => (error: unknown) => {
  const { message, code } = error as NodeJS.ErrnoException;
  throw new BadSetting(`${setting} did not work: ${message.split('\n')[0] || code || 'no answer'}`);
};

export async function startServer(options: ServerOptions) {
  const { databaseUrl, host, port, publicUrl, clock, log, feeds } = options;
  const { now } = clock;
  const { db, pool } = await openDatabase(databaseUrl, log).catch(blame('DATABASE_URL'));
  const background = createBackground(log);
  const news = await openNewsChannel(databaseUrl, (work) => void background.run(work));
  const context: Context = {
    db,
    pool,
    now,
    log,
    publicUrl,
    announce: news.announce,
    background: (work) => void background.run(work),
    wake: (locationId) => waker.wake(locationId),
  };
  const waker = createWaker(context);
  const poller = await createPoller(context, feeds);
  poller.poll();
  const jobs = await startJobs(context, pool, options);

  const app = await createHttpApp(
    { ...context, push: options.push, areas: feeds.areas, poll: poller.poll },
    options.trustProxy,
  );
  const live = serveLiveEvents(context, app.server, news);
  const presence = createPresenceTracker(context);
  const chargers = serveChargers(context, app.server, news, presence);

  let recoverJobsAt = 0;
  let purgeAt = 0;
  /** Does whatever time has made due, and picks up what a lost message or a dead process left. */
  async function tick() {
    await presence.updateChargers();
    await waker.wakeOverdue();
    await chargers.checkOutboxes();
    poller.poll();
    if (now() >= recoverJobsAt) {
      recoverJobsAt = now() + JOB_RECOVERY_INTERVAL_MS;
      await jobs.recover();
    }
    if (now() >= purgeAt) {
      purgeAt = now() + HOUR;
      context.background(purge(context));
    }
  }

  const url = await app.listen({ host, port }).catch(blame('HOST and PORT'));
  const stopTicking = clock.everySecond(() => background.run(tick()));

  async function shutDown() {
    stopTicking();
    waker.stop();
    poller.stop();
    live.close();
    await Promise.all([chargers.close(), app.close()]);
    await background.idle();
    await jobs.stop();
    await Promise.all([news.close(), pool.end()]);
  }
  let closing: Promise<void> | undefined;

  return { url, app, context, idle: background.idle, close: () => (closing ??= shutDown()) };
}

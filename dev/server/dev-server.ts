/** The server's dev entry point: the real server, with stand-ins for feed, mail, push and chargers. */
import { HOUR } from '@lowtide/core';
import { systemClock } from '@lowtide/server/clock';
import { createLog } from '@lowtide/server/log';
import { smtpMailer } from '@lowtide/server/mail/mailer';
import { receivePrices } from '@lowtide/server/prices/arrival';
import type { Feeds } from '@lowtide/server/prices/feeds';
import { startServer } from '@lowtide/server/server';
import { startControlServer } from './control-server';
import { createLocalPush } from './local-push';
import { startMailbox } from './mailbox';
import { createSampleFeeds } from './sample-prices';
import { createSimulatorPool } from './simulator-pool';

interface DevServerOptions {
  databaseUrl: string;
  port: number;
  controlPort: number;
  /** Defaults to generated sample prices. */
  feeds?: Feeds;
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

export async function startDevServer({ databaseUrl, port, controlPort, feeds }: DevServerOptions) {
  const mailbox = await startMailbox();
  const push = createLocalPush();
  const priceOverrides = new Map<number, number>();
  const server = await startServer({
    databaseUrl,
    host: '127.0.0.1',
    port,
    publicUrl: `http://127.0.0.1:${port}`,
    trustProxy: 'loopback',
    clock: systemClock,
    log: createLog('warn'),
    sendMail: smtpMailer(mailbox.url, 'Lowtide <lowtide@example.com>'),
    feeds: feeds ?? createSampleFeeds(priceOverrides),
    push: push.gateway,
  });

  async function setPrice(area: string, hourStart: number, euroPerMwh: number) {
    priceOverrides.set(hourStart, euroPerMwh);
    await receivePrices(server.context, area, [
      { from: hourStart, to: hourStart + HOUR, euroPerMwh },
    ]);
  }

  const simulators = createSimulatorPool(server.url);
  const { mails } = mailbox;
  const control = await startControlServer(controlPort, { simulators, push, mails, setPrice });

  return {
    url: server.url,
    controlUrl: control.url,
    context: server.context,
    usesSamplePrices: !feeds,
    waitUntilIdle: server.idle,
    simulators,
    mails,
    setPrice,
    async close() {
      await Promise.all([simulators.close(), control.close()]);
      await server.close();
      await mailbox.close();
    },
  };
}

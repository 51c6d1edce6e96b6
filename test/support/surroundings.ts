import { once } from 'node:events';
import { createServer } from 'node:http';
import { DAY, HOUR, hoursOf, publishedUntil } from '@lowtide/core';
import { createScratchDatabase } from '../../dev/server/database';
import { startMailbox } from '../../dev/server/mailbox';
import { waitUntil } from './wait-until';

const RATES = `<gesmes:Envelope xmlns:gesmes="urn:gesmes"><Cube><Cube time="2027-01-11">
  <Cube currency="SEK" rate="11.2"/><Cube currency="NOK" rate="11.75"/></Cube></Cube></gesmes:Envelope>`;

/** Serves the prices that the market has published by now. Set `trouble` to answer in another way. */
async function startFeed(now: () => number, euroPerMwh: (at: number) => number | null) {
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url!, url);
    if (pathname === '/rates') return response.end(RATES);
    feed.requests.push({ at: now(), ...Object.fromEntries(searchParams) });
    if (feed.trouble) return feed.trouble(response);
    const to = Math.min(publishedUntil(now()), Date.parse(searchParams.get('end')!) + DAY);
    const hours = hoursOf({
      from: Date.parse(searchParams.get('start')!) - 2 * HOUR,
      to: feed.publishedUntil ?? to,
    });
    response.end(
      JSON.stringify({
        unit: 'EUR / MWh',
        unix_seconds: hours.map(({ from }) => from / 1000),
        price: hours.map(({ from }) => feed.euroPerMwh(from)),
      }),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as any).port}`;
  const feed = {
    euroPerMwh,
    publishedUntil: null as number | null,
    requests: [] as any[],
    trouble: null as any,
    settings: {
      PRICE_FEED_URL: `${url}/price`,
      PRICE_FEED_FORMAT: 'energy-charts' as const,
      EXCHANGE_RATES_URL: `${url}/rates`,
    },
    close: () => server.close().closeAllConnections(),
  };
  return feed;
}

/** What a server needs around it, all on loopback. */
export async function startSurroundings(now: () => number, prices: (at: number) => number | null) {
  const [database, mailbox, feed] = await Promise.all([
    createScratchDatabase(process.env.TEMPLATE_DATABASE_URL),
    startMailbox(),
    startFeed(now, prices),
  ]);

  /** Waits for the next mail to an address, and takes it out of the mailbox. */
  async function takeMail(to: string, subject = /./) {
    const mail = await waitUntil(() =>
      mailbox.mails.find((it) => it.to === to && subject.test(it.subject)),
    );
    mailbox.mails.splice(mailbox.mails.indexOf(mail), 1);
    return mail;
  }

  return {
    database,
    mailbox,
    feed,
    takeMail,
    takeCode: async (to: string) => (await takeMail(to, /code|kod/)).text.match(/\d{6}/)[0],
    close: () => Promise.all([database.drop(), mailbox.close(), feed.close()]),
  };
}

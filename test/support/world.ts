/** A real server, database, mail server and price feed, on a clock that the test moves. */
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@lowtide/core';
import { createLog } from '@lowtide/server/log';
import { smtpMailer } from '@lowtide/server/mail/mailer';
import { feedsAt } from '@lowtide/server/prices/feeds';
import { startServer } from '@lowtide/server/server';
import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished } from 'vitest';
import { createHousehold } from './household';
import { startSurroundings } from './surroundings';

/** A time in Stockholm in winter, unless it names its own offset. */
export const at = (time: string) => Date.parse(/Z|\+/.test(time) ? time : `${time}+01:00`);

async function startWorld({
  start = '2027-01-12T18:10',
  prices = (() => 100) as (at: number) => number | null,
  push = undefined as any,
} = {}) {
  let time = at(start);
  let tick: () => Promise<unknown>;
  const now = () => time;
  const around = await startSurroundings(now, prices);
  const logLines: string[] = [];

  const boot = (port = 0) =>
    startServer({
      databaseUrl: around.database.url,
      host: '127.0.0.1',
      port,
      publicUrl: 'https://lowtide.example',
      trustProxy: 'loopback',
      clock: { now, everySecond: (task) => ((tick = task), () => {}) },
      log: createLog('warn', { write: (line) => logLines.push(line) }),
      sendMail: smtpMailer(around.mailbox.url, 'lowtide@example.com'),
      feeds: feedsAt(around.feed.settings),
      push,
    });

  const world = {
    ...around,
    now,
    logLines,
    server: await boot(),
    url: '',
    chargers: [] as any[],
    sampleSeconds: 300,
    query: async (text: string) =>
      (await world.server.context.db.execute(sql.raw(text))).rows as any[],
    household: (options = {}) => createHousehold(world, options),

    /** Returns once server and chargers have nothing more to say to each other. */
    async settle() {
      for (const deadline = Date.now() + 60_000; Date.now() < deadline;) {
        await Promise.all(world.chargers.map((charger) => charger.tick()));
        await tick();
        await world.server.idle();
        const listening = world.chargers.filter(
          (it) => it.isConnected && !it.habits.ignoresCommands && it.lastIgnoredAt !== time,
        );
        const ids = (chargers) => `'{${chargers.map((it) => it.options.ocppId)}}'`;
        const instant = `'${new Date(time).toISOString()}'`;
        const pending = `select from commands where charger_id = chargers.id and status = 'pending' and released`;
        // A command sent earlier was ignored, and holds up those behind it until time passes.
        const [{ busy }] = await world.query(`select
          exists (select from locations where wake_at <= ${instant})
          or exists (select from chargers where link_id is not null and ocpp_id = any(${ids(world.chargers.filter((it) => !it.isConnected))}))
          or exists (select from chargers where ocpp_id = any(${ids(listening)})
            and not exists (${pending} and sent_at < ${instant})
            and (not configured or stray_profiles = 'clearNow' or exists (${pending}))) as busy`);
        if (!busy && world.chargers.every((charger) => charger.isIdle)) return;
        await sleep(2);
      }
      throw new Error(
        `The server and its chargers were still busy after 60 s. ${logLines[0] ?? ''}`,
      );
    },

    async runUntil(end: string | number, stepMs = 5 * MINUTE) {
      await world.settle();
      for (const until = typeof end === 'string' ? at(end) : end; time < until;) {
        const [{ wake }] = await world.query(
          `select date_part('epoch', min(wake_at)) * 1000 as wake from locations`,
        );
        time = Math.max(
          time,
          Math.min(until, Math.round(wake ?? until), (Math.floor(time / stepMs) + 1) * stepMs),
        );
        await world.settle();
      }
    },
    runFor: (ms: number, stepMs?: number) => world.runUntil(time + ms, stepMs),

    /** Moves the clock without letting anything act on it yet. */
    jumpTo: (instant: number) => (time = instant),

    async restart(whileDown = () => {}) {
      await world.server.close();
      whileDown();
      await Promise.all(world.chargers.map((charger) => charger.tick()));
      world.server = await boot(Number(new URL(world.url).port));
      for (const charger of world.chargers) await charger.connect(world.url);
      await world.settle();
    },
  };
  world.url = world.server.url;
  await world.settle();

  async function stopWorld() {
    await world.server.close();
    await around.close();
    expect(logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
  }
  return { world, stopWorld };
}

/** A world for the current test. */
export async function createWorld(options?: Parameters<typeof startWorld>[0]) {
  const { world, stopWorld } = await startWorld(options);
  onTestFinished(stopWorld);
  return world;
}

/** A world for all tests of a file that do not depend on the clock. Call it at the top level. */
export async function createSharedWorld() {
  const { world, stopWorld } = await startWorld();
  afterAll(stopWorld);
  return world;
}

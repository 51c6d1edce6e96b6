import {
  backOffMs,
  DAY,
  floorTo,
  HOUR,
  nextPublication,
  publishedUntil,
  marketMidnight,
} from '@lowtide/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { sessions } from '../db/schema';
import { receivePrices, receiveRates, unpricedSessions } from './arrival';
import { FeedBusy, type Feeds } from './feeds';
import {
  claimPoll,
  forgetPauses,
  RATES,
  reschedule,
  restFeed,
  watchArea,
  type Poll,
} from './polls';
import { spotPrices } from './store';

const RATES_EVERY_MS = 3 * HOUR;
const BACKFILL_MS = 31 * DAY;

export async function createPoller(context: Context, feeds: Feeds) {
  const { now, log } = context;
  const stopping = new AbortController();
  const { signal } = stopping;
  await watchArea(context, RATES);
  await forgetPauses(context);

  /** These two give the time of the next fetch, or null if this one left something to wait for. */
  async function fetchRates() {
    if (feeds.rates) await receiveRates(context, await feeds.rates(signal));
    return now() + RATES_EVERY_MS;
  }

  async function fetchArea(area: string) {
    const unpricedSince = async (earliest: number) =>
      (await unpricedSessions(context, eq(sessions.priceArea, area)))
        .map(({ pluggedInAt }) => pluggedInAt)
        .filter((at) => at > earliest);
    const recently = marketMidnight(now(), -2);
    const from = floorTo(Math.min(recently, ...(await unpricedSince(now() - BACKFILL_MS))), HOUR);
    await receivePrices(
      context,
      area,
      await feeds.prices(area, { from, to: marketMidnight(now(), 2) }, signal),
    );

    const published = { from: floorTo(now(), HOUR), to: publishedUntil(now()) };
    const stored = await spotPrices(context, area, 'EUR', published);
    const isWhole = stored.length * HOUR === published.to - published.from;
    return isWhole && (await unpricedSince(recently)).length === 0 ? nextPublication(now()) : null;
  }

  async function run({ subject, misses }: Poll) {
    let retryAt = now() + backOffMs(misses + 1);
    const nextAt = await (subject === RATES ? fetchRates() : fetchArea(subject)).catch(
      async (err: unknown) => {
        log.warn({ err, subject }, 'A feed could not be read');
        if (err instanceof FeedBusy) {
          const restUntil = now() + Math.min(err.waitMs, DAY);
          retryAt = Math.max(retryAt, restUntil);
          if (subject !== RATES) await restFeed(context, restUntil);
        }
        return null;
      },
    );
    await reschedule(context, {
      subject,
      dueAt: nextAt ?? retryAt,
      misses: nextAt ? 0 : misses + 1,
    });
  }

  async function runDue() {
    while (!signal.aborted) {
      const poll = await claimPoll(context);
      if (!poll) return;
      await run(poll);
    }
  }

  return { poll: () => context.background(runDue()), stop: () => stopping.abort() };
}

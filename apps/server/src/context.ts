import type pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import { runTransaction, type Database } from './db/database';
import type { News } from './live/news';

/** What every part of the server works with. */
export interface Context {
  db: Database;
  pool: pg.Pool;
  now: Clock['now'];
  log: Logger;
  publicUrl: string;
  /** Tells every process, this one too. */
  announce: (news: News) => void;
  /** Has a pass run soon, if the location's wake time has come. */
  wake: (locationId: string) => void;
  /** Runs work that nobody waits for. Its failure is logged, and shutdown waits for it. */
  background: (work: Promise<unknown>) => void;
}

/** Runs `work` in a new transaction. What it announces or wakes waits for the commit. */
export async function transact<Result>(
  context: Context,
  work: (inside: Context) => Promise<Result>,
): Promise<Result> {
  const afterCommit: (() => void)[] = [];
  const result = await runTransaction(context.pool, (db) =>
    work({
      ...context,
      db,
      announce: (news) => afterCommit.push(() => context.announce(news)),
      wake: (locationId) => afterCommit.push(() => context.wake(locationId)),
    }),
  );
  for (const step of afterCommit) step();
  return result;
}

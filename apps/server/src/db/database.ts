import { fileURLToPath } from 'node:url';
import { sql, type Column } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

const CASING = 'snake_case';

/** Connects and migrates. */
export async function openDatabase(connectionString: string, log: Logger) {
  const pool = new pg.Pool({
    connectionString,
    max: 12,
    connectionTimeoutMillis: 20_000,
    keepAlive: true,
    // The jobs of a group commit send their statements concurrently on one connection.
    pipeline: true,
  });
  // A dropped connection fails its query, which reports it. Unheard, it would end the process too.
  const onDrop = (err: Error) => log.debug({ err }, 'A database connection dropped');
  pool.on('error', onDrop).on('connect', (client) => client.on('error', onDrop));

  const client = await pool.connect();
  try {
    // Processes that start together migrate one at a time. The lock goes with the connection.
    await client.query(`select pg_advisory_lock(hashtext('lowtide migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
    await runMigrations({ pgPool: pool, logger: silentWorker });
  } finally {
    client.release(true);
  }
  return { pool, db: drizzle(pool, { casing: CASING }) };
}

/** Each Drizzle instance has its own cache of column names, so one is kept for each connection. */
const databasesByClient = new WeakMap<pg.PoolClient, Database>();

/** Checks out the connection itself, because Drizzle never releases one on which BEGIN fails. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  work: (db: Database) => Promise<Result>,
) {
  const client = await pool.connect();
  const db = databasesByClient.get(client) ?? drizzle(client, { casing: CASING });
  databasesByClient.set(client, db);
  return db.transaction(work).finally(() => client.release());
}

/** The job queue's own log lines quote errors whole; `jobs.ts` logs failures without their data. */
export const silentWorker = new WorkerLogger(() => () => undefined);

/** The row that a statement is certain to return. */
export function theRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('A statement returned no row.');
  return row;
}

/** Like `inArray`, with one parameter however long the list is. */
export const anyOf = (column: Column, values: unknown[]) =>
  sql`${column} = any(${sql.param(values)})`;

/** The value that an upsert tried to insert. */
export const excluded = (columnName: string) => sql`excluded.${sql.identifier(columnName)}`;

import { randomBytes } from 'node:crypto';
import { BadSetting } from '@lowtide/server/settings';
import { config as loadDotEnv } from 'dotenv';
import pg from 'pg';

loadDotEnv({ quiet: true });

export const databaseUrl =
  process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/lowtide_dev';

const withName = (url: string, name: string) =>
  Object.assign(new URL(url), { pathname: name }).href;
const nameIn = (url: string) =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

export async function runSql(connectionString: string, text: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

const administer = (url: string, text: string) => runSql(withName(url, 'postgres'), text);

function throwSettingError(error: unknown): never {
  const { message, code = 'no answer' } = error as NodeJS.ErrnoException;
  throw new BadSetting(
    `Cannot use PostgreSQL: ${message || code}.\n` +
      'Start it, or set DATABASE_URL=postgres://user:password@localhost:5432/lowtide_dev in .env.',
  );
}

const NO_SUCH_DATABASE = '3D000';

export async function ensureDatabase(url: string) {
  try {
    await runSql(url, 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE))
      throwSettingError(error);
    await administer(url, `create database ${nameIn(url)}`).catch(throwSettingError);
  }
}

/** A database on the same server for one test or benchmark: empty, or a copy of `templateUrl`. */
export async function createScratchDatabase(templateUrl = withName(databaseUrl, 'template0')) {
  const url = withName(databaseUrl, `lowtide_scratch_${randomBytes(6).toString('hex')}`);
  await administer(url, `create database ${nameIn(url)} template ${nameIn(templateUrl)}`).catch(
    throwSettingError,
  );
  return {
    url,
    drop: () => administer(url, `drop database ${nameIn(url)} with (force)`),
    /** Cuts every connection and refuses new ones, or lets them in again. */
    setReachable: async (reachable: boolean) => {
      await administer(url, `alter database ${nameIn(url)} allow_connections ${String(reachable)}`);
      if (reachable) return;
      const name = pg.escapeLiteral(new URL(url).pathname.slice(1));
      await administer(
        url,
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = ${name} and usename = user`,
      );
    },
  };
}

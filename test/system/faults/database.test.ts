import { runTransaction } from '@lowtide/server/db/database';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../dev/server/database';

test('a connection returns to the pool when BEGIN fails', async () => {
  const database = await createScratchDatabase();
  const pool = new pg.Pool({ connectionString: database.url, max: 1 });
  onTestFinished(async () => {
    await pool.end();
    await database.drop();
  });
  // PostgreSQL rejects BEGIN inside an aborted transaction.
  const client = await pool.connect();
  await expect(client.query('begin; select 1 / 0')).rejects.toThrow('division by zero');
  client.release();

  await expect(runTransaction(pool, async () => {})).rejects.toThrow('begin');

  expect(pool.idleCount).toBe(1);
});

import { openDatabase } from '@lowtide/server/db/database';
import { createLog } from '@lowtide/server/log';
import { createScratchDatabase } from '../../dev/server/database';

/** Migrates once. Each test then copies this database, which is several times faster than migrating. */
export default async function createTemplateDatabase() {
  const template = await createScratchDatabase();
  const { pool } = await openDatabase(template.url, createLog('warn'));
  await pool.end();
  process.env.TEMPLATE_DATABASE_URL = template.url;
  return template.drop;
}

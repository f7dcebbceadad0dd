import { randomBytes } from 'node:crypto';
import { createPool } from '../database/createPool.js';
import {
  createLocalDatabase,
  dropLocalDatabase,
  localDatabaseUrl,
} from '../database/localDatabases.js';
import { migrate } from '../database/migrate.js';

/** A migrated database for one test file: empty, or a copy of the database named `template`. */
export async function createScratchDatabase({ template } = {}) {
  const name = `radblatt_test_${randomBytes(6).toString('hex')}`;
  const url = localDatabaseUrl(name);
  await createLocalDatabase(name, { template });
  await migrate(url);
  const pool = createPool(url, { max: 4 });

  async function drop() {
    await pool.end();
    await dropLocalDatabase(name);
  }

  return { url, pool, drop };
}

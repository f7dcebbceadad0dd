import { readConfig } from '../config/readConfig.js';
import {
  createLocalDatabase,
  hasLocalDatabase,
  localDatabaseUrl,
} from '../database/localDatabases.js';
import { migrate } from '../database/migrate.js';

const LOCAL_DATABASE = 'radblatt_dev';

async function findDatabaseUrl({ DATABASE_URL, NODE_ENV }) {
  if (DATABASE_URL || NODE_ENV === 'production') return DATABASE_URL;
  if (!(await hasLocalDatabase(LOCAL_DATABASE))) await createLocalDatabase(LOCAL_DATABASE);
  return localDatabaseUrl(LOCAL_DATABASE);
}

/**
 * The settings under which editors work, with their database migrated. Outside production it
 * defaults to one on the local server.
 */
export async function openEditorsConfig() {
  const config = readConfig({ ...process.env, DATABASE_URL: await findDatabaseUrl(process.env) });
  await migrate(config.databaseUrl);
  return config;
}

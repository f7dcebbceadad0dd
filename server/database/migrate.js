import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { SetupError } from '../config/SetupError.js';
import { withConnection } from './withConnection.js';

async function checkPostgis(client) {
  const { rowCount } = await client.query(
    "SELECT FROM pg_available_extensions WHERE name = 'postgis'",
  );
  if (rowCount === 0) {
    throw new SetupError('PostGIS is missing. Install it on the machine that runs PostgreSQL.');
  }
}

/** Brings the database up to date. Processes that start together take turns. */
export function migrate(databaseUrl) {
  return withConnection(databaseUrl, async client => {
    await checkPostgis(client);
    await runner({
      dbClient: client,
      dir: path.join(import.meta.dirname, '../migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      advisoryLockMode: 'wait',
      // It logs every statement, and throws whatever goes wrong.
      log: () => {},
    });
  });
}

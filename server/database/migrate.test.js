import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../test/scratchDatabase.js';
import { migrate } from './migrate.js';

async function openDatabase() {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  return database;
}

test('servers that start together on a new database all come up', async () => {
  const { url, pool } = await openDatabase();
  await pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');

  await Promise.all([migrate(url), migrate(url), migrate(url)]);
  expect((await pool.query('SELECT FROM regions')).rowCount).toBe(0);
});

test('says so when PostGIS is missing', async () => {
  const { url, pool } = await openDatabase();
  // An empty table stands in front of PostgreSQL's own list of extensions.
  await pool.query('CREATE TABLE public.pg_available_extensions (name text)');
  const withoutPostgis = new URL(url);
  withoutPostgis.searchParams.set('options', '--search_path=public,pg_catalog');

  await expect(migrate(withoutPostgis.href)).rejects.toThrow('PostGIS is missing.');
});

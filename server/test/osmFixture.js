import { afterAll, beforeAll } from 'vitest';
import { importOsm } from './osmImport.js';
import { createScratchDatabase } from './scratchDatabase.js';
import { createScratchDir } from './scratchDir.js';

/**
 * Imports a made-up landscape once for the surrounding tests. By the time that they run, the result
 * holds `pool`, `databaseUrl`, `storageDir`, `terrain` and the import's `id`.
 */
export function importForTests(landscape) {
  const fixture = {};
  let database;
  let storage;

  beforeAll(async () => {
    [database, storage] = await Promise.all([createScratchDatabase(), createScratchDir()]);
    const target = { databaseUrl: database.url, storageDir: storage.dir };
    Object.assign(
      fixture,
      target,
      { pool: database.pool },
      await importOsm({ ...target, ...landscape }),
    );
  });
  afterAll(() => Promise.all([database.drop(), storage.remove()]));

  return fixture;
}

import { createLogger } from '../config/createLogger.js';
import { readConfig } from '../config/readConfig.js';
import { startServer } from '../startServer.js';
import { releaseMadeUpPackage } from './madeUpPackage.js';
import { createScratchDatabase } from './scratchDatabase.js';
import { createScratchDir } from './scratchDir.js';

/** The real server on a free loopback port, for a database and a storage folder that exist. */
export async function serveOnLoopback({
  databaseUrl,
  storageDir,
  environment,
  logger = createLogger('silent'),
  receiptReaders = {},
}) {
  const config = readConfig({
    HOST: '127.0.0.1',
    PORT: '0',
    ...environment,
    DATABASE_URL: databaseUrl,
    STORAGE_DIR: storageDir,
  });
  const { port, stop } = await startServer({ config, logger, receiptReaders });
  return { url: `http://127.0.0.1:${port}`, stop };
}

/** The real server with nothing published. `options` are those of `serveOnLoopback`. */
export async function startTestServer(options) {
  const { url: databaseUrl, pool, drop } = await createScratchDatabase();
  const { dir: storageDir, remove } = await createScratchDir();
  const { url, stop } = await serveOnLoopback({ databaseUrl, storageDir, ...options });

  return {
    url,
    databaseUrl,
    pool,
    storageDir,

    /** Publishes a made-up package, and gives its region as the catalogue lists it. */
    async publish(region, { files, tours } = {}) {
      await releaseMadeUpPackage({ pool, storageDir, region, files, tours });
      const { regions } = await (await fetch(`${url}/catalogue?regionIds=`)).json();
      return regions.find(({ id }) => id === region.id);
    },

    async close() {
      await stop();
      await Promise.all([drop(), remove()]);
    },
  };
}

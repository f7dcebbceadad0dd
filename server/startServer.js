import { createApp } from './createApp.js';
import { createServices } from './createServices.js';
import { createPool } from './database/createPool.js';
import { migrate } from './database/migrate.js';
import { listen } from './listen.js';
import { keepRefreshed } from './services/keepRefreshed.js';

const CONNECT_TIMEOUT_MS = 10_000;

/** Migrates, then serves the API. `stop()` resolves once the requests under way are answered. */
export async function startServer({ config, logger, receiptReaders }) {
  await migrate(config.databaseUrl);
  const pool = createPool(config.databaseUrl, {
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    onLostConnection: err => logger.warn({ err }, 'Lost a database connection'),
  });
  const services = createServices({ config, logger, pool, receiptReaders });
  const stopRefreshing = await keepRefreshed(services.routeService, logger);

  async function release() {
    await stopRefreshing();
    await services.openMapService.close();
    await pool.end();
  }

  try {
    const { port, drain } = await listen(createApp({ config, logger, services }), config);
    return { port, stop: () => drain().then(release) };
  } catch (error) {
    await release();
    throw error;
  }
}

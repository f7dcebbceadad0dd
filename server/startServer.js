import { createApp } from './createApp.js';
import { createPool } from './database/createPool.js';
import { migrate } from './database/migrate.js';
import { listen } from './listen.js';
import { createCatalogueRepository } from './repositories/catalogueRepository.js';
import { createHealthRepository } from './repositories/healthRepository.js';
import { createCatalogueRouter } from './routes/catalogue.js';
import { createHealthRouter } from './routes/health.js';
import { createPackagesRouter } from './routes/packages.js';
import { createCatalogueService } from './services/catalogueService.js';
import { createPackageService } from './services/packageService.js';
import { createPurchaseService } from './services/purchaseService.js';

const CONNECT_TIMEOUT_MS = 10_000;

/**
 * Migrates, wires the API together and serves it.
 * `stop()` resolves once the requests under way have been answered.
 */
export async function startServer({ config, logger, receiptReaders }) {
  const { databaseUrl, storageDir } = config;
  await migrate(databaseUrl);
  const pool = createPool(databaseUrl, {
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    onLostConnection: err => logger.warn({ err }, 'Lost a database connection'),
  });

  const catalogueRepository = createCatalogueRepository(pool);
  const catalogueService = createCatalogueService({ catalogueRepository });
  const purchaseService = createPurchaseService({ receiptReaders });
  const packageService = createPackageService({ catalogueRepository, purchaseService, storageDir });

  const routers = [
    createHealthRouter({ healthRepository: createHealthRepository(pool) }),
    createCatalogueRouter({ catalogueService }),
    createPackagesRouter({ packageService }),
  ];
  const { port, drain } = await listen(createApp({ config, logger, routers }), config);

  async function stop() {
    await drain();
    await pool.end();
  }

  return { port, stop };
}

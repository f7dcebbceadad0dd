import path from 'node:path';
import { startOpenMapWorkers } from './cartography/openMap/startOpenMapWorkers.js';
import { createCatalogueRepository } from './repositories/catalogueRepository.js';
import { createHealthRepository } from './repositories/healthRepository.js';
import { createImportRepository } from './repositories/importRepository.js';
import { createRouteRepository } from './repositories/routeRepository.js';
import { createSearchRepository } from './repositories/searchRepository.js';
import { createTileCache } from './repositories/tileCache.js';
import { createCatalogueService } from './services/catalogueService.js';
import { createOpenMapService } from './services/openMapService.js';
import { createPackageService } from './services/packageService.js';
import { createPurchaseService } from './services/purchaseService.js';
import { createRouteService } from './services/routeService.js';
import { createSearchService } from './services/searchService.js';

/** Everything that the routers call. */
export function createServices({ config, logger, pool, receiptReaders }) {
  const { databaseUrl, storageDir, tileCacheBytes } = config;
  const catalogueRepository = createCatalogueRepository(pool);
  const purchaseService = createPurchaseService({ receiptReaders });

  return {
    healthRepository: createHealthRepository(pool),
    catalogueService: createCatalogueService({ catalogueRepository }),
    packageService: createPackageService({ catalogueRepository, purchaseService, storageDir }),
    openMapService: createOpenMapService({
      importRepository: createImportRepository(pool),
      tileCache: createTileCache({
        dir: path.join(storageDir, 'tile-cache'),
        maxBytes: tileCacheBytes,
      }),
      workers: startOpenMapWorkers({ databaseUrl, logger }),
      logger,
    }),
    routeService: createRouteService({ routeRepository: createRouteRepository(pool) }),
    searchService: createSearchService({
      searchRepository: createSearchRepository(pool),
      listCountries: catalogueRepository.listCountries,
    }),
  };
}

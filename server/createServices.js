import { createCatalogueRepository } from './repositories/catalogueRepository.js';
import { createHealthRepository } from './repositories/healthRepository.js';
import { createRouteRepository } from './repositories/routeRepository.js';
import { createSearchRepository } from './repositories/searchRepository.js';
import { createCatalogueService } from './services/catalogueService.js';
import { createPackageService } from './services/packageService.js';
import { createPurchaseService } from './services/purchaseService.js';
import { createRouteService } from './services/routeService.js';
import { createSearchService } from './services/searchService.js';

/** Everything that the routers call. */
export function createServices({ config, pool, receiptReaders }) {
  const { storageDir } = config;
  const catalogueRepository = createCatalogueRepository(pool);
  const purchaseService = createPurchaseService({ receiptReaders });

  return {
    healthRepository: createHealthRepository(pool),
    catalogueService: createCatalogueService({ catalogueRepository }),
    packageService: createPackageService({ catalogueRepository, purchaseService, storageDir }),
    routeService: createRouteService({ routeRepository: createRouteRepository(pool) }),
    searchService: createSearchService({
      searchRepository: createSearchRepository(pool),
      listCountries: catalogueRepository.listCountries,
    }),
  };
}

import { routeEndpoint } from '@radblatt/shared/api/route.js';
import { searchEndpoint } from '@radblatt/shared/api/search.js';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { answerErrors, refuseUnknownPath } from './middleware/answerErrors.js';
import { limitRate } from './middleware/limitRate.js';
import { logRequests } from './middleware/logRequests.js';
import { createCatalogueRouter } from './routes/catalogue.js';
import { createHealthRouter } from './routes/health.js';
import { createPackagesRouter } from './routes/packages.js';
import { createRouteRouter } from './routes/route.js';
import { createSearchRouter } from './routes/search.js';
import { createTilesRouter } from './routes/tiles.js';

// The only body that the API takes is two positions.
const MAX_BODY = '4kb';

export function createApp({ config, logger, services }) {
  const app = express();
  app.set('trust proxy', config.trustedProxies);

  app.use(logRequests(logger), helmet());
  app.all(searchEndpoint.path, limitRate(config.rateLimitPerMinute));
  app.all(routeEndpoint.path, limitRate(config.rateLimitPerMinute));
  // Level 1 is several times faster than the default, and shrinks coordinates nearly as well.
  app.use(compression({ level: 1 }), express.json({ limit: MAX_BODY }));
  app.use(
    createHealthRouter(services),
    createCatalogueRouter(services),
    createPackagesRouter(services),
    createSearchRouter(services),
    createRouteRouter(services),
    createTilesRouter(services),
  );
  app.use(refuseUnknownPath, answerErrors);
  return app;
}

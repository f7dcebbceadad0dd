import { constants, gzipSync } from 'node:zlib';
import { routeEndpoint } from '@radblatt/shared/api/route.js';
import { Router } from 'express';
import { checkRequest } from '../middleware/checkRequest.js';

// A route is small. The compression middleware would pass it to another thread and back, which
// takes longer than compressing it here.
function sendRoute(req, res, route) {
  if (!req.acceptsEncodings('gzip')) return res.json(route);

  const bytes = gzipSync(JSON.stringify(route), { level: constants.Z_BEST_SPEED });
  return res.type('json').set('Content-Encoding', 'gzip').send(bytes);
}

export function createRouteRouter({ routeService }) {
  const router = Router();

  router.post(routeEndpoint.path, checkRequest(routeEndpoint), async (req, res) => {
    const { from, to } = req.checked.body;
    sendRoute(req, res, await routeService.findRoute(from, to));
  });

  return router;
}

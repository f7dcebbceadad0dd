import { routeEndpoint } from '@radblatt/shared/api/route.js';
import { Router } from 'express';
import { checkRequest } from '../middleware/checkRequest.js';

export function createRouteRouter({ routeService }) {
  const router = Router();

  router.post(routeEndpoint.path, checkRequest(routeEndpoint), async (req, res) => {
    const { from, to } = req.checked.body;
    res.json(await routeService.findRoute(from, to));
  });

  return router;
}

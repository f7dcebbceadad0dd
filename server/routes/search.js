import { searchEndpoint } from '@radblatt/shared/api/search.js';
import { Router } from 'express';
import { checkRequest } from '../middleware/checkRequest.js';

export function createSearchRouter({ searchService }) {
  const router = Router();

  router.get(searchEndpoint.path, checkRequest(searchEndpoint), async (req, res) => {
    const { q, lon, lat } = req.checked.query;
    res.json(await searchService.search(q, lon === undefined ? null : [lon, lat]));
  });

  return router;
}

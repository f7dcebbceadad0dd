import { tileEndpoint } from '@radblatt/shared/api/tiles.js';
import { Router } from 'express';
import { checkRequest } from '../middleware/checkRequest.js';

const MAX_AGE_S = 24 * 60 * 60;

export function createTilesRouter({ openMapService }) {
  return Router().get(tileEndpoint.path, checkRequest(tileEndpoint), async (req, res) => {
    const png = await openMapService.readTile(req.checked.params);
    res.type('png').set('Cache-Control', `public, max-age=${MAX_AGE_S}`).send(png);
  });
}

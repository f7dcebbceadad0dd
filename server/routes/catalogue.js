import { Readable } from 'node:stream';
import { catalogueEndpoint } from '@radblatt/shared/api/catalogue.js';
import { Router } from 'express';
import { checkRequest } from '../middleware/checkRequest.js';

export function createCatalogueRouter({ catalogueService }) {
  return Router().get(catalogueEndpoint.path, checkRequest(catalogueEndpoint), async (req, res) => {
    const regionIds = req.checked.query.regionIds?.split(',');
    const { revision, jsonChunks } = await catalogueService.openCatalogue(regionIds);

    res.set({ ETag: `W/"${revision}"`, 'Cache-Control': 'no-cache' });
    // req.fresh gives up at the `no-cache` that fetch() adds to every conditional request.
    if (req.get('If-None-Match')?.includes(`"${revision}"`)) {
      res.status(304).end();
      return;
    }
    await sendChunks(res.type('json'), jsonChunks);
  });
}

// stream.pipeline would report a client that hangs up as a failure.
function sendChunks(res, chunks) {
  return new Promise((resolve, reject) => {
    Readable.from(chunks, { objectMode: false }).on('error', reject).pipe(res).on('close', resolve);
  });
}

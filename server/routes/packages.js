import path from 'node:path';
import {
  packageEndpoint,
  packageIndexEndpoint,
  RECEIPT_HEADER,
} from '@radblatt/shared/api/packages.js';
import { Router } from 'express';
import { checkRequest } from '../middleware/checkRequest.js';

// A cache that kept a paid package would hand it to people who have not bought it.
const cacheControl = isFree =>
  isFree ? 'public, max-age=31536000, immutable' : 'private, no-store';

export function createPackagesRouter({ packageService }) {
  const router = Router();
  const openPackage = req =>
    packageService.openPackage(req.checked.params, req.get(RECEIPT_HEADER));

  router.get(packageIndexEndpoint.path, checkRequest(packageIndexEndpoint), async (req, res) => {
    const { index, isFree } = await openPackage(req);
    res.set('Cache-Control', cacheControl(isFree)).json(index);
  });

  router.get(packageEndpoint.path, checkRequest(packageEndpoint), async (req, res) => {
    const { file, sha256, isFree } = await openPackage(req);
    res.sendFile(path.basename(file), {
      root: path.dirname(file),
      lastModified: false,
      headers: { ETag: `"${sha256}"`, 'Cache-Control': cacheControl(isFree) },
    });
  });

  return router;
}

import { access } from 'node:fs/promises';
import { ERROR_CODES } from '@radblatt/shared/api/errorCodes.js';
import { packageFile } from '../config/packageFile.js';
import { Refusal } from './Refusal.js';

export function createPackageService({ catalogueRepository, purchaseService, storageDir }) {
  return {
    /** A package's file and index, for anyone if it is free and otherwise for its buyers. */
    async openPackage({ regionId, version }, receipt) {
      const found = await catalogueRepository.findPackage({ regionId, version });
      if (!found) {
        const message = 'There is no such package. The catalogue lists the current ones.';
        throw new Refusal(404, ERROR_CODES.NOT_FOUND, message);
      }
      const { freeOffer, productId, sha256, formatVersion, packageBytes, parts } = found;
      if (!freeOffer) await purchaseService.requirePurchase(productId, receipt);

      // A listed package without its file is the server's fault, and must not pass as a 404.
      const file = packageFile(storageDir, { regionId, version });
      await access(file);

      return {
        file,
        sha256,
        isFree: freeOffer,
        index: { formatVersion, packageBytes, parts },
      };
    },
  };
}

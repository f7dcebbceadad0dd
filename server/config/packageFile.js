import path from 'node:path';

/** Where a published package lies in the storage folder. */
export function packageFile(storageDir, { regionId, version }) {
  return path.join(storageDir, 'packages', `${regionId}-${version}.zip`);
}

import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { PACKAGE_FORMAT_VERSION } from '@radblatt/shared/package/packageFormat.js';
import { packageFile } from '../../config/packageFile.js';
import { writePackage } from './writePackage.js';

/**
 * Packs `dir` and puts it in the catalogue with the region's tours. `facts` are the package's
 * `{dataDate, centre, drawnBbox, drawnKm2}`.
 *
 * The server hands out only packages that the database lists, and the database is written last.
 * So riders see nothing of a run that stops half way.
 */
export async function releasePackage({ releaseRepository, storageDir, region, dir, facts, tours }) {
  const draftFile = `${dir}.zip`;
  const written = await writePackage(dir, draftFile);

  const live = await releaseRepository.findLivePackage(region.id);
  const isChanged = written.sha256 !== live?.sha256;
  const version = (live?.version ?? 0) + (isChanged ? 1 : 0);
  const fileOf = wanted => packageFile(storageDir, { regionId: region.id, version: wanted });

  // An unchanged package is replaced by the same bytes, which restores one that was lost.
  await mkdir(path.dirname(fileOf(version)), { recursive: true });
  await rename(draftFile, fileOf(version));
  const built = { ...facts, ...written, version, formatVersion: PACKAGE_FORMAT_VERSION };
  await releaseRepository.saveRelease({ region, built, tours });

  // The previous version stays for the downloads that are under way.
  for (const outdated of await releaseRepository.deletePackagesBelow(region.id, version - 1)) {
    await rm(fileOf(outdated), { force: true });
  }
  return { version, isChanged, bytes: written.bytes };
}

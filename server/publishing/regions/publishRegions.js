import { mkdir, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import PQueue from 'p-queue';
import { createPool } from '../../database/createPool.js';
import { createReleaseRepository } from '../../repositories/releaseRepository.js';
import { ContentError } from '../ContentError.js';
import { openExpertTours } from '../expertTours/openExpertTours.js';
import { readImport } from '../import/readImport.js';
import { startTileWorkers } from '../packages/startTileWorkers.js';
import { openTerrain } from '../terrain/openTerrain.js';
import { terrainDirOf } from '../terrain/terrainStore.js';
import { withContentLock } from '../withContentLock.js';
import { findDrawnArea } from './drawnArea.js';
import { publishRegion } from './publishRegion.js';
import { readRegions } from './readRegions.js';

// While one region's tours are built or its package is written, the others keep the workers busy.
const REGIONS_AT_ONCE = 4;
const MAX_TERRAIN_TILES = 8;

function chooseRegions(regions, regionIds, contentDir) {
  if (!regionIds) return regions;
  const unknown = regionIds.filter(id => !regions.some(region => region.id === id));
  if (unknown.length > 0) {
    const file = path.join(contentDir, 'regions.json');
    throw new ContentError(`Unknown region: ${unknown.join(', ')}. The ids are in ${file}.`);
  }
  return regions.filter(region => regionIds.includes(region.id));
}

/** Sets up what the regions of one run share, hands it to `work`, and clears up after. */
async function withRun({ regionIds, workerCount, ...given }, work) {
  const { pool, databaseUrl, storageDir, contentDir } = given;
  const geoImport = await readImport(pool);
  if (!geoImport) throw new ContentError('There is no data to publish. Run the import first.');
  const expertTours = await openExpertTours({ pool, contentDir, regionIds });
  const terrain = openTerrain(terrainDirOf(storageDir, geoImport.id), {
    maxTiles: MAX_TERRAIN_TILES,
  });
  const releaseRepository = createReleaseRepository(pool);

  const workDir = path.join(storageDir, 'publishing');
  await mkdir(workDir, { recursive: true });
  const tileWorkers = startTileWorkers({
    count: workerCount,
    databaseUrl,
    terrainDir: terrain.dir,
  });
  try {
    return await work({
      ...given,
      geoImport,
      expertTours,
      terrain,
      releaseRepository,
      workDir,
      tileWorkers,
    });
  } finally {
    await tileWorkers.stop();
    // This also removes what an interrupted run has left.
    await rm(workDir, { recursive: true, force: true, maxRetries: 3 });
  }
}

async function publishEach(run, regions) {
  const outcome = { published: [], withoutData: [], refused: [] };

  async function attempt(region) {
    const area = await findDrawnArea(run.pool, region.bbox);
    if (!area) {
      outcome.withoutData.push(region.id);
      return;
    }
    try {
      await publishRegion(run, region, area);
      outcome.published.push(region.id);
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      outcome.refused.push({ regionId: region.id, reason: error.message });
    }
  }

  const queue = new PQueue({ concurrency: REGIONS_AT_ONCE });
  try {
    await queue.addAll(regions.map(region => () => attempt(region)));
  } finally {
    // After a fault, the regions under way must end before their files are cleared away.
    queue.clear();
    await queue.onIdle();
  }
  return outcome;
}

/**
 * Publishes the regions with these ids, or all if `regionIds` is undefined. A region that is
 * refused stays as it was and does not stop the others. Gives the ids that were `published` and
 * those `withoutData`, and each `refused` as `{regionId, reason}`.
 */
export async function publishRegions({
  databaseUrl,
  storageDir,
  contentDir,
  regionIds,
  isForced = false,
  workerCount = availableParallelism(),
  report,
}) {
  const regions = await readRegions(contentDir);
  const chosen = chooseRegions(regions, regionIds, contentDir);

  const pool = createPool(databaseUrl, { options: '-c jit=off' });
  const settings = { pool, databaseUrl, storageDir, contentDir, isForced, workerCount, report };
  try {
    return await withContentLock(pool, () =>
      withRun({ ...settings, regionIds: regions.map(({ id }) => id) }, run =>
        publishEach(run, chosen),
      ),
    );
  } finally {
    await pool.end();
  }
}

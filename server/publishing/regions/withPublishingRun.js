import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { createPool } from '../../database/createPool.js';
import { createReleaseRepository } from '../../repositories/releaseRepository.js';
import { ContentError } from '../ContentError.js';
import { openExpertTours } from '../expertTours/openExpertTours.js';
import { readImport } from '../import/readImport.js';
import { startTileWorkers } from '../packages/startTileWorkers.js';
import { openTerrain } from '../terrain/openTerrain.js';
import { terrainDirOf } from '../terrain/terrainStore.js';
import { withContentLock } from '../withContentLock.js';

const MAX_TERRAIN_TILES = 8;

async function openSources(pool, { storageDir, contentDir, regions }) {
  const geoImport = await readImport(pool);
  if (!geoImport) throw new ContentError('There is no data to publish. Run the import first.');

  const terrain = openTerrain(terrainDirOf(storageDir, geoImport.id), {
    maxTiles: MAX_TERRAIN_TILES,
  });
  return {
    pool,
    geoImport,
    terrain,
    expertTours: await openExpertTours({
      pool,
      terrain,
      contentDir,
      regionIds: regions.map(({ id }) => id),
    }),
    releaseRepository: createReleaseRepository(pool),
  };
}

async function withWorkers(run, work) {
  const { databaseUrl, storageDir, workerCount: count, terrain } = run;
  const workDir = path.join(storageDir, 'publishing');
  await mkdir(workDir, { recursive: true });
  const tileWorkers = startTileWorkers({ count, databaseUrl, terrainDir: terrain.dir });
  try {
    return await work({ ...run, workDir, tileWorkers });
  } finally {
    await tileWorkers.stop();
    // This also removes what an interrupted run has left.
    await rm(workDir, { recursive: true, force: true, maxRetries: 3 });
  }
}

/**
 * Hands `work` a run: the `settings`, with the data, the workers and the work folder that its
 * regions share. Clears up afterwards.
 */
export async function withPublishingRun(settings, work) {
  const pool = createPool(settings.databaseUrl, { options: '-c jit=off' });
  try {
    return await withContentLock(pool, async () => {
      const sources = await openSources(pool, settings);
      return withWorkers({ ...settings, ...sources }, work);
    });
  } finally {
    await pool.end();
  }
}

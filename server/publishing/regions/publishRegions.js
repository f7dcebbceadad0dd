import { availableParallelism } from 'node:os';
import path from 'node:path';
import PQueue from 'p-queue';
import { ContentError } from '../ContentError.js';
import { findDrawnArea } from './drawnArea.js';
import { publishRegion } from './publishRegion.js';
import { readRegions } from './readRegions.js';
import { withPublishingRun } from './withPublishingRun.js';

// While one region's tours are built or its package is written, the others keep the workers busy.
const REGIONS_AT_ONCE = 4;

function chooseRegions(regions, regionIds, contentDir) {
  if (!regionIds) return regions;
  const unknown = regionIds.filter(id => !regions.some(region => region.id === id));
  if (unknown.length > 0) {
    const file = path.join(contentDir, 'regions.json');
    throw new ContentError(`Unknown region: ${unknown.join(', ')}. The ids are in ${file}.`);
  }
  return regions.filter(region => regionIds.includes(region.id));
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

  const settings = { databaseUrl, storageDir, contentDir, regions, isForced, workerCount, report };
  return withPublishingRun(settings, run => publishEach(run, chosen));
}

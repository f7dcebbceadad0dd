import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { CYCLE_MAP_MIN_ZOOM, CYCLE_MAP_NATIVE_ZOOM } from '@radblatt/shared/limits.js';
import { releasePackage } from '../packages/releasePackage.js';
import { writeDataFiles } from '../packages/writeDataFiles.js';
import { buildSignpostedRoutes } from '../signposted/buildSignpostedRoutes.js';
import { checkPublishable } from './checkPublishable.js';
import { listDrawnTiles } from './drawnArea.js';

async function listPackageTiles(pool, bbox) {
  const tiles = [];
  for (let z = CYCLE_MAP_MIN_ZOOM; z <= CYCLE_MAP_NATIVE_ZOOM; z++) {
    tiles.push(...(await listDrawnTiles(pool, bbox, z)));
  }
  return tiles;
}

function describeRelease({ version, isChanged, bytes }, tours, { drawnShare }) {
  const state = isChanged ? `published version ${version}` : `version ${version} is unchanged`;
  const size = `${(bytes / 1e6).toFixed(1)} MB`;
  return `${state} (${size}, ${Math.round(drawnShare * 100)}% of its box, tours: ${tours.length})`;
}

/** Builds one region's tours and package, and releases them. `area` is its drawn area. */
export async function publishRegion(run, region, area) {
  const { pool, terrain, geoImport, releaseRepository, storageDir } = run;
  const report = message => run.report(`${region.id}: ${message}`);
  await checkPublishable(run, region, area);

  // The tours come first, so that a mistake in one is told before the long wait for the tiles.
  const tours = [
    ...(await run.expertTours.forRegion(region, report)),
    ...(await buildSignpostedRoutes({ pool, terrain, region })),
  ];

  const dir = await mkdtemp(path.join(run.workDir, `${region.id}-`));
  const tiles = await listPackageTiles(pool, region.bbox);
  await Promise.all([
    run.tileWorkers.drawTiles(tiles, dir, done => report(`drew ${done} of ${tiles.length} tiles`)),
    writeDataFiles({ pool, geoImport, region, drawnBbox: area.drawnBbox, tiles, dir }),
  ]);

  const facts = { ...area, dataDate: geoImport.dataDate };
  const release = await releasePackage({
    releaseRepository,
    storageDir,
    region,
    dir,
    facts,
    tours,
  });
  await rm(dir, { recursive: true });
  report(describeRelease(release, tours, area));
}

import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { bboxCentre } from '@radblatt/shared/geo/bbox.js';
import { tileRange } from '@radblatt/shared/geo/tiles.js';
import { CYCLE_MAP_NATIVE_ZOOM } from '@radblatt/shared/limits.js';
import { toTileRuns } from '@radblatt/shared/package/drawnTiles.js';
import {
  PACKAGE_FILES,
  PACKAGE_FORMAT_VERSION,
  tilePath,
} from '@radblatt/shared/package/packageFormat.js';
import { releasePackage } from '../publishing/packages/releasePackage.js';
import { writeInto } from '../publishing/packages/writeInto.js';
import { createReleaseRepository } from '../repositories/releaseRepository.js';

const DATA_DATE = '2026-05-01';

function completeRegion({ id, freeOffer = true, ...rest }) {
  const productId = freeOffer ? null : `region.${id.replaceAll('-', '_')}`;
  return {
    id,
    name: id,
    country: 'DE',
    bbox: [10.2, 47.6, 10.5, 47.73],
    freeOffer,
    productId,
    ...rest,
  };
}

function makeUpFiles({ id, bbox }) {
  const z = CYCLE_MAP_NATIVE_ZOOM;
  const { minX, minY } = tileRange(bbox, z);
  const tiles = Array.from({ length: 40 }, (_, index) => ({
    z,
    x: minX + (index % 8),
    y: minY + Math.floor(index / 8),
  }));
  const { manifest, ...tables } = PACKAGE_FILES;

  return {
    ...Object.fromEntries(tiles.map(tile => [tilePath(tile), randomBytes(2000)])),
    ...Object.fromEntries(Object.values(tables).map(table => [table.name, table.encode([])])),
    [manifest.name]: manifest.encode({
      formatVersion: PACKAGE_FORMAT_VERSION,
      regionId: id,
      bbox,
      dataDate: DATA_DATE,
      attribution: '© OpenStreetMap contributors',
      terrainSource: 'NASA SRTM',
      drawnBbox: bbox,
      drawnTiles: toTileRuns(tiles),
    }),
  };
}

/** Releases a real package without drawing a map. Unless `files` are given, its tiles are noise. */
export async function releaseMadeUpPackage({
  pool,
  storageDir,
  region: partial,
  files,
  tours = [],
}) {
  const region = completeRegion(partial);
  const dir = await mkdtemp(path.join(storageDir, 'made-up-'));
  for (const [name, content] of Object.entries(files ?? makeUpFiles(region))) {
    await writeInto(dir, name, content);
  }
  const facts = {
    dataDate: DATA_DATE,
    centre: bboxCentre(region.bbox),
    drawnBbox: region.bbox,
    drawnKm2: 300,
  };
  const releaseRepository = createReleaseRepository(pool);
  await releasePackage({ releaseRepository, storageDir, region, dir, facts, tours });
  await rm(dir, { recursive: true });
}

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bboxOf, growBbox } from '@radblatt/shared/geo/bbox.js';
import { importGeodata } from '../publishing/import/importGeodata.js';
import { openTerrain } from '../publishing/terrain/openTerrain.js';
import { terrainDirOf } from '../publishing/terrain/terrainStore.js';
import { tilesUnder } from '../publishing/terrain/terrainTile.js';
import { createOsmFile } from './osmFile.js';
import { writeWaterFile } from './osmSea.js';
import { writeTerrainTile } from './osmTerrain.js';

const MARKER_STEP_DEGREES = 0.03;

/** Scatters nameless localities over a box. Nothing draws them, but they count as covered land. */
function markAsLand(osm, [west, south, east, north]) {
  for (let lon = west; lon < east + MARKER_STEP_DEGREES; lon += MARKER_STEP_DEGREES) {
    for (let lat = south; lat < north + MARKER_STEP_DEGREES; lat += MARKER_STEP_DEGREES) {
      osm.node([Math.min(lon, east), Math.min(lat, north)], { place: 'locality' });
    }
  }
}

/**
 * Writes the inputs of an import into `dir`: what `draw(osm)` adds, the terrain of
 * `heightAt(lon, lat)` and the sea of `seaRings`. With `bounds`, the data covers that whole box.
 * Extracts that are imported together each need a `firstId` of their own.
 */
export async function writeOsmSources(
  dir,
  { draw, heightAt = () => 500, bounds, seaRings, firstId },
) {
  const file = join(dir, 'extract.osm');
  const osm = createOsmFile({ firstId });
  if (bounds) markAsLand(osm, bounds);
  draw(osm);
  await osm.write(file, { bounds });

  const terrainDir = join(dir, 'terrain');
  for (const tile of tilesUnder(growBbox(bboxOf(osm.positions()), 1))) {
    await writeTerrainTile(terrainDir, { ...tile, heightAt });
  }

  const waterFile = seaRings && join(dir, 'water_polygons.shp');
  if (waterFile) await writeWaterFile(waterFile, seaRings);
  return { files: [file], terrainDir, waterFile };
}

/** Runs the real import on a made-up landscape, described as for `writeOsmSources`. */
export async function importOsm({ databaseUrl, storageDir, ...landscape }) {
  const dir = await mkdtemp(join(tmpdir(), 'radblatt-osm-'));
  try {
    const sources = await writeOsmSources(dir, landscape);
    const imported = await importGeodata({ databaseUrl, storageDir, ...sources, report: () => {} });
    return { ...imported, terrain: openTerrain(terrainDirOf(storageDir, imported.id)) };
  } finally {
    await rm(dir, { recursive: true });
  }
}

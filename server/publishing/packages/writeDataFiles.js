import { CYCLE_MAP_NATIVE_ZOOM } from '@radblatt/shared/limits.js';
import { foldName } from '@radblatt/shared/names/foldName.js';
import { toTileRuns } from '@radblatt/shared/package/drawnTiles.js';
import { PACKAGE_FILES, PACKAGE_FORMAT_VERSION } from '@radblatt/shared/package/packageFormat.js';
import { readRegionPlaces, readRegionServices } from '../places/regionPlaces.js';
import { writeInto } from './writeInto.js';

const ATTRIBUTION = '© OpenStreetMap contributors';
const TOWN_TYPES = ['city', 'town', 'village'];
const MAX_TOWNS = 40;

/**
 * Writes all of a package but its tiles. Nothing here tells when or as which version it was
 * built, so the same map makes the same package.
 */
export async function writeDataFiles({ pool, geoImport, region, drawnBbox, tiles, dir }) {
  const write = (file, content) => writeInto(dir, file.name, file.encode(content));

  const found = await readRegionPlaces(pool, region.bbox);
  const places = found.map(place => ({ ...place, folded: foldName(place.name) }));
  const towns = places.filter(place => TOWN_TYPES.includes(place.type)).slice(0, MAX_TOWNS);

  await write(PACKAGE_FILES.places, places);
  await write(PACKAGE_FILES.towns, towns);
  await write(PACKAGE_FILES.services, await readRegionServices(pool, region.bbox));
  await write(PACKAGE_FILES.manifest, {
    formatVersion: PACKAGE_FORMAT_VERSION,
    regionId: region.id,
    bbox: region.bbox,
    dataDate: geoImport.dataDate,
    attribution: ATTRIBUTION,
    terrainSource: geoImport.terrainSource,
    drawnBbox,
    drawnTiles: toTileRuns(tiles.filter(tile => tile.z === CYCLE_MAP_NATIVE_ZOOM)),
  });
}

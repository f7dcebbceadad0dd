import { bboxCentre } from '@radblatt/shared/geo/bbox.js';
import { tileRange } from '@radblatt/shared/geo/tiles.js';
import { CYCLE_MAP_NATIVE_ZOOM } from '@radblatt/shared/limits.js';
import { PACKAGE_FILES } from '@radblatt/shared/package/packageFormat.js';
import { getFreeRegions } from '../src/data/entitlements/entitlementThunks.js';
import { installRegion as recordInstall } from '../src/data/regions/installThunks.js';
import { selectInstall } from '../src/data/regions/installsSlice.js';
import { mapFolder, newFolderName } from '../src/data/regions/mapFolders.js';

/** A catalogue entry. It is a free offer unless it is given a `productId`. */
export function regionOf({ id = 'de-kempten', version = 1, productId = null, ...fields } = {}) {
  const bbox = fields.bbox ?? [10.14, 47.58, 10.55, 47.8];
  return {
    id,
    name: 'Kempten',
    country: 'DE',
    bbox,
    drawnBbox: bbox,
    centre: bboxCentre(bbox),
    packageUrl: `/packages/${id}-${version}.zip`,
    packageBytes: 24_000_000,
    version,
    freeOffer: productId === null,
    productId,
    dataDate: '2026-05-04',
    toursHash: 'first',
    ...fields,
  };
}

function fullyDrawnManifest({ id, bbox, dataDate }) {
  const { minX, minY, maxX, maxY } = tileRange(bbox, CYCLE_MAP_NATIVE_ZOOM);
  const drawnTiles = Array.from({ length: maxY - minY + 1 }, (_, row) => [minY + row, minX, maxX]);
  return { regionId: id, bbox, dataDate, terrainSource: 'SRTM', drawnBbox: bbox, drawnTiles };
}

/** Puts a region on the phone without a download, with the given contents and catalogue fields. */
export async function installRegion(
  { store, services, controls },
  { manifest, places = [], towns = [], services: stops = [], tours = [], ...fields } = {},
) {
  const region = regionOf(fields);
  const folderName = newFolderName(region.id);
  const folder = mapFolder(services.device.files, folderName);
  const contents = {
    manifest: { ...fullyDrawnManifest(region), ...manifest },
    places,
    towns,
    services: stops,
  };
  for (const [key, { name, encode }] of Object.entries(PACKAGE_FILES)) {
    controls.files.write(`${folder}/${name}`, encode(contents[key]));
  }
  await store.dispatch(getFreeRegions([region]));
  await store.dispatch(recordInstall({ region, folderName, tours }));
  return selectInstall(store.getState(), region.id);
}

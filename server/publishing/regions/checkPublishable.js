import { ContentError } from '../ContentError.js';
import { findTerrainTiles } from '../import/coverage.js';

// An update below this has more likely come from the wrong extract than from a wish to shrink.
const MIN_KEPT_SHARE = 0.8;

async function checkTerrain({ pool, terrain }, drawnBbox) {
  const missing = terrain.missingTiles(drawnBbox);
  const tiles = await findTerrainTiles({ pool, schema: 'geo', bbox: drawnBbox });
  const names = tiles
    .filter(tile => tile.hasLand && missing.includes(tile.name))
    .map(tile => tile.name);
  if (names.length > 0) {
    throw new ContentError(
      `Its land has no terrain: ${terrain.dir} lacks ${names.join(', ')}. ` +
        'Use the STORAGE_DIR of the import, or import again.',
    );
  }
}

async function checkNotShrunk({ releaseRepository }, regionId, drawnKm2) {
  const live = await releaseRepository.findLivePackage(regionId);
  if (live && drawnKm2 < live.drawnKm2 * MIN_KEPT_SHARE) {
    throw new ContentError(
      `It would cover ${Math.round(drawnKm2)} km², and version ${live.version} covers ` +
        `${Math.round(live.drawnKm2)} km². Import all of its data, or publish with --force.`,
    );
  }
}

/** Refuses a region whose package would be worse than riders expect. */
export async function checkPublishable(run, region, { drawnBbox, drawnKm2 }) {
  await checkTerrain(run, drawnBbox);
  if (!run.isForced) await checkNotShrunk(run, region.id, drawnKm2);
}

import { openTerrain } from '../../publishing/terrain/openTerrain.js';
import { toGeometry } from '../lines/toGeometry.js';
import { loadMap } from '../mapnik/loadMap.js';
import { inlineSource, withPostgisSources } from '../mapnik/sources.js';
import { blockBox } from '../mercator.js';
import { traceContours } from '../relief/contours.js';
import { readHeightGrid } from '../relief/heightGrid.js';
import { drawHillshade } from '../relief/hillshade.js';
import { contours } from '../themes/contours.js';
import { cycleMapLayers } from './cycleMapLayers.js';

async function drawRelief(terrain, box) {
  const grid = readHeightGrid(terrain, box);
  const pixels = await drawHillshade(grid);
  const features = traceContours(grid).map(({ isIndex, points }) => ({
    is_index: isIndex,
    geometry: toGeometry(points),
  }));
  if (features.length > 0) {
    const map = await loadMap([{ ...contours, source: inlineSource(features) }]);
    await map.drawOnto(pixels, box);
  }
  return pixels;
}

/** The cycle map of the live import. Blocks of any size and position join without a seam. */
export async function openCycleMap({ databaseUrl, terrainDir }) {
  // A block touches four terrain tiles at most.
  const terrain = openTerrain(terrainDir, { maxTiles: 4 });
  const map = await loadMap(withPostgisSources(cycleMapLayers, databaseUrl));

  return {
    /** The RGBA pixels of `size` by `size` native tiles, from the north-west one at `x`, `y`. */
    async drawBlock({ x, y, size }) {
      const box = blockBox({ x, y, size });
      const pixels = await drawRelief(terrain, box);
      await map.drawOnto(pixels, box);
      return pixels;
    },
  };
}

import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { LRUCache } from 'lru-cache';
import { fillVoids } from './fillVoids.js';
import { readTile, tileName, tilesUnder } from './terrainTile.js';

const MAX_CACHED_BYTES = 512 * 1024 * 1024;
const NO_TILE = {};

function interpolate({ side, heights }, shareEast, shareNorth) {
  const x = shareEast * (side - 1);
  const y = (1 - shareNorth) * (side - 1);
  const column = Math.min(Math.floor(x), side - 2);
  const row = Math.min(Math.floor(y), side - 2);
  const alongRow = at => heights[at] + (heights[at + 1] - heights[at]) * (x - column);
  const upper = alongRow(row * side + column);
  const lower = alongRow((row + 1) * side + column);
  return upper + (lower - upper) * (y - row);
}

/** The heights in a folder of SRTM tiles. They are read when needed, and at most `maxTiles` kept. */
export function openTerrain(dir, { maxTiles } = {}) {
  const tiles = new LRUCache({
    max: maxTiles,
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: tile => tile.heights?.byteLength ?? 1,
  });

  function tileAt(west, south) {
    const key = south * 360 + west;
    if (!tiles.has(key)) {
      const file = join(dir, tileName(west, south));
      tiles.set(key, existsSync(file) ? fillVoids(readTile(file)) : NO_TILE);
    }
    return tiles.get(key);
  }

  return {
    dir,

    /** Metres above the sea, or null where there is no tile. */
    heightAt(lon, lat) {
      const west = Math.floor(lon);
      const south = Math.floor(lat);
      const tile = tileAt(west, south);
      return tile === NO_TILE ? null : interpolate(tile, lon - west, lat - south);
    },

    missingTiles(bbox) {
      return tilesUnder(bbox)
        .map(tile => tile.name)
        .filter(name => !existsSync(join(dir, name)));
    },
  };
}

import { CYCLE_MAP_MIN_ZOOM } from '@radblatt/shared/limits.js';
import { Tinypool } from 'tinypool';

function splitIntoPyramids(tiles) {
  const isAtOrUnder = top => tile => {
    const scale = 2 ** (tile.z - top.z);
    return Math.floor(tile.x / scale) === top.x && Math.floor(tile.y / scale) === top.y;
  };
  const tops = tiles.filter(tile => tile.z === CYCLE_MAP_MIN_ZOOM);
  // With the largest first, the workers finish at about the same time.
  return tops
    .map(top => tiles.filter(isAtOrUnder(top)))
    .sort((one, other) => other.length - one.length);
}

/** Up to `count` processes that draw the cycle map. Mapnik cannot be loaded in a worker thread. */
export function startTileWorkers({ count, databaseUrl, terrainDir }) {
  const workers = new Tinypool({
    filename: new URL('tileWorker.js', import.meta.url).href,
    runtime: 'child_process',
    minThreads: count,
    maxThreads: count,
    // Left to itself, glibc keeps the memory of every freed picture, and the workers keep growing.
    env: { ...process.env, MALLOC_ARENA_MAX: '2', MALLOC_MMAP_THRESHOLD_: '500000' },
  });

  return {
    async drawTiles(tiles, dir, onProgress) {
      let doneCount = 0;
      const drawings = splitIntoPyramids(tiles).map(async pyramid => {
        await workers.run({ databaseUrl, terrainDir, tiles: pyramid, dir });
        doneCount += pyramid.length;
        onProgress(doneCount);
      });
      await Promise.all(drawings);
    },

    stop: () => workers.destroy(),
  };
}

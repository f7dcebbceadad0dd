import { ERROR_CODES } from '@radblatt/shared/api/errorCodes.js';
import { blockOf } from '../cartography/openMap/blocks.js';
import { Refusal } from './Refusal.js';

export const MAX_WAITING_BLOCKS = 200;

/** Lets all who ask for the same key meanwhile wait for one run of the work. */
function share(running, key, work) {
  if (!running.has(key)) {
    running.set(
      key,
      work().finally(() => running.delete(key)),
    );
  }
  return running.get(key);
}

export function createOpenMapService({ importRepository, tileCache, workers, logger }) {
  const lookups = new Map();
  const drawings = new Map();

  function refuseUndrawn(error) {
    // After its first line, Mapnik's message quotes the query, which tells where the rider looks.
    logger.error({ cause: error.message.split('\n')[0] }, 'Could not draw the open map');
    throw new Refusal(503, ERROR_CODES.UNAVAILABLE, 'The map cannot be drawn. Try again shortly.');
  }

  async function drawAndKeep(importId, block) {
    if (drawings.size >= MAX_WAITING_BLOCKS) {
      throw new Refusal(429, ERROR_CODES.RATE_LIMITED, 'The map is busy. Try again shortly.');
    }
    const drawn = await workers.drawBlock(block).catch(refuseUndrawn);
    await Promise.all(drawn.map(({ tile, png }) => tileCache.write(importId, tile, png))).catch(
      err => logger.warn({ code: err.code }, 'Could not keep a tile in the cache'),
    );
    return drawn;
  }

  return {
    async readTile(tile) {
      // However many tiles are asked for, they take one database connection between them.
      const importId = await share(lookups, 'import', importRepository.readImportId);
      if (!importId) throw new Refusal(404, ERROR_CODES.NOT_FOUND, 'There is no map data yet.');

      const cached = await tileCache.read(importId, tile);
      if (cached) return cached;

      const block = blockOf(tile);
      const key = [importId, block.z, block.x, block.y].join();
      const drawn = await share(drawings, key, () => drawAndKeep(importId, block));
      return drawn.find(each => each.tile.x === tile.x && each.tile.y === tile.y).png;
    },

    close: () => workers.stop(),
  };
}

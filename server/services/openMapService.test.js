import { readdir } from 'node:fs/promises';
import { range } from 'd3-array';
import { expect, it, onTestFinished, vi } from 'vitest';
import { tilesOf } from '../cartography/openMap/blocks.js';
import { createLogger } from '../config/createLogger.js';
import { createTileCache } from '../repositories/tileCache.js';
import { createScratchDir } from '../test/scratchDir.js';
import { createOpenMapService, MAX_WAITING_BLOCKS } from './openMapService.js';

const TILE = { z: 15, x: 100, y: 200 };
const CACHED_TILES = 40;

const tileOfBlock = index => ({ ...TILE, x: 2 * index });
const pictureOf = tile => Buffer.from(JSON.stringify(tile));

async function openMap(parts) {
  const { dir, remove } = await createScratchDir();
  onTestFinished(remove);
  const readImportId = vi.fn(async () => 'first');
  const drawBlock = vi.fn(async block =>
    tilesOf(block).map(tile => ({ tile, png: pictureOf(tile) })),
  );
  const { readTile } = createOpenMapService({
    importRepository: { readImportId },
    tileCache: createTileCache({ dir, maxBytes: CACHED_TILES * 4096 }),
    workers: { drawBlock },
    logger: createLogger('silent'),
    ...parts,
  });
  return { readTile, drawBlock, readImportId, countFiles: async () => (await readdir(dir)).length };
}

const FULL_DISK = { read: async () => null, write: () => Promise.reject(new Error('No space')) };

it('draws a block once for all who ask for its tiles at the same time', async () => {
  const { readTile, drawBlock } = await openMap({ tileCache: FULL_DISK });
  await Promise.all(tilesOf(TILE).map(readTile));
  expect(drawBlock).toHaveBeenCalledOnce();
});

it('answers each with its own tile of the block', async () => {
  const { readTile } = await openMap();
  expect(await Promise.all(tilesOf(TILE).map(readTile))).toEqual(tilesOf(TILE).map(pictureOf));
});

it('answers from the cache the second time', async () => {
  const { readTile, drawBlock } = await openMap();
  await readTile(TILE);
  await readTile(TILE);
  expect(drawBlock).toHaveBeenCalledOnce();
});

it('replaces the cached tiles after an import', async () => {
  const { readTile, drawBlock, readImportId, countFiles } = await openMap();
  await readTile(TILE);
  readImportId.mockResolvedValue('second');
  await readTile(TILE);
  expect(drawBlock).toHaveBeenCalledTimes(2);
  expect(await countFiles()).toBe(4);
});

it('keeps the cache within its size', async () => {
  const { readTile, countFiles } = await openMap();
  for (const index of range(CACHED_TILES)) await readTile(tileOfBlock(index));
  expect(await countFiles()).toBeLessThanOrEqual(CACHED_TILES);
  expect(await countFiles()).toBeGreaterThan(CACHED_TILES / 2);
});

it('still answers when the disk is full', async () => {
  const { readTile } = await openMap({ tileCache: FULL_DISK });
  expect(await readTile(TILE)).toEqual(pictureOf(TILE));
});

it('refuses more blocks while too many are waiting', async () => {
  const { readTile, drawBlock } = await openMap({ tileCache: FULL_DISK });
  drawBlock.mockReturnValue(new Promise(() => {}));
  const requests = range(MAX_WAITING_BLOCKS + 1).map(index => readTile(tileOfBlock(index)));
  await expect(requests.at(-1)).rejects.toMatchObject({ status: 429 });
});

it('has no tiles before the first import', async () => {
  const { readTile, readImportId } = await openMap();
  readImportId.mockResolvedValue(null);
  await expect(readTile(TILE)).rejects.toMatchObject({ status: 404 });
});

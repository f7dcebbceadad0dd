import os from 'node:os';
import { TILE_SIZE_PX } from '@radblatt/shared/limits.js';
import sharp from 'sharp';
import { loadMap } from '../mapnik/loadMap.js';
import { withPostgisSources } from '../mapnik/sources.js';
import { blockBox } from '../mercator.js';
import { blankPaper } from '../paper.js';
import { BLOCK_TILES, tilesOf } from './blocks.js';
import { openMapLayers } from './openMapLayers.js';

const BLOCK_PX = BLOCK_TILES * TILE_SIZE_PX;

const mapsByZoom = new Map();

// This file runs in a process of its own. When cores are short, routes and searches go first.
os.setPriority(Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));

async function encodeTile(pixels, block, tile) {
  const [left, top] = [tile.x - block.x, tile.y - block.y].map(steps => steps * TILE_SIZE_PX);
  const png = await sharp(pixels, { raw: { width: BLOCK_PX, height: BLOCK_PX, channels: 4 } })
    .extract({ left, top, width: TILE_SIZE_PX, height: TILE_SIZE_PX })
    .png({ palette: true, dither: 0, effort: 1 })
    .toBuffer();
  return { tile, png };
}

async function drawPixels({ databaseUrl, block }) {
  const { z } = block;
  if (!mapsByZoom.has(z)) {
    mapsByZoom.set(z, await loadMap(withPostgisSources(openMapLayers(z), databaseUrl)));
  }
  const pixels = blankPaper(BLOCK_PX, BLOCK_PX);
  await mapsByZoom.get(z).drawOnto(pixels, blockBox({ ...block, size: BLOCK_TILES }), z);
  return pixels;
}

/** The tiles of a block of the open map, each `{tile, png}`. A job is `{databaseUrl, block}`. */
export async function drawOpenBlock(job) {
  // Mapnik learns that the database has restarted only by failing once on the old connection.
  const pixels = await drawPixels(job).catch(() => drawPixels(job));
  return Promise.all(tilesOf(job.block).map(tile => encodeTile(pixels, job.block, tile)));
}

import { CYCLE_MAP_MIN_ZOOM, CYCLE_MAP_NATIVE_ZOOM } from '@radblatt/shared/limits.js';
import { tilePath } from '@radblatt/shared/package/packageFormat.js';
import { cutTile, encodeTile, shrinkTiles } from './tilePictures.js';
import { writeInto } from './writeInto.js';

// Blocks lie on one grid for all regions, so where regions overlap they show the same picture.
const BLOCK_ZOOM = CYCLE_MAP_NATIVE_ZOOM - 2;
const BLOCK_TILES = 2 ** (CYCLE_MAP_NATIVE_ZOOM - BLOCK_ZOOM);

const isUnder = (tile, parent) =>
  tile.z === parent.z + 1 &&
  Math.floor(tile.x / 2) === parent.x &&
  Math.floor(tile.y / 2) === parent.y;

/**
 * Writes `tiles` into `dir`: one tile of the lowest zoom, and those under it. Only the native zoom
 * is drawn, by `drawBlock`. Each zoom below is the one above, shrunk.
 */
export async function drawPyramid({ tiles, dir, drawBlock }) {
  async function pictureOf(tile, outerBlock) {
    if (tile.z === CYCLE_MAP_NATIVE_ZOOM) {
      return cutTile(outerBlock, tile.x % BLOCK_TILES, tile.y % BLOCK_TILES);
    }
    const block =
      tile.z === BLOCK_ZOOM
        ? await drawBlock({ x: tile.x * BLOCK_TILES, y: tile.y * BLOCK_TILES, size: BLOCK_TILES })
        : outerBlock;

    const quarters = [];
    for (const child of tiles.filter(each => isUnder(each, tile))) {
      const picture = await writeTile(child, block);
      quarters.push({ column: child.x % 2, row: child.y % 2, picture });
    }
    return shrinkTiles(quarters);
  }

  async function writeTile(tile, block) {
    const picture = await pictureOf(tile, block);
    await writeInto(dir, tilePath(tile), await encodeTile(picture, tile.outline));
    return picture;
  }

  await writeTile(tiles.find(tile => tile.z === CYCLE_MAP_MIN_ZOOM));
}

import { cross, range } from 'd3-array';

/** The open map is drawn in square blocks of this many tiles a side. */
export const BLOCK_TILES = 2;

/** A tile's block, given by its north-west tile. */
export function blockOf({ z, x, y }) {
  return { z, x: x - (x % BLOCK_TILES), y: y - (y % BLOCK_TILES) };
}

export function tilesOf({ z, x, y }) {
  const steps = range(BLOCK_TILES);
  return cross(steps, steps, (column, row) => ({ z, x: x + column, y: y + row }));
}

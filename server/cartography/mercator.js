/**
 * Geometry is stored in Web Mercator metres. The cycle map is laid out in dp at its one scale: the
 * same plane, x east and y north, divided by METRES_PER_DP. A box is [left, bottom, right, top].
 */

import { tileCorner } from '@radblatt/shared/geo/tiles.js';
import { CYCLE_MAP_NATIVE_ZOOM, TILE_SIZE_PX } from '@radblatt/shared/limits.js';

const WORLD_M = 2 * Math.PI * 6_378_137;
const HALF_WORLD_TILES = 2 ** (CYCLE_MAP_NATIVE_ZOOM - 1);

export const TILE_DP = 256;
export const PX_PER_DP = TILE_SIZE_PX / TILE_DP;

export const metresPerDp = z => WORLD_M / 2 ** z / TILE_DP;

export const METRES_PER_DP = metresPerDp(CYCLE_MAP_NATIVE_ZOOM);

/** The box, in dp at its zoom, of `size` by `size` tiles whose north-west one is `x`, `y`. */
export function blockBox({ z = CYCLE_MAP_NATIVE_ZOOM, x, y, size }) {
  const left = (x - 2 ** (z - 1)) * TILE_DP;
  const top = (2 ** (z - 1) - y) * TILE_DP;
  return [left, top - size * TILE_DP, left + size * TILE_DP, top];
}

export function boxAround([x, y], [width, height]) {
  return [x - width / 2, y - height / 2, x + width / 2, y + height / 2];
}

export function growBox([left, bottom, right, top], margin) {
  return [left - margin, bottom - margin, right + margin, top + margin];
}

/** Boxes that share an edge never both hold a point. */
export function boxHolds([left, bottom, right, top], [x, y]) {
  return x >= left && x < right && y >= bottom && y < top;
}

/** The [lon, lat] of a point of the cycle map. */
export function positionAt([x, y]) {
  const [column, row] = [HALF_WORLD_TILES + x / TILE_DP, HALF_WORLD_TILES - y / TILE_DP];
  return tileCorner(column, row, CYCLE_MAP_NATIVE_ZOOM);
}

/** Metres on the ground for one dp of the cycle map, around a point. */
export function groundMetresPerDp(point) {
  return METRES_PER_DP * Math.cos((positionAt(point)[1] * Math.PI) / 180);
}

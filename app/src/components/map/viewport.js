import { metresPerDegreeLon } from '@radblatt/shared/geo/distance.js';
import { tileCoordinates, tileCorner } from '@radblatt/shared/geo/tiles.js';
import { CYCLE_MAP_NATIVE_ZOOM } from '@radblatt/shared/limits.js';
import { MIN_ZOOM } from '../../device/maps.js';
import { toBbox, toPosition, toRegion } from './coordinates.js';

const TILE_DP = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;
const FIT_MARGIN_DP = 32;
const MAX_FIT_ZOOM = CYCLE_MAP_NATIVE_ZOOM + 1;

/** Where a position lies on the whole map at a zoom, in dp from its top left corner. */
export const toDp = (position, zoom) =>
  tileCoordinates(position, zoom).map(tiles => tiles * TILE_DP);

const fromDp = ([x, y], zoom) => tileCorner(x / TILE_DP, y / TILE_DP, zoom);

function fitBbox([west, south, east, north], freeWidth, freeHeight) {
  const [left, top] = toDp([west, north], 0);
  const [right, bottom] = toDp([east, south], 0);
  const within = freeDp => Math.max(freeDp - 2 * FIT_MARGIN_DP, FIT_MARGIN_DP);
  const scale = Math.min(within(freeWidth) / (right - left), within(freeHeight) / (bottom - top));
  return {
    position: fromDp([(left + right) / 2, (top + bottom) / 2], 0),
    zoom: Math.max(MIN_ZOOM, Math.min(MAX_FIT_ZOOM, Math.log2(scale))),
  };
}

/**
 * The region that a map of this size must show, so that the target, `{bbox}` or
 * `{position, zoom}`, lies in the middle of what the padding leaves free.
 */
export function regionShowing(target, { width, height }, padding = {}) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const freeWidth = width - left - right;
  const freeHeight = height - top - bottom;
  const { position, zoom = CYCLE_MAP_NATIVE_ZOOM } = target.bbox
    ? fitBbox(target.bbox, freeWidth, freeHeight)
    : target;

  const [x, y] = toDp(position, zoom);
  const leftEdge = x - left - freeWidth / 2;
  const topEdge = y - top - freeHeight / 2;
  return toRegion([
    ...fromDp([leftEdge, topEdge + height], zoom),
    ...fromDp([leftEdge + width, topEdge], zoom),
  ]);
}

// A turned map reports the box around its corners, which is wider than the map itself.
function zoomOfRegion(region, { width, height }, heading) {
  const turn = heading * RADIANS_PER_DEGREE;
  const regionWidthDp = Math.abs(width * Math.cos(turn)) + Math.abs(height * Math.sin(turn));
  return Math.log2((360 * regionWidthDp) / (TILE_DP * region.longitudeDelta));
}

/** What the map shows, from what the native map reports. Apple's camera has no zoom. */
export function viewOf(region, size, camera = {}) {
  const heading = camera.heading ?? 0;
  const exactZoom = camera.zoom ?? zoomOfRegion(region, size, heading);
  // Without rounding, a map sent to a threshold zoom can arrive just under it.
  const zoom = Math.round(exactZoom * 1000) / 1000;
  const centre = toPosition(camera.center ?? region);
  const metresPerDp = (360 * metresPerDegreeLon(centre[1])) / (TILE_DP * 2 ** zoom);
  return { centre, bbox: toBbox(region), zoom, heading, metresPerDp };
}

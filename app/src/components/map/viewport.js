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

const zoomOfScale = scale => Math.max(MIN_ZOOM, Math.min(MAX_FIT_ZOOM, Math.log2(scale)));

function fitBbox([west, south, east, north], size, { top = 0, right = 0, bottom = 0, left = 0 }) {
  const [minX, minY] = toDp([west, north], 0);
  const [maxX, maxY] = toDp([east, south], 0);
  const lessMargins = freeDp => Math.max(freeDp - 2 * FIT_MARGIN_DP, FIT_MARGIN_DP);
  const scale = Math.min(
    lessMargins(size.width - left - right) / (maxX - minX),
    lessMargins(size.height - top - bottom) / (maxY - minY),
  );
  const zoom = zoomOfScale(scale);
  const [x, y] = [(minX + maxX) / 2, (minY + maxY) / 2].map(dp => dp * 2 ** zoom);
  return { position: fromDp([x + (right - left) / 2, y + (bottom - top) / 2], zoom), zoom };
}

function fillWith([west, south, east, north], { width, height }) {
  const [minX, minY] = toDp([west, north], 0);
  const [maxX, maxY] = toDp([east, south], 0);
  return {
    position: fromDp([(minX + maxX) / 2, (minY + maxY) / 2], 0),
    zoom: zoomOfScale(Math.max(width / (maxX - minX), height / (maxY - minY))),
  };
}

/**
 * The `{position, zoom}` that shows a target. A `{bbox}` is fitted inside the padding, or covers
 * the whole map if it `isFilling`.
 */
export function frameTarget(target, size, padding = {}) {
  const { bbox, isFilling, position, zoom = CYCLE_MAP_NATIVE_ZOOM } = target;
  if (!bbox) return { position, zoom };
  return isFilling ? fillWith(bbox, size) : fitBbox(bbox, size, padding);
}

/** The region that a map of this size shows with north up. */
export function regionAround({ position, zoom }, { width, height }) {
  const [x, y] = toDp(position, zoom);
  return toRegion([
    ...fromDp([x - width / 2, y + height / 2], zoom),
    ...fromDp([x + width / 2, y - height / 2], zoom),
  ]);
}

// A turned map reports the box around its corners, which is wider than the map itself.
function zoomOfRegion(region, { width, height }, heading) {
  const turn = heading * RADIANS_PER_DEGREE;
  const regionWidthDp = Math.abs(width * Math.cos(turn)) + Math.abs(height * Math.sin(turn));
  const zoom = Math.log2((360 * regionWidthDp) / (TILE_DP * region.longitudeDelta));
  // Without rounding, a map sent to a threshold zoom can arrive just under it.
  return Math.round(zoom * 1000) / 1000;
}

/** What the map shows, from what the native map reports. Apple's camera has no zoom. */
export function viewOf(region, size, camera = {}) {
  const heading = camera.heading ?? 0;
  const zoom = camera.zoom ?? zoomOfRegion(region, size, heading);
  const centre = toPosition(camera.center ?? region);
  const metresPerDp = (360 * metresPerDegreeLon(centre[1])) / (TILE_DP * 2 ** zoom);
  return { centre, bbox: toBbox(region), zoom, heading, metresPerDp };
}

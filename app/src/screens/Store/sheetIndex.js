import { bboxCentre, bboxOf } from '@radblatt/shared/geo/bbox.js';
import { METRES_PER_DEGREE, metresPerDegreeLon } from '@radblatt/shared/geo/distance.js';

export const INDEX_SIZE = 100;
const MARGIN = 6;

export const extentOf = regions =>
  bboxOf(regions.flatMap(({ bbox }) => [bbox.slice(0, 2), bbox.slice(2)]));

/**
 * All regions fitted into a square, like the index of sheets on the back of a printed map. Gives
 * the SVG `path` of them all, and `pathOf(region)` for one.
 */
export function sheetIndex(regions) {
  const extent = extentOf(regions);
  const [centreLon, centreLat] = bboxCentre(extent);
  const lonShrink = metresPerDegreeLon(centreLat) / METRES_PER_DEGREE;
  const span = Math.max((extent[2] - extent[0]) * lonShrink, extent[3] - extent[1]);
  const scale = (INDEX_SIZE - 2 * MARGIN) / span;

  const x = lon => (INDEX_SIZE / 2 + (lon - centreLon) * lonShrink * scale).toFixed(1);
  const y = lat => (INDEX_SIZE / 2 - (lat - centreLat) * scale).toFixed(1);
  const pathOf = ({ bbox: [west, south, east, north] }) =>
    `M${x(west)} ${y(north)}H${x(east)}V${y(south)}H${x(west)}Z`;

  return { path: regions.map(pathOf).join(''), pathOf };
}

import { METRES_PER_DP } from '../mercator.js';

const toMetres = point => point.map(dp => Math.round(dp * METRES_PER_DP * 10) / 10);

/** One or more points of the cycle map as a GeoJSON point or line in Mercator metres. */
export function toGeometry(points) {
  return points.length === 1
    ? { type: 'Point', coordinates: toMetres(points[0]) }
    : { type: 'LineString', coordinates: points.map(toMetres) };
}

import polylines from '@mapbox/polyline';
import { DEGREE_DECIMALS, heightOf } from './precision.js';

/** Positions as an encoded polyline. The library wants latitude first, and drops heights. */
export function encodeLine(positions) {
  return polylines.encode(
    positions.map(position => [position[1], position[0]]),
    DEGREE_DECIMALS,
  );
}

export function decodeLine(polyline) {
  return polylines.decode(polyline, DEGREE_DECIMALS).map(latLon => [latLon[1], latLon[0]]);
}

/** A geometry as compact plain data: `{polyline, heights}`. */
export function packGeometry(geometry) {
  return { polyline: encodeLine(geometry), heights: geometry.map(heightOf) };
}

export function unpackGeometry({ polyline, heights }) {
  return decodeLine(polyline).map((position, index) => [position[0], position[1], heights[index]]);
}

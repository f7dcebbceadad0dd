// The points of all ways stand in one table, way after way. A *spot* is a fractional index into
// it: spot 7.25 lies a quarter of the way from point 7 to point 8.
import { distanceM, pointBetween } from '@radblatt/shared/geo/distance.js';

// Whole ten-millionths of a degree, as OpenStreetMap itself stores them.
const E7_PER_DEGREE = 1e7;

export const toE7 = degrees => Math.round(degrees * E7_PER_DEGREE);

/** A point as [lon, lat, ele]. The table marks an unknown height as NaN, and a position as null. */
export function positionOfPoint(points, point) {
  const heightM = points.heightM[point];
  return [
    points.lonE7[point] / E7_PER_DEGREE,
    points.latE7[point] / E7_PER_DEGREE,
    Number.isNaN(heightM) ? null : heightM,
  ];
}

export function positionOfSpot(points, spot) {
  const point = Math.floor(spot);
  if (point === spot) return positionOfPoint(points, point);

  const [before, after] = [positionOfPoint(points, point), positionOfPoint(points, point + 1)];
  const [lon, lat, ele] = pointBetween(before, after, spot - point);
  return [toE7(lon) / E7_PER_DEGREE, toE7(lat) / E7_PER_DEGREE, ele];
}

/** The length of the step that leads to a point from the one before it. */
export function stepLengthM(points, point) {
  return distanceM(positionOfPoint(points, point - 1), positionOfPoint(points, point));
}

/** The length of a way from one of its points to a later spot. */
export function lengthAlongM(points, firstPoint, spot) {
  let lengthM = 0;
  for (let point = firstPoint; point < spot; point++) {
    lengthM += stepLengthM(points, point + 1) * Math.min(1, spot - point);
  }
  return lengthM;
}

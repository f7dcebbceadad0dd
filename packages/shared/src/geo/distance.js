const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Metres in one degree of latitude. */
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Metres in one degree of longitude at this latitude. */
export function metresPerDegreeLon(lat) {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** The haversine distance between two [lon, lat] positions. */
export function distanceM(from, to) {
  const sinLat = Math.sin(((to[1] - from[1]) * RADIANS_PER_DEGREE) / 2);
  const sinLon = Math.sin(((to[0] - from[0]) * RADIANS_PER_DEGREE) / 2);
  const shrink = Math.cos(from[1] * RADIANS_PER_DEGREE) * Math.cos(to[1] * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(sinLat * sinLat + shrink * sinLon * sinLon);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, halfChord));
}

/** The direction from one position to a nearby one, in degrees clockwise from north. */
export function bearingDeg(from, to) {
  const eastM = (to[0] - from[0]) * metresPerDegreeLon(from[1]);
  const northM = (to[1] - from[1]) * METRES_PER_DEGREE;
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The position that lies so many metres east and north of another. */
export function offsetPosition([lon, lat], eastM, northM) {
  return [lon + eastM / metresPerDegreeLon(lat), lat + northM / METRES_PER_DEGREE];
}

/** The point at `share` (0 to 1) of a step. Its height is known only if both ends have one. */
export function pointBetween(from, to, share) {
  const between = axis => from[axis] + (to[axis] - from[axis]) * share;
  const hasHeights = Number.isFinite(from[2]) && Number.isFinite(to[2]);
  return [between(0), between(1), hasHeights ? between(2) : null];
}

/** Where a step comes closest to a position: at which `share` of the step, and how far off. */
export function nearestOnStep(position, from, to) {
  const lonM = metresPerDegreeLon(position[1]);
  const eastM = (position[0] - from[0]) * lonM;
  const northM = (position[1] - from[1]) * METRES_PER_DEGREE;
  const stepEastM = (to[0] - from[0]) * lonM;
  const stepNorthM = (to[1] - from[1]) * METRES_PER_DEGREE;
  const squaredStepM = stepEastM * stepEastM + stepNorthM * stepNorthM;
  const projected = squaredStepM && (eastM * stepEastM + northM * stepNorthM) / squaredStepM;
  const share = Math.min(1, Math.max(0, projected));
  const offEastM = eastM - share * stepEastM;
  const offNorthM = northM - share * stepNorthM;
  return { share, offM: Math.sqrt(offEastM * offEastM + offNorthM * offNorthM) };
}

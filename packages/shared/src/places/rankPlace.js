const NEXT_DOOR_M = 3000;
const COST_OF_TEN_TIMES_AS_FAR = 0.18;

/**
 * How likely it is that the rider means this place; the biggest comes first. `match` and
 * `importance` run from 0 to 1, and `distanceM` is null when the rider's position is unknown.
 */
export function rankPlace({ match, importance, distanceM }) {
  const remoteness = Math.log10(1 + (distanceM ?? 0) / NEXT_DOOR_M);
  return match + importance - COST_OF_TEN_TIMES_AS_FAR * remoteness;
}

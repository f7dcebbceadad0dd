import { MAX_WAYPOINTS } from '@radblatt/shared/limits.js';
import { createLeg, createWaypoint } from './plan.js';

const KM_PER_LEG = 5;
// A leg is stored in one row, which Android must be able to read back.
const POINTS_PER_LEG = 10_000;
// With a single leg, the two waypoints of a round trip would lie on each other.
const MIN_LEGS = 2;

function sliceTrack({ geometry, segmentStarts }, first, last) {
  const startsWithin = segmentStarts.filter(start => start > first && start <= last);
  return {
    geometry: geometry.slice(first, last + 1),
    segmentStarts: [0, ...startsWithin.map(start => start - first)],
  };
}

/** The plan that keeps a track exactly, with a waypoint at each of these points. */
export function cutIntoPlan(track, pointIndexes) {
  return {
    waypoints: pointIndexes.map(index => createWaypoint({ position: track.geometry[index] })),
    legs: pointIndexes
      .slice(1)
      .map((last, leg) => createLeg('kept', { track: sliceTrack(track, pointIndexes[leg], last) })),
  };
}

/** The plan for a tour that has no waypoints of its own. */
export function cutEvenly(track, lengthKm) {
  const stepCount = track.geometry.length - 1;
  const wantedLegs = Math.max(MIN_LEGS, lengthKm / KM_PER_LEG, stepCount / POINTS_PER_LEG);
  const legCount = Math.min(Math.ceil(wantedLegs), MAX_WAYPOINTS - 1, stepCount);
  const pointIndexes = Array.from({ length: legCount + 1 }, (_, cut) =>
    Math.round((cut * stepCount) / legCount),
  );
  return cutIntoPlan(track, pointIndexes);
}

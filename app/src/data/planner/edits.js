// Each edit is a function from one plan to the next.
import { distanceM } from '@radblatt/shared/geo/distance.js';
import { reverseTrack } from '@radblatt/shared/touring/reverseTrack.js';
import { cutIntoPlan } from './cutIntoPlan.js';
import { createLeg, createWaypoint, isLoop } from './plan.js';

const newLeg = isStraight => createLeg(isStraight ? 'straight' : 'routing');

const legInPlaceOf = (...legs) => newLeg(legs.every(leg => leg.mode === 'straight'));

const replaced = (list, index, count, ...items) => [
  ...list.slice(0, index),
  ...items,
  ...list.slice(index + count),
];

export const appendWaypoint =
  (place, { isStraight = false } = {}) =>
  ({ waypoints, legs }) => ({
    waypoints: [...waypoints, createWaypoint(place)],
    legs: waypoints.length === 0 ? [] : [...legs, newLeg(isStraight)],
  });

/** The two ends of a loop lie on each other, and move together. */
export const moveWaypoint =
  (movedIndex, position) =>
  ({ waypoints, legs }) => {
    const ends = [0, waypoints.length - 1];
    const moved = isLoop(waypoints) && ends.includes(movedIndex) ? ends : [movedIndex];
    return {
      waypoints: waypoints.map((waypoint, index) =>
        moved.includes(index) ? { ...waypoint, position, name: null } : waypoint,
      ),
      legs: legs.map((leg, index) =>
        moved.includes(index) || moved.includes(index + 1) ? legInPlaceOf(leg) : leg,
      ),
    };
  };

export const removeWaypoint =
  index =>
  ({ waypoints, legs }) => {
    const firstLegIndex = Math.max(0, index - 1);
    const touchingLegs = legs.slice(firstLegIndex, index + 1);
    const bridge = touchingLegs.length === 2 ? [legInPlaceOf(...touchingLegs)] : [];
    return {
      waypoints: replaced(waypoints, index, 1),
      legs: replaced(legs, firstLegIndex, touchingLegs.length, ...bridge),
    };
  };

const withLegDivided = ({ waypoints, legs }, legIndex, waypoint, halves) => ({
  waypoints: replaced(waypoints, legIndex + 1, 0, waypoint),
  legs: replaced(legs, legIndex, 1, ...halves),
});

/** Leads a leg by way of another position. */
export const insertWaypoint = (legIndex, position) => plan => {
  const leg = plan.legs[legIndex];
  const halves = [legInPlaceOf(leg), legInPlaceOf(leg)];
  return withLegDivided(plan, legIndex, createWaypoint({ position }), halves);
};

function nearestInnerIndex(geometry, position) {
  let nearest = 1;
  for (let index = 2; index < geometry.length - 1; index++) {
    const isNearer = distanceM(geometry[index], position) < distanceM(geometry[nearest], position);
    if (isNearer) nearest = index;
  }
  return nearest;
}

/** Puts a waypoint on a leg's own line. A kept line stays as it is. */
export const splitLeg = (legIndex, position) => plan => {
  const { mode, track } = plan.legs[legIndex];
  const canBeCut = mode === 'kept' && track.geometry.length > 2;
  if (!canBeCut) return insertWaypoint(legIndex, position)(plan);

  const cutIndex = nearestInnerIndex(track.geometry, position);
  const halves = cutIntoPlan(track, [0, cutIndex, track.geometry.length - 1]);
  return withLegDivided(plan, legIndex, halves.waypoints[1], halves.legs);
};

export const redrawLeg =
  (legIndex, { isStraight }) =>
  plan => ({ ...plan, legs: replaced(plan.legs, legIndex, 1, newLeg(isStraight)) });

// A routed leg is routed anew, since it may use one-way streets.
const reverseLeg = leg =>
  leg.mode === 'kept' ? createLeg('kept', { track: reverseTrack(leg.track) }) : legInPlaceOf(leg);

export const reversePlan = ({ waypoints, legs }) => ({
  waypoints: [...waypoints].reverse(),
  legs: legs.map(reverseLeg).reverse(),
});

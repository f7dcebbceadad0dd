import { distanceM } from '@radblatt/shared/geo/distance.js';
import { nanoid } from '@reduxjs/toolkit';

const LOOP_CLOSED_WITHIN_M = 25;

/**
 * A plan is `{waypoints, legs}`, where leg n joins waypoints n and n + 1. A leg's `mode` is:
 * - routing: waiting for the server
 * - routed: the server's `track`, with its `details`
 * - unrouted: the server gave none, and `failure` says why
 * - straight: the rider chose a straight line
 * - kept: a `track` cut from another tour
 *
 * A leg's id stands for one pair of ends. An edit that changes an end makes a new leg, so a late
 * reply, which names the old id, cannot touch it.
 */
export const EMPTY_PLAN = { waypoints: [], legs: [] };

export const followsWays = mode => mode === 'routed' || mode === 'kept';

export const createWaypoint = ({ position, name = null }) => ({ id: nanoid(), position, name });

// Redux Toolkit walks every point of a track to freeze it, unless the track is frozen already.
export const createLeg = (mode, { track = null, details = null } = {}) => ({
  id: nanoid(),
  mode,
  track: Object.freeze(track),
  details,
  failure: null,
});

export const isLoop = waypoints =>
  waypoints.length > 2 &&
  distanceM(waypoints[0].position, waypoints.at(-1).position) <= LOOP_CLOSED_WITHIN_M;

/** The router snaps to the nearest way. This moves each waypoint onto the line that it found. */
export function snapWaypoints({ waypoints, legs }) {
  const onLine = index =>
    legs[index - 1]?.track?.geometry.at(-1) ?? legs[index]?.track?.geometry[0];
  return {
    waypoints: waypoints.map((waypoint, index) => ({
      ...waypoint,
      position: onLine(index) ?? waypoint.position,
    })),
    legs,
  };
}

import { distanceM } from '@radblatt/shared/geo/distance.js';

const LOOP_CLOSED_WITHIN_M = 25;

export const isFinish = (index, waypoints) => index > 0 && index === waypoints.length - 1;

export function roleName(t, index, waypoints) {
  if (index === 0) return t('planner.start');
  return isFinish(index, waypoints)
    ? t('planner.finish')
    : t('planner.waypoint', { number: index + 1 });
}

export const canCloseLoop = waypoints =>
  waypoints.length > 1 &&
  distanceM(waypoints[0].position, waypoints.at(-1).position) > LOOP_CLOSED_WITHIN_M;

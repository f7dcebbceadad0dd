import { routeEndpoint } from '@radblatt/shared/api/route.js';
import { createLeg, createWaypoint } from '../src/data/planner/plan.js';

/** Positions due north of each other. One step, 0.01°, is 1,112 m. */
export const north = steps => [10.3, Number((47.7 + steps / 100).toFixed(7))];

/** A plan that runs north, one step for each of these leg modes. */
export const planOf = (...modes) => ({
  waypoints: [0, ...modes].map((_, index) => createWaypoint({ position: north(index) })),
  legs: modes.map(mode => createLeg(mode)),
});

/** The router's reply for a paved way that joins two positions and climbs 20 m. */
export function routeBetween({ from, to }, changes = {}) {
  return {
    geometry: [
      [...from, 700],
      [...to, 720],
    ],
    lengthKm: 1.112,
    ascentM: 20,
    descentM: 0,
    surfaceKm: { paved: 1.112, firm: 0, rough: 0, unknown: 0 },
    trafficKm: { carFree: 1.112, light: 0, moderate: 0, heavy: 0 },
    signpostedShare: 1,
    warnings: [],
    ...changes,
  };
}

export function answerRoutes({ controls }, changes) {
  controls.server.answer(routeEndpoint, ({ body }) => routeBetween(body, changes));
}

export const routeRequests = ({ controls }) =>
  controls.server.requests
    .filter(({ path }) => path === routeEndpoint.path)
    .map(({ body }) => body);

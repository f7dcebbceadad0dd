import { growBbox } from '@radblatt/shared/geo/bbox.js';
import { CYCLE_MAP_MIN_ZOOM } from '@radblatt/shared/limits.js';
import { distanceToLinesM } from '@radblatt/shared/track/distanceToLines.js';
import { findTour, listToursWithin, readOutline } from './tourQueries.js';
import { isTourAvailable } from './tourRegions.js';

// Years of rides from one front door would bury the map, so only the newest are drawn.
const MAX_OWN_TOURS = 6;
const MAX_EXPERT_TOURS = 18;

async function listAvailable(database, usableRegionIds, query) {
  const tours = await listToursWithin(database, query);
  return tours.filter(tour => isTourAvailable(tour, usableRegionIds));
}

/** The tours that are drawn over an area. Signposted routes are part of the cycle map itself. */
export async function listDrawnTours(database, { area, usableRegionIds }) {
  const list = async (type, most) =>
    (await listAvailable(database, usableRegionIds, { type, bbox: area })).slice(0, most);
  return [...(await list('expert', MAX_EXPERT_TOURS)), ...(await list('own', MAX_OWN_TOURS))];
}

/** The visible tours and routes that pass within `reachM` of a tap, nearest first. */
export async function findTappedTours(database, tap) {
  const { position, reachM, zoom, shownTourId, usableRegionIds } = tap;
  const routeQuery = {
    type: 'signposted',
    bbox: growBbox([...position, ...position], reachM),
  };
  const routes =
    zoom < CYCLE_MAP_MIN_ZOOM ? [] : await listAvailable(database, usableRegionIds, routeQuery);
  const visibleIds = [...(await listDrawnTours(database, tap)), ...routes].map(tour => tour.id);

  const hits = [];
  for (const tourId of new Set([shownTourId, ...visibleIds].filter(Boolean))) {
    const offM = distanceToLinesM(position, await readOutline(database, tourId));
    if (offM <= reachM) hits.push({ offM, tour: await findTour(database, tourId) });
  }
  return hits
    .sort((one, other) => one.offM - other.offM)
    .map(hit => hit.tour)
    .filter(tour => isTourAvailable(tour, usableRegionIds));
}

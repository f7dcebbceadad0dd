import { Delaunay } from 'd3-delaunay';
import FlatQueue from 'flatqueue';
import { HALF_HEIGHT_KM, HALF_WIDTH_KM, TOWNS } from './plan.js';
import { distanceKm, range } from './spots.js';

const FIELD_KM = 0.25;
const TOWN_BLOCK_KM = 0.15;
const BANK_KM = 0.11;
const LONGEST_LINK_KM = 0.62;

function scatter(spacingKm, strayKm, random) {
  const jitter = value => value + (2 * random() - 1) * strayKm;
  return range(-HALF_WIDTH_KM, HALF_WIDTH_KM, spacingKm).flatMap(east =>
    range(-HALF_HEIGHT_KM, HALF_HEIGHT_KM, spacingKm).map(north => [jitter(east), jitter(north)]),
  );
}

/**
 * A fine net of knots over the dry land. Every road and track is a cheapest path along its links,
 * so that ways wind round the hills, share bridges and meet in junctions.
 */
export function createMesh(land, random) {
  const isDry = spot =>
    land.fromLakeKm(spot) > BANK_KM && Math.abs(land.northOfRiverKm(spot)) > BANK_KM;
  const spots = [
    ...Object.values(TOWNS).map(town => town.spot),
    ...scatter(FIELD_KM, 0.09, random).filter(spot => land.fromTownKm(spot) > 0.05),
    ...scatter(TOWN_BLOCK_KM, 0.025, random).filter(spot => land.fromTownKm(spot) < 0),
  ].filter(isDry);
  const knots = spots.map(spot => ({
    spot,
    heightM: land.heightM(spot),
    landPrice: 1.6 + 1.2 * land.noise(spot, 1.1),
    isInTown: land.fromTownKm(spot) < 0,
    isNorthOfRiver: land.northOfRiverKm(spot) > 0,
    links: new Map(),
  }));

  const delaunay = Delaunay.from(spots);
  for (const [index, knot] of knots.entries()) {
    for (const other of [...delaunay.neighbors(index)].map(neighbour => knots[neighbour])) {
      const km = distanceKm(knot.spot, other.spot);
      const percent = Math.abs(knot.heightM - other.heightM) / (10 * km);
      const link = {
        km,
        percent,
        isBridge: knot.isNorthOfRiver !== other.isNorthOfRiver,
        tags: null,
      };
      if (km < LONGEST_LINK_KM) knot.links.set(other, other.links.get(knot) ?? link);
    }
  }

  return { knots, knotAt: spot => knots[delaunay.find(...spot)] };
}

/** The knots of the cheapest path to one for which `isGoal` holds, at `priceOf(link, knot)` a km. */
export function cheapestPath(start, isGoal, priceOf) {
  const cameFrom = new Map();
  const queue = new FlatQueue();
  queue.push([start, null], 0);
  while (queue.length > 0) {
    const cost = queue.peekValue();
    const [knot, previous] = queue.pop();
    if (cameFrom.has(knot)) continue;
    cameFrom.set(knot, previous);
    if (isGoal(knot)) {
      const path = [knot];
      while (path[0] !== start) path.unshift(cameFrom.get(path[0]));
      return path;
    }
    for (const [next, link] of knot.links) {
      if (!cameFrom.has(next)) queue.push([next, knot], cost + link.km * priceOf(link, next));
    }
  }
  throw new Error(`No path leads on from ${start.spot}.`);
}

/** The links at a knot on which something is built. */
export const builtLinks = knot => [...knot.links.values()].filter(link => link.tags);

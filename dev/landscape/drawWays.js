import { builtLinks } from './createMesh.js';
import { pathThrough } from './layWays.js';
import {
  JUNCTIONS,
  LAKE,
  RAIL_TRAIL,
  RIVER_NAME,
  SIGNED_ROUTES,
  spotOf,
  toPosition,
} from './plan.js';
import { rounded, stepsOf } from './spots.js';

const SIGNPOSTERS_PRICES = {
  cycleway: 0.6,
  unclassified: 1,
  residential: 1.2,
  track: 2,
  tertiary: 2.5,
};

function signpostersPrice({ tags }) {
  if (!tags?.highway) return 1000;
  return tags.tracktype === 'grade1' ? 1 : (SIGNPOSTERS_PRICES[tags.highway] ?? 5);
}

/** The knots from `start` by way of `next` to where the way ends, forks or changes. */
function followWay(start, next, isWayEnd) {
  const knots = [start, next];
  while (!isWayEnd(knots.at(-1))) {
    const [onward] = [...knots.at(-1).links].find(
      ([knot, link]) => link.tags && knot !== knots.at(-2),
    );
    knots.push(onward);
  }
  return knots;
}

const linksAlong = path => stepsOf(path).map(([from, to]) => from.links.get(to));

/** Writes what is built on the mesh as ways, and notes each link's `wayId`. */
function drawBuiltLinks(osm, { knots }, fixedKnots) {
  function isWayEnd(knot) {
    const links = builtLinks(knot);
    const changes = links.some(link => link.tags !== links[0].tags || link.isBridge);
    return links.length !== 2 || changes || fixedKnots.has(knot);
  }

  for (const start of knots.filter(isWayEnd)) {
    for (const [next, { tags, isBridge, builtFrom, wayId }] of start.links) {
      if (!tags || wayId) continue;
      const path = followWay(start, next, isWayEnd);
      if (builtFrom !== start) path.reverse();
      const line = rounded(path.map(knot => knot.spot)).map(toPosition);
      const id = osm.way(line, { ...tags, bridge: isBridge ? 'yes' : undefined });
      for (const link of linksAlong(path)) link.wayId = id;
    }
  }
}

/** Writes the ways, the ferry, the signposted routes and the numbered junctions. */
export function drawWays(osm, mesh, { railTrail, riverPath, landings }) {
  const knotOf = town => mesh.knotAt(spotOf(town));
  const signpost = towns => pathThrough(towns.map(knotOf), signpostersPrice);
  const routes = [
    { path: riverPath, tags: { name: `${RIVER_NAME}tal-Radweg`, ref: 'D 99', network: 'ncn' } },
    { path: railTrail, tags: { name: RAIL_TRAIL.name, ref: 'AF', network: 'rcn' } },
    ...SIGNED_ROUTES.map(({ stops, tags }) => ({ path: signpost(stops), tags })),
    ...stepsOf(Object.keys(JUNCTIONS)).map(towns => ({
      path: signpost(towns),
      tags: {
        network: 'rcn',
        'network:type': 'node_network',
        ref: towns.map(town => JUNCTIONS[town]).join('-'),
      },
    })),
  ];

  drawBuiltLinks(
    osm,
    mesh,
    new Set([...landings, ...routes.flatMap(({ path }) => [path[0], path.at(-1)])]),
  );
  osm.way(
    landings.map(knot => toPosition(knot.spot)),
    { route: 'ferry', bicycle: 'yes', name: `${LAKE.name}-Fähre` },
  );

  for (const { path, tags } of routes) {
    const wayIds = new Set(linksAlong(path).map(link => link.wayId));
    osm.relation(
      [...wayIds].map(ref => ({ type: 'way', ref })),
      { type: 'route', route: 'bicycle', ...tags },
    );
  }
  for (const [town, number] of Object.entries(JUNCTIONS)) {
    osm.node(toPosition(knotOf(town).spot), { rcn_ref: number, 'network:type': 'node_network' });
  }
}

import { builtLinks, cheapestPath } from './createMesh.js';
import { CASTLE, LAKE, RAIL_TRAIL, RAILWAY, ROADS, spotOf, TOWNS } from './plan.js';
import { between, distanceKm, shifted, stepsOf } from './spots.js';

const HAMLET_COUNT = 84;
const TRACK_COUNT = 900;
const LANES_PER_TOWN = 3;

const LANE = { highway: 'unclassified', surface: 'asphalt' };
const TRACKS = [
  { highway: 'track', tracktype: 'grade1' },
  { highway: 'track', tracktype: 'grade2' },
  { highway: 'track', surface: 'compacted' },
  { highway: 'track', tracktype: 'grade3' },
  { highway: 'track', tracktype: 'grade4' },
  { highway: 'track' },
  { highway: 'path', surface: 'ground' },
];
const STREET_NAMES = [
  'Lenkerstraße',
  'Klingelgasse',
  'Pedalweg',
  'Am Schutzblech',
  'Rahmenstraße',
  'Luftpumpenallee',
  'Ständerweg',
];

const isBuilt = knot => builtLinks(knot).length > 0;
const isOnRoad = knot => builtLinks(knot).some(link => !link.tags.railway);

/** Builders shun slopes above `easyPercent` and new bridges, and share a road rather than double it. */
function buildersPrice({ easyPercent, sharedPrice }) {
  return (link, knot) => {
    if (link.tags) return link.tags.railway ? 50 : sharedPrice;
    const isBesideAWay = !knot.isInTown && [...knot.links.keys()].some(isBuilt);
    const slopePrice = (link.percent / easyPercent) ** 2;
    return knot.landPrice + slopePrice + (link.isBridge ? 14 : 0) + (isBesideAWay ? 1.6 : 0);
  };
}
const AS_RAILWAY = buildersPrice({ easyPercent: 1.8, sharedPrice: 50 });
const AS_ROAD = buildersPrice({ easyPercent: 6, sharedPrice: 2.4 });
const AS_LANE = buildersPrice({ easyPercent: 7, sharedPrice: 2.5 });

/** The cheapest path through some knots, in their order. */
export function pathThrough(knots, priceOf) {
  const legs = stepsOf(knots).map(([from, to]) => cheapestPath(from, knot => knot === to, priceOf));
  return [knots[0], ...legs.flatMap(leg => leg.slice(1))];
}

/** Builds along a path, first easing its zigzags by moving the knots that nothing else uses yet. */
function build(path, tags, easingPasses = 1) {
  for (let pass = 0; pass < easingPasses; pass += 1) {
    for (const [before, knot] of path.slice(1, -1).entries()) {
      const straightened = between(path[before].spot, path[before + 2].spot, 0.5);
      if (!isBuilt(knot)) knot.spot = between(knot.spot, straightened, 0.5);
    }
  }
  for (const [from, to] of stepsOf(path)) {
    const link = from.links.get(to);
    if (!link.tags) Object.assign(link, { tags, builtFrom: from });
  }
  return path;
}

function layRiverPath({ knotAt }, land) {
  const ends = [land.river[0], land.river.at(-1)].map(([east, north]) =>
    knotAt([east, north - 0.4]),
  );
  const priceOf = (link, knot) =>
    AS_LANE(link, knot) + 8 * Math.abs(land.northOfRiverKm(knot.spot) + 0.25);
  const path = pathThrough(ends, priceOf);
  build(path.slice(0, path.length / 4), { highway: 'cycleway', surface: 'fine_gravel' });
  return build(path, { highway: 'cycleway', surface: 'asphalt' });
}

/** Joins each knot by a lane to its nearest few among `others`. */
function layLanes(knots, others, count) {
  const neighbours = new Map();
  for (const knot of knots) {
    const awayKm = other => distanceKm(knot.spot, other.spot);
    const nearest = others.filter(other => other !== knot).sort((a, b) => awayKm(a) - awayKm(b));
    neighbours.set(knot, nearest.slice(0, count));
    for (const other of neighbours.get(knot)) {
      if (!neighbours.get(other)?.includes(knot)) build(pathThrough([knot, other], AS_LANE), LANE);
    }
  }
}

function foundHamlets({ knots }, land, pick) {
  const hamlets = [];
  while (hamlets.length < HAMLET_COUNT) {
    const knot = pick(knots);
    const hasRoom = hamlets.every(hamlet => distanceKm(hamlet.spot, knot.spot) > 1.5);
    const isOnOpenLand = land.fromTownKm(knot.spot) > 0.9 && land.woodiness(knot.spot) < -0.1;
    if (hasRoom && isOnOpenLand && !isBuilt(knot)) hamlets.push(knot);
  }
  return hamlets;
}

function layTracks({ knots, knotAt }, { random, pick }) {
  const fields = knots.filter(knot => !knot.isInTown);
  for (let count = 0; count < TRACK_COUNT; count += 1) {
    const middle = pick(fields);
    if (isBuilt(middle)) continue;
    const wayIn = cheapestPath(middle, isOnRoad, AS_LANE).reverse();
    const beyond = knotAt(shifted(between(wayIn[0].spot, middle.spot, 2.2), 7 * random(), 0.2));
    const isWayOut = knot => isOnRoad(knot) && distanceKm(knot.spot, wayIn[0].spot) > 0.8;
    const end = cheapestPath(beyond, isWayOut, AS_LANE).at(-1);
    build(pathThrough([wayIn[0], middle, end], AS_LANE), pick(TRACKS));
  }
}

function layStreets({ knots }, { random, pick }) {
  for (const knot of knots.filter(each => each.isInTown)) {
    const tags = { highway: 'residential', name: pick(STREET_NAMES) };
    build(cheapestPath(knot, isOnRoad, AS_LANE), tags, 0);
    for (const [neighbour, link] of knot.links) {
      if (neighbour.isInTown && link.km < 0.17 && random() < 0.45) build([knot, neighbour], tags);
    }
  }
}

/** Builds every way on the mesh, from the railway down to the back streets. */
export function layWays(mesh, land, chance) {
  const knotsAt = (names, northKm = 0) =>
    names.map(spotOf).map(([east, north]) => mesh.knotAt([east, north + northKm]));

  const stations = knotsAt(RAILWAY, 0.45);
  build(pathThrough(stations, AS_RAILWAY), { railway: 'rail', usage: 'main' }, 14);
  const trailTags = {
    highway: 'cycleway',
    railway: 'abandoned',
    surface: 'asphalt',
    name: RAIL_TRAIL.name,
  };
  const railTrail = build(pathThrough(knotsAt(RAIL_TRAIL.stops, 0.6), AS_RAILWAY), trailTags, 8);

  for (const { stops, tags } of ROADS) build(pathThrough(knotsAt(stops), AS_ROAD), tags, 2);
  const riverPath = layRiverPath(mesh, land);

  const towns = knotsAt(Object.keys(TOWNS));
  layLanes(towns, towns, LANES_PER_TOWN);
  const hamlets = foundHamlets(mesh, land, chance.pick);
  const landings = LAKE.landings.map(mesh.knotAt);
  for (const knot of [...hamlets, ...landings]) build(cheapestPath(knot, isOnRoad, AS_LANE), LANE);
  layLanes(hamlets, [...hamlets, ...towns], 1);

  const castlePath = cheapestPath(mesh.knotAt(CASTLE.spot), isOnRoad, AS_LANE);
  build(castlePath.slice(0, 2), { highway: 'steps' });
  build(castlePath, { highway: 'unclassified', surface: 'cobblestone' });

  layStreets(mesh, chance);
  layTracks(mesh, chance);
  return { stations, hamlets, landings, railTrail, riverPath, castle: castlePath[0] };
}

import { distanceM } from '@radblatt/shared/geo/distance.js';
import { measureTrack } from '@radblatt/shared/track/measureTrack.js';
import { trackFromSegments } from '@radblatt/shared/track/segments.js';
import { addHeights } from './addHeights.js';
import { readRoutes, readRouteWays, readTownAt, readTownsAlong } from './readRoutes.js';
import { traceRoute } from './traceRoute.js';
import { writeDescriptions } from './writeDescriptions.js';

const MIN_LENGTH_KM = 2;
const LOOP_ENDS_WITHIN_M = 1000;
// Some districts map all their signposts as one route.
const NETWORK_NAME = /netz\b|netzwerk|network|netwerk/i;

function percentOfLength(ways, isCounted) {
  const lengthKm = some => measureTrack(trackFromSegments(some.map(way => way.positions))).lengthKm;
  return Math.round((100 * lengthKm(ways.filter(isCounted))) / lengthKm(ways));
}

async function findCourse(pool, { geometry, segmentStarts }) {
  const from = await readTownAt(pool, geometry[0]);
  const to = await readTownAt(pool, geometry.at(-1));
  return {
    from,
    to,
    via: await readTownsAlong(pool, geometry, [from, to].filter(Boolean)),
    isLoop: distanceM(geometry[0], geometry.at(-1)) < LOOP_ENDS_WITHIN_M,
    gapCount: segmentStarts.length - 1,
  };
}

async function buildTour({ pool, terrain, region }, route) {
  const { ways, isSection } = await readRouteWays(pool, region.bbox, route.relationIds);
  const { segments, branchesM } = traceRoute(ways);
  const track = trackFromSegments(segments.map(segment => addHeights(segment, terrain)));
  const figures = measureTrack(track);
  const isMostlyBranches = branchesM / 1000 > figures.lengthKm;
  if (figures.lengthKm < MIN_LENGTH_KM || isMostlyBranches) return null;

  const descriptions = writeDescriptions({
    ...(await findCourse(pool, track)),
    network: route.network,
    isSection,
    regionName: region.name,
    pavedPercent: percentOfLength(ways, way => way.surface === 'paved'),
    carFreePercent: percentOfLength(ways, way => way.traffic === 'none'),
  });
  return {
    id: `${region.id}-signposted-${route.id}`,
    regionId: region.id,
    type: 'signposted',
    name: route.name,
    description: descriptions.de,
    descriptions,
    ...figures,
    ...track,
  };
}

/** The catalogue's tours for the signposted routes that cross a region, each cut to it. */
export async function buildSignpostedRoutes({ pool, terrain, region }) {
  const tours = [];
  for (const route of await readRoutes(pool, region.bbox)) {
    if (!NETWORK_NAME.test(route.name))
      tours.push(await buildTour({ pool, terrain, region }, route));
  }
  return tours.filter(Boolean);
}

import { distanceM } from '@radblatt/shared/geo/distance.js';
import { buildRouteGraph, pathLengthM, takeLongestPath } from './routeGraph.js';

// The other direction of a route takes the other carriageway, or the next street.
const BESIDE_M = 250;
const SAMPLED_SHARES = [0, 0.25, 0.5, 0.75, 1];
// A shorter gap is a slip of the mapper's, such as a crossing that was left out.
const MIN_GAP_M = 60;
const MAX_SCRAP_M = 100;
// The rest of a loop is worth giving up a spur of at most this share of its length.
const MAX_SPUR_SHARE = 0.25;
// A one-way branch that is longer than this share of the line is the other half of a loop.
const MAX_RETURN_SHARE = 0.5;

/** Takes the graph apart into paths, each before those that branch off it. */
function splitIntoPaths(points) {
  const paths = [];
  for (const point of points) {
    while (point.links.size > 0) paths.push(takeLongestPath(point));
  }
  return paths;
}

function isBeside({ position }, section) {
  return section.some(point => distanceM(point.position, position) < BESIDE_M);
}

function runsBeside(path, section) {
  return SAMPLED_SHARES.every(share =>
    isBeside(path[Math.round(share * (path.length - 1))], section),
  );
}

function isReturnBranch(path, section) {
  return (
    section.includes(path[0]) &&
    section.includes(path.at(-1)) &&
    path.slice(1, -1).every(point => point.isOneWay) &&
    pathLengthM(path) < MAX_RETURN_SHARE * pathLengthM(section)
  );
}

/** The section carried on along a path that leaves it near its end, or null if there is none. */
function carryOn(section, path) {
  const fork = section.findLastIndex(point => point === path[0] || point === path.at(-1));
  if (fork === -1 || pathLengthM(section.slice(fork)) > MAX_SPUR_SHARE * pathLengthM(path))
    return null;
  return [...section.slice(0, fork), ...(section[fork] === path[0] ? path : path.toReversed())];
}

const endsOn = (path, other) => other.includes(path[0]) || other.includes(path.at(-1));

/** Sorts paths into the route's unbroken sections and the side branches that are left over. */
function findSections(paths) {
  const sections = [];
  const branches = [];
  for (const path of paths) {
    if (sections.some(section => runsBeside(path, section) || isReturnBranch(path, section)))
      continue;
    const joined = sections.find(section => endsOn(path, section));
    const longer =
      joined && (carryOn(joined, path) ?? carryOn(joined.toReversed(), path)?.reverse());
    if (longer) sections[sections.indexOf(joined)] = longer;
    else if (joined || branches.some(branch => endsOn(path, branch))) branches.push(path);
    else sections.push(path);
  }
  return { sections, branches };
}

function gapM(before, after) {
  return before && after ? distanceM(before.at(-1).position, after[0].position) : 0;
}

/** Where in the chain, and which way round, a section adds least to the gaps. */
function findBestSlot(chain, section) {
  let best = { addedM: Infinity };
  for (let at = 0; at <= chain.length; at += 1) {
    const [before, after] = [chain[at - 1], chain[at]];
    for (const turned of [section, section.toReversed()]) {
      const addedM = gapM(before, turned) + gapM(turned, after) - gapM(before, after);
      if (addedM < best.addedM) best = { addedM, at, turned };
    }
  }
  return best;
}

/** Puts the sections in order, without the loose spurs and scraps that add more gap than line. */
function lineUp(sections) {
  const chain = [];
  for (const section of sections.toSorted((a, b) => pathLengthM(b) - pathLengthM(a))) {
    const { addedM, at, turned } = findBestSlot(chain, section);
    const meetsTheLine = chain.some(
      other => isBeside(section[0], other) || isBeside(section.at(-1), other),
    );
    const lengthM = pathLengthM(section);
    const isStray = addedM > lengthM && (meetsTheLine || lengthM < MAX_SCRAP_M);
    if (!isStray) chain.splice(at, 0, turned);
  }
  return chain;
}

function closeSmallGaps(chain) {
  const segments = [];
  for (const section of chain) {
    const isContinued = segments.length > 0 && gapM(segments.at(-1), section) < MIN_GAP_M;
    segments.push(isContinued ? [...segments.pop(), ...section] : section);
  }
  return segments;
}

/**
 * Orders a route's ways `{positions, direction, isSpan}` into one line, however the relation lists
 * them. Returns its `segments`, with a real gap between each two, and `branchesM`, the length of the
 * variants and spurs that are not part of it. Ways for the opposite direction count for neither.
 */
export function traceRoute(ways) {
  const { sections, branches } = findSections(splitIntoPaths(buildRouteGraph(ways)));
  return {
    segments: closeSmallGaps(lineUp(sections)),
    branchesM: branches.reduce((sum, branch) => sum + pathLengthM(branch), 0),
  };
}

import { distanceM } from '@radblatt/shared/geo/distance.js';
import { buildRouteGraph, pathLengthM, takeLongestPath } from './routeGraph.js';

// The other direction of a route takes the other carriageway, or the next street.
const BESIDE_M = 250;
const SAMPLED_SHARES = [0, 0.25, 0.5, 0.75, 1];
// A shorter gap is a slip of the mapper's, such as a crossing that was left out.
const MIN_GAP_M = 40;
// The rest of a loop is worth giving up a spur of at most this share of its length.
const MAX_SPUR_SHARE = 0.25;

/** Takes the graph apart into paths, the longest first. */
function splitIntoPaths(points) {
  const paths = [];
  for (const point of points) {
    while (point.links.size > 0) paths.push(takeLongestPath(point));
  }
  return paths.sort((a, b) => pathLengthM(b) - pathLengthM(a));
}

function runsBeside(path, section) {
  return SAMPLED_SHARES.every(share => {
    const { position } = path[Math.round(share * (path.length - 1))];
    return section.some(point => distanceM(point.position, position) < BESIDE_M);
  });
}

/** The section carried on along a path that leaves it near its end, or null if there is none. */
function carryOn(section, path) {
  const fork = section.findLastIndex(point => point === path[0] || point === path.at(-1));
  if (fork === -1 || pathLengthM(section.slice(fork)) > MAX_SPUR_SHARE * pathLengthM(path))
    return null;
  return [...section.slice(0, fork), ...(section[fork] === path[0] ? path : path.toReversed())];
}

/** The route's unbroken sections, and the length of the side branches that are left over. */
function findSections(paths) {
  const sections = [];
  let branchesM = 0;
  for (const path of paths) {
    if (sections.some(section => runsBeside(path, section))) continue;
    const touched = sections.findIndex(
      section => section.includes(path[0]) || section.includes(path.at(-1)),
    );
    if (touched === -1) {
      sections.push(path);
      continue;
    }
    const section = sections[touched];
    const longer = carryOn(section, path) ?? carryOn(section.toReversed(), path)?.reverse();
    if (longer) sections[touched] = longer;
    else branchesM += pathLengthM(path);
  }
  return { sections, branchesM };
}

const gapM = (before, after) => distanceM(before.at(-1).position, after[0].position);

/** Lines sections up by always adding, at either end, the one that leaves the smallest gap. */
function lineUp(sections) {
  const chain = sections.slice(0, 1);
  const waiting = new Set(sections.slice(1));
  while (waiting.size > 0) {
    const choices = [...waiting].flatMap(section =>
      [section, section.toReversed()].flatMap(turned => [
        { section, turned, at: chain.length, gapM: gapM(chain.at(-1), turned) },
        { section, turned, at: 0, gapM: gapM(turned, chain[0]) },
      ]),
    );
    const best = choices.reduce((a, b) => (b.gapM < a.gapM ? b : a));
    chain.splice(best.at, 0, best.turned);
    waiting.delete(best.section);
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
  const { sections, branchesM } = findSections(splitIntoPaths(buildRouteGraph(ways)));
  return { segments: closeSmallGaps(lineUp(sections)), branchesM };
}

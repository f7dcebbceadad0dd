import { findDeadEnds } from './deadEnds.js';
import { createMeshFinder } from './meshes.js';
import { findMissingLinks } from './missingLinks.js';
import { isGoodToRide, isMainRoad, rankWay } from './rankWay.js';
import { findScraps } from './scraps.js';

// About 40 m: a bridge over a river or a motorway, which is worth a detour to reach.
const MIN_LONG_BRIDGE_DP = 3;

const isForward = rank => rank === 'quiet' || rank === 'gravel';

/** Whether a rank is one of those that a rider plans a tour on. */
export const isNetworkRank = rank => isForward(rank) || rank === 'busy' || rank === 'ferry';

const isBackbone = ({ way }) =>
  Boolean(way.network) || way.isRailTrail || isMainRoad(way) || way.kind === 'ferry';

const isLongBridge = ({ way, length }) => way.isBridge && length >= MIN_LONG_BRIDGE_DP;

/** A Map from each edge in an area to its rank: that of its way, corrected by where it leads. */
export function rankEdges(edges, area) {
  const ranks = new Map(edges.map(edge => [edge, rankWay(edge.way)]));
  const ofRank = (...wanted) => edges.filter(edge => wanted.includes(ranks.get(edge)));

  function stepBack(edge) {
    if (isForward(ranks.get(edge)) && !isBackbone(edge)) {
      ranks.set(edge, edge.way.surface === 'paved' ? 'street' : 'hairline');
    }
  }

  for (const edge of findDeadEnds(edges, isBackbone)) {
    if (ranks.get(edge) === 'hairline') ranks.set(edge, null);
    else stepBack(edge);
  }

  const findMesh = createMeshFinder(edges, area);
  const thinOut = (thinned, fixed) =>
    findMesh(thinned, fixed)
      .filter(edge => !isLongBridge(edge))
      .forEach(stepBack);
  thinOut(
    ofRank('quiet').filter(edge => !isBackbone(edge)),
    ofRank('quiet').filter(isBackbone),
  );
  thinOut(ofRank('gravel'), ofRank('quiet'));

  const links = findMissingLinks(edges, {
    isNetwork: edge => isNetworkRank(ranks.get(edge)),
    canLink: edge => isGoodToRide(edge.way) && !isNetworkRank(ranks.get(edge)),
  });
  for (const edge of links) ranks.set(edge, edge.way.surface === 'paved' ? 'quiet' : 'gravel');

  findScraps(ofRank('quiet', 'gravel')).forEach(stepBack);
  for (const edge of findScraps(ofRank('hairline'))) ranks.set(edge, null);
  return ranks;
}

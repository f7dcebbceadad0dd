import { findDeadEnds } from './deadEnds.js';
import { createMeshFinder } from './meshes.js';
import { findMissingLinks } from './missingLinks.js';
import { isGoodToRide, isMainRoad, rankWay } from './rankWay.js';
import { findScraps } from './scraps.js';

/** The ranks that a rider plans a tour on. */
export const NETWORK_RANKS = ['quiet', 'gravel', 'busy', 'ferry'];

/** About 2 km. */
export const MAX_DEAD_END_DP = 160;

// A good way that goes on only as a rough one is worth showing sooner than a true dead end.
const MAX_STUB_DP = 60;

// Anything shorter is a speck, whatever it joins.
const MAX_SCRAP_DP = 20;

// About 40 m: a bridge over a river or a motorway, which is worth a detour to reach.
const MIN_LONG_BRIDGE_DP = 3;

const isBackbone = ({ way }) =>
  Boolean(way.network) || way.isRailTrail || isMainRoad(way) || way.kind === 'ferry';

const isLongBridge = ({ way, length }) => way.isBridge && length >= MIN_LONG_BRIDGE_DP;

function startRanking(edges) {
  const ranks = new Map(edges.map(edge => [edge, rankWay(edge.way)]));
  const isPaved = edge => edge.way.surface === 'paved';
  return {
    rankOf: edge => ranks.get(edge),
    ofRank: (...wanted) => edges.filter(edge => wanted.includes(ranks.get(edge))),
    bringForward: edge => ranks.set(edge, isPaved(edge) ? 'quiet' : 'gravel'),
    stepBack(edge) {
      const rank = ranks.get(edge);
      if (rank === 'hairline') ranks.set(edge, null);
      if ((rank === 'quiet' || rank === 'gravel') && !isBackbone(edge)) {
        ranks.set(edge, isPaved(edge) ? 'street' : 'hairline');
      }
    },
  };
}

function thinOutMeshes({ ofRank, stepBack }, findMesh) {
  const thinOut = (thinned, fixed) =>
    findMesh(thinned, fixed)
      .filter(edge => !isLongBridge(edge))
      .forEach(stepBack);
  const quiet = ofRank('quiet');
  thinOut(
    quiet.filter(edge => !isBackbone(edge)),
    quiet.filter(isBackbone),
  );
  thinOut(ofRank('gravel'), ofRank('quiet'));
}

/**
 * Ranks each edge in an area by its way, then corrects that by where the edge leads. Gives
 * `rankOf(edge)` and `ofRank(...ranks)`.
 */
export function rankEdges(edges, area) {
  const ranking = startRanking(edges);
  const { rankOf, ofRank, bringForward, stepBack } = ranking;
  const network = () => ofRank(...NETWORK_RANKS);
  const canLink = edge => isGoodToRide(edge.way);

  findDeadEnds(edges, { isGoal: isBackbone, maxLength: MAX_DEAD_END_DP }).forEach(stepBack);
  thinOutMeshes(ranking, createMeshFinder(edges, area));
  findMissingLinks(network(), { isBackbone, canLink }).forEach(bringForward);
  findDeadEnds(network(), { isGoal: isBackbone, maxLength: MAX_STUB_DP }).forEach(stepBack);
  findScraps(network(), MAX_STUB_DP).forEach(stepBack);
  findScraps(ofRank('quiet', 'gravel'), MAX_SCRAP_DP).forEach(stepBack);
  findScraps(ofRank('hairline'), MAX_SCRAP_DP).forEach(stepBack);
  return { rankOf, ofRank };
}

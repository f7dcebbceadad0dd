import { findDeadEnds } from './deadEnds.js';
import { findMissingLinks } from './missingLinks.js';
import { isGoodToRide, isMainRoad, rankWay } from './rankWay.js';
import { findScraps } from './scraps.js';

const isForward = rank => rank === 'quiet' || rank === 'gravel';

/** Whether a rank is one of those that a rider plans a tour on. */
export const isNetworkRank = rank => isForward(rank) || rank === 'busy' || rank === 'ferry';

const isGoal = ({ way }) => Boolean(way.network) || isMainRoad(way) || way.kind === 'ferry';

/** A Map from each edge to its rank: that of its way, corrected by where the edge leads. */
export function rankEdges(edges) {
  const ranks = new Map(edges.map(edge => [edge, rankWay(edge.way)]));

  function stepBack(edge) {
    if (isForward(ranks.get(edge)) && !isGoal(edge)) {
      ranks.set(edge, edge.way.kind === 'unclassified' ? 'street' : 'hairline');
    }
  }

  for (const edge of findDeadEnds(edges, isGoal)) {
    if (ranks.get(edge) === 'hairline') ranks.set(edge, null);
    else stepBack(edge);
  }

  findScraps(edges.filter(edge => isForward(ranks.get(edge)))).forEach(stepBack);

  const links = findMissingLinks(edges, {
    isNetwork: edge => isNetworkRank(ranks.get(edge)),
    canLink: edge => isGoodToRide(edge.way) && !isNetworkRank(ranks.get(edge)),
  });
  for (const edge of links) ranks.set(edge, edge.way.surface === 'paved' ? 'quiet' : 'gravel');

  for (const edge of findScraps(edges.filter(each => ranks.get(each) === 'hairline'))) {
    ranks.set(edge, null);
  }
  return ranks;
}

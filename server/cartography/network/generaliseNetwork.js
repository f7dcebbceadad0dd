import { joinAlike } from '../lines/joinIntoStrokes.js';
import { splitAtJunctions } from '../lines/splitAtJunctions.js';
import { rankEdges } from './rankEdges.js';
import { isMainRoad } from './rankWay.js';
import { findRoadsidePaths } from './roadsidePaths.js';

const RANKS_OF_ONE_LOOK = new Set(['street', 'hairline', 'ferry']);

const canHaveRoadsidePath = (way, rank) =>
  (rank === 'busy' || isMainRoad(way)) && way.kind !== 'motorway' && !way.isLongTunnel;

function lookOf(way, rank) {
  if (RANKS_OF_ONE_LOOK.has(rank)) return { rank };
  return {
    rank,
    traffic: way.traffic,
    surface: way.surface,
    is_link: way.isLink,
    is_tunnel: way.isLongTunnel,
    is_rail_trail: way.isRailTrail,
  };
}

/**
 * Turns the ways of a sheet into what the cycle map draws of them: `lines`, the `bands` of signed
 * routes and the `roadsideRows`. The `edges` and `ofRank` come with them, for the labels.
 */
export function generaliseNetwork(ways, area) {
  const edges = splitAtJunctions(ways.filter(way => way.access !== 'none' || isMainRoad(way)));
  const { rankOf, ofRank } = rankEdges(edges, area);
  const lookOfEdge = edge => lookOf(edge.way, rankOf(edge));

  const roads = edges.filter(edge => canHaveRoadsidePath(edge.way, rankOf(edge)));
  const { rows, remainders } = findRoadsidePaths(roads, edges);

  const drawn = edges.filter(edge => rankOf(edge));
  const whole = drawn.filter(edge => !remainders.has(edge));
  const trimmed = drawn.flatMap(
    edge => remainders.get(edge)?.map(points => ({ ...lookOfEdge(edge), points })) ?? [],
  );
  const signed = drawn.filter(edge => edge.way.network);

  return {
    edges,
    ofRank,
    lines: [...joinAlike(whole, lookOfEdge), ...trimmed],
    bands: joinAlike(signed, edge => ({ network: edge.way.network })),
    roadsideRows: rows,
  };
}

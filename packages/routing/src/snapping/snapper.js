import { nearestOnStep } from '@radblatt/shared/geo/distance.js';
import { lengthAlongM, positionOfPoint } from '../graph/points.js';
import { openEdgeIndex } from './edgeIndex.js';

export const MAX_SNAP_M = 1000;

// Most positions are close to a way, and a small search is a quick one.
const SEARCH_RADII_M = [60, 250, MAX_SNAP_M];

// No finger can tell a street from its pavement, or a cycle path from the main road beside it. So
// the way that a rider would not choose counts as this much further off.
const HANDICAP_M = 20;

function isUnwelcome({ access, traffic }) {
  return access === 'push' || access === 'sidepath' || traffic === 'heavy';
}

/**
 * Returns `snap(position)`: the nearest place where a ride can start or end, or null if there is
 * none within MAX_SNAP_M. It is `{edge, spot, share}`, the share being that of the edge's length.
 */
export function createSnapper(graph) {
  const { wayTypes, edges, points } = graph;
  const edgesNear = openEdgeIndex(graph.edgeIndex.bytes);
  const wayTypeOf = edge => wayTypes[edges.wayType[edge]];

  const isInTheOpen = edge => !wayTypeOf(edge).isTunnel && wayTypeOf(edge).kind !== 'ferry';
  const isInNetwork = edge => isInTheOpen(edge) && !edges.isCutOff[edge];
  const leadsSomewhere = edge => isInTheOpen(edge) && !edges.isScrap[edge];

  function findBestWithin(position, radiusM, isUsable) {
    let best = null;
    for (const edge of edgesNear(position, radiusM + HANDICAP_M).filter(isUsable)) {
      const { spot, offM } = nearestOnEdge(graph, edge, position);
      const rankM = offM + (isUnwelcome(wayTypeOf(edge)) ? HANDICAP_M : 0);
      if (!best || rankM < best.rankM) best = { edge, spot, offM, rankM };
    }
    return best && best.offM <= radiusM ? best : null;
  }

  function findBest(position, isUsable) {
    for (const radiusM of SEARCH_RADII_M) {
      const best = findBestWithin(position, radiusM, isUsable);
      if (best) return best;
    }
    return null;
  }

  return function snap(position) {
    // An island that lies far from everything else is a real one, and has rides of its own.
    const best =
      findBest(position, isInNetwork) ??
      findBest(position, leadsSomewhere) ??
      findBest(position, isInTheOpen);
    if (!best) return null;

    const { edge, spot } = best;
    const alongM = lengthAlongM(points, edges.firstPoint[edge], spot);
    return { edge, spot, share: alongM && alongM / edges.lengthM[edge] };
  };
}

function nearestOnEdge({ edges, points }, edge, position) {
  let nearest = { offM: Infinity };
  for (let point = edges.firstPoint[edge]; point < edges.lastPoint[edge]; point++) {
    const [from, to] = [positionOfPoint(points, point), positionOfPoint(points, point + 1)];
    const { share, offM } = nearestOnStep(position, from, to);
    if (offM < nearest.offM) nearest = { spot: point + share, offM };
  }
  return nearest;
}

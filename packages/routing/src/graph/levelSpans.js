// The terrain knows the valley under a bridge and the hill over a tunnel, not the way itself.
// Such *spans*, and ferries, run evenly between the junctions where they touch the ground.
import { edgeOf, sourceOf } from './arcs.js';
import { createHeightAverager } from './heightAverager.js';
import { stepLengthM } from './points.js';

/** Corrects the heights of the network's junctions and points, in place. */
export function levelSpans(network) {
  const { wayTypes, edges, junctions, points } = network;
  const isOnGround = findGroundJunctions(network);
  const isSpanEdge = edge => isSpan(wayTypes[edges.wayType[edge]]);

  // Between two ends, weighing each by its nearness gives a straight line.
  const heightBetweenEnds = createHeightAverager(network, {
    mayWalk: arc => isSpanEdge(edgeOf(arc)) && !isOnGround[sourceOf(edges, arc)],
    weightOf: (junction, walkedM) => (isOnGround[junction] ? 1 / walkedM : 0),
  });
  for (let junction = 0; junction < isOnGround.length; junction++) {
    if (!isOnGround[junction]) junctions.heightM[junction] = heightBetweenEnds(junction);
  }

  for (let edge = 0; edge < edges.wayType.length; edge++) {
    points.heightM[edges.firstPoint[edge]] = junctions.heightM[edges.startJunction[edge]];
    points.heightM[edges.lastPoint[edge]] = junctions.heightM[edges.endJunction[edge]];
    if (isSpanEdge(edge)) levelBetweenEnds(network, edge);
  }
}

function isSpan({ kind, isBridge, isTunnel }) {
  return isBridge || isTunnel || kind === 'ferry';
}

function findGroundJunctions({ wayTypes, edges, junctions }) {
  const isOnGround = new Uint8Array(junctions.heightM.length);
  edges.wayType.forEach((index, edge) => {
    // Steps that lead up to the middle of a bridge do not pull it down to the ground.
    if (isSpan(wayTypes[index]) || wayTypes[index].kind === 'steps') return;
    isOnGround[edges.startJunction[edge]] = 1;
    isOnGround[edges.endJunction[edge]] = 1;
  });
  return isOnGround;
}

function levelBetweenEnds({ edges, points }, edge) {
  const startM = points.heightM[edges.firstPoint[edge]];
  const riseM = points.heightM[edges.lastPoint[edge]] - startM;
  let walkedM = 0;
  for (let point = edges.firstPoint[edge] + 1; point < edges.lastPoint[edge]; point++) {
    walkedM += stepLengthM(points, point);
    points.heightM[point] = startM + (riseM * walkedM) / edges.lengthM[edge];
  }
}

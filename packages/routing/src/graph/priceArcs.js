import { climbCostM, levelCostM } from '../costs/prices.js';
import { AWKWARD_BARRIER_COST_M } from '../costs/touringCosts.js';
import {
  backwardArcOf,
  COST_PER_METRE,
  forwardArcOf,
  IMPASSABLE,
  isForwardArc,
  targetOf,
} from './arcs.js';
import { createHeightAverager } from './heightAverager.js';
import { stepLengthM } from './points.js';

// The terrain includes trees and roofs. Slopes are taken over this distance, so that they count
// as little as possible.
const SMOOTHING_M = 120;

/** The cost of every arc, IMPASSABLE for a closed one. */
export function priceArcs(network) {
  const { wayTypes, edges, junctions } = network;
  const junctionHeightsM = smoothJunctionHeights(network);
  const arcCosts = new Int32Array(2 * edges.wayType.length);

  edges.wayType.forEach((index, edge) => {
    const slopes = slopesOf(network, junctionHeightsM, edge);
    for (const arc of [forwardArcOf(edge), backwardArcOf(edge)]) {
      const isForward = isForwardArc(arc);
      let costM = levelCostM(wayTypes[index], isForward, edges.lengthM[edge]);
      for (const { riseM, lengthM } of slopes) {
        costM += climbCostM(isForward ? riseM : -riseM, lengthM);
      }
      if (junctions.isAwkward[targetOf(edges, arc)]) costM += AWKWARD_BARRIER_COST_M;
      arcCosts[arc] = Math.min(IMPASSABLE, Math.max(1, Math.round(costM * COST_PER_METRE)));
    }
  });
  return arcCosts;
}

function smoothJunctionHeights(network) {
  const averageAround = createHeightAverager(network, {
    mayWalk: (_arc, walkedM) => walkedM < SMOOTHING_M,
    weightOf: (_junction, walkedM) => SMOOTHING_M - walkedM,
  });
  return network.junctions.heightM.map((_, junction) => averageAround(junction));
}

/** An edge as a row of even slopes, none shorter than SMOOTHING_M unless the edge itself is. */
function slopesOf({ edges, points }, junctionHeightsM, edge) {
  const slopes = [];
  let heightM = junctionHeightsM[edges.startJunction[edge]];
  let leftM = edges.lengthM[edge];
  let lengthM = 0;
  for (let point = edges.firstPoint[edge] + 1; point < edges.lastPoint[edge]; point++) {
    lengthM += stepLengthM(points, point);
    if (leftM - lengthM < SMOOTHING_M) break;
    if (lengthM < SMOOTHING_M) continue;
    slopes.push({ riseM: points.heightM[point] - heightM, lengthM });
    heightM = points.heightM[point];
    leftM -= lengthM;
    lengthM = 0;
  }
  slopes.push({ riseM: junctionHeightsM[edges.endJunction[edge]] - heightM, lengthM: leftM });
  return slopes;
}

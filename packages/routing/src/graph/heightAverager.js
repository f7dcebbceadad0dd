import { SearchFront } from '../search/SearchFront.js';
import { COST_PER_METRE, edgeOf, forEachExit, IMPASSABLE } from './arcs.js';

/**
 * Returns a function that averages the heights of the junctions around a given one. It walks every
 * arc for which `mayWalk(arc, walkedM)` holds, counting the arc itself, and weighs each junction
 * that it meets by `weightOf(junction, walkedM)`. With nothing to weigh, the height stays.
 */
export function createHeightAverager(network, { mayWalk, weightOf }) {
  const { edges, junctions } = network;
  const front = new SearchFront(junctions.heightM.length);

  return function averageAround(start) {
    let weightedSumM = 0;
    let totalWeight = 0;
    front.reset();
    front.reach(start, 0);

    while (front.nextCost() < IMPASSABLE) {
      const walked = front.nextCost();
      const junction = front.settleNext();
      const weight = weightOf(junction, walked / COST_PER_METRE);
      if (weight > 0 && !Number.isNaN(junctions.heightM[junction])) {
        weightedSumM += weight * junctions.heightM[junction];
        totalWeight += weight;
      }
      forEachExit(network, junction, (arc, target) => {
        const further =
          walked + Math.max(1, Math.round(edges.lengthM[edgeOf(arc)] * COST_PER_METRE));
        if (mayWalk(arc, further / COST_PER_METRE)) front.reach(target, further);
      });
    }
    return totalWeight > 0 ? weightedSumM / totalWeight : junctions.heightM[start];
  };
}

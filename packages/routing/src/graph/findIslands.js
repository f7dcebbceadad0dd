// A *group* is a set of junctions that can all be reached from one another. A small group beside
// a much larger one is an *island*, be it in a lake or behind an airfield's fence. The smallest
// are *scraps*: a yard behind a gate, or a path that nobody joined up.
import { forEachExit, IMPASSABLE, reverseOf, targetOf } from './arcs.js';

const ISLAND = { maxM: 200_000, maxShareOfLargest: 0.1 };
const SCRAP = { maxM: 5000, maxShareOfLargest: 0.5 };
const NO_GROUP = -1;

/**
 * Two flags for each edge: `isCutOff` on any island, and `isScrap`. An edge that leads one way from
 * one group to another counts as a scrap.
 */
export function findIslands(network, arcCosts) {
  const { edges } = network;
  const groupOf = findGroups(network, arcCosts);
  const groupOfEdge = edges.startJunction.map((start, edge) =>
    groupOf[start] === groupOf[edges.endJunction[edge]] ? groupOf[start] : NO_GROUP,
  );

  const groupLengthsM = new Float64Array(groupOf.length);
  groupOfEdge.forEach((group, edge) => {
    if (group !== NO_GROUP) groupLengthsM[group] += edges.lengthM[edge];
  });
  const largestM = groupLengthsM.reduce((one, other) => Math.max(one, other), 0);
  const isAsSmallAs = (group, { maxM, maxShareOfLargest }) =>
    groupLengthsM[group] < Math.min(maxM, largestM * maxShareOfLargest);

  const isScrap = new Uint8Array(groupOfEdge.length);
  const isCutOff = new Uint8Array(groupOfEdge.length);
  groupOfEdge.forEach((group, edge) => {
    isScrap[edge] = group === NO_GROUP || isAsSmallAs(group, SCRAP);
    isCutOff[edge] = isScrap[edge] || isAsSmallAs(group, ISLAND);
  });
  return { isCutOff, isScrap };
}

/** Kosaraju's strongly connected components. A group goes by one of its junctions. */
function findGroups(network, arcCosts) {
  const order = listByFinishingTime(network, arcCosts).reverse();
  const groupOf = new Int32Array(order.length).fill(NO_GROUP);

  for (const group of order) {
    if (groupOf[group] !== NO_GROUP) continue;
    groupOf[group] = group;
    const waiting = [group];
    while (waiting.length > 0) {
      forEachExit(network, waiting.pop(), (arc, neighbour) => {
        if (groupOf[neighbour] !== NO_GROUP || arcCosts[reverseOf(arc)] === IMPASSABLE) return;
        groupOf[neighbour] = group;
        waiting.push(neighbour);
      });
    }
  }
  return groupOf;
}

/** The junctions in the order in which a depth-first walk is done with them. */
function listByFinishingTime({ edges, exits }, arcCosts) {
  const junctionCount = exits.first.length - 1;
  const order = new Int32Array(junctionCount);
  const isSeen = new Uint8Array(junctionCount);
  const nextExit = exits.first.slice();
  let finishedCount = 0;

  for (let root = 0; root < junctionCount; root++) {
    const trail = isSeen[root] ? [] : [root];
    while (trail.length > 0) {
      const junction = trail[trail.length - 1];
      isSeen[junction] = 1;
      if (nextExit[junction] === exits.first[junction + 1]) {
        order[finishedCount++] = trail.pop();
      } else {
        const arc = exits.arc[nextExit[junction]++];
        const target = targetOf(edges, arc);
        if (!isSeen[target] && arcCosts[arc] !== IMPASSABLE) trail.push(target);
      }
    }
  }
  return order;
}

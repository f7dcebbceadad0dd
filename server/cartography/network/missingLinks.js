import FlatQueue from 'flatqueue';
import { otherEnd } from '../lines/splitAtJunctions.js';

const MAX_LINK_DP = 80;

function shortestLink(looseEnd, { isNetwork, canLink }) {
  const behind = otherEnd(looseEnd.edges.find(isNetwork), looseEnd);
  const reached = new Set([behind]);
  const queue = new FlatQueue();
  queue.push({ junction: looseEnd, length: 0, edges: [] }, 0);

  while (queue.length > 0) {
    const { junction, length, edges } = queue.pop();
    if (length > MAX_LINK_DP) break;
    if (reached.has(junction)) continue;
    if (junction !== looseEnd && junction.edges.some(isNetwork)) return edges;
    reached.add(junction);
    for (const edge of junction.edges.filter(canLink)) {
      const onwards = length + edge.length;
      queue.push(
        { junction: otherEnd(edge, junction), length: onwards, edges: [...edges, edge] },
        onwards,
      );
    }
  }
  return [];
}

/**
 * A lane becomes a residential street at the first house, and would seem to end there. These are
 * the lesser edges that lead from each loose end of the network to its nearest other part.
 */
export function findMissingLinks(edges, { isNetwork, canLink }) {
  const isLoose = junction => junction.edges.filter(isNetwork).length === 1;
  const looseEnds = edges.filter(isNetwork).flatMap(edge => edge.ends.filter(isLoose));
  return new Set(looseEnds.flatMap(end => shortestLink(end, { isNetwork, canLink })));
}

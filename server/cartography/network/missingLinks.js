import FlatQueue from 'flatqueue';
import { otherEnd } from '../lines/splitAtJunctions.js';

// About 1.4 km, which crosses a small town.
const MAX_LINK_DP = 110;

const edgesTo = step => (step.edge ? [...edgesTo(step.previous), step.edge] : []);

function shortestPath(start, { canFollow, isTarget }) {
  const reached = new Set();
  const queue = new FlatQueue();
  queue.push({ junction: start, length: 0 }, 0);

  while (queue.length > 0 && queue.peekValue() <= MAX_LINK_DP) {
    const step = queue.pop();
    if (reached.has(step.junction)) continue;
    if (step.junction !== start && step.junction.edges.some(isTarget)) return edgesTo(step);
    reached.add(step.junction);
    for (const edge of step.junction.edges.filter(canFollow)) {
      const length = step.length + edge.length;
      queue.push({ junction: otherEnd(edge, step.junction), length, edge, previous: step }, length);
    }
  }
  return [];
}

/**
 * A lane becomes a residential street at the first house, and would seem to end there. These are
 * the lesser edges that lead on from each loose end of the network: to its nearest other part, and
 * to its nearest backbone.
 */
export function findMissingLinks(network, { isBackbone, canLink }) {
  const included = new Set(network);
  const isNetwork = edge => included.has(edge);
  const isLoose = junction => junction.edges.filter(isNetwork).length === 1;
  const searches = [
    { canFollow: edge => canLink(edge) && !isNetwork(edge), isTarget: isNetwork },
    { canFollow: canLink, isTarget: edge => isNetwork(edge) && isBackbone(edge) },
  ];

  return network
    .flatMap(edge => edge.ends.filter(isLoose))
    .flatMap(looseEnd => searches.flatMap(search => shortestPath(looseEnd, search)))
    .filter(edge => !isNetwork(edge));
}

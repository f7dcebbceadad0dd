import { contractGraph } from '../hierarchy/contractGraph.js';
import { buildEdgeIndex } from '../snapping/edgeIndex.js';
import { listExits } from './arcs.js';
import { findIslands } from './findIslands.js';
import { levelSpans } from './levelSpans.js';
import { priceArcs } from './priceArcs.js';
import { splitIntoEdges } from './splitIntoEdges.js';

/**
 * Turns what a way collector gathered into the graph that `createRouter` takes: the list
 * `wayTypes`, and tables whose columns are typed arrays.
 * @param onProgress Gets the share of the work that is done, now and then.
 */
export function buildGraph(collected, onProgress = () => {}) {
  const { wayTypes } = collected;
  const { lonE7, latE7, heightM } = collected.points;
  const points = { lonE7, latE7, heightM };

  const { edges, junctions } = splitIntoEdges(collected);
  const exits = listExits(edges, junctions.heightM.length);
  const network = { wayTypes, points, edges, junctions, exits };

  levelSpans(network);
  const arcCosts = priceArcs(network);

  return {
    wayTypes,
    points,
    edges: { ...edges, ...findIslands(network, arcCosts) },
    arcs: { cost: arcCosts },
    edgeIndex: { bytes: buildEdgeIndex(network) },
    ...contractGraph(network, arcCosts, onProgress),
  };
}

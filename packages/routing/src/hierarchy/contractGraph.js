// A contraction hierarchy. Junctions are taken out one by one, the least important first, and
// shortcuts keep the costs between the others as they were. Each junction keeps the links that it
// had when it went, all of which lead *up*, to junctions that went later. Every cheapest route
// then has a twin that only climbs and then only descends, and that is all a search must look for.
import FlatQueue from 'flatqueue';
import { IMPASSABLE, sourceOf, targetOf } from '../graph/arcs.js';
import { GrowingTable } from '../GrowingTable.js';
import { SearchFront } from '../search/SearchFront.js';
import { findShortcuts } from './findShortcuts.js';
import { ShrinkingGraph } from './ShrinkingGraph.js';

const SHORTCUT_WEIGHT = 6;
const PROGRESS_STEPS = 4;

/**
 * Returns the tables `junctions`, `links` and `shortcuts`. Shortcuts are arcs too, numbered after
 * the plain ones, and each stands for two other arcs in a row.
 */
export function contractGraph(network, arcCosts, onProgress) {
  const graph = linkPlainArcs(network, arcCosts);
  const shortcuts = new GrowingTable({ firstArc: Int32Array, secondArc: Int32Array });
  const front = new SearchFront(graph.junctionCount);
  // How many layers of contracted junctions lie under each one.
  const depths = new Int32Array(graph.junctionCount);

  function contract(junction, neededShortcuts) {
    graph.detach(junction);
    for (const { source, target, cost, firstArc, secondArc } of neededShortcuts) {
      const shortcut = shortcuts.addRows(1);
      shortcuts.firstArc[shortcut] = firstArc;
      shortcuts.secondArc[shortcut] = secondArc;
      graph.addArc({ arc: arcCosts.length + shortcut, source, target, cost });
    }
    for (let link = graph.firstLink[junction]; link < graph.endLink[junction]; link++) {
      const neighbour = graph.links.neighbour[link];
      depths[neighbour] = Math.max(depths[neighbour], depths[junction] + 1);
    }
  }

  // Few shortcuts keep the graph small, and few layers keep searches short.
  function importanceOf(junction, neededShortcuts) {
    const shortcutsPerLink = neededShortcuts.length / (graph.linkCountOf(junction) || 1);
    return depths[junction] + SHORTCUT_WEIGHT * shortcutsPerLink;
  }

  const queue = new FlatQueue(graph.junctionCount);
  for (let junction = 0; junction < graph.junctionCount; junction++) queue.push(junction, 0);
  const junctionsPerStep = Math.ceil(graph.junctionCount / PROGRESS_STEPS);

  while (queue.length > 0) {
    // The queue knows only how important a junction was when it was last looked at.
    const junction = queue.pop();
    const neededShortcuts = findShortcuts(graph, junction, front);
    const importance = importanceOf(junction, neededShortcuts);
    if (queue.length > 0 && importance > queue.peekValue()) {
      queue.push(junction, importance);
    } else {
      contract(junction, neededShortcuts);
      if (queue.length % junctionsPerStep === 0) onProgress(1 - queue.length / graph.junctionCount);
    }
  }

  graph.pack();
  return {
    junctions: { firstLink: graph.firstLink, endLink: graph.endLink },
    links: graph.links.toColumns(),
    shortcuts: shortcuts.toColumns(),
  };
}

function linkPlainArcs({ edges, exits }, arcCosts) {
  const graph = new ShrinkingGraph(exits);
  arcCosts.forEach((cost, arc) => {
    const [source, target] = [sourceOf(edges, arc), targetOf(edges, arc)];
    if (cost !== IMPASSABLE && source !== target) graph.addArc({ arc, source, target, cost });
  });
  return graph;
}

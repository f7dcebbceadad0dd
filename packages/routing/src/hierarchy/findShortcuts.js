import { IMPASSABLE } from '../graph/arcs.js';

// Giving up the search for a way round adds a needless shortcut at worst, never a wrong route.
const MAX_SETTLED_JUNCTIONS = 200;

/**
 * The shortcuts that must replace a junction: one for each pair of neighbours whose cheapest
 * connection leads through it. `front` is a SearchFront to work in.
 */
export function findShortcuts(graph, junction, front) {
  const shortcuts = [];
  for (let linkIn = graph.firstLink[junction]; linkIn < graph.endLink[junction]; linkIn++) {
    const candidates = listCandidates(graph, junction, linkIn);
    if (candidates.length === 0) continue;

    searchAround(graph, junction, candidates, front);
    for (const candidate of candidates) {
      if (candidate.cost < front.costTo[candidate.target]) shortcuts.push(candidate);
    }
  }
  return shortcuts;
}

/** Every way to come in by one link and leave by another. */
function listCandidates({ links, firstLink, endLink }, junction, linkIn) {
  const candidates = [];
  for (let linkOut = firstLink[junction]; linkOut < endLink[junction]; linkOut++) {
    const cost = links.costIn[linkIn] + links.costOut[linkOut];
    if (linkOut === linkIn || cost >= IMPASSABLE) continue;
    candidates.push({
      source: links.neighbour[linkIn],
      target: links.neighbour[linkOut],
      cost,
      firstArc: links.arcIn[linkIn],
      secondArc: links.arcOut[linkOut],
    });
  }
  return candidates;
}

/** Searches from the candidates' common source, avoiding the junction, until each is decided. */
function searchAround({ links, firstLink, endLink }, avoided, candidates, front) {
  const { neighbour, costOut } = links;
  let settledCount = 0;
  front.reset();
  front.reach(candidates[0].source, 0);

  for (const { target, cost } of candidates) {
    while (front.costTo[target] > cost && front.nextCost() < cost) {
      if (settledCount++ === MAX_SETTLED_JUNCTIONS) return;
      const junction = front.settleNext();
      for (let link = firstLink[junction]; link < endLink[junction]; link++) {
        if (neighbour[link] === avoided) continue;
        front.reach(neighbour[link], front.costTo[junction] + costOut[link]);
      }
    }
  }
}

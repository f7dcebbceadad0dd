import { IMPASSABLE } from '../graph/arcs.js';
import { SearchFront } from './SearchFront.js';

/**
 * Returns `findPath(departures, arrivals)`, which takes two lists of `{junction, cost}` and gives
 * the cheapest connection as `{cost, departure, arcs, arrival}`, or null. Two searches climb the
 * hierarchy, one from each end, and the best junction that both reach joins them.
 */
export function createPathFinder(graph) {
  const { links } = graph;
  const forward = createClimb(graph, {
    arcsUp: links.arcOut,
    costsUp: links.costOut,
    costsDown: links.costIn,
  });
  const backward = createClimb(graph, {
    arcsUp: links.arcIn,
    costsUp: links.costIn,
    costsDown: links.costOut,
  });

  return function findPath(departures, arrivals) {
    forward.start(departures);
    backward.start(arrivals);

    let best = { cost: IMPASSABLE };
    while (Math.min(forward.front.nextCost(), backward.front.nextCost()) < best.cost) {
      const climb = forward.front.nextCost() <= backward.front.nextCost() ? forward : backward;
      const junction = climb.advance();
      const cost = forward.front.costTo[junction] + backward.front.costTo[junction];
      if (cost < best.cost) best = { cost, junction };
    }
    if (best.cost === IMPASSABLE) return null;

    const before = forward.retrace(best.junction);
    const after = backward.retrace(best.junction);
    return {
      cost: best.cost,
      departure: before.origin,
      arcs: unpackShortcuts(graph, [...before.arcs.reverse(), ...after.arcs]),
      arrival: after.origin,
    };
  };
}

/** One of the two searches. */
function createClimb({ junctions, links }, { arcsUp, costsUp, costsDown }) {
  const { firstLink, endLink } = junctions;
  const front = new SearchFront(firstLink.length);
  // For each junction reached: `{origin}` if the search began there, or else `{previous, arc}`.
  const cameBy = new Map();

  function start(origins) {
    front.reset();
    cameBy.clear();
    for (const origin of origins) {
      if (front.reach(origin.junction, origin.cost)) cameBy.set(origin.junction, { origin });
    }
  }

  // No cheapest route climbs on from a junction that is cheaper to come down to.
  function isCheaperFromAbove(junction) {
    for (let link = firstLink[junction]; link < endLink[junction]; link++) {
      if (front.costTo[links.neighbour[link]] + costsDown[link] < front.costTo[junction]) {
        return true;
      }
    }
    return false;
  }

  /** Settles one more junction, and returns it. */
  function advance() {
    const junction = front.settleNext();
    if (isCheaperFromAbove(junction)) return junction;

    for (let link = firstLink[junction]; link < endLink[junction]; link++) {
      if (front.reach(links.neighbour[link], front.costTo[junction] + costsUp[link])) {
        cameBy.set(links.neighbour[link], { previous: junction, arc: arcsUp[link] });
      }
    }
    return junction;
  }

  /** The arcs from a junction back to where the search began. */
  function retrace(junction) {
    const arcs = [];
    let step = cameBy.get(junction);
    while (!step.origin) {
      arcs.push(step.arc);
      step = cameBy.get(step.previous);
    }
    return { arcs, origin: step.origin };
  }

  return { front, start, advance, retrace };
}

function unpackShortcuts(graph, arcs) {
  const plainArcCount = graph.arcs.cost.length;
  const plainArcs = [];

  function unpack(arc) {
    if (arc < plainArcCount) {
      plainArcs.push(arc);
    } else {
      unpack(graph.shortcuts.firstArc[arc - plainArcCount]);
      unpack(graph.shortcuts.secondArc[arc - plainArcCount]);
    }
  }

  arcs.forEach(unpack);
  return plainArcs;
}

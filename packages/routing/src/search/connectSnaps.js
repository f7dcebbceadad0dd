// A route begins and ends somewhere along an edge, while a search runs between junctions. A route
// is therefore a list of *stretches*, `{arc, fromSpot, toSpot}`, the outer two only part of an arc.
import { backwardArcOf, edgeOf, forwardArcOf, IMPASSABLE, isForwardArc } from '../graph/arcs.js';

/** The cheapest `{cost, stretches}` from one snapped position to another, or null. */
export function connectSnaps(graph, findPath, from, to) {
  const departures = endsOf(graph, from.edge).map(end => ({
    junction: end.junction,
    ...moveAlong(graph, from, end),
  }));
  const arrivals = endsOf(graph, to.edge).map(end => ({
    junction: end.junction,
    ...moveAlong(graph, end, to),
  }));
  const path = findPath(departures, arrivals);

  if (from.edge === to.edge) {
    const { cost, stretches } = moveAlong(graph, from, to);
    if (cost < (path?.cost ?? IMPASSABLE)) return { cost, stretches };
  }
  if (!path) return null;

  const between = path.arcs.map(arc => wholeStretchOf(graph, arc));
  return {
    cost: path.cost,
    stretches: [...path.departure.stretches, ...between, ...path.arrival.stretches],
  };
}

/** Both ends of an edge, in the shape of snapped positions. */
function endsOf({ edges }, edge) {
  return [
    { edge, spot: edges.firstPoint[edge], share: 0, junction: edges.startJunction[edge] },
    { edge, spot: edges.lastPoint[edge], share: 1, junction: edges.endJunction[edge] },
  ];
}

/** The `{cost, stretches}` between two snapped positions on one edge. */
function moveAlong({ arcs }, from, to) {
  if (from.spot === to.spot) return { cost: 0, stretches: [] };

  const arc = from.spot < to.spot ? forwardArcOf(from.edge) : backwardArcOf(from.edge);
  const share = Math.abs(to.share - from.share);
  return {
    cost: arcs.cost[arc] === IMPASSABLE ? IMPASSABLE : Math.round(arcs.cost[arc] * share),
    stretches: [{ arc, fromSpot: from.spot, toSpot: to.spot }],
  };
}

function wholeStretchOf({ edges }, arc) {
  const [first, last] = [edges.firstPoint[edgeOf(arc)], edges.lastPoint[edgeOf(arc)]];
  return isForwardArc(arc)
    ? { arc, fromSpot: first, toSpot: last }
    : { arc, fromSpot: last, toSpot: first };
}

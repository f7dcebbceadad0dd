// An edge is a piece of way between two junctions, and an arc is an edge in one direction:
// arc 2n runs along edge n as it is drawn, and arc 2n + 1 runs back.

/** Costs are whole numbers, so that sums are exact in any order. */
export const COST_PER_METRE = 10;

/** The cost of what cannot be done. Two of them still fit an Int32Array. */
export const IMPASSABLE = 2 ** 30 - 1;

export const forwardArcOf = edge => 2 * edge;
export const backwardArcOf = edge => 2 * edge + 1;
export const edgeOf = arc => arc >> 1;
export const isForwardArc = arc => arc % 2 === 0;
export const reverseOf = arc => (isForwardArc(arc) ? arc + 1 : arc - 1);

export function targetOf(edges, arc) {
  return isForwardArc(arc) ? edges.endJunction[edgeOf(arc)] : edges.startJunction[edgeOf(arc)];
}

export const sourceOf = (edges, arc) => targetOf(edges, reverseOf(arc));

/** Groups the arcs by junction: those leaving junction j are `arc[first[j]]` up to `first[j + 1]`. */
export function listExits(edges, junctionCount) {
  const arcCount = 2 * edges.startJunction.length;
  const first = new Int32Array(junctionCount + 1);
  for (let arc = 0; arc < arcCount; arc++) first[sourceOf(edges, arc) + 1]++;
  for (let junction = 0; junction < junctionCount; junction++) {
    first[junction + 1] += first[junction];
  }

  const exits = { first, arc: new Int32Array(arcCount) };
  const nextFree = first.slice();
  for (let arc = 0; arc < arcCount; arc++) exits.arc[nextFree[sourceOf(edges, arc)]++] = arc;
  return exits;
}

/** Calls `visit(arc, target)` for each arc that leaves a junction. */
export function forEachExit({ edges, exits }, junction, visit) {
  for (let exit = exits.first[junction]; exit < exits.first[junction + 1]; exit++) {
    visit(exits.arc[exit], targetOf(edges, exits.arc[exit]));
  }
}

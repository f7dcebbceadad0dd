import { UNKNOWN_NODE } from './wayCollector.js';

const EMPTY = -1;

/** What a node means to the ways that pass it. */
export const NODE_ROLE = { bend: 0, junction: 1, awkwardBarrier: 2, closedBarrier: 3 };

/**
 * Finds which points are the same node. A node goes by the first point that visits it:
 * `nodeOfPoint[point]` is that point, and `roleOfNode[node]` is one of NODE_ROLE.
 */
export function matchNodes(points, barriers) {
  const pointCount = points.nodeId.length;
  const nodeOfPoint = new Int32Array(pointCount);
  const roleOfNode = new Uint8Array(pointCount);
  // A hash table of our own, since a Map ends at 16 million entries.
  const slots = new Int32Array(2 * pointCount + 1).fill(EMPTY);

  for (let point = 0; point < pointCount; point++) {
    const slot = findSlot(slots, points, nodeAt(points, point));
    if (slots[slot] === EMPTY) slots[slot] = point;
    else roleOfNode[slots[slot]] = NODE_ROLE.junction;
    nodeOfPoint[point] = slots[slot];
  }

  barriers.isClosed.forEach((isClosed, barrier) => {
    const node = slots[findSlot(slots, points, nodeAt(barriers, barrier))];
    if (node === EMPTY) return;
    roleOfNode[node] = isClosed ? NODE_ROLE.closedBarrier : NODE_ROLE.awkwardBarrier;
  });

  return { nodeOfPoint, roleOfNode };
}

function nodeAt(table, row) {
  return { lonE7: table.lonE7[row], latE7: table.latE7[row], nodeId: table.nodeId[row] };
}

/** The slot that holds this node, or else the empty one where it belongs. */
function findSlot(slots, points, node) {
  const hash = (Math.imul(node.lonE7, 0x9e3779b1) ^ Math.imul(node.latE7, 0x85ebca6b)) >>> 0;
  let slot = hash % slots.length;
  while (slots[slot] !== EMPTY && !isSameNode(node, nodeAt(points, slots[slot]))) {
    slot = (slot + 1) % slots.length;
  }
  return slot;
}

// A bridge and the road under it can have different nodes at one position.
function isSameNode(one, other) {
  return (
    one.lonE7 === other.lonE7 &&
    one.latE7 === other.latE7 &&
    (one.nodeId === other.nodeId || one.nodeId === UNKNOWN_NODE || other.nodeId === UNKNOWN_NODE)
  );
}

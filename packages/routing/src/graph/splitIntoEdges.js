import { GrowingTable } from '../GrowingTable.js';
import { matchNodes, NODE_ROLE } from './matchNodes.js';
import { lengthAlongM } from './points.js';

const UNNUMBERED = -1;

/** Cuts the ways wherever they meet or pass a barrier, and numbers these junctions. */
export function splitIntoEdges({ points, ways, barriers }) {
  const { nodeOfPoint, roleOfNode } = matchNodes(points, barriers);
  const junctionOfNode = new Int32Array(nodeOfPoint.length).fill(UNNUMBERED);
  const junctions = new GrowingTable({ isAwkward: Uint8Array, heightM: Float32Array });
  const edges = new GrowingTable({
    firstPoint: Int32Array,
    lastPoint: Int32Array,
    startJunction: Int32Array,
    endJunction: Int32Array,
    wayType: Int32Array,
    lengthM: Float32Array,
  });

  function junctionAt(point) {
    const node = nodeOfPoint[point];
    // Each edge ends at a closed barrier in a junction of its own, so nothing leads through.
    if (junctionOfNode[node] === UNNUMBERED || roleOfNode[node] === NODE_ROLE.closedBarrier) {
      const junction = junctions.addRows(1);
      junctions.isAwkward[junction] = roleOfNode[node] === NODE_ROLE.awkwardBarrier;
      junctions.heightM[junction] = points.heightM[point];
      junctionOfNode[node] = junction;
    }
    return junctionOfNode[node];
  }

  function addEdge(wayType, firstPoint, lastPoint) {
    const edge = edges.addRows(1);
    edges.wayType[edge] = wayType;
    edges.firstPoint[edge] = firstPoint;
    edges.lastPoint[edge] = lastPoint;
    edges.startJunction[edge] = junctionAt(firstPoint);
    edges.endJunction[edge] = junctionAt(lastPoint);
    edges.lengthM[edge] = lengthAlongM(points, firstPoint, lastPoint);
  }

  ways.wayType.forEach((wayType, way) => {
    let edgeStart = ways.firstPoint[way];
    for (let point = edgeStart + 1; point <= ways.lastPoint[way]; point++) {
      if (point < ways.lastPoint[way] && roleOfNode[nodeOfPoint[point]] === NODE_ROLE.bend)
        continue;
      addEdge(wayType, edgeStart, point);
      edgeStart = point;
    }
  });

  return { edges: edges.toColumns(), junctions: junctions.toColumns() };
}

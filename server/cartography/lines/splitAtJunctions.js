import { lengthOf } from './measure.js';

// Exact to a hundredth of a dp, and unique within 100,000 dp, which is far more than a sheet.
const keyOf = point => Math.round(point[0] * 100) * 1e7 + Math.round(point[1] * 100);

/**
 * Cuts `ways`, each with its `points`, wherever they share a point. An edge is
 * `{way, points, length, ends}`, and each of its two ends is a junction, `{point, edges}`.
 */
export function splitAtJunctions(ways) {
  const nodes = new Map();
  function visit(point) {
    const key = keyOf(point);
    const node = nodes.get(key) ?? { point, edges: [], visits: 0 };
    if (node.visits++ === 0) nodes.set(key, node);
    return node;
  }
  const nodesOfWays = ways.map(way => way.points.map(visit));

  const edges = [];
  ways.forEach((way, wayIndex) => {
    const wayNodes = nodesOfWays[wayIndex];
    let start = 0;
    for (let end = 1; end < wayNodes.length; end++) {
      if (wayNodes[end].visits === 1 && end < wayNodes.length - 1) continue;
      const points = way.points.slice(start, end + 1);
      const edge = {
        way,
        points,
        length: lengthOf(points),
        ends: [wayNodes[start], wayNodes[end]],
      };
      for (const junction of edge.ends) junction.edges.push(edge);
      edges.push(edge);
      start = end;
    }
  });
  return edges;
}

export const otherEnd = (edge, junction) => edge.ends[edge.ends[0] === junction ? 1 : 0];

import { otherEnd } from '../lines/splitAtJunctions.js';

/**
 * Those of `edges` that lead to none of the others. Branches are cut back from their tips; where two
 * meet, the longer goes on and the shorter is complete. A branch over `maxLength` is a goal of its
 * own, like the lane up an Alpine valley, and so is an edge for which `isGoal` holds.
 */
export function findDeadEnds(edges, { isGoal, maxLength }) {
  const uncut = new Set(edges);
  const uncutAt = junction => junction.edges.filter(edge => uncut.has(edge));
  const isTip = junction => uncutAt(junction).length === 1;
  const tips = edges.flatMap(edge => edge.ends.filter(isTip));
  const branches = [];
  const longestAt = new Map();

  for (const tip of tips) {
    const [edge] = uncutAt(tip);
    if (!edge || isGoal(edge)) continue;
    uncut.delete(edge);

    const branch = longestAt.get(tip) ?? { length: 0, edges: [] };
    if (branch.edges.length === 0) branches.push(branch);
    branch.length += edge.length;
    branch.edges.push(edge);

    const root = otherEnd(edge, tip);
    if (branch.length > (longestAt.get(root)?.length ?? 0)) longestAt.set(root, branch);
    if (isTip(root)) tips.push(root);
  }

  return branches.filter(branch => branch.length <= maxLength).flatMap(branch => branch.edges);
}

import { otherEnd } from '../lines/splitAtJunctions.js';

/** About 2 km. A longer dead end, such as the lane up an Alpine valley, is a goal of its own. */
export const MAX_DEAD_END_DP = 160;

/**
 * The edges that lead nowhere. Branches are cut back from their tips; where two meet, the longer
 * goes on and the shorter is complete. An edge for which `isGoal` holds is never cut.
 */
export function findDeadEnds(edges, isGoal) {
  const cut = new Set();
  const branches = [];
  const longestAt = new Map();
  const tips = edges.flatMap(edge => edge.ends.filter(junction => junction.edges.length === 1));

  for (const tip of tips) {
    const edge = tip.edges.find(each => !cut.has(each));
    if (!edge || isGoal(edge)) continue;
    cut.add(edge);

    const branch = longestAt.get(tip) ?? { length: 0, edges: [] };
    if (branch.edges.length === 0) branches.push(branch);
    branch.length += edge.length;
    branch.edges.push(edge);

    const root = otherEnd(edge, tip);
    if (branch.length > (longestAt.get(root)?.length ?? 0)) longestAt.set(root, branch);
    if (root.edges.filter(each => !cut.has(each)).length === 1) tips.push(root);
  }

  const short = branches.filter(branch => branch.length <= MAX_DEAD_END_DP);
  return new Set(short.flatMap(branch => branch.edges));
}

import { direction } from './measure.js';
import { otherEnd } from './splitAtJunctions.js';

function leavingDirection({ points, ends }, junction) {
  return direction(junction.point, ends[0] === junction ? points[1] : points.at(-2));
}

function straightestOn(edge, junction, included) {
  const back = leavingDirection(edge, junction);
  let best = { edge: null, bend: Infinity };
  for (const next of junction.edges) {
    if (next === edge || !included.has(next)) continue;
    const bend = Math.cos(leavingDirection(next, junction) - back);
    if (bend < best.bend) best = { edge: next, bend };
  }
  return best.edge;
}

/**
 * Joins edges into the long lines that a pen would draw: at a junction, two edges join if each is
 * the other's straightest way on. A stroke is `{points, edges}`, both in its direction.
 */
export function joinIntoStrokes(edges) {
  const included = new Set(edges);
  const waiting = new Set(edges);

  function follow(firstEdge, firstJunction) {
    const passed = [];
    let [edge, junction] = [firstEdge, firstJunction];
    for (;;) {
      const next = straightestOn(edge, junction, included);
      if (!waiting.has(next) || straightestOn(next, junction, included) !== edge) break;
      waiting.delete(next);
      passed.push(next);
      [edge, junction] = [next, otherEnd(next, junction)];
    }
    return { passed, end: junction };
  }

  const strokes = [];
  for (const edge of waiting) {
    waiting.delete(edge);
    const [before, after] = edge.ends.map(junction => follow(edge, junction));
    strokes.push(toStroke(before.end, [...before.passed.reverse(), edge, ...after.passed]));
  }
  return strokes;
}

function toStroke(start, edges) {
  const points = [start.point];
  let junction = start;
  for (const edge of edges) {
    const onwards = edge.ends[0] === junction ? edge.points : edge.points.toReversed();
    points.push(...onwards.slice(1));
    junction = otherEnd(edge, junction);
  }
  return { points, edges };
}

/** Strokes of the edges that look alike: `lookOf(edge)` gives the columns that each one carries. */
export function joinAlike(edges, lookOf) {
  const groups = new Map();
  for (const edge of edges) {
    const key = Object.values(lookOf(edge)).join();
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(edge);
  }
  return [...groups.values()].flatMap(group =>
    joinIntoStrokes(group).map(({ points }) => ({ ...lookOf(group[0]), points })),
  );
}

import { distanceM } from '@radblatt/shared/geo/distance.js';
import FlatQueue from 'flatqueue';

const WRONG_WAY_FACTOR = 10;

/**
 * Turns a route's ways into points `{position, order, isSpan, isOneWay, links}`. `links` maps each
 * neighbour to `{lengthM, isWrongWay}`, and `order` is where the relation first lists the point.
 */
export function buildRouteGraph(ways) {
  const points = new Map();

  function pointAt(position, way) {
    const key = position.join();
    if (!points.has(key))
      points.set(key, {
        position,
        order: points.size,
        isSpan: true,
        isOneWay: true,
        links: new Map(),
      });
    const point = points.get(key);
    point.isSpan &&= Boolean(way.isSpan);
    point.isOneWay &&= way.direction !== 0;
    return point;
  }

  // A way that the route uses there and back is listed twice, once for each direction.
  function link(from, to, isWrongWay) {
    if (from === to || from.links.get(to)?.isWrongWay === false) return;
    from.links.set(to, { lengthM: distanceM(from.position, to.position), isWrongWay });
  }

  for (const way of ways) {
    const line = way.positions.map(position => pointAt(position, way));
    for (let index = 1; index < line.length; index += 1) {
      link(line[index - 1], line[index], way.direction === -1);
      link(line[index], line[index - 1], way.direction === 1);
    }
  }
  return [...points.values()];
}

/** Dijkstra's search. Maps every point that `start` reaches, nearest first, to the one before it. */
function explore(start, costOf) {
  const cameFrom = new Map();
  const queue = new FlatQueue();
  queue.push({ point: start, previous: null }, 0);
  while (queue.length > 0) {
    const cost = queue.peekValue();
    const { point, previous } = queue.pop();
    if (cameFrom.has(point)) continue;
    cameFrom.set(point, previous);
    for (const [next, link] of point.links)
      queue.push({ point: next, previous: point }, cost + costOf(link));
  }
  return cameFrom;
}

const farthestFrom = point => [...explore(point, link => link.lengthM).keys()].at(-1);

/**
 * Finds the two points that lie farthest apart among those connected to `anyPoint`, and returns the
 * path between them, which it takes out of the graph.
 */
export function takeLongestPath(anyPoint) {
  const oneEnd = farthestFrom(anyPoint);
  const [start, end] = [oneEnd, farthestFrom(oneEnd)].sort((a, b) => a.order - b.order);
  const cameFrom = explore(start, link => link.lengthM * (link.isWrongWay ? WRONG_WAY_FACTOR : 1));

  const path = [end];
  for (let point = end; point !== start; point = cameFrom.get(point)) {
    const previous = cameFrom.get(point);
    point.links.delete(previous);
    previous.links.delete(point);
    path.push(previous);
  }
  return path.reverse();
}

export function pathLengthM(path) {
  return path
    .slice(1)
    .reduce((sum, point, index) => sum + distanceM(path[index].position, point.position), 0);
}

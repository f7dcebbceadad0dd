import { NoRouteError } from './NoRouteError.js';
import { describeRoute } from './route/describeRoute.js';
import { traceLine } from './route/traceLine.js';
import { connectSnaps } from './search/connectSnaps.js';
import { createPathFinder } from './search/pathFinder.js';
import { createSnapper } from './snapping/snapper.js';

/** Routes on a graph from `buildGraph`. */
export function createRouter(graph) {
  const snap = createSnapper(graph);
  const findPath = createPathFinder(graph);

  /** The best touring route between two [lon, lat] positions. Throws a NoRouteError if none. */
  function findRoute(fromPosition, toPosition) {
    const from = snap(fromPosition);
    if (!from) throw new NoRouteError('tooFar', 'from');
    const to = snap(toPosition);
    if (!to) throw new NoRouteError('tooFar', 'to');

    const connection = connectSnaps(graph, findPath, from, to);
    if (!connection) throw new NoRouteError('noConnection');

    return describeRoute(traceLine(graph, from.spot, connection.stretches));
  }

  return { findRoute };
}

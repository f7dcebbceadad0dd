import { createRouter } from '@radblatt/routing/createRouter.js';
import { NoRouteError } from '@radblatt/routing/NoRouteError.js';
import { MAX_SNAP_M } from '@radblatt/routing/snapping/snapper.js';
import { ERROR_CODES } from '@radblatt/shared/api/errorCodes.js';
import { Refusal } from './Refusal.js';

const END_NAMES = { from: 'The start', to: 'The destination' };

/** Routes on the graph of the latest import, which it holds in memory. */
export function createRouteService({ routeRepository }) {
  let loaded = { graphId: null, router: null };
  let runningRefresh = null;

  async function loadIfNew() {
    const graphId = await routeRepository.readGraphId();
    if (graphId === null || graphId === loaded.graphId) return;
    loaded = { graphId, router: createRouter(await routeRepository.loadGraph()) };
  }

  /** Picks up a new import. The old graph answers until the new one is whole. */
  function refresh() {
    runningRefresh ??= loadIfNew().finally(() => {
      runningRefresh = null;
    });
    return runningRefresh;
  }

  async function refusalFor({ reason, end }, positions) {
    if (reason === 'noConnection') {
      const message = 'No way open to bicycles connects the two points.';
      return new Refusal(422, ERROR_CODES.NO_CONNECTION, message);
    }
    if (await routeRepository.isCovered(positions[end])) {
      const message = `${END_NAMES[end]} is more than ${MAX_SNAP_M} m from any way open to bicycles.`;
      return new Refusal(422, ERROR_CODES.TOO_FAR_FROM_WAY, message);
    }
    return new Refusal(422, ERROR_CODES.OUTSIDE_MAP, `${END_NAMES[end]} is outside the map.`);
  }

  async function findRoute(from, to) {
    if (!loaded.router) await refresh();
    if (!loaded.router) {
      throw new Refusal(503, ERROR_CODES.ROUTING_UNAVAILABLE, 'No map data has been imported yet.');
    }
    const { router } = loaded;
    try {
      return router.findRoute(from, to);
    } catch (error) {
      if (!(error instanceof NoRouteError)) throw error;
      // An import that has just ended may have a way there.
      if (error.reason === 'tooFar') await refresh();
      if (loaded.router !== router) return findRoute(from, to);
      throw await refusalFor(error, { from, to });
    }
  }

  return { refresh, findRoute };
}

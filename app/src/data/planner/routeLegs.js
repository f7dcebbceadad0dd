import { ERROR_CODES } from '@radblatt/shared/api/errorCodes.js';
import { routeEndpoint } from '@radblatt/shared/api/route.js';
import { selectIsOnline } from '../system/systemSlice.js';
import { toastShown } from '../toasts/toastSlice.js';
import { legUpdated, selectPlan } from './plannerSlice.js';

const FAILURES_BY_CODE = {
  [ERROR_CODES.OUTSIDE_MAP]: 'outsideMap',
  [ERROR_CODES.TOO_FAR_FROM_WAY]: 'tooFarFromWay',
  [ERROR_CODES.NO_CONNECTION]: 'noConnection',
};

const unrouted = failure => ({ mode: 'unrouted', failure });

const failureOf = ({ reason, code }) =>
  FAILURES_BY_CODE[code] ?? (reason === 'timeout' ? 'timeout' : 'unavailable');

async function askRouter(api, from, to) {
  try {
    const body = { from: from.slice(0, 2), to: to.slice(0, 2) };
    const route = await api.call(routeEndpoint, { body });
    const { geometry, surfaceKm, trafficKm, signpostedShare, warnings } = route;
    return {
      mode: 'routed',
      track: { geometry, segmentStarts: [0] },
      details: { surfaceKm, trafficKm, signpostedShare, warnings },
    };
  } catch (error) {
    return unrouted(failureOf(error));
  }
}

const routeLeg =
  (id, from, to) =>
  async (dispatch, getState, { api }) => {
    dispatch(legUpdated({ id, mode: 'routing', failure: null }));
    const outcome = selectIsOnline(getState())
      ? await askRouter(api, from, to)
      : unrouted('offline');
    dispatch(legUpdated({ id, ...outcome }));

    const isStillInPlan = selectPlan(getState()).legs.some(leg => leg.id === id);
    if (outcome.failure && isStillInPlan) {
      dispatch(toastShown({ textKey: `planner.failures.${outcome.failure}`, tone: 'warning' }));
    }
  };

/** Sends one request for each leg that `isWanted` picks. */
export const routeLegs = isWanted => (dispatch, getState) => {
  const { waypoints, legs } = selectPlan(getState());
  return Promise.all(
    legs.filter(isWanted).map(leg => {
      const index = legs.indexOf(leg);
      return dispatch(routeLeg(leg.id, waypoints[index].position, waypoints[index + 1].position));
    }),
  );
};

export const retryUnroutedLegs = () => routeLegs(leg => leg.mode === 'unrouted');

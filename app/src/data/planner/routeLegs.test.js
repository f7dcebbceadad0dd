import { routeEndpoint } from '@radblatt/shared/api/route.js';
import { launchApp } from '../../../test/launchApp.js';
import { answerRoutes, north, routeRequests } from '../../../test/plans.js';
import { selectLatestToast } from '../toasts/toastSlice.js';
import { addWaypoint } from './editPlan.js';
import { selectPlan, straightDrawingSwitched } from './plannerSlice.js';
import { retryUnroutedLegs } from './routeLegs.js';

let app;

beforeEach(async () => {
  app = await launchApp({ prepare: answerRoutes });
});

async function tap(...steps) {
  for (const step of steps) await app.store.dispatch(addWaypoint({ position: north(step) }));
}

const legModes = () => selectPlan(app.store.getState()).legs.map(leg => leg.mode);
const latestToast = () => selectLatestToast(app.store.getState()).textKey;
const failRoutes = error => app.controls.server.answer(routeEndpoint, () => Promise.reject(error));

test('each leg is its own request', async () => {
  await tap(0, 1, 2);
  expect(routeRequests(app)).toEqual([
    { from: north(0), to: north(1) },
    { from: north(1), to: north(2) },
  ]);
});

test('a failed leg leaves the others routed', async () => {
  await tap(0, 1);
  failRoutes({ status: 500, code: 'INTERNAL' });
  await tap(2);
  expect(legModes()).toEqual(['routed', 'unrouted']);
});

test.each([
  ['timeout', { code: 'ECONNABORTED' }],
  ['outsideMap', { status: 422, code: 'OUTSIDE_MAP' }],
  ['tooFarFromWay', { status: 422, code: 'TOO_FAR_FROM_WAY' }],
  ['noConnection', { status: 422, code: 'NO_CONNECTION' }],
  ['unavailable', { status: 503, code: 'ROUTING_UNAVAILABLE' }],
])('the toast names the cause: %s', async (failure, error) => {
  failRoutes(error);
  await tap(0, 1);
  expect(latestToast()).toBe(`planner.failures.${failure}`);
});

test('offline, a leg is unrouted without a request', async () => {
  app.controls.network.setOnline(false);
  await tap(0, 1);
  expect([legModes(), routeRequests(app)]).toEqual([['unrouted'], []]);
});

test('trying again asks only for the unrouted legs', async () => {
  await tap(0, 1);
  app.controls.network.setOnline(false);
  await tap(2);
  app.controls.network.setOnline(true);
  await app.store.dispatch(retryUnroutedLegs());
  expect(routeRequests(app).slice(1)).toEqual([{ from: north(1), to: north(2) }]);
});

test('while drawing straight, the router is not asked', async () => {
  app.store.dispatch(straightDrawingSwitched(true));
  await tap(0, 1);
  expect([legModes(), routeRequests(app)]).toEqual([['straight'], []]);
});

test('a 26th waypoint is refused with a toast', async () => {
  await tap(...Array(26).keys());
  expect([legModes().length, latestToast()]).toEqual([24, 'planner.full']);
});

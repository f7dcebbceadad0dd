import { routeEndpoint } from '@radblatt/shared/api/route.js';
import { launchApp } from '../../../test/launchApp.js';
import { answerRoutes, north, routeRequests } from '../../../test/plans.js';
import { selectLatestToast } from '../toasts/toastSlice.js';
import { findTour, listTours, readTrack } from '../tours/tourQueries.js';
import { saveOwnTourStatements } from '../tours/tourStatements.js';
import { deleteTour } from '../tours/tourThunks.js';
import { duplicateIntoDraft, editInDraft, restoreDraft, saveDraft } from './draftThunks.js';
import { addWaypoint, editPlan } from './editPlan.js';
import { moveWaypoint, redrawLeg, removeWaypoint } from './edits.js';
import { selectHasDraft, selectPlan } from './plannerSlice.js';
import { readPlanOutline } from './planRepository.js';

const RIDE = {
  geometry: [0, 1, 2, 5, 6].map(step => [...north(step), 700 + step]),
  segmentStarts: [0, 3],
};

let app;

beforeEach(async () => {
  app = await launchApp({ prepare: answerRoutes });
  await dispatch(restoreDraft());
});

const dispatch = action => app.store.dispatch(action);
const plan = () => selectPlan(app.store.getState());
const writesDone = () => new Promise(setImmediate);

async function tap(...steps) {
  for (const step of steps) await dispatch(addWaypoint({ position: north(step) }));
}

async function restart() {
  await writesDone();
  app = await app.relaunch();
  await dispatch(restoreDraft());
}

async function duplicateRide() {
  const ride = { id: 'ride', name: 'Ride', origin: 'recorded', createdAt: 1, updatedAt: 1 };
  await app.services.database.batch(await saveOwnTourStatements({ ...ride, track: RIDE }));
  await dispatch(duplicateIntoDraft('ride'));
}

describe('a draft', () => {
  test('survives a restart with its routed lines', async () => {
    await tap(0, 1, 2);
    const before = plan();
    await restart();
    expect(plan()).toEqual(before);
  });

  test('is not read at start-up', async () => {
    await tap(0, 1);
    app = await app.relaunch({ prepare: ({ controls }) => controls.sqlite.startLog() });
    expect(app.controls.sqlite.statements.join()).not.toContain('plan_draft');
  });

  test('comes back with a leg unrouted if the app closed before the reply', async () => {
    app.controls.server.answer(routeEndpoint, () => new Promise(() => {}));
    await tap(0);
    tap(1);
    await restart();
    expect(plan().legs[0].mode).toBe('unrouted');
  });

  test('that cannot be stored is reported', async () => {
    app.controls.sqlite.setDiskFull(true);
    await tap(0);
    await writesDone();
    expect(selectLatestToast(app.store.getState()).textKey).toBe('planner.draftNotStored');
  });

  test('is stored whole once there is space again', async () => {
    app.controls.sqlite.setDiskFull(true);
    await tap(0, 1);
    await writesDone();
    app.controls.sqlite.setDiskFull(false);
    await tap(2);
    await restart();
    expect(plan().legs.map(leg => leg.mode)).toEqual(['routed', 'routed']);
  });
});

describe('saving', () => {
  beforeEach(() => tap(0, 1, 2));

  test('makes a planned tour of the whole line', async () => {
    const id = await dispatch(saveDraft('Lake loop'));
    expect(await findTour(app.services.database, id)).toMatchObject({
      name: 'Lake loop',
      origin: 'planned',
      lengthKm: expect.closeTo(2.224, 2),
    });
  });

  test('ends the draft for good', async () => {
    await dispatch(saveDraft('Lake loop'));
    await restart();
    expect(selectHasDraft(app.store.getState())).toBe(false);
  });

  test('keeps the draft when it fails', async () => {
    app.controls.sqlite.setDiskFull(true);
    await expect(dispatch(saveDraft('Lake loop'))).rejects.toThrow();
    expect(plan().waypoints).toHaveLength(3);
  });

  test('keeps the mode of each leg for editing', async () => {
    await dispatch(editPlan(redrawLeg(1, { isStraight: true })));
    await dispatch(editInDraft(await dispatch(saveDraft('Lake loop'))));
    expect(plan().legs.map(leg => leg.mode)).toEqual(['routed', 'straight']);
  });

  test('an edit replaces its tour', async () => {
    await dispatch(editInDraft(await dispatch(saveDraft('Lake loop'))));
    await tap(3);
    await dispatch(saveDraft('Longer loop'));
    expect(await listTours(app.services.database, { type: 'own' })).toMatchObject([
      { name: 'Longer loop', lengthKm: expect.closeTo(3.336, 2) },
    ]);
  });

  test('a new plan after an emptied edit leaves the edited tour alone', async () => {
    await dispatch(editInDraft(await dispatch(saveDraft('Lake loop'))));
    for (const index of [2, 1, 0]) await dispatch(editPlan(removeWaypoint(index)));
    await restart();
    await tap(5, 6);
    await dispatch(saveDraft('Another'));
    expect(await listTours(app.services.database, { type: 'own' })).toHaveLength(2);
  });

  test('and then deleting the tour leaves no waypoints behind', async () => {
    const id = await dispatch(saveDraft('Lake loop'));
    await dispatch(deleteTour(id));
    expect((await readPlanOutline(app.services.database, id)).waypoints).toEqual([]);
  });
});

describe('a duplicate', () => {
  beforeEach(duplicateRide);

  test('is saved with exactly the line and gaps of the original', async () => {
    const id = await dispatch(saveDraft('Copy'));
    expect(await readTrack(app.services.database, id)).toMatchObject(RIDE);
  });

  test('is saved beside the original', async () => {
    await dispatch(saveDraft('Copy'));
    expect(await listTours(app.services.database, { type: 'own' })).toHaveLength(2);
  });

  test('has only the touched leg routed again', async () => {
    await dispatch(editPlan(moveWaypoint(0, north(-1))));
    expect(routeRequests(app)).toEqual([{ from: north(-1), to: north(2) }]);
  });
});

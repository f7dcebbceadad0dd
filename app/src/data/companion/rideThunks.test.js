import { about, at, lineThrough, trackThrough } from '@radblatt/shared/touring/test/tracks.js';
import { waitFor } from '@testing-library/react-native';
import { EAST_STAGE, launchWithTour, passThrough, storeTour } from '../../../test/touring.js';
import { findTour } from '../tours/tourQueries.js';
import { deleteTour } from '../tours/tourThunks.js';
import { saveItinerary } from './itinerariesSlice.js';
import { fitItinerary } from './itinerary.js';
import { rideEnded, selectIsRiding, selectRide } from './rideSlice.js';
import { beginRide } from './rideThunks.js';

const WRONG_TURN = lineThrough([
  [0, 0],
  [500, 0],
  [500, 400],
]);

const rideOf = app => selectRide(app.store.getState());

async function riding(tourChanges) {
  const app = await launchWithTour({ mappedKm: 0 });
  await storeTour(app, tourChanges);
  await app.store.dispatch(beginRide(EAST_STAGE));
  return app;
}

async function leaveInBackground() {
  const app = await riding();
  app.controls.permissions.setLocation('always');
  await app.services.device.permissions.requestNotifications();
  app.controls.lifecycle.setForeground(false);
  passThrough(app, WRONG_TURN);
  await waitFor(() => expect(app.controls.notifications.shown()).toHaveLength(1));
  return app;
}

test('a wrong turn vibrates once, however far it goes', async () => {
  const app = await riding();
  passThrough(app, WRONG_TURN);
  expect(app.controls.vibration.count()).toBe(1);
});

test('out of sight, a wrong turn is a notification with the distance back', async () => {
  const app = await leaveInBackground();
  expect(app.controls.notifications.shown()[0].body).toMatch(/^1[02]0\sm back to the line$/);
});

test('the notification goes when the rider is back', async () => {
  const app = await leaveInBackground();
  passThrough(app, [...WRONG_TURN].reverse());
  await waitFor(() => expect(app.controls.notifications.shown()).toEqual([]));
});

test('after a restart on the way back, the ride goes on from there', async () => {
  const before = await riding({ track: trackThrough([0, 0], [3000, 0], [0, 0]) });
  passThrough(
    before,
    lineThrough([
      [0, 0],
      [3000, 0],
      [2000, 0],
    ]),
  );

  const app = await before.relaunch();
  await waitFor(() => expect(selectIsRiding(app.store.getState())).toBe(true));
  passThrough(app, [at(1990)]);

  expect(rideOf(app).progress.alongM).toEqual(about(4010));
});

test('a ride that was ended is not kept', async () => {
  const app = await riding();
  app.store.dispatch(rideEnded());
  expect(await app.services.device.keyValue.read('ride')).toBeNull();
});

test('a day is ridden as a tour of its own', async () => {
  const app = await launchWithTour({ mappedKm: 0 });
  const day = { number: 2, fromM: 10_000, toM: 22_000 };
  await app.store.dispatch(beginRide({ ...EAST_STAGE, day }));
  expect(rideOf(app).guide.outlookAt(0).toGoM).toEqual(about(12_000));
});

test('deleting the tour ends the ride', async () => {
  const app = await riding();
  await app.store.dispatch(deleteTour(EAST_STAGE.tourId));
  await waitFor(() => expect(selectIsRiding(app.store.getState())).toBe(false));
});

test('the ride takes the new line when its tour is planned anew', async () => {
  const app = await riding();
  await storeTour(app, { track: trackThrough([0, 0], [0, 8000]) });
  await waitFor(() => expect(rideOf(app).guide.course.lengthM).toEqual(about(8000)));
});

describe('on the first of two days', () => {
  async function sleepAt(app, alongM) {
    const tour = await findTour(app.services.database, EAST_STAGE.tourId);
    const nights = [{ alongM, bed: null }];
    await app.store.dispatch(saveItinerary({ ...fitItinerary(null, tour), nights }));
  }

  async function ridingFirstDay() {
    const app = await launchWithTour({ mappedKm: 0 });
    await sleepAt(app, 15_000);
    const day = { number: 1, fromM: 0, toM: 15_000 };
    await app.store.dispatch(beginRide({ ...EAST_STAGE, day }));
    return app;
  }

  test('moving the overnight stop moves the end of the ride', async () => {
    const app = await ridingFirstDay();
    await sleepAt(app, 12_000);
    await waitFor(() => expect(rideOf(app).guide.course.lengthM).toEqual(about(12_000)));
  });

  test('a line that changes by a few metres leaves the rider on that day', async () => {
    const app = await ridingFirstDay();
    const oldGuide = rideOf(app).guide;
    await storeTour(app, { track: trackThrough([0, 0], [30_020, 0]) });
    await waitFor(() => expect(rideOf(app).guide !== oldGuide).toBe(true));
    expect(rideOf(app).guide.course.lengthM).toEqual(about(15_000));
  });
});

import { readGpx } from '@radblatt/shared/gpx/readGpx.js';
import { measureTrack } from '@radblatt/shared/track/measureTrack.js';
import { launchApp } from '../../../test/launchApp.js';
import { EAST_TOUR, storeTour } from '../../../test/touring.js';
import { readTrack } from './tourQueries.js';
import { selectShownTourId, tourShown } from './toursSlice.js';
import { deleteTour, shareAsGpx } from './tourThunks.js';

let app;

beforeEach(async () => {
  app = await launchApp();
  await storeTour(app);
});

test('deleting a tour deletes its points', async () => {
  await app.store.dispatch(deleteTour('east'));
  expect(await readTrack(app.services.database, 'east')).toBeNull();
});

test('a deleted tour is no longer the shown one', async () => {
  app.store.dispatch(tourShown('east'));
  await app.store.dispatch(deleteTour('east'));
  expect(selectShownTourId(app.store.getState())).toBeNull();
});

test('the shown tour is still shown after a relaunch', async () => {
  app.store.dispatch(tourShown('east'));
  const { store } = await app.relaunch();
  expect(selectShownTourId(store.getState())).toBe('east');
});

test('a tour that is exported twice is in the second file once', async () => {
  await app.store.dispatch(shareAsGpx(EAST_TOUR));
  await app.store.dispatch(shareAsGpx(EAST_TOUR));
  const { track } = await readGpx(app.controls.sharing.sharedFiles[1].bytes);
  expect(measureTrack(track).lengthKm).toBeCloseTo(30, 2);
});

test.each([
  ['Füssen & zurück', 'Füssen-zurück.gpx'],
  ['../../100%: day #1?', '100-day-1.gpx'],
  ['🚲', 'Tour.gpx'],
])('the tour %s is exported as %s', async (name, fileName) => {
  await app.store.dispatch(shareAsGpx({ ...EAST_TOUR, name }));
  expect(app.controls.sharing.sharedFiles[0].name).toBe(fileName);
});

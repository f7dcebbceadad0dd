import { at, trackThrough } from '@radblatt/shared/touring/test/tracks.js';
import { launchApp } from '../../../test/launchApp.js';
import { storeTour } from '../../../test/touring.js';
import { catalogueTour } from '../../../test/tours.js';
import { findTour, listTours, readOutline, readTrack } from './tourQueries.js';
import { removeRegionToursStatements, replaceRegionToursStatements } from './tourStatements.js';

let app;
let database;

beforeEach(async () => {
  app = await launchApp();
  database = app.services.database;
});

const storeRegionTours = async (regionId, names) =>
  database.batch(
    await replaceRegionToursStatements(
      regionId,
      names.map(name => catalogueTour({ name })),
    ),
  );

const routeNames = async () =>
  (await listTours(database, { type: 'signposted' })).map(tour => tour.name);

test('an own tour is measured as it is saved', async () => {
  await storeTour(app, {
    track: {
      geometry: [
        [...at(0), 500],
        [...at(0, 2000), 640],
      ],
      segmentStarts: [0],
    },
  });
  expect(await findTour(database, 'east')).toMatchObject({
    lengthKm: expect.closeTo(2, 3),
    ascentM: 140,
    descentM: 0,
  });
});

test('a track too large for one row on Android comes back with its gaps and times', async () => {
  const geometry = Array.from({ length: 100_000 }, (_, index) => [
    10,
    (4.7e6 + index) / 1e5,
    512.25,
  ]);
  const track = {
    geometry,
    segmentStarts: [0, 5000, 77_777],
    times: geometry.map((_, index) => 1.7e12 + index),
  };
  await storeTour(app, { track });
  expect(JSON.stringify(await readTrack(database, 'east')) === JSON.stringify(track)).toBe(true);
});

test('saving a tour again leaves nothing of its longer line', async () => {
  await storeTour(app, { track: trackThrough([0, 0], [120_000, 0]) });
  await storeTour(app, { track: trackThrough([0, 0], [100, 0]) });
  expect((await readTrack(database, 'east')).geometry).toHaveLength(6);
});

test('the map gets a few of a tour’s 400 points', async () => {
  await storeTour(app, { track: trackThrough([0, 0], [4000, 0], [4000, 4000]) });
  expect((await readOutline(database, 'east'))[0].length).toBeLessThan(20);
});

test('a list reads no geometry', async () => {
  await storeTour(app);
  app.controls.sqlite.startLog();
  await listTours(database, { type: 'own' });
  expect(app.controls.sqlite.statements).toEqual([expect.not.stringMatching(/chunks|outlines/)]);
});

test('a region’s update drops the tours that it no longer has', async () => {
  await storeRegionTours('de-kempten', ['Iller', 'Closed route']);
  await storeRegionTours('de-kempten', ['Iller']);
  expect(await routeNames()).toEqual(['Iller']);
});

test('removing a region keeps the tours of the others', async () => {
  await storeRegionTours('de-kempten', ['Iller']);
  await storeRegionTours('de-ries', ['Donau']);
  await database.batch(removeRegionToursStatements('de-kempten'));
  expect(await routeNames()).toEqual(['Donau']);
});

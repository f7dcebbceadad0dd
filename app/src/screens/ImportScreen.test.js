import { gpxText, pointsAt, trackText } from '@radblatt/shared/gpx/test/gpxText.js';
import { screen } from '@testing-library/react-native';
import { launchApp } from '../../test/launchApp.js';
import { renderApp } from '../../test/renderApp.js';
import { press, storedHighlights, typeInto } from '../../test/tours.js';
import { listTours } from '../data/tours/tourQueries.js';

const INN = pointsAt([47.05], { tag: 'wpt', inside: '<name>Inn</name>' });
const NORTH = {
  name: 'export.gpx',
  bytes: gpxText(INN + trackText(pointsAt([47, 47.1]), 'North')),
};

async function choose(file) {
  const app = await renderApp({ route: { name: 'Import' } });
  app.controls.pickers.willPickFile(file);
  await press('Choose a GPX file');
  return app;
}

async function save() {
  await press('Save tour');
  await screen.findByRole('button', { name: 'Export GPX' });
}

const ownTours = ({ services }) => listTours(services.database, { type: 'own' });

test('a file is previewed before anything is saved', async () => {
  const app = await choose(NORTH);
  await screen.findByLabelText('Length: 11.1 km');
  expect(await ownTours(app)).toEqual([]);
});

test('a file opened from another app is previewed at once, under its file’s name where the URI has one', async () => {
  const app = await launchApp();
  const uri = app.controls.pickers.offerFile({ name: 'Füssen_und zurück.GPX', bytes: gpxText() });
  await renderApp({ app, route: { name: 'Import', params: { uri } } });
  const name = { ios: 'Füssen und zurück', android: 'Imported tour' }[app.services.device.os];
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('the tour is saved under the name that the rider gave it', async () => {
  const app = await choose(NORTH);
  await press('Rename');
  await typeInto('Name', 'Sunday ride');
  await press('Done');
  await save();
  expect(await ownTours(app)).toMatchObject([{ name: 'Sunday ride', origin: 'imported' }]);
});

test('a name of more than 80 characters is cut', async () => {
  const app = await choose({ ...NORTH, bytes: NORTH.bytes.replace('North', 'N'.repeat(200)) });
  await save();
  expect((await ownTours(app))[0].name).toBe(`${'N'.repeat(79)}…`);
});

test('waypoints become highlights if the rider asks', async () => {
  const app = await choose(NORTH);
  await press('Add the waypoint as a highlight', 'switch');
  await save();
  expect(await storedHighlights(app)).toMatchObject([{ title: 'Inn', lon: 10, lat: 47.05 }]);
});

test('waypoints are left out otherwise', async () => {
  const app = await choose(NORTH);
  await save();
  expect(await storedHighlights(app)).toEqual([]);
});

test('more than 1,000 waypoints cannot be taken', async () => {
  await choose({ ...NORTH, bytes: gpxText(INN.repeat(1001) + trackText()) });
  expect(await screen.findByRole('switch')).toBeDisabled();
});

test('a save that fails says so and can be tried again', async () => {
  const app = await choose(NORTH);
  app.controls.sqlite.setDiskFull(true);
  await press('Save tour');
  await screen.findByText(/^Not saved/);
  app.controls.sqlite.setDiskFull(false);
  await save();
  expect(await ownTours(app)).toHaveLength(1);
});

test.each([
  ['No track found', { bytes: 'Milk, bread' }],
  ['The file is cut off or damaged', { bytes: NORTH.bytes.slice(0, -20) }],
  ['The file is larger than 20 MB', { size: 21 * 1024 * 1024 }],
])('a file is refused with "%s"', async (message, fault) => {
  await choose({ ...NORTH, ...fault });
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a file that is gone is refused as unreadable', async () => {
  await renderApp({ route: { name: 'Import', params: { uri: 'file:///gone.gpx' } } });
  expect(await screen.findByText('The file could not be read')).toBeOnTheScreen();
});

test('after a refusal, another file can be chosen', async () => {
  const { controls } = await choose({ ...NORTH, bytes: 'Milk, bread' });
  controls.pickers.willPickFile(NORTH);
  await press('Choose another file');
  expect(await screen.findByRole('heading', { name: 'North' })).toBeOnTheScreen();
});

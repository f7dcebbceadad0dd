import { readGpx } from '@radblatt/shared/gpx/readGpx.js';
import { at, placeAt } from '@radblatt/shared/touring/test/tracks.js';
import { measureTrack } from '@radblatt/shared/track/measureTrack.js';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp.js';
import { EAST_TOUR, launchWithTour } from '../../test/touring.js';
import { press } from '../../test/tours.js';

const BEDS = [placeAt('campsite', 13_000), placeAt('lodging', 20_000)];
const ROUTE = { name: 'Days', params: { tourId: EAST_TOUR.id } };

async function splitInTwo() {
  const app = await renderApp({ app: await launchWithTour({ services: BEDS }), route: ROUTE });
  await press('Split into 2 days');
  await screen.findByRole('button', { name: 'Ride day 1' });
  return app;
}

test('the first day ends at the campsite', async () => {
  await splitInTwo();
  expect(screen.getByText('campsite at 13000')).toBeOnTheScreen();
});

test('each day has its own figures', async () => {
  await splitInTwo();
  await press('Day 2', 'radio');
  expect(await screen.findByLabelText('Length: 17.0 km')).toBeOnTheScreen();
});

test('the distance for a day decides the number of days', async () => {
  await renderApp({ app: await launchWithTour(), route: ROUTE });
  await press('km a day', 'radio');
  for (let km = 60; km > 10; km -= 5) await press('Fewer');
  expect(screen.getByRole('button', { name: 'Split into 3 days' })).toBeEnabled();
});

test('a night moves to another bed', async () => {
  await splitInTwo();
  await press('Move overnight stop');
  await fireEventAsync.press(await screen.findByTestId('stop-lodging'));
  expect(await screen.findByLabelText('Length: 20.0 km')).toBeOnTheScreen();
});

test('a night moves to where its pin is dropped', async () => {
  const app = await splitInTwo();
  await act(async () => app.controls.map.dragPin('Night 1', at(7000, 300)));
  expect(await screen.findByLabelText('Length: 7.0 km')).toBeOnTheScreen();
});

test('the days are still there after a restart', async () => {
  const before = await splitInTwo();
  await screen.unmountAsync();
  await renderApp({ app: await before.relaunch(), route: ROUTE });
  expect(await screen.findByLabelText('Length: 13.0 km')).toBeOnTheScreen();
});

test('a day is exported alone', async () => {
  const { sharedFiles } = (await splitInTwo()).controls.sharing;
  await press('Export this day as GPX');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  const { track } = await readGpx(sharedFiles[0].bytes);
  expect(measureTrack(track).lengthKm).toBeCloseTo(13, 1);
});

test('without a map it warns that beds are unknown', async () => {
  await renderApp({ app: await launchWithTour({ mappedKm: 0 }), route: ROUTE });
  expect(await screen.findByText(/unknown where no map is downloaded/)).toBeOnTheScreen();
});

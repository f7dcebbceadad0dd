import { at, placeAt } from '@radblatt/shared/touring/test/tracks.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { installRegion } from '../../test/regions.js';
import { renderApp } from '../../test/renderApp.js';
import { bboxAlong, EAST_STAGE, launchWithTour, passThrough } from '../../test/touring.js';
import { beginRide } from '../data/companion/rideThunks.js';
import { saveHighlightStatement } from '../data/highlights/highlightRepository.js';

const SERVICES = [placeAt('food', 3000), placeAt('water', 8000, 120)];

const openAhead = app =>
  renderApp({ app, route: { name: 'Ahead', params: { stage: EAST_STAGE } } });

test('a stop shows how far along the tour and how far off the line it lies', async () => {
  await openAhead(await launchWithTour({ services: SERVICES }));
  expect(await screen.findByTestId('stop-water')).toHaveTextContent(/120 m off the line.*8\.0 km/);
});

test('choosing a kind leaves the others out', async () => {
  await openAhead(await launchWithTour({ services: SERVICES }));
  await screen.findByTestId('stop-food');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Drinking water' }));
  expect(await screen.findAllByTestId(/^stop-/)).toEqual([screen.getByTestId('stop-water')]);
});

test('on a ride, the list begins at the rider', async () => {
  const app = await launchWithTour({ services: SERVICES });
  await app.store.dispatch(beginRide(EAST_STAGE));
  passThrough(app, [at(5000)]);
  await openAhead(app);
  expect(await screen.findByTestId(/^stop-/)).toHaveTextContent(/water.*3\.0 km/);
});

test('on the ride of one day, the whole tour’s list begins at the rider too', async () => {
  const app = await launchWithTour({ services: SERVICES });
  const day = { number: 2, fromM: 4000, toM: 20_000 };
  await app.store.dispatch(beginRide({ ...EAST_STAGE, day }));
  passThrough(app, [at(5000)]);
  await openAhead(app);
  expect(await screen.findByTestId('stop-water')).toHaveTextContent(/3\.0 km/);
});

test('a fountain in two overlapping regions is listed once', async () => {
  const app = await launchWithTour({ services: SERVICES });
  await installRegion(app, { id: 'de-other', bbox: bboxAlong(2, 12), services: SERVICES });
  await openAhead(app);
  expect(await screen.findAllByTestId('stop-water')).toHaveLength(1);
});

test('the rider’s own highlights are among the stops', async () => {
  const app = await launchWithTour();
  const { lon, lat } = placeAt('view', 4000);
  const fields = { id: 'h', title: 'Aunt Erna', note: '', category: 'other', photoPath: null };
  await app.services.database.batch([
    saveHighlightStatement({ ...fields, lon, lat, createdAt: 1, updatedAt: 1 }),
  ]);
  await openAhead(app);
  expect(await screen.findByTestId('stop-highlight')).toHaveTextContent(/Aunt Erna/);
});

test('where no map is downloaded, it says that it does not know', async () => {
  await openAhead(await launchWithTour({ mappedKm: 0 }));
  expect(await screen.findByText('Unknown for 30.0 km')).toBeOnTheScreen();
});

test('where the map shows nothing, it says that there is nothing', async () => {
  await openAhead(await launchWithTour());
  expect(await screen.findByText('Nothing more ahead')).toBeOnTheScreen();
});

import { catalogueEndpoint } from '@radblatt/shared/api/catalogue.js';
import { placeAt } from '@radblatt/shared/touring/test/tracks.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { regionOf } from '../../../../test/regions.js';
import { renderPiece } from '../../../../test/renderApp.js';
import { bboxAlong, EAST_TOUR, launchWithTour } from '../../../../test/touring.js';
import { sketchOf } from '../../../data/tours/sketch.js';
import { TourCompanion } from './TourCompanion.js';

const TOUR = { id: EAST_TOUR.id, lengthKm: 30, sketch: sketchOf(EAST_TOUR.track) };

const show = options => renderPiece(<TourCompanion tour={TOUR} track={EAST_TOUR.track} />, options);

test('it says when the whole line is covered', async () => {
  await show({ app: await launchWithTour() });
  expect(await screen.findByText('The whole tour is on your offline maps')).toBeOnTheScreen();
});

test('it says how much of the line has no map', async () => {
  await show({ app: await launchWithTour({ mappedKm: 18.1 }) });
  expect(await screen.findByText(/No offline map for (11\.9|12\.0) km/)).toBeOnTheScreen();
});

test('it offers the fewest regions that cover the line', async () => {
  const regions = [
    regionOf({ id: 'de-west', bbox: bboxAlong(-1, 16) }),
    regionOf({ id: 'de-middle', bbox: bboxAlong(5, 25) }),
    regionOf({ id: 'de-east', bbox: bboxAlong(15, 31) }),
  ];
  await show({
    prepare: app => app.controls.server.answer(catalogueEndpoint, () => ({ regions, tours: [] })),
  });
  fireEvent.press(await screen.findByText('No offline map for 30.0 km'));
  const rows = await screen.findAllByTestId(/^region-de-/);
  expect(rows.map(row => row.props.testID)).toEqual(['region-de-west', 'region-de-east']);
});

test('a region that has to be bought shows its price', async () => {
  const regions = [regionOf({ productId: 'region.de_kempten', bbox: bboxAlong(-1, 31) })];
  await show({
    prepare: app => app.controls.server.answer(catalogueEndpoint, () => ({ regions, tours: [] })),
  });
  fireEvent.press(await screen.findByText('No offline map for 30.0 km'));
  expect(await screen.findByRole('button', { name: /^Buy Kempten for/ })).toBeOnTheScreen();
});

test('it names the longest stretch with no water or food', async () => {
  const services = [placeAt('water', 4000), placeAt('food', 23_000)];
  await show({ app: await launchWithTour({ services }) });
  expect(await screen.findByText(/no water or food: 19\.0 km, from km 4\.0/)).toBeOnTheScreen();
});

test('the other direction counts its kilometres from the other end', async () => {
  await show({ app: await launchWithTour({ services: [placeAt('food', 23_000)] }) });
  await screen.findByText(/from km 0\.0/);
  fireEvent.press(screen.getByRole('switch', { name: 'Opposite direction' }));
  expect(await screen.findByText(/23\.0 km, from km 7\.0/)).toBeOnTheScreen();
});

import { at, lineThrough } from '@radblatt/shared/touring/test/tracks.js';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp.js';
import { EAST_STAGE, launchWithTour, passThrough } from '../../../../test/touring.js';
import { press } from '../../../../test/tours.js';
import { beginRide } from '../../../data/companion/rideThunks.js';

async function rideThrough(positions, stage = EAST_STAGE) {
  const app = await launchWithTour();
  await app.store.dispatch(beginRide(stage));
  passThrough(app, positions);
  await renderApp({ app });
}

test('it shows the distance still to go', async () => {
  await rideThrough([at(8000)]);
  expect(screen.getByLabelText('To go: 22.0 km')).toBeOnTheScreen();
});

test('ridden the other way, the distance counts from the other end', async () => {
  await rideThrough([at(8000)], { ...EAST_STAGE, isReversed: true });
  expect(screen.getByLabelText('To go: 8.0 km')).toBeOnTheScreen();
});

test('it announces the next climb', async () => {
  await rideThrough([at(7000)]);
  expect(screen.getByText(/Climb in 3\.0 km: 2\.[01] km at 5%/)).toBeOnTheScreen();
});

test('off the line, a notice gives the distance back', async () => {
  await rideThrough(
    lineThrough([
      [500, 0],
      [500, 300],
    ]),
  );
  expect(screen.getByText('300 m back to the line')).toBeOnTheScreen();
});

test('at the end, Done closes the ride', async () => {
  await rideThrough([at(29_990)]);
  await press('Done');
  expect(screen.queryByText('You have arrived')).toBeNull();
});

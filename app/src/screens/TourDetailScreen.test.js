import { distanceM } from '@radblatt/shared/geo/distance.js';
import { at, trackThrough } from '@radblatt/shared/touring/test/tracks.js';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { launchApp } from '../../test/launchApp.js';
import { installRegion } from '../../test/regions.js';
import { renderApp } from '../../test/renderApp.js';
import { storeTour } from '../../test/touring.js';
import { catalogueTour, press, typeInto } from '../../test/tours.js';
import { findTour } from '../data/tours/tourQueries.js';
import { renameTour } from '../data/tours/tourThunks.js';

const OVER_A_HILL = {
  geometry: [
    [...at(0), 500],
    [...at(5000), 700],
    [...at(10_000), 650],
  ],
  segmentStarts: [0],
};

async function open(app, tourId) {
  await renderApp({ app, route: { name: 'TourDetail', params: { tourId } } });
  await screen.findByRole('button', { name: 'Show on map' });
  return app;
}

async function openOwnTour(changes) {
  const app = await launchApp();
  await storeTour(app, { track: OVER_A_HILL, ...changes });
  return open(app, 'east');
}

async function openSignpostedRoute() {
  const app = await launchApp();
  await installRegion(app, { tours: [catalogueTour()] });
  return open(app, 'iller');
}

const pinNamed = ({ controls }, name) => controls.map.pins().find(pin => pin.label === name);

test('it shows length, ascent and descent', async () => {
  await openOwnTour();
  for (const figure of ['Length: 10.0 km', 'Ascent: 200 m', 'Descent: 50 m']) {
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  }
});

test('without heights, the chart says why it is missing', async () => {
  await openOwnTour({ track: trackThrough([0, 0], [2000, 0]) });
  expect(screen.getByText('No elevation profile: this line has no heights.')).toBeOnTheScreen();
});

test('the map marks the start and the end', async () => {
  const app = await openOwnTour();
  expect(distanceM(pinNamed(app, 'Start').position, at(0))).toBeLessThan(1);
  expect(distanceM(pinNamed(app, 'Finish').position, at(10_000))).toBeLessThan(1);
});

test('a tap a quarter along the chart marks that spot on the map', async () => {
  const app = await openOwnTour();
  await fireEventAsync(screen.getByTestId('elevation-chart'), 'layout', {
    nativeEvent: { layout: { width: 200 } },
  });
  await act(async () =>
    fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x: 50 }]),
  );
  expect(distanceM(pinNamed(app, 'Marked spot').position, at(2500))).toBeLessThan(1);
});

test('a catalogue tour is described in the rider’s language', async () => {
  await openSignpostedRoute();
  expect(screen.getByText('Along the river.')).toBeOnTheScreen();
});

test('a catalogue tour cannot be exported, renamed or deleted', async () => {
  await openSignpostedRoute();
  expect(screen.queryAllByRole('button', { name: /Export GPX|Rename|Delete/ })).toEqual([]);
});

test('a new name is shown once it is saved', async () => {
  await openOwnTour();
  await press('Rename');
  await typeInto('Name', ' Hill ride ');
  await press('Save');
  expect(await screen.findByRole('heading', { name: 'Hill ride' })).toBeOnTheScreen();
});

test('a change that leaves the line alone does not read it again', async () => {
  const { controls, store } = await openOwnTour();
  controls.sqlite.startLog();
  await act(() => store.dispatch(renameTour('east', 'Hill ride')));
  await screen.findByRole('heading', { name: 'Hill ride' });
  expect(controls.sqlite.statements).not.toContainEqual(expect.stringContaining('tour_chunks'));
});

test('a line that was changed is shown anew', async () => {
  const app = await openOwnTour();
  await act(() => storeTour(app, { track: trackThrough([0, 0], [2000, 0]) }));
  await screen.findByLabelText('Length: 2.0 km');
  expect(distanceM(pinNamed(app, 'Finish').position, at(2000))).toBeLessThan(1);
});

test('turned round, a tour climbs what it descended', async () => {
  await openOwnTour();
  await press('Opposite direction', 'switch');
  expect(await screen.findByLabelText('Ascent: 50 m')).toBeOnTheScreen();
});

test('a blank name is refused beside the field', async () => {
  await openOwnTour();
  await press('Rename');
  await typeInto('Name', '  ');
  await press('Save');
  expect(screen.getByText('Give the tour a name')).toBeOnTheScreen();
});

test('a tour is deleted once the rider confirms', async () => {
  const { services } = await openOwnTour();
  await press('Delete');
  await screen.findByText('Delete “Due east”?');
  await press('Delete');
  await screen.findByRole('button', { name: 'Plan' });
  expect(await findTour(services.database, 'east')).toBeNull();
});

test('a tour is kept when the rider cancels its deletion', async () => {
  const { services } = await openOwnTour();
  await press('Delete');
  await press('Cancel');
  expect(await findTour(services.database, 'east')).not.toBeNull();
});

test('an export that fails is reported', async () => {
  const { controls } = await openOwnTour();
  controls.sharing.failNext();
  await press('Export GPX');
  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

test('a tour that is gone says so', async () => {
  await renderApp({ route: { name: 'TourDetail', params: { tourId: 'gone' } } });
  expect(await screen.findByText('This tour is no longer on the device')).toBeOnTheScreen();
});

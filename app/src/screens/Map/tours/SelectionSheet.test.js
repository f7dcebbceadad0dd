import { at, trackThrough } from '@radblatt/shared/touring/test/tracks.js';
import { act, screen } from '@testing-library/react-native';
import { launchApp } from '../../../../test/launchApp.js';
import { installRegion } from '../../../../test/regions.js';
import { renderApp } from '../../../../test/renderApp.js';
import { storeTour } from '../../../../test/touring.js';
import { catalogueTour, press, storeHighlight } from '../../../../test/tours.js';

let map;

// A signposted route runs north, an own tour east and an expert tour west, all from one café.
beforeEach(async () => {
  const app = await launchApp();
  const westwards = catalogueTour({
    type: 'expert',
    name: 'Due west',
    track: trackThrough([0, 0], [-4000, 0]),
  });
  await installRegion(app, { tours: [catalogueTour(), westwards] });
  await storeTour(app);
  await storeHighlight(app);
  await renderApp({ app });
  map = app.controls.map;
  await act(async () => map.panTo(at(0), 13));
});

const tap = position => act(async () => map.press(position));

test.each([
  ['Iller-Radweg', at(50, 2000)],
  ['Due east', at(2000, 50)],
  ['Due west', at(-2000, 50)],
])('a tap on %s opens its sheet', async (name, position) => {
  await tap(position);
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('a tap beside every line opens nothing', async () => {
  await tap(at(1000, 1000));
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('where tours share a way, the rider chooses one', async () => {
  await tap(at(0));
  await screen.findByText('3 tours run here');
  await press(/Iller-Radweg/);
  expect(screen.getByText('Along the river.')).toBeOnTheScreen();
});

test('a tour’s sheet leads to its detail', async () => {
  await tap(at(0, 2000));
  await press('Details');
  expect(await screen.findByLabelText('Elevation profile')).toBeOnTheScreen();
});

test('a shown tour stays on the map until it is hidden', async () => {
  await tap(at(0, 2000));
  await press('Show on map');
  await screen.findByTestId('tour-line');
  await press('Hide from map');
  expect(screen.queryByTestId('tour-line')).toBeNull();
});

test('a tap on a highlight’s pin shows its note', async () => {
  await screen.findByLabelText('Café Klingel');
  await act(async () => map.pressPin('Café Klingel'));
  expect(await screen.findByText('Plum cake')).toBeOnTheScreen();
});

test('a long press offers a highlight and a plan', async () => {
  await act(async () => map.longPress(at(1000, 1000)));
  expect(screen.getAllByRole('button', { name: /Add highlight here|Plan from here/ })).toHaveLength(
    2,
  );
});

test('tours and highlights out of view are not mounted', async () => {
  await screen.findAllByTestId('tour-outline');
  await act(async () => map.panTo(at(0, -60_000), 13));
  expect([
    ...screen.queryAllByTestId('tour-outline'),
    ...screen.queryAllByLabelText('Café Klingel'),
  ]).toEqual([]);
});

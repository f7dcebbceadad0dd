import { at, trackThrough } from '@radblatt/shared/touring/test/tracks.js';
import { act, screen } from '@testing-library/react-native';
import { launchApp } from '../../test/launchApp.js';
import { installRegion } from '../../test/regions.js';
import { renderApp } from '../../test/renderApp.js';
import { storeTour } from '../../test/touring.js';
import { catalogueTour, press } from '../../test/tours.js';

const route = { name: 'Tours' };
const routeThrough = (name, ...corners) => catalogueTour({ name, track: trackThrough(...corners) });

const rowLabels = async () =>
  (await screen.findAllByRole('button', { name: /, Ascent/ })).map(
    row => row.props.accessibilityLabel,
  );
const rowNames = async () => (await rowLabels()).map(label => label.split(',')[0]);

async function openRoutes(riesFields) {
  const app = await launchApp();
  await installRegion(app, {
    tours: [
      routeThrough('Iller', [0, 0], [0, 30_000]),
      routeThrough('Ämterweg', [9000, 0], [9000, 4000]),
    ],
  });
  await installRegion(app, {
    id: 'de-ries',
    name: 'Ries',
    tours: [routeThrough('Donau', [3000, 29_000], [9000, 29_000])],
    ...riesFields,
  });
  await renderApp({ app, route });
  await press('Signposted routes', 'tab');
  return app;
}

test('without a region, the list says how to get tours', async () => {
  await renderApp({ route });
  expect(await screen.findByText('Download a region to see its tours')).toBeOnTheScreen();
});

test('without own tours, the list says how to make one', async () => {
  await renderApp({ route });
  await press('My tours', 'tab');
  expect(
    await screen.findByText('No own tours yet — plan, record or import one'),
  ).toBeOnTheScreen();
});

test('a row has the tour’s name, length, ascent and region', async () => {
  const app = await launchApp();
  await installRegion(app, { tours: [catalogueTour({ type: 'expert', ascentM: 80 })] });
  await renderApp({ app, route });
  expect(await rowLabels()).toEqual(['Iller-Radweg, 4.0\u00a0km, Ascent 80\u00a0m, Kempten']);
});

test('tours are sorted by name, an umlaut beside its letter', async () => {
  await openRoutes();
  expect(await rowNames()).toEqual(['Ämterweg', 'Donau', 'Iller']);
});

test('by distance, a route that passes close by comes first although it starts far away', async () => {
  const { controls } = await openRoutes();
  controls.gps.moveTo(at(100, 29_000));
  await press(/^Sort by/);
  await press('Distance from me', 'radio');
  await screen.findByText(/100\sm away/);
  expect(await rowNames()).toEqual(['Iller', 'Donau', 'Ämterweg']);
});

test('the region filter keeps that region’s tours', async () => {
  await openRoutes();
  await press(/^Region/);
  await press('Ries', 'radio');
  expect(await rowNames()).toEqual(['Donau']);
});

test('the length filter keeps the tours in its range', async () => {
  await openRoutes();
  await press(/^Length/);
  await press('25–50 km', 'radio');
  expect(await rowNames()).toEqual(['Iller']);
});

test('filters that match nothing can be cleared', async () => {
  await openRoutes();
  await press(/^Length/);
  await press('From 100 km', 'radio');
  await press('Clear filters');
  expect(await rowNames()).toHaveLength(3);
});

test('the tours of a region whose subscription has ended are not listed', async () => {
  await openRoutes({ productId: 'region.de_ries' });
  expect(await rowNames()).toEqual(['Ämterweg', 'Iller']);
});

test('a tour that is saved appears in the open list', async () => {
  const app = await renderApp({ route });
  await press('My tours', 'tab');
  await act(() => storeTour(app));
  expect(await rowNames()).toEqual(['Due east']);
});

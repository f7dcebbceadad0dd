import { searchEndpoint } from '@radblatt/shared/api/search.js';
import { distanceM } from '@radblatt/shared/geo/distance.js';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../../test/launchApp.js';
import { renderApp } from '../../test/renderApp.js';
import { storeTour } from '../../test/touring.js';
import { press, storeHighlight, typeInto } from '../../test/tours.js';

const village = name => ({
  name,
  type: 'village',
  near: 'Kempten',
  lon: 10.5,
  lat: 47.6,
  distanceM: 12_300,
});

async function openSearch({ answer = ({ query }) => [village(query.q)], purpose = 'map' } = {}) {
  const app = await launchApp();
  const server = jest.fn(answer);
  app.controls.server.answer(searchEndpoint, server);
  await storeHighlight(app);
  await storeTour(app, { name: 'Klingel loop' });
  await renderApp({ app, route: { name: 'Search', params: { purpose } } });
  jest.useFakeTimers();
  return { ...app, askedFor: () => server.mock.calls.map(([request]) => request.query.q) };
}

afterEach(() => jest.useRealTimers());

const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

async function type(text, thenWaitMs = 300) {
  await typeInto(/^Search (places and tours|for a waypoint)/, text);
  await wait(thenWaitMs);
}

test('two characters are not searched for', async () => {
  const { askedFor } = await openSearch();
  await type('Oy ');
  expect(askedFor()).toEqual([]);
});

test('only what stands for 300 ms is searched for', async () => {
  const { askedFor } = await openSearch();
  await type('Wer', 299);
  await type('Wertach');
  expect(askedFor()).toEqual(['Wertach']);
});

test('a row has the place’s name, type, nearby town and distance', async () => {
  await openSearch();
  await type('Wertach');
  expect(await screen.findByRole('button', { name: /Wertach/ })).toHaveTextContent(
    /WertachVillage · Kempten12\.3\skm/,
  );
});

test('a row has a distance before the rider is located or has moved the map', async () => {
  await openSearch({ answer: () => [] });
  await type('Klingel');
  expect(await screen.findByRole('button', { name: /Café Klingel/ })).toHaveTextContent(/\d\skm/);
});

test('a tap on a row centres the map there', async () => {
  const { controls } = await openSearch();
  await type('Wertach');
  await press(/Wertach/);
  await waitFor(() =>
    expect(distanceM(controls.map.camera().centre, [10.5, 47.6])).toBeLessThan(1000),
  );
});

test('a late reply does not replace a newer one', async () => {
  const answer = ({ query }) =>
    new Promise(resolve => setTimeout(resolve, query.q === 'Slow' ? 2000 : 0, [village(query.q)]));
  await openSearch({ answer });
  await type('Slow');
  await type('Quick', 5000);
  expect(screen.getByText('Quick')).toBeOnTheScreen();
});

test('offline, it says so and finds what is on the device', async () => {
  const { controls } = await openSearch();
  await act(async () => controls.network.setOnline(false));
  await type('Klingel');
  await screen.findByText('Café Klingel');
  expect(screen.getByText('Online search unavailable')).toBeOnTheScreen();
});

test('a server that times out counts as unavailable', async () => {
  await openSearch({ answer: () => Promise.reject({ code: 'ECONNABORTED' }) });
  await type('Klingel');
  expect(await screen.findByText('Online search unavailable')).toBeOnTheScreen();
});

test('a search without results says what to try', async () => {
  await openSearch({ answer: () => [] });
  await type('Atlantis');
  expect(await screen.findByText('Nothing found for “Atlantis”')).toBeOnTheScreen();
});

test('a tour is not offered as a waypoint', async () => {
  await openSearch({ answer: () => [], purpose: 'waypoint' });
  await type('Klingel');
  await screen.findByText('Café Klingel');
  expect(screen.queryByText('Klingel loop')).toBeNull();
});

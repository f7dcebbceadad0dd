import { catalogueEndpoint } from '@radblatt/shared/api/catalogue.js';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { launchApp } from '../../test/launchApp.js';
import { installRegion, regionOf } from '../../test/regions.js';
import { renderApp } from '../../test/renderApp.js';
import { targetRequested } from '../data/map/mapSlice.js';

const KEMPTEN = [10.32, 47.7];
const HAMBURG = [10, 53.55];
const TOWN = { name: 'Durach', type: 'village', importance: 5, lon: 10.34, lat: 47.69 };

let app;
let kempten;

const near = position => position.map(degrees => expect.closeTo(degrees, 1));
const panTo = (position, zoom) => act(() => app.controls.map.panTo(position, zoom));
const regionFolders = () =>
  app.controls.map.tileLayers().flatMap(layer => layer.tileCachePath ?? []);

test('a fresh install opens on the regions that are offered', async () => {
  const regions = [regionOf({ bbox: [9.8, 53.45, 10.2, 53.65] })];
  const prepare = ({ controls }) =>
    controls.server.answer(catalogueEndpoint, () => ({ regions, tours: [] }));
  app = await renderApp({ prepare });
  expect(app.controls.map.camera().centre).toEqual(near(HAMBURG));
});

describe('with a downloaded region', () => {
  beforeEach(async () => {
    app = await launchApp();
    kempten = await installRegion(app, { towns: [TOWN] });
    await installRegion(app, { id: 'de-ries', bbox: [10.3, 48.68, 11, 49.05] });
    await renderApp({ app });
    await panTo(KEMPTEN, 13);
  });

  test('the tiles of the region in view are mounted, and no others', () => {
    expect(regionFolders()).toEqual([kempten.folder]);
  });

  test('there is no banner over it', () => {
    expect(screen.queryByText('Get regions')).toBeNull();
  });

  test('outside it, the banner leads to the Map Store', async () => {
    await panTo(HAMBURG, 13);
    await fireEventAsync.press(screen.getByText('Get regions'));
    expect(await screen.findByText('Map Store')).toBeOnTheScreen();
  });

  test('choosing the open map takes it away', async () => {
    await fireEventAsync.press(screen.getByRole('button', { name: 'Map layers' }));
    await fireEventAsync.press(screen.getByRole('radio', { name: 'Open map' }));
    expect(regionFolders()).toEqual([]);
  });

  test('from far out and offline, its towns are still named', async () => {
    await act(() => app.controls.network.setOnline(false));
    await panTo(KEMPTEN, 8);
    expect(await screen.findByText('Durach')).toBeOnTheScreen();
  });

  test('the last view is back after a restart', async () => {
    await panTo(HAMBURG, 11);
    await screen.unmountAsync();
    app = await renderApp({ app: await app.relaunch() });
    expect(app.controls.map.camera()).toMatchObject({
      centre: [expect.closeTo(10, 2), expect.closeTo(53.55, 2)],
      zoom: 11,
    });
  });

  test('a search result gets a pin with its name', async () => {
    await act(async () =>
      app.store.dispatch(targetRequested({ position: HAMBURG, label: 'Hamburg' })),
    );
    expect(app.controls.map.pins()).toContainEqual({ label: 'Hamburg', position: HAMBURG });
  });
});

import { catalogueEndpoint } from '@radblatt/shared/api/catalogue.js';
import { launchShop } from '../../../test/launchShop.js';
import { regionOf } from '../../../test/regions.js';
import { passThrough } from '../../../test/touring.js';
import { checkPurchases } from '../billing/billingThunks.js';
import { refreshCatalogue } from '../catalogue/catalogueThunks.js';
import { listTours } from '../tours/tourQueries.js';
import { deleteRegion } from './installThunks.js';
import { mapsDir } from './mapFolders.js';
import { refreshTours } from './refreshTours.js';
import { readPlaces } from './regionFiles.js';
import { selectCatalogueRegions, selectUsableRegions } from './regionSelectors.js';
import { selectRegionsToFetch } from './storeSelectors.js';

const expertTour = name => ({
  id: `kempten-${name}`,
  regionId: 'kempten',
  type: 'expert',
  name,
  description: '',
  descriptions: { de: '', en: '' },
  lengthKm: 1.1,
  ascentM: 0,
  descentM: 0,
  geometry: [
    [10.3, 47.7, 700],
    [10.3, 47.71, 700],
  ],
  segmentStarts: [0],
});

async function tourNames({ services }) {
  return (await listTours(services.database, { type: 'expert' })).map(tour => tour.name);
}

async function shopWithKempten() {
  const shop = await launchShop();
  shop.publisher.publish(regionOf({ id: 'kempten' }), [expertTour('Iller')]);
  await shop.download('kempten');
  return shop;
}

test('a download brings the region’s tours', async () => {
  expect(await tourNames(await shopWithKempten())).toEqual(['Iller']);
});

test('the catalogue is there after an offline restart', async () => {
  const shop = await launchShop();
  shop.controls.network.setOnline(false);
  const { store } = await shop.relaunch();
  expect(selectCatalogueRegions(store.getState())).toHaveLength(4);
});

test('a higher version in the catalogue is offered as an update', async () => {
  const shop = await shopWithKempten();
  shop.publisher.publish(regionOf({ id: 'kempten', version: 2 }));
  await shop.dispatch(refreshCatalogue());
  expect(shop.statusOf('kempten').state).toBe('updateAvailable');
});

test('the old version stays on the map while its update downloads', async () => {
  const shop = await shopWithKempten();
  shop.publisher.publish(regionOf({ id: 'kempten', version: 2 }));
  await shop.dispatch(refreshCatalogue());
  await Promise.all([shop.holdAtPart(3), shop.queue('kempten')]);
  expect(await shop.tilesOf('kempten')).toEqual(Array(4).fill('kempten 1'));
});

test('changed tours arrive without a new download', async () => {
  const shop = await shopWithKempten();
  shop.publisher.publish(regionOf({ id: 'kempten', toursHash: 'second' }), [expertTour('Lakes')]);
  await shop.dispatch(refreshCatalogue());
  await shop.dispatch(refreshTours());
  expect(await tourNames(shop)).toEqual(['Lakes']);
});

test('deleting a download removes its files and its tours', async () => {
  const shop = await shopWithKempten();
  await shop.dispatch(deleteRegion('kempten'));
  expect([await shop.mapFolders(), await tourNames(shop)]).toEqual([[], []]);
});

test('a download can be deleted when the disk is too full for the database', async () => {
  const shop = await shopWithKempten();
  shop.controls.sqlite.setDiskFull(true);
  await shop.dispatch(deleteRegion('kempten'));
  expect([await shop.mapFolders(), shop.usableIds()]).toEqual([[], []]);
});

test('a downloaded region that leaves the catalogue stays usable and listed', async () => {
  const shop = await shopWithKempten();
  shop.controls.server.answer(catalogueEndpoint, () => ({ regions: [], tours: [] }));
  await shop.dispatch(refreshCatalogue());
  expect([shop.usableIds(), shop.statusOf('kempten').state]).toEqual([['kempten'], 'downloaded']);
});

test('a phone set up from a backup, which has no maps, offers them for download', async () => {
  const oldPhone = await shopWithKempten();
  const { files } = oldPhone.services.device;
  await files.remove(mapsDir(files));
  expect((await oldPhone.relaunch()).statusOf('kempten').action).toBe('download');
});

test('a check of the store leaves the list of usable regions the same object', async () => {
  const shop = await shopWithKempten();
  const before = selectUsableRegions(shop.store.getState());
  shop.controls.billing.grant('region.allgaeu');
  await shop.dispatch(checkPurchases());
  expect(selectUsableRegions(shop.store.getState())).toBe(before);
});

test('a GPS fix does not make “Download all” go through the regions again', async () => {
  const shop = await shopWithKempten();
  const before = selectRegionsToFetch(shop.store.getState());
  passThrough(shop, [[10.3, 47.7]]);
  expect(selectRegionsToFetch(shop.store.getState())).toBe(before);
});

test('a region’s places are read from disk once', async () => {
  const { store, services, controls } = await shopWithKempten();
  const [region] = selectUsableRegions(store.getState());
  await readPlaces(services.device.files, region);
  await readPlaces(services.device.files, region);
  expect(controls.files.reads).toEqual([`${region.folder}/places.json`]);
});

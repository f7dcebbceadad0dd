import { catalogueEndpoint } from '@radblatt/shared/api/catalogue.js';
import { SUBSCRIPTION_PRODUCT_IDS } from '@radblatt/shared/products.js';
import {
  act,
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchShop } from '../../test/launchShop.js';
import { installRegion, regionOf } from '../../test/regions.js';
import { renderApp } from '../../test/renderApp.js';
import { buyProduct, checkPurchases } from '../data/billing/billingThunks.js';

const STORE = { name: 'Store' };
const DAY_MS = 24 * 60 * 60 * 1000;

const press = async name => userEvent.press(await screen.findByRole('button', { name }));
const row = id => within(screen.getByTestId(`region-${id}`));
const subscribe = shop => shop.dispatch(buyProduct(SUBSCRIPTION_PRODUCT_IDS.yearly));

async function openStore({ setUp, regionId, ...options } = {}) {
  const shop = await launchShop(options);
  await setUp?.(shop);
  await renderApp({ app: shop, route: { ...STORE, params: { regionId } } });
  return shop;
}

test('a free region is got, then downloaded', async () => {
  await openStore();
  await press('Get Kempten');
  await press('Download Kempten');
  expect(await row('kempten').findByText('Downloaded')).toBeOnTheScreen();
});

test('a region is bought at the store’s price', async () => {
  await openStore();
  await press('Buy Allgäu for €6.99');
  expect(await row('allgaeu').findByText('Owned')).toBeOnTheScreen();
});

test('a purchase that awaits payment says so', async () => {
  await openStore({ setUp: shop => shop.controls.billing.answerNextPurchase('pending') });
  await press('Buy Allgäu for €6.99');
  expect(await row('allgaeu').findByText('Payment pending')).toBeOnTheScreen();
});

test('"Download all" shows the total size before anything is queued', async () => {
  const shop = await openStore({ setUp: subscribe });
  await press('Download all');
  expect(screen.getByLabelText(/^Total size: [\d.]+\skB$/)).toBeOnTheScreen();
  expect(shop.statusOf('kempten').state).toBe('notDownloaded');
});

test('"Cancel all" empties the queue', async () => {
  const shop = await openStore({
    setUp: app => Promise.all([app.holdAtPart(1), app.queue('kempten', 'ries')]),
  });
  await press('Cancel all');
  await press('Cancel downloads');
  expect(['kempten', 'ries'].map(id => shop.statusOf(id).action)).toEqual(['download', 'download']);
});

test('a download that has parts is not cancelled without a question', async () => {
  const shop = await openStore({
    setUp: app => Promise.all([app.holdAtPart(2), app.queue('kempten')]),
  });
  await press('Cancel download of Kempten');
  await press('Keep downloading');
  expect(shop.statusOf('kempten').state).toBe('downloading');
});

test('a download that does not fit says "Not enough space"', async () => {
  await openStore({ setUp: shop => shop.controls.files.setFreeBytes(100) });
  await press('Get Kempten');
  await press('Download Kempten');
  expect(await row('kempten').findByText('Not enough space')).toBeOnTheScreen();
});

test('a download is deleted after a question', async () => {
  const shop = await openStore({ setUp: app => app.download('kempten'), regionId: 'kempten' });
  await press('Delete download');
  expect(shop.usableIds()).toEqual(['kempten']);
  await press('Delete');
  await waitFor(() => expect(shop.usableIds()).toEqual([]));
});

test('a lapsed region says how to get it back', async () => {
  await openStore({ setUp: shop => installRegion(shop, shop.publisher.region('allgaeu')) });
  const message = 'Subscription ended — renew or buy this region';
  expect(row('allgaeu').getByText(message)).toBeOnTheScreen();
});

test('on a period’s last day the card warns that renewal needs a moment online', async () => {
  const shop = await openStore();
  const orderedAt = Date.now() - 6.5 * DAY_MS;
  shop.controls.billing.grant(SUBSCRIPTION_PRODUCT_IDS.weekly, { orderedAt });
  await act(() => shop.dispatch(checkPurchases()));
  expect(screen.getByText(/needs a moment online/)).toBeOnTheScreen();
});

test('the subscription is managed in this platform’s store', async () => {
  const { controls } = await openStore();
  await fireEventAsync.press(screen.getByRole('link', { name: 'Manage plan' }));
  const host = Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' });
  expect(controls.links.opened).toEqual([expect.stringContaining(host)]);
});

test('the subscription card links to the privacy policy that the build names', async () => {
  const { controls } = await openStore();
  await fireEventAsync.press(screen.getByRole('link', { name: 'Privacy policy' }));
  expect(controls.links.opened).toEqual(['https://radblatt.example/privacy']);
});

test('a restore that cannot reach the store shows an error', async () => {
  await openStore({ setUp: shop => shop.controls.billing.setReachable(false) });
  await press('Restore purchases');
  expect(await screen.findByText(/The store could not be reached/)).toBeOnTheScreen();
});

test('the filter field narrows the list', async () => {
  await openStore();
  await fireEventAsync.changeText(screen.getByLabelText('Find a region'), 'allgau');
  const testIds = screen.getAllByTestId(/^region-/).map(card => card.props.testID);
  expect(testIds).toEqual(['region-allgaeu']);
});

test('offline, the saved catalogue shows with a note', async () => {
  await openStore({ setUp: shop => shop.controls.network.setOnline(false) });
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByText('Kempten')).toBeOnTheScreen();
});

test('a catalogue that never loaded can be tried again', async () => {
  const { controls } = await renderApp({ route: STORE });
  await screen.findByText('No connection to the server');
  controls.server.answer(catalogueEndpoint, () => ({ regions: [regionOf()], tours: [] }));
  await press('Try again');
  expect(await screen.findByText('Kempten')).toBeOnTheScreen();
});

test('progress on one of 110 regions re-renders only its row and the storage bar', async () => {
  const regions = Array.from({ length: 110 }, (_, index) =>
    regionOf({ id: `r${100 + index}`, name: `Region ${100 + index}` }),
  );
  const shop = await openStore({ regions });
  const held = shop.holdAtPart(1);
  await act(() => Promise.all([held, shop.queue('r101')]));
  const release = await held;

  // React hands an element new props exactly when the component that holds it has rendered again.
  const elements = () => screen.root.findAll(() => true);
  const propsBefore = new Set(elements().map(element => element.props));
  await act(() => Promise.all([shop.holdAtPart(2), release()]));

  const areaOf = element => element && (element.props.testID ?? areaOf(element.parent));
  const renewed = elements().filter(element => !propsBefore.has(element.props));
  expect(new Set(renewed.map(areaOf))).toEqual(new Set(['region-r101', 'storage-bar']));
});

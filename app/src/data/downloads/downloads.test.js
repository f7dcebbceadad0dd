import { SUBSCRIPTION_PRODUCT_IDS } from '@radblatt/shared/products.js';
import { waitFor } from '@testing-library/react-native';
import { launchShop } from '../../../test/launchShop.js';
import { buyProduct, restorePurchases } from '../billing/billingThunks.js';
import { selectInstall } from '../regions/installsSlice.js';
import { cancelDownloads } from './downloadThunks.js';

const fetched = shop => shop.publisher.partRequests.map(part => `${part.regionId} ${part.index}`);

function breakOffAtPart(shop, brokenIndex) {
  shop.publisher.beforePart = ({ index }) => {
    if (index === brokenIndex) throw new Error('Connection reset');
  };
}

afterEach(() => jest.useRealTimers());

test('a second region waits while the first one downloads', async () => {
  const shop = await launchShop();
  await Promise.all([shop.holdAtPart(2), shop.queue('kempten', 'ries')]);
  expect(shop.statusOf('kempten')).toMatchObject({ state: 'downloading', progress: 0.5 });
  expect(shop.statusOf('ries').state).toBe('queued');
});

test('an install reads no file into JavaScript', async () => {
  const shop = await launchShop();
  await shop.download('kempten');
  expect([shop.usableIds(), shop.controls.files.reads]).toEqual([['kempten'], []]);
});

test('the screen stays on for as long as a download runs', async () => {
  const shop = await launchShop();
  const [release] = await Promise.all([shop.holdAtPart(2), shop.queue('kempten')]);
  expect(shop.controls.screen.isKeptAwake()).toBe(true);
  release();
  await waitFor(() => expect(shop.controls.screen.isKeptAwake()).toBe(false));
});

test('maps are left out of device backups', async () => {
  const shop = await launchShop({ os: 'ios' });
  await shop.download('kempten');
  const { folder } = selectInstall(shop.store.getState(), 'kempten');
  expect(shop.controls.files.isBackedUp(folder)).toBe(false);
});

test('with less than 1.1 times its size free, a download does not start', async () => {
  const shop = await launchShop();
  shop.controls.files.setFreeBytes(shop.publisher.region('kempten').packageBytes * 1.09);
  await shop.download('kempten');
  expect([shop.statusOf('kempten').failure, fetched(shop)]).toEqual(['noSpace', []]);
});

test('space is checked when a download’s turn comes, not when it is queued', async () => {
  const shop = await launchShop();
  shop.controls.files.setFreeBytes(shop.publisher.region('kempten').packageBytes * 1.11);
  await shop.download('kempten', 'ries');
  expect([shop.usableIds(), shop.statusOf('ries').failure]).toEqual([['kempten'], 'noSpace']);
});

test('cancelling a running download removes its parts and starts the next', async () => {
  const shop = await launchShop();
  await Promise.all([shop.holdAtPart(2), shop.queue('kempten', 'ries')]);
  await shop.dispatch(cancelDownloads(['kempten']));
  await shop.untilState('ries', 'downloaded');
  expect(await shop.mapFolders()).toEqual([expect.stringMatching(/^ries-/)]);
});

test('after a restart the queue goes on from the part that was in flight', async () => {
  const killed = await launchShop();
  await Promise.all([killed.holdAtPart(2), killed.queue('kempten', 'ries')]);
  const shop = await killed.relaunch();
  await shop.untilState('ries', 'downloaded');
  expect(fetched(shop).slice(3, 6)).toEqual(['kempten 2', 'kempten 3', 'ries 0']);
});

test('a download asked for offline starts on reconnecting', async () => {
  const shop = await launchShop();
  shop.controls.network.setOnline(false);
  await shop.queue('kempten');
  expect(shop.statusOf('kempten').state).toBe('queued');
  shop.controls.network.setOnline(true);
  await shop.untilState('kempten', 'downloaded');
});

test('a lost connection holds the queue, and does not fail every region in it', async () => {
  const shop = await launchShop();
  breakOffAtPart(shop, 1);
  await shop.download('kempten', 'ries');
  expect(shop.statusOf('kempten').failure).toBe('connection');
  expect(shop.statusOf('ries').state).toBe('queued');
});

test('a download that broke off in the background goes on in the foreground', async () => {
  const shop = await launchShop();
  shop.controls.lifecycle.setForeground(false);
  breakOffAtPart(shop, 1);
  await shop.download('kempten');
  shop.controls.lifecycle.setForeground(true);
  expect(shop.statusOf('kempten').failure).toBeNull();
});

test('on a connection that stays broken, the pauses between tries double', async () => {
  const shop = await launchShop();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  breakOffAtPart(shop, 0);
  await shop.download('kempten');
  await jest.advanceTimersByTimeAsync((5 + 10 + 20 + 39) * 1000);
  expect(fetched(shop)).toHaveLength(4);
});

test('a region that the server cannot send does not hold up the others', async () => {
  const shop = await launchShop();
  shop.publisher.beforePart = ({ regionId }) => regionId === 'kempten' && 500;
  await shop.download('kempten', 'ries');
  expect([shop.statusOf('kempten').failure, shop.usableIds()]).toEqual(['server', ['ries']]);
});

test('a package in a newer format asks for a newer app', async () => {
  const shop = await launchShop();
  shop.publisher.formatVersion = 99;
  await shop.download('kempten');
  expect(shop.statusOf('kempten').failure).toBe('appTooOld');
});

test('a download stops when its subscription ends', async () => {
  const shop = await launchShop();
  await shop.dispatch(buyProduct(SUBSCRIPTION_PRODUCT_IDS.weekly));
  const [release] = await Promise.all([shop.holdAtPart(1), shop.queue('allgaeu')]);
  shop.controls.billing.endSubscription();
  await shop.dispatch(restorePurchases());
  release();
  await shop.untilState('allgaeu', 'failed');
  expect(shop.statusOf('allgaeu').failure).toBe('notEntitled');
});

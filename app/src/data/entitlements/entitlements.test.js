import { SUBSCRIPTION_PRODUCT_IDS } from '@radblatt/shared/products.js';
import { launchShop } from '../../../test/launchShop.js';
import { buyProduct, checkPurchases } from '../billing/billingThunks.js';
import { withPurchases } from './entitlementRules.js';
import { selectEndingSubscription } from './entitlementsSlice.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const { weekly } = SUBSCRIPTION_PRODUCT_IDS;

/** A weekly subscriber who owns Utrecht, downloads three regions and rides out of reach. */
async function subscriberOnTour() {
  const shop = await launchShop();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  await shop.dispatch(buyProduct(weekly));
  await shop.dispatch(buyProduct('region.utrecht'));
  await shop.download('allgaeu', 'kempten', 'utrecht');
  shop.controls.network.setOnline(false);
  return shop;
}

afterEach(() => jest.useRealTimers());

test('every region shows subscribed, except one that was bought outright', async () => {
  const shop = await subscriberOnTour();
  const accesses = ['allgaeu', 'ries', 'utrecht'].map(id => shop.statusOf(id).access);
  expect(accesses).toEqual(['subscribed', 'subscribed', 'owned']);
});

test('a subscription lapses exactly at its end, and hides only its own regions', async () => {
  const shop = await subscriberOnTour();
  jest.advanceTimersByTime(7 * DAY_MS - 1);
  expect(shop.usableIds()).toEqual(['allgaeu', 'kempten', 'utrecht']);
  jest.advanceTimersByTime(1);
  expect(shop.usableIds()).toEqual(['kempten', 'utrecht']);
});

test('a lapse deletes nothing', async () => {
  const shop = await subscriberOnTour();
  jest.advanceTimersByTime(8 * DAY_MS);
  expect(await (await shop.relaunch()).tilesOf('allgaeu')).toHaveLength(4);
});

test('after a lapse, free regions are free again', async () => {
  const shop = await subscriberOnTour();
  jest.advanceTimersByTime(8 * DAY_MS);
  expect(shop.statusOf('ries')).toMatchObject({ access: 'free', action: 'get' });
});

test('a lapse while timers were asleep is noticed on return to the foreground', async () => {
  const shop = await subscriberOnTour();
  shop.controls.lifecycle.setForeground(false);
  jest.setSystemTime(Date.now() + 8 * DAY_MS);
  shop.controls.lifecycle.setForeground(true);
  expect(shop.statusOf('allgaeu').isLapsed).toBe(true);
});

test('reconnecting finds the renewal and brings the maps back', async () => {
  const shop = await subscriberOnTour();
  jest.advanceTimersByTime(8 * DAY_MS);
  shop.controls.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(shop.usableIds()).toContain('allgaeu');
});

test('a subscriber who is online as the period ends keeps the maps', async () => {
  const shop = await subscriberOnTour();
  shop.controls.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(7 * DAY_MS + 1000);
  expect(shop.usableIds()).toContain('allgaeu');
});

test('the renewal warning begins a day ahead', async () => {
  const { store } = await subscriberOnTour();
  jest.advanceTimersByTime(6 * DAY_MS - 1);
  expect(selectEndingSubscription(store.getState())).toBeNull();
  jest.advanceTimersByTime(1);
  expect(selectEndingSubscription(store.getState())).toMatchObject({ productId: weekly });
});

test('a cancelled subscription runs to the end of its period', async () => {
  const shop = await subscriberOnTour();
  shop.controls.network.setOnline(true);
  shop.controls.billing.cancelRenewal();
  jest.advanceTimersByTime(6.5 * DAY_MS);
  await shop.dispatch(checkPurchases());
  expect(selectEndingSubscription(shop.store.getState())).toMatchObject({ willRenew: false });
});

test('a stale answer from the store does not shorten a subscription', () => {
  const until = expiresAt => [{ productId: weekly, state: 'purchased', expiresAt }];
  const held = withPurchases([], until(2000), 0);
  expect(withPurchases(held, until(1000), 1)).toMatchObject([{ expiresAt: 2000 }]);
});

import { SUBSCRIPTION_PRODUCT_IDS } from '@radblatt/shared/products.js';
import { Platform } from 'react-native';
import { createFakeBilling } from '../../../dev/fakeBilling.js';
import { createBilling } from './billing.js';
import { createAppStore } from './billing/appStore.js';
import { createPlayStore } from './billing/playStore.js';

const { yearly, weekly } = SUBSCRIPTION_PRODUCT_IDS;
const time = Date.parse;

function billingOnFakeStore() {
  const { libraries, controls } = createFakeBilling({ os: Platform.OS, languageTag: 'en-GB' });
  return { billing: createBilling({ os: Platform.OS, ...libraries }), store: controls };
}

afterEach(() => jest.useRealTimers());

test('plans and regions are priced in one call', async () => {
  const products = await billingOnFakeStore().billing.getProducts(['region.a', yearly]);
  expect(products).toEqual([
    { productId: 'region.a', price: '€6.99' },
    { productId: yearly, price: '€29.99' },
  ]);
});

test('backing out of a purchase throws "cancelled"', async () => {
  const { billing, store } = billingOnFakeStore();
  store.answerNextPurchase('cancelled');
  await expect(billing.purchase('region.a')).rejects.toMatchObject({ reason: 'cancelled' });
});

test('a store out of reach throws "unavailable"', async () => {
  const { billing, store } = billingOnFakeStore();
  store.setReachable(false);
  await expect(billing.restore()).rejects.toMatchObject({ reason: 'unavailable' });
});

test('a purchase that awaits approval is listed as pending', async () => {
  const { billing, store } = billingOnFakeStore();
  store.answerNextPurchase('pending');
  await billing.purchase('region.a');
  expect(await billing.getActive()).toEqual([{ productId: 'region.a', state: 'pending' }]);
});

test('buying what the account already owns gives that purchase', async () => {
  const { billing, store } = billingOnFakeStore();
  store.grant('region.a');
  expect(await billing.purchase('region.a')).toMatchObject({ state: 'purchased', expiresAt: null });
});

test.each([
  ['in its first week', weekly, '2027-03-01T10:00Z', '2027-03-08T10:00Z'],
  ['at the moment of renewal', weekly, '2027-03-08T10:00Z', '2027-03-15T10:00Z'],
  ['after its third weekly renewal', weekly, '2027-03-23T08:00Z', '2027-03-29T10:00Z'],
  ['after its third yearly renewal', yearly, '2030-07-14T08:00Z', '2031-03-01T10:00Z'],
])('a Play subscription %s ends with the running period', async (name, productId, now, end) => {
  jest.useFakeTimers({ now: time(now) });
  const first = { productId, isPaid: true, purchaseTime: time('2027-03-01T10:00Z') };
  const play = createPlayStore({ getPurchases: async type => (type === 'subs' ? [first] : []) });
  expect(await play.getActive()).toMatchObject([{ expiresAt: time(end) }]);
});

describe('an App Store subscription whose period has ended', () => {
  const ended = { productId: weekly, expiresAt: time('2027-03-08') };
  const activeOf = transaction =>
    createAppStore({ getLatestTransactions: async () => [transaction] }).getActive();

  beforeEach(() => jest.useFakeTimers({ now: time('2027-03-09') }));

  test('is not active', async () => {
    expect(await activeOf(ended)).toEqual([]);
  });

  test('stays active through a billing grace period', async () => {
    const graceEndsAt = time('2027-03-14');
    expect(await activeOf({ ...ended, graceEndsAt })).toMatchObject([{ expiresAt: graceEndsAt }]);
  });
});

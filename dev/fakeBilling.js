import { periodEnd } from '@radblatt/app/src/device/billing/periodEnd.js';
import { isSubscription, SUBSCRIPTION_PRODUCT_IDS } from '@radblatt/shared/products.js';
import { createFakePlayBilling } from './billing/fakePlayBilling.js';
import { createFakeStoreKit } from './billing/fakeStoreKit.js';
import { createEmitter } from './standIns/system/createEmitter.js';

const ORDERS_KEY = 'fakeStore:orders';
const REGION_PRICE_EUR = 6.99;
const PLAN_PRICES_EUR = {
  [SUBSCRIPTION_PRODUCT_IDS.yearly]: 29.99,
  [SUBSCRIPTION_PRODUCT_IDS.weekly]: 3.99,
};

const refusal = code => Object.assign(new Error(`The fake store says: ${code}`), { code });

/** A plan renews by itself until it is cancelled, and then runs to the end of that period. */
function withExpiry(order) {
  const { productId, orderedAt, cancelledAt } = order;
  if (!isSubscription(productId)) return { ...order, willRenew: false };
  const expiresAt = periodEnd(productId, orderedAt, cancelledAt ?? Date.now());
  return { ...order, expiresAt, willRenew: !cancelledAt };
}

/**
 * A store that charges nothing, playing the native billing module of either platform. Its one
 * account lives in `memory`, so two apps that are given the same Map share their purchases.
 */
export function createFakeBilling({ os, memory = new Map(), isOnline = () => true, languageTag }) {
  const euros = new Intl.NumberFormat(languageTag, { style: 'currency', currency: 'EUR' });
  const changes = createEmitter();
  let isReachable = true;
  let nextAnswer = null;

  const readOrders = () => memory.get(ORDERS_KEY) ?? [];

  function addOrder(productId, { isPaid = true, orderedAt = Date.now() } = {}) {
    const order = { productId, isPaid, orderedAt };
    memory.set(ORDERS_KEY, [...readOrders().filter(old => old.productId !== productId), order]);
    return withExpiry(order);
  }

  function changeOrders(isMeant, change) {
    const orders = readOrders().map(order => (isMeant(order) ? { ...order, ...change } : order));
    memory.set(ORDERS_KEY, orders);
    changes.emit();
  }

  const changePlans = change => changeOrders(order => isSubscription(order.productId), change);

  function checkReachable() {
    if (!isReachable || !isOnline()) throw refusal('unavailable');
  }

  const store = {
    checkReachable,

    priceList(productIds) {
      checkReachable();
      return productIds.map(productId => ({
        productId,
        price: euros.format(PLAN_PRICES_EUR[productId] ?? REGION_PRICE_EUR),
      }));
    },

    orders() {
      checkReachable();
      return readOrders().map(withExpiry);
    },

    order(productId) {
      checkReachable();
      const answer = nextAnswer;
      nextAnswer = null;
      if (answer === 'cancelled') throw refusal('cancelled');
      return addOrder(productId, { isPaid: answer !== 'pending' });
    },
  };

  return {
    libraries: {
      billing: os === 'ios' ? createFakeStoreKit(store) : createFakePlayBilling(store),
      billingEvents: { addListener: (name, listener) => changes.add(listener) },
    },
    controls: {
      isReachable: () => isReachable,
      setReachable: isNowReachable => (isReachable = isNowReachable),
      answerNextPurchase: answer => (nextAnswer = answer),
      /** A purchase made on another device: this one hears nothing until it asks. */
      grant: addOrder,
      approvePending: () => changeOrders(order => !order.isPaid, { isPaid: true }),
      cancelRenewal: () => changePlans({ cancelledAt: Date.now() }),
      endSubscription: () => changePlans({ revokedAt: Date.now() }),
      refund: productId =>
        changeOrders(order => order.productId === productId, { revokedAt: Date.now() }),
      signOut: () => memory.delete(ORDERS_KEY),
    },
  };
}

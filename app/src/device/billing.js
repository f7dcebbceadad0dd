import { createAppStore } from './billing/appStore.js';
import { BillingFailure } from './billing/BillingFailure.js';
import { createPlayStore } from './billing/playStore.js';

function throwTyped(cause) {
  throw new BillingFailure(cause.code === 'cancelled' ? 'cancelled' : 'unavailable', { cause });
}

/**
 * The Billing interface, the same for both stores. Every call may throw a BillingFailure.
 *
 * A product is `{productId, price}`, with the price as the store words it. A purchase is
 * `{productId, state, expiresAt, willRenew, receipt}`; its state is purchased, revoked, or pending,
 * which has none of the last three.
 */
export function createBilling({ os, billing, billingEvents }) {
  const store = os === 'ios' ? createAppStore(billing) : createPlayStore(billing);

  return {
    subscriptionsUrl: store.subscriptionsUrl,
    termsUrl: store.termsUrl,

    getProducts: productIds => store.getProducts(productIds).catch(throwTyped),
    purchase: productId => store.purchase(productId).catch(throwTyped),
    /** Like getActive, but may ask the rider to sign in to the store. */
    restore: () => store.restore().catch(throwTyped),
    getActive: () => store.getActive().catch(throwTyped),

    /** Reports that a purchase was completed, renewed or revoked outside the app. */
    watch(onChange) {
      const subscription = billingEvents.addListener('purchasesChanged', () => onChange());
      return () => subscription.remove();
    },
  };
}

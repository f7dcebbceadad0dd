/**
 * An entitlement is `{kind, source, regionId, productId, expiresAt, lastCheckedAt}`. A free one
 * names its region. One from the store names its product, since a restore can come before the
 * catalogue is known, and also has the `receipt` and `willRenew` of its purchase.
 */
import { isSubscription } from '@radblatt/shared/products.js';

const DAY_MS = 24 * 60 * 60 * 1000;

function fromPurchase({ productId, expiresAt, willRenew, receipt }, now) {
  return {
    kind: isSubscription(productId) ? 'subscriptionAll' : 'region',
    source: 'store',
    regionId: null,
    productId,
    expiresAt,
    lastCheckedAt: now,
    willRenew,
    receipt,
  };
}

export function withFreeRegions(entitlements, regionIds, now) {
  const added = regionIds
    .filter(regionId => !entitlements.some(held => held.regionId === regionId))
    .map(regionId => ({
      kind: 'free',
      source: 'free',
      regionId,
      productId: null,
      expiresAt: null,
      lastCheckedAt: now,
    }));
  return [...entitlements, ...added];
}

function withPurchase(entitlements, purchase, now) {
  const held = entitlements.find(({ productId }) => productId === purchase.productId);
  const others = entitlements.filter(entitlement => entitlement !== held);
  if (purchase.state === 'revoked') return others;

  const wouldShorten = held?.expiresAt > purchase.expiresAt;
  if (purchase.state === 'pending' || wouldShorten) return entitlements;
  return [...others, fromPurchase(purchase, now)];
}

/** Adds and extends. What the store leaves unmentioned stays: the rider may just be signed out. */
export function withPurchases(entitlements, purchases, now) {
  return purchases.reduce((held, purchase) => withPurchase(held, purchase, now), entitlements);
}

/** Replaces everything that came from the store. */
export function withRestoredPurchases(entitlements, purchases, now) {
  const free = entitlements.filter(({ source }) => source === 'free');
  return withPurchases(free, purchases, now);
}

/** Of the subscriptions that have not ended, the one that lasts longest, or null. */
export function runningSubscription(entitlements, now) {
  const running = entitlements.filter(
    held => held.kind === 'subscriptionAll' && held.expiresAt > now,
  );
  return running.sort((one, other) => other.expiresAt - one.expiresAt)[0] ?? null;
}

/** What lets the rider use a region: its purchase, else the subscription, else its free offer. */
export function entitlementFor(region, entitlements, now) {
  return (
    entitlements.find(held => held.kind === 'region' && held.productId === region.productId) ??
    runningSubscription(entitlements, now) ??
    entitlements.find(held => held.regionId === region.id) ??
    null
  );
}

export const lastDayStart = subscription => subscription.expiresAt - DAY_MS;

import { appleReceipt } from '@radblatt/shared/api/packages.js';

function toPurchase({ productId, jws, expiresAt, graceEndsAt, revokedAt, willRenew }) {
  return {
    productId,
    state: revokedAt ? 'revoked' : 'purchased',
    // While Apple retries a failed renewal, the subscriber keeps access until the grace period ends.
    expiresAt: expiresAt ? Math.max(expiresAt, graceEndsAt ?? 0) : null,
    willRenew: Boolean(expiresAt) && willRenew !== false,
    receipt: appleReceipt(jws),
  };
}

const pendingPurchase = productId => ({ productId, state: 'pending' });

/** Reads what the StoreKit 2 module reports. */
export function createAppStore(native) {
  // StoreKit cannot list purchases that await approval, so they are remembered here.
  const pendingIds = new Set();

  async function getActive() {
    const purchases = (await native.getLatestTransactions()).map(toPurchase);
    const current = purchases.filter(({ expiresAt }) => (expiresAt ?? Infinity) > Date.now());
    for (const { productId, state } of current) {
      if (state === 'purchased') pendingIds.delete(productId);
    }
    return [...current, ...[...pendingIds].map(pendingPurchase)];
  }

  return {
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    getActive,
    getProducts: productIds => native.getProducts(productIds),

    async purchase(productId) {
      const transaction = await native.purchase(productId);
      if (transaction) return toPurchase(transaction);
      pendingIds.add(productId);
      return pendingPurchase(productId);
    },

    async restore() {
      await native.sync();
      return getActive();
    },
  };
}

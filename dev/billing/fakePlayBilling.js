import { isSubscription } from '@radblatt/shared/products.js';

const toPurchase = ({ productId, isPaid, orderedAt, willRenew }) => ({
  productId,
  isPaid,
  purchaseTime: orderedAt,
  isAutoRenewing: willRenew,
  originalJson: JSON.stringify({ productId }),
  signature: 'fake',
});

const isCurrent = order => !order.revokedAt && (order.expiresAt ?? Infinity) > Date.now();

/** The fake store as the Kotlin module shows it: only what is current, and never its end. */
export function createFakePlayBilling(store) {
  const currentOrders = () => store.orders().filter(isCurrent);

  return {
    getProducts: async productIds => store.priceList(productIds),

    getPurchases: async type =>
      currentOrders()
        .filter(order => isSubscription(order.productId) === (type === 'subs'))
        .map(toPurchase),

    async purchase(productId) {
      if (currentOrders().some(order => order.productId === productId)) {
        throw Object.assign(new Error('Item is already owned'), { code: 'alreadyOwned' });
      }
      return [toPurchase(store.order(productId))];
    },
  };
}

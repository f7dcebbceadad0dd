const toTransaction = ({ productId, expiresAt, revokedAt, willRenew }) => ({
  productId,
  expiresAt,
  revokedAt,
  willRenew,
  jws: `fake:${productId}`,
});

/** The fake store as the Swift module shows it: ended and refunded purchases stay listed. */
export function createFakeStoreKit(store) {
  return {
    getProducts: async productIds => store.priceList(productIds),
    getLatestTransactions: async () =>
      store
        .orders()
        .filter(order => order.isPaid)
        .map(toTransaction),
    sync: async () => store.checkReachable(),

    async purchase(productId) {
      const order = store.order(productId);
      return order.isPaid ? toTransaction(order) : null;
    },
  };
}

/** The store's ids for the two plans of the subscription that covers every region. */
export const SUBSCRIPTION_PRODUCT_IDS = {
  yearly: 'subscription.all.yearly',
  weekly: 'subscription.all.weekly',
};

export function isSubscription(productId) {
  return Object.values(SUBSCRIPTION_PRODUCT_IDS).includes(productId);
}

import { googleReceipt } from '@radblatt/shared/api/packages.js';
import { isSubscription } from '@radblatt/shared/products.js';
import { periodEnd } from './periodEnd.js';

const PRODUCT_TYPES = ['inapp', 'subs'];

const typeOf = productId => (isSubscription(productId) ? 'subs' : 'inapp');

function toPurchase({ productId, isPaid, purchaseTime, isAutoRenewing, originalJson, signature }) {
  if (!isPaid) return { productId, state: 'pending' };
  return {
    productId,
    state: 'purchased',
    // Play lists a subscription while it is active, without its end. Renewals leave purchaseTime be.
    expiresAt: isSubscription(productId) ? periodEnd(productId, purchaseTime, Date.now()) : null,
    willRenew: isAutoRenewing,
    receipt: googleReceipt({ originalJson, signature }),
  };
}

/** Reads what the Play Billing module reports. Play answers for one type of product at a time. */
export function createPlayStore(native) {
  const forBothTypes = async ask => (await Promise.all(PRODUCT_TYPES.map(ask))).flat();
  const getActive = async () =>
    (await forBothTypes(type => native.getPurchases(type))).map(toPurchase);

  return {
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
    termsUrl: 'https://play.google.com/about/play-terms/',
    getActive,
    restore: getActive,

    getProducts: productIds =>
      forBothTypes(type => {
        const idsOfType = productIds.filter(productId => typeOf(productId) === type);
        return idsOfType.length > 0 ? native.getProducts(idsOfType, type) : [];
      }),

    async purchase(productId) {
      const type = typeOf(productId);
      const purchases = await native.purchase(productId, type).catch(error => {
        if (error.code === 'alreadyOwned') return native.getPurchases(type);
        throw error;
      });
      const bought = purchases.find(purchase => purchase.productId === productId);
      if (!bought) throw new Error(`Play reported no purchase of ${productId}`);
      return toPurchase(bought);
    },
  };
}

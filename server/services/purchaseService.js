import { ERROR_CODES } from '@radblatt/shared/api/errorCodes.js';
import { SUBSCRIPTION_PRODUCT_IDS } from '@radblatt/shared/products.js';
import { Refusal } from './Refusal.js';

/** The bundle id on iOS and the package name on Android. */
export const APP_ID = 'app.radblatt';

const SUBSCRIPTIONS = Object.values(SUBSCRIPTION_PRODUCT_IDS);

const refuse = (message, code = ERROR_CODES.RECEIPT_REFUSED) => new Refusal(403, code, message);

/**
 * A receipt is `<store>:<what the store signed>`. `receiptReaders[store]` takes the signed part.
 * It throws unless the signature holds, and gives `{appId, productId, expiresAt, isPaid}`.
 */
export function createPurchaseService({ receiptReaders }) {
  async function readReceipt(receipt) {
    const [store] = receipt.split(':', 1);
    if (!Object.hasOwn(receiptReaders, store)) {
      const message = 'This server cannot check purchases from that store.';
      throw refuse(message, ERROR_CODES.PURCHASES_NOT_CONFIGURED);
    }
    try {
      return await receiptReaders[store](receipt.slice(store.length + 1));
    } catch {
      // Whether it is malformed or wrongly signed, the client can do the same about it: restore.
      throw refuse('The receipt does not carry the store’s signature.');
    }
  }

  return {
    /** Refuses unless the receipt is for this product or for a running subscription. */
    async requirePurchase(productId, receipt) {
      if (!receipt) {
        throw refuse('This region needs proof of purchase.', ERROR_CODES.RECEIPT_REQUIRED);
      }
      const purchase = await readReceipt(receipt);
      if (purchase.appId !== APP_ID) throw refuse('The receipt is for another app.');
      if (![productId, ...SUBSCRIPTIONS].includes(purchase.productId)) {
        throw refuse('The receipt is for another product.');
      }
      if (!purchase.isPaid) throw refuse('The purchase was revoked or is not paid yet.');
      if (purchase.expiresAt !== null && purchase.expiresAt <= Date.now()) {
        throw refuse('The subscription has ended.', ERROR_CODES.RECEIPT_EXPIRED);
      }
    },
  };
}

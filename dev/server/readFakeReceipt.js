import { APP_ID } from '@radblatt/server/services/purchaseService.js';

/** The fake store signs nothing: its receipt is `fake:<productId>`. */
export function readFakeReceipt(productId) {
  return { appId: APP_ID, productId, expiresAt: null, isPaid: true };
}

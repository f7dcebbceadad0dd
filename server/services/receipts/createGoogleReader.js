import { createPublicKey, verify } from 'node:crypto';

// The state in the signed JSON, which is not the number that Purchase.getPurchaseState() gives.
const PURCHASED = 0;

/** Reads Play Billing purchases, given the app's base64 licence key from the Play Console. */
export function createGoogleReader(publicKey) {
  const key = createPublicKey({
    key: Buffer.from(publicKey, 'base64'),
    format: 'der',
    type: 'spki',
  });

  return signed => {
    const [signature, encodedJson] = signed.split(':');
    const json = decodeURIComponent(encodedJson);
    if (!verify('sha1', Buffer.from(json), key, Buffer.from(signature, 'base64'))) {
      throw new Error('The signature is not Google Play’s.');
    }
    const purchase = JSON.parse(json);

    return {
      appId: purchase.packageName,
      productId: purchase.productId,
      // Play signs no end date, even for a subscription.
      expiresAt: null,
      isPaid: purchase.purchaseState === PURCHASED,
    };
  };
}

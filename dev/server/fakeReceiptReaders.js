import { APP_ID } from '@radblatt/server/services/purchaseService.js';

const FAKE_SIGNATURE = 'fake:';

function contentOf(signed) {
  if (!signed.startsWith(FAKE_SIGNATURE)) throw new Error('This is not the fake store’s receipt.');
  return signed.slice(FAKE_SIGNATURE.length);
}

const purchaseOf = productId => ({ appId: APP_ID, productId, expiresAt: null, isPaid: true });

/** Takes the fake store at its word, in the form that the app sends on each platform. */
export const fakeReceiptReaders = {
  apple: signed => purchaseOf(contentOf(signed)),
  google: signed => purchaseOf(JSON.parse(decodeURIComponent(contentOf(signed))).productId),
};

import { createPurchaseService } from '@radblatt/server/services/purchaseService.js';
import { appleReceipt, googleReceipt } from '@radblatt/shared/api/packages.js';
import { describe, expect, test } from 'vitest';
import { fakeReceiptReaders } from './fakeReceiptReaders.js';

const { requirePurchase } = createPurchaseService({ receiptReaders: fakeReceiptReaders });

describe.each([
  ['iOS', appleReceipt('fake:region.de_freilauf')],
  [
    'Android',
    googleReceipt({ originalJson: '{"productId":"region.de_freilauf"}', signature: 'fake' }),
  ],
])('the fake store’s receipt on %s', (_os, receipt) => {
  test('opens the region that was bought', async () => {
    await expect(requirePurchase('region.de_freilauf', receipt)).resolves.toBeUndefined();
  });

  test('opens no other region', async () => {
    await expect(requirePurchase('region.de_kurbelstein', receipt)).rejects.toThrow(
      'another product',
    );
  });
});

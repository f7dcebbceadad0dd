import { describe, expect, test } from 'vitest';
import { createAppStore, createGooglePlay } from '../test/storeKeys.js';
import { createPurchaseService } from './purchaseService.js';
import { createAppleReader } from './receipts/createAppleReader.js';
import { createGoogleReader } from './receipts/createGoogleReader.js';

const ALLGAEU = { productId: 'region.de_allgaeu' };
const HARZ = { productId: 'region.de_harz' };
const YEARLY = { productId: 'subscription.all.yearly' };
const DAY_MS = 86_400_000;

const appStore = await createAppStore();
const googlePlay = createGooglePlay();

/** What becomes of a request for the Allgäu with this receipt. */
async function verdictOn(receipt, { rootCertificate } = appStore) {
  const receiptReaders = {
    apple: createAppleReader(rootCertificate),
    google: createGoogleReader(googlePlay.publicKey),
  };
  return createPurchaseService({ receiptReaders })
    .requirePurchase(ALLGAEU.productId, await receipt)
    .then(
      () => 'accepted',
      refusal => refusal.code,
    );
}

test('asks for a receipt when there is none', async () => {
  expect(await verdictOn(undefined)).toBe('RECEIPT_REQUIRED');
});

test.each(['amazon:abc', 'constructor:abc', 'nonsense'])(
  'knows no store for "%s"',
  async receipt => {
    expect(await verdictOn(receipt)).toBe('PURCHASES_NOT_CONFIGURED');
  },
);

test.each(['apple:', 'apple:a.b.c', 'apple:fake:region.de_allgaeu', 'google:', 'google:abc:%'])(
  'refuses the malformed receipt "%s"',
  async receipt => {
    expect(await verdictOn(receipt)).toBe('RECEIPT_REFUSED');
  },
);

describe.each([
  ['the App Store', appStore],
  ['Google Play', googlePlay],
])('a receipt from %s', (_name, store) => {
  test('opens the region that was bought', async () => {
    expect(await verdictOn(store.receiptFor(ALLGAEU))).toBe('accepted');
  });

  test('opens no other region', async () => {
    expect(await verdictOn(store.receiptFor(HARZ))).toBe('RECEIPT_REFUSED');
  });

  test.each(['yearly', 'weekly'])('opens any region with the %s subscription', async plan => {
    const running = { productId: `subscription.all.${plan}`, expiresDate: Date.now() + DAY_MS };
    expect(await verdictOn(store.receiptFor(running))).toBe('accepted');
  });

  test('is refused if it is for another app', async () => {
    const receipt = store.receiptFor({
      ...ALLGAEU,
      bundleId: 'app.other',
      packageName: 'app.other',
    });
    expect(await verdictOn(receipt)).toBe('RECEIPT_REFUSED');
  });
});

describe('an App Store transaction', () => {
  test('is refused once its subscription has ended', async () => {
    const receipt = appStore.receiptFor({ ...YEARLY, expiresDate: Date.now() - 1 });
    expect(await verdictOn(receipt)).toBe('RECEIPT_EXPIRED');
  });

  test('is refused once it is revoked', async () => {
    const receipt = appStore.receiptFor({ ...ALLGAEU, revocationDate: Date.now() - DAY_MS });
    expect(await verdictOn(receipt)).toBe('RECEIPT_REFUSED');
  });

  test('is refused if it was changed after signing', async () => {
    const [header, , signature] = (await appStore.receiptFor(HARZ)).split('.');
    const [, payload] = (await appStore.receiptFor(ALLGAEU)).split('.');
    expect(await verdictOn([header, payload, signature].join('.'))).toBe('RECEIPT_REFUSED');
  });

  test('is refused if its chain leads to another root of the same name', async () => {
    const otherStore = await createAppStore();
    expect(await verdictOn(otherStore.receiptFor(ALLGAEU))).toBe('RECEIPT_REFUSED');
  });

  test.each([
    ['a signer that is not marked as the App Store’s', { signer: { mark: null } }],
    ['an intermediate that is not marked', { intermediate: { mark: null } }],
    ['an intermediate that may not issue certificates', { intermediate: { isAuthority: false } }],
    ['a signer that had run out', { signer: { notAfter: new Date('2022-01-01') } }],
  ])('is refused with %s', async (_flaw, flaws) => {
    const store = await createAppStore(flaws);
    expect(await verdictOn(store.receiptFor(ALLGAEU), store)).toBe('RECEIPT_REFUSED');
  });

  test('outlasts the certificate that signed it', async () => {
    const store = await createAppStore({ signer: { notAfter: new Date('2022-01-01') } });
    const receipt = store.receiptFor({ ...ALLGAEU, signedDate: Date.parse('2021-06-01') });
    expect(await verdictOn(receipt, store)).toBe('accepted');
  });
});

describe('a Google Play purchase', () => {
  test('is refused while its payment is pending', async () => {
    const receipt = googlePlay.receiptFor({ ...ALLGAEU, purchaseState: 4 });
    expect(await verdictOn(receipt)).toBe('RECEIPT_REFUSED');
  });

  test('is refused if it was changed after signing', async () => {
    const receipt = googlePlay.receiptFor(HARZ).replace('de_harz', 'de_allgaeu');
    expect(await verdictOn(receipt)).toBe('RECEIPT_REFUSED');
  });

  test('is refused if another key signed it', async () => {
    expect(await verdictOn(createGooglePlay().receiptFor(ALLGAEU))).toBe('RECEIPT_REFUSED');
  });

  test('may hold letters that a header cannot', async () => {
    const receipt = googlePlay.receiptFor({ ...ALLGAEU, developerPayload: 'Allgäu: 5 €' });
    expect(await verdictOn(receipt)).toBe('accepted');
  });
});

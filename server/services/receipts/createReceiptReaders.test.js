import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { recordLog } from '../../test/recordLog.js';
import { createScratchDir } from '../../test/scratchDir.js';
import { createAppStore, createGooglePlay } from '../../test/storeKeys.js';
import { createReceiptReaders } from './createReceiptReaders.js';

const storesWith = config =>
  Object.keys(createReceiptReaders({ config, logger: recordLog().logger }));

test('reads no store’s receipts without its key', () => {
  expect(storesWith({})).toEqual([]);
});

test('says why paid packages will be refused', () => {
  const { logger, lines } = recordLog();
  createReceiptReaders({ config: {}, logger });
  expect(lines.map(line => line.msg)).toEqual([
    'APPLE_ROOT_CERTIFICATE_FILE is not set, so paid packages bought on the App Store are refused.',
    'GOOGLE_PLAY_PUBLIC_KEY is not set, so paid packages bought on Google Play are refused.',
  ]);
});

test('reads the App Store’s receipts given its root certificate', async () => {
  const { dir, remove } = await createScratchDir();
  onTestFinished(remove);
  const appleRootCertificateFile = path.join(dir, 'root.cer');
  await writeFile(appleRootCertificateFile, (await createAppStore()).rootCertificate);
  expect(storesWith({ appleRootCertificateFile })).toEqual(['apple']);
});

test('reads Google Play’s receipts given its public key', () => {
  expect(storesWith({ googlePlayPublicKey: createGooglePlay().publicKey })).toEqual(['google']);
});

test('names a key that cannot be used', () => {
  expect(() => storesWith({ googlePlayPublicKey: 'abc' })).toThrow(
    'GOOGLE_PLAY_PUBLIC_KEY cannot be used',
  );
});

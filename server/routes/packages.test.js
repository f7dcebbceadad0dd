import { hash } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { packageIndexEndpoint, receiptHeaders } from '@radblatt/shared/api/packages.js';
import request from 'supertest';
import { afterAll, describe, expect, test } from 'vitest';
import { createGoogleReader } from '../services/receipts/createGoogleReader.js';
import { createGooglePlay } from '../test/storeKeys.js';
import { startTestServer } from '../test/testServer.js';

const googlePlay = createGooglePlay();
const server = await startTestServer({
  receiptReaders: { google: createGoogleReader(googlePlay.publicKey) },
});
afterAll(server.close);

const free = await server.publish({ id: 'de-free-2' });
const paid = await server.publish({ id: 'de-paid', freeOffer: false });

const get = address => request(server.url).get(address);
const download = address => get(address).responseType('blob');

describe('a free package', () => {
  test('is as large as the catalogue says', async () => {
    const { body } = await download(free.packageUrl).expect(200);
    expect(body).toHaveLength(free.packageBytes);
  });

  test('has an index as the contract declares it', async () => {
    const { body } = await get('/packages/de-free-2-1.json');
    expect(packageIndexEndpoint.response.parse(body).packageBytes).toBe(free.packageBytes);
  });

  test('gives each part for the range that the index names', async () => {
    const { body: index } = await get('/packages/de-free-2-1.json');
    for (const { offset, length, sha256 } of index.parts) {
      const range = `bytes=${offset}-${offset + length - 1}`;
      const { body } = await download(free.packageUrl).set('Range', range).expect(206);
      expect(hash('sha256', body)).toBe(sha256);
    }
  });

  test('refuses a range past its end', async () => {
    const response = await get(free.packageUrl).set('Range', `bytes=${free.packageBytes}-`);
    expect(response).toMatchObject({ status: 416, body: { code: 'BAD_RANGE' } });
  });

  test('may be cached for good', async () => {
    const { headers } = await download(free.packageUrl);
    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });
});

describe.each(['/packages/de-paid-1.zip', '/packages/de-paid-1.json'])('the paid %s', address => {
  const proof = receiptHeaders(googlePlay.receiptFor({ productId: paid.productId }));

  test('is refused without a receipt', async () => {
    expect(await get(address)).toMatchObject({ status: 403, body: { code: 'RECEIPT_REQUIRED' } });
  });

  test('is served to its buyer', async () => {
    expect((await download(address).set(proof)).status).toBe(200);
  });

  test('is kept out of caches', async () => {
    const { headers } = await download(address).set(proof);
    expect(headers['cache-control']).toBe('private, no-store');
  });
});

describe('after two updates', async () => {
  for (let version = 1; version <= 3; version++) await server.publish({ id: 'de-updated' });

  test('the previous version is still served', async () => {
    expect((await download('/packages/de-updated-2.zip')).status).toBe(200);
  });

  test('the one before it is not found', async () => {
    const response = await get('/packages/de-updated-1.zip');
    expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  });

  test('the storage folder keeps two versions', async () => {
    const files = await readdir(path.join(server.storageDir, 'packages'));
    expect(files.filter(file => file.startsWith('de-updated')).sort()).toEqual([
      'de-updated-2.zip',
      'de-updated-3.zip',
    ]);
  });
});

test('a listed package whose file is lost is the server’s fault', async () => {
  const { packageUrl } = await server.publish({ id: 'de-lost' });
  await rm(path.join(server.storageDir, packageUrl));
  expect((await get(packageUrl)).status).toBe(500);
});

test('a file that an interrupted publish left behind is not served', async () => {
  await writeFile(path.join(server.storageDir, 'packages/de-free-2-2.zip'), 'unlisted');
  expect((await get('/packages/de-free-2-2.zip')).status).toBe(404);
});

test.each([
  '/packages/..%2Fbeside-1.zip',
  '/packages/%2E%2E%5Cbeside-1.zip',
  '/packages/de-free-2%00-1.zip',
  '/packages/%E0%A4-1.zip',
  '/packages/de-free-2-99999999999.zip',
])('%s is refused as malformed', async address => {
  await writeFile(path.join(server.storageDir, 'beside-1.zip'), 'not a package');
  expect(await get(address)).toMatchObject({ status: 400, body: { code: 'BAD_REQUEST' } });
});

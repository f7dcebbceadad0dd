import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { appleReceipt, receiptHeaders } from '@radblatt/shared/api/packages.js';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startDatabaseProxy } from './test/databaseProxy.js';
import { releaseMadeUpPackage } from './test/madeUpPackage.js';
import { createScratchDatabase } from './test/scratchDatabase.js';
import { createScratchDir } from './test/scratchDir.js';

// More than the sockets' buffers hold, so that the download is under way until it is read.
const LARGE_BYTES = 30_000_000;

const { url: databaseUrl, pool, drop } = await createScratchDatabase();
const { dir: storageDir, remove } = await createScratchDir();
afterAll(() => Promise.all([drop(), remove()]));

function spawnServer(environment) {
  const child = spawn(process.execPath, [path.join(import.meta.dirname, 'server.js')], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      STORAGE_DIR: storageDir,
      ...environment,
    },
  });
  onTestFinished(() => child.kill('SIGKILL'));
  return { child, exitStatus: once(child, 'exit').then(([status]) => status) };
}

async function startProductionServer() {
  const { child, exitStatus } = spawnServer({ DATABASE_URL: databaseUrl });
  const lines = [];
  createInterface(child.stdout).on('line', line => lines.push(JSON.parse(line)));
  const lineWith = field =>
    vi.waitUntil(() => lines.find(line => line[field]), { timeout: 60_000 });

  const { port } = await lineWith('port');
  async function terminate() {
    child.kill('SIGTERM');
    await lineWith('signal');
  }
  return { url: `http://127.0.0.1:${port}`, terminate, exitStatus };
}

async function failureWith(environment) {
  const { child, exitStatus } = spawnServer(environment);
  return { message: await text(child.stderr), status: await exitStatus };
}

test('does not start without DATABASE_URL', async () => {
  expect(await failureWith({ DATABASE_URL: '' })).toEqual({
    status: 1,
    message: expect.stringMatching(/^DATABASE_URL is not set/),
  });
});

test('says so when PostgreSQL is not there', async () => {
  const database = await startDatabaseProxy(databaseUrl);
  await database.goAway();
  expect(await failureWith({ DATABASE_URL: database.url })).toEqual({
    status: 1,
    message: expect.stringMatching(/^Cannot connect to PostgreSQL at 127\.0\.0\.1/),
  });
});

test('refuses paid packages while it has no store’s key', async () => {
  await releaseMadeUpPackage({ pool, storageDir, region: { id: 'de-paid', freeOffer: false } });
  const { url } = await startProductionServer();

  const headers = receiptHeaders(appleReceipt('fake:region.de_paid'));
  const response = await fetch(`${url}/packages/de-paid-1.zip`, { headers });
  expect([response.status, (await response.json()).code]).toEqual([
    403,
    'PURCHASES_NOT_CONFIGURED',
  ]);
});

test('finishes a download that is under way at SIGTERM', async () => {
  const files = { '13/1/1': randomBytes(LARGE_BYTES) };
  await releaseMadeUpPackage({ pool, storageDir, region: { id: 'de-large' }, files });
  const { url, terminate } = await startProductionServer();

  const download = await fetch(`${url}/packages/de-large-1.zip`);
  await terminate();
  expect((await download.arrayBuffer()).byteLength).toBeGreaterThan(LARGE_BYTES);
});

test('ends by itself after SIGTERM, although a client keeps its connection open', async () => {
  const { url, terminate, exitStatus } = await startProductionServer();
  await (await fetch(`${url}/health`)).json();
  await terminate();
  expect(await exitStatus).toBe(0);
});

import { MAX_WAYPOINTS } from '@radblatt/shared/limits.js';
import request from 'supertest';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { importOsm } from './test/osmImport.js';
import { recordLog } from './test/recordLog.js';
import { smallValley, VALLEY_LEG } from './test/smallValley.js';
import { serveOnLoopback, startTestServer } from './test/testServer.js';

const TILE = '/tiles/13/4330/2856.png';

const server = await startTestServer();
afterAll(server.close);
const { databaseUrl, storageDir } = server;
await importOsm({ databaseUrl, storageDir, ...smallValley() });
await server.publish({ id: 'de-valley' });
const api = request(server.url);

async function startAnother(options) {
  const { url, stop } = await serveOnLoopback({ databaseUrl, storageDir, ...options });
  onTestFinished(stop);
  return request(url);
}

async function statusesOf(count, send) {
  const statuses = [];
  while (statuses.length < count) statuses.push((await send(statuses.length)).status);
  return statuses;
}

test('says that it is healthy', async () => {
  expect(await api.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

describe('refusals', () => {
  test('an unknown path gets the one error shape', async () => {
    const { body } = await api.get('/nowhere').expect(404);
    expect(body).toEqual({ error: 'There is nothing at this address.', code: 'NOT_FOUND' });
  });

  test('a bad field is named', async () => {
    const { body } = await api
      .post('/route')
      .send({ ...VALLEY_LEG, to: [10.3, 91] })
      .expect(400);
    expect(body).toEqual({ error: expect.stringMatching(/^to\.1: /), code: 'BAD_REQUEST' });
  });

  test('a body that is not JSON is not quoted back', async () => {
    const { body } = await api.post('/route').type('json').send('{"from": [10.3,').expect(400);
    expect(body.error).toBe('body: must be a JSON object');
  });

  test('a missing body is a bad request', async () => {
    expect((await api.post('/route')).status).toBe(400);
  });

  test('an oversized body is refused', async () => {
    const response = await api.post('/route').send({ ...VALLEY_LEG, padding: 'x'.repeat(5000) });
    expect(response).toMatchObject({ status: 413, body: { code: 'TOO_LARGE' } });
  });
});

describe('the rate limit', () => {
  const environment = { RATE_LIMIT_PER_MINUTE: '2' };
  const search = strict => strict.get('/search?q=Talheim');

  test('refuses a client’s searches past the limit', async () => {
    const strict = await startAnother({ environment });
    expect(await statusesOf(3, () => search(strict))).toEqual([200, 200, 429]);
  });

  test('refuses a client’s routes past the limit', async () => {
    const strict = await startAnother({ environment });
    expect(await statusesOf(3, () => strict.post('/route').send(VALLEY_LEG))).toEqual([
      200, 200, 429,
    ]);
  });

  test('counts each client behind a proxy by itself', async () => {
    const strict = await startAnother({ environment });
    const asClient = index => search(strict).set('X-Forwarded-For', `203.0.113.${index}`);
    expect(await statusesOf(3, asClient)).toEqual([200, 200, 200]);
  });

  test('goes by the address that the proxy saw, not the one that the client claims', async () => {
    const strict = await startAnother({ environment });
    const claiming = index =>
      search(strict).set('X-Forwarded-For', `203.0.113.${index}, 198.51.100.7`);
    expect(await statusesOf(3, claiming)).toEqual([200, 200, 429]);
  });

  test('believes no proxy but the trusted ones', async () => {
    const strict = await startAnother({
      environment: { ...environment, TRUSTED_PROXIES: '192.0.2.1' },
    });
    const claiming = index => search(strict).set('X-Forwarded-For', `203.0.113.${index}`);
    expect(await statusesOf(3, claiming)).toEqual([200, 200, 429]);
  });

  test('leaves panning the map alone', async () => {
    const strict = await startAnother({ environment });
    expect(await statusesOf(3, () => strict.get(TILE))).toEqual([200, 200, 200]);
  });

  test('by default lets a rider plan the longest tour and move each waypoint twice', async () => {
    const statuses = await statusesOf(5 * MAX_WAYPOINTS, () => api.post('/route').send(VALLEY_LEG));
    expect(new Set(statuses)).toEqual(new Set([200]));
  });
});

describe('the log', () => {
  test.each([
    ['/search', logged => logged.get('/search?q=Talheim&lat=47.7&lon=10.3')],
    ['/route', logged => logged.post('/route').send(VALLEY_LEG)],
    ['/tiles/:z/:x/:y.png', logged => logged.get(TILE)],
  ])('tells of %s without saying where or what', async (route, send) => {
    const { logger, lines } = recordLog();
    await send(await startAnother({ logger }));

    await expect.poll(() => lines).toHaveLength(1);
    const { level, time, pid, hostname, reqId, responseTime, method, ...told } = lines[0];
    expect(told).toEqual({ route, status: 200, msg: 'request completed' });
  });
});

import request from 'supertest';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startDatabaseProxy } from './test/databaseProxy.js';
import { importOsm } from './test/osmImport.js';
import { smallValley, VALLEY_LEG } from './test/smallValley.js';
import { serveOnLoopback, startTestServer } from './test/testServer.js';

const server = await startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '1000000' } });
afterAll(server.close);
const { databaseUrl, storageDir } = server;
await importOsm({ databaseUrl, storageDir, ...smallValley() });
await server.publish({ id: 'de-valley' });

describe('when the database restarts', () => {
  // Each is far enough from the last not to have been drawn with it.
  let tileX = 138_568;
  const nextTile = () => `/tiles/18/${(tileX += 8)}/91440.png`;

  async function startThenLoseDatabase() {
    const database = await startDatabaseProxy(databaseUrl);
    onTestFinished(database.goAway);
    const { url, stop } = await serveOnLoopback({ databaseUrl: database.url, storageDir });
    onTestFinished(stop);
    await request(url).get(nextTile());
    await database.goAway();
    return { api: request(url), database };
  }

  test.each(['/health', '/catalogue', '/search?q=Talheim'])(
    '%s asks for a retry meanwhile',
    async address => {
      const { api } = await startThenLoseDatabase();
      expect(await api.get(address)).toMatchObject({ status: 503, body: { code: 'UNAVAILABLE' } });
    },
  );

  test('routes are found meanwhile', async () => {
    const { api } = await startThenLoseDatabase();
    expect((await api.post('/route').send(VALLEY_LEG)).status).toBe(200);
  });

  test('the first search afterwards is answered', async () => {
    const { api, database } = await startThenLoseDatabase();
    await api.get('/health');
    await database.comeBack();
    expect((await api.get('/search?q=Talheim')).body).toMatchObject([{ name: 'Talheim' }]);
  });

  test('the first new tile afterwards is drawn', async () => {
    const { api, database } = await startThenLoseDatabase();
    await database.comeBack();
    expect((await api.get(nextTile())).status).toBe(200);
  });
});

test('a port that is taken is explained', async () => {
  const environment = { PORT: new URL(server.url).port };
  await expect(serveOnLoopback({ databaseUrl, storageDir, environment })).rejects.toThrow(
    /^Cannot listen on port \d+ \(EADDRINUSE\)/,
  );
});

describe('while an import runs', () => {
  const api = request(server.url);

  /** The different answers that `ask` gets, in order, until one differs after the import. */
  async function answersAcrossImport(landscape, ask) {
    const answers = [await ask()];
    let isImporting = true;
    const imported = importOsm({ databaseUrl, storageDir, ...landscape }).finally(() => {
      isImporting = false;
    });
    onTestFinished(() => importOsm({ databaseUrl, storageDir, ...smallValley() }));

    while (isImporting || answers.length === 1) {
      const answer = await ask();
      if (answer !== answers.at(-1)) answers.push(answer);
    }
    await imported;
    return answers;
  }

  test('search answers from the old data, and then from the new', async () => {
    const findName = async () => (await api.get('/search?q=Talh')).body[0]?.name;
    const answers = await answersAcrossImport(smallValley({ village: 'Talhausen' }), findName);
    expect(answers).toEqual(['Talheim', 'Talhausen']);
  });

  test('routes follow the old lane, and then the new', async () => {
    const lane = [VALLEY_LEG.from, [10.34, 47.735], VALLEY_LEG.to];
    const findKm = async () => (await api.post('/route').send(VALLEY_LEG)).body.lengthKm;
    const answers = await answersAcrossImport(smallValley({ lane }), findKm);
    expect(answers).toEqual([expect.closeTo(4.5, 1), expect.closeTo(5.6, 1)]);
  });
});

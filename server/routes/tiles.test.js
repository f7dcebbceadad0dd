import { offsetPosition } from '@radblatt/shared/geo/distance.js';
import { tileAt } from '@radblatt/shared/geo/tiles.js';
import { range } from 'd3-array';
import sharp from 'sharp';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { importForTests } from '../test/osmFixture.js';
import { serveOnLoopback } from '../test/testServer.js';

const TOWN = [10.3, 47.7];
const pathOf = ({ z, x, y }) => `/tiles/${z}/${x}/${y}.png`;
const isBlank = async png =>
  (await sharp(png).stats()).channels.every(({ min, max }) => min === max);

function draw(osm) {
  osm.node(TOWN, { place: 'city', name: 'Mittelstadt' });
  const ends = [-3000, 3000].map(eastM => offsetPosition(TOWN, eastM, 0));
  osm.way(ends, { highway: 'primary', name: 'Hauptstraße' });
}

describe('GET /tiles', () => {
  const imported = importForTests({ draw });
  let server;
  beforeAll(async () => {
    server = await serveOnLoopback(imported);
  });
  afterAll(() => server.stop());
  const get = path => request(server.url).get(path);

  it('answers a PNG of 512 pixels a side', async () => {
    const { body } = await get(pathOf(tileAt(TOWN, 15))).expect('Content-Type', 'image/png');
    expect(await sharp(body).metadata()).toMatchObject({ width: 512, height: 512 });
  });

  it.each(range(5, 19))('draws the town at zoom %d', async z => {
    const { body } = await get(pathOf(tileAt(TOWN, z))).expect(200);
    expect(await isBlank(body)).toBe(false);
  });

  it('is blank where there is no data', async () => {
    const { body } = await get('/tiles/12/0/0.png').expect(200);
    expect(await isBlank(body)).toBe(true);
  });

  it('draws again after its database connections were cut', async () => {
    await get('/tiles/12/2/2.png').expect(200);
    await imported.pool.query(`
      SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = current_database() AND pid <> pg_backend_pid()`);
    await get('/tiles/12/4/4.png').expect(200);
  });

  it.each(['4/8/5', '19/0/0', '5/32/0', '5/0/32', '5/-1/0', '5.5/1/1', '5/x/1'])(
    'refuses the tile %s',
    async tile => {
      const { status, body } = await get(`/tiles/${tile}.png`);
      expect([status, body.code]).toEqual([400, 'BAD_REQUEST']);
    },
  );
});

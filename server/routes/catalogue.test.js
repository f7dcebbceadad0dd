import { catalogueEndpoint } from '@radblatt/shared/api/catalogue.js';
import request from 'supertest';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../test/testServer.js';

const FILES = { '13/1/1': 'a tile' };

function tourOf(regionId, name) {
  return {
    id: `${regionId}-${name}`,
    regionId,
    type: 'expert',
    name,
    description: 'Über "Berg" und Tal',
    descriptions: { de: 'Über "Berg" und Tal', en: 'Up and down' },
    lengthKm: 7.5,
    ascentM: 20,
    descentM: 0,
    geometry: [
      [10.3, 47.7, 700],
      [10.4, 47.7, null],
    ],
    segmentStarts: [0],
  };
}

const server = await startTestServer();
afterAll(server.close);

function publish(region, tourNames) {
  const tours = tourNames.map(name => tourOf(region.id, name));
  return server.publish(region, { files: FILES, tours });
}

await publish(
  { id: 'de-allgaeu', name: 'Allgäu', bbox: [9.8, 47.3, 10.7, 47.9], freeOffer: false },
  ['lake', 'pass'],
);
await publish({ id: 'de-ries' }, ['crater']);

const getCatalogue = query =>
  request(server.url)
    .get('/catalogue')
    .query(query ?? {});
const tourNamesFor = async query => (await getCatalogue(query)).body.tours.map(tour => tour.name);

test('answers as the contract declares', async () => {
  const { body } = await getCatalogue();
  expect(catalogueEndpoint.response.parse(body)).toEqual(body);
});

test('lists a region with its package', async () => {
  expect((await getCatalogue()).body.regions[0]).toMatchObject({
    id: 'de-allgaeu',
    name: 'Allgäu',
    country: 'DE',
    bbox: [9.8, 47.3, 10.7, 47.9],
    packageUrl: '/packages/de-allgaeu-1.zip',
    version: 1,
    freeOffer: false,
    productId: 'region.de_allgaeu',
  });
});

test('sends a tour as it was published', async () => {
  const { body } = await getCatalogue({ regionIds: 'de-ries' });
  expect(body.tours).toEqual([tourOf('de-ries', 'crater')]);
});

test('sends every region’s tours unless asked for some', async () => {
  expect(await tourNamesFor()).toEqual(expect.arrayContaining(['lake', 'pass', 'crater']));
});

test('sends no tours for an empty list of regions', async () => {
  expect(await tourNamesFor({ regionIds: '' })).toEqual([]);
});

test('passes over an id that it does not know', async () => {
  expect(await tourNamesFor({ regionIds: 'de-gone,de-allgaeu' })).toEqual(['lake', 'pass']);
});

test('is compressed', async () => {
  const { headers } = await getCatalogue().set('Accept-Encoding', 'gzip');
  expect(headers['content-encoding']).toBe('gzip');
});

test('is not sent again while nothing has changed', async () => {
  const { headers } = await getCatalogue();
  await publish({ id: 'de-ries' }, ['crater']);
  const again = await fetch(`${server.url}/catalogue`, {
    headers: { 'If-None-Match': headers.etag },
  });
  expect(again.status).toBe(304);
});

test('is sent again when only a tour has changed', async () => {
  await publish({ id: 'de-spessart' }, ['woods']);
  const { headers } = await getCatalogue();
  await publish({ id: 'de-spessart' }, ['river']);
  expect((await getCatalogue().set('If-None-Match', headers.etag)).status).toBe(200);
});

test('tells the app which region’s tours have changed', async () => {
  const before = await publish({ id: 'de-rhoen' }, ['moor']);
  const after = await publish({ id: 'de-rhoen' }, ['summit']);
  expect(after.toursHash).not.toBe(before.toursHash);
});

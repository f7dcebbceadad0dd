import { offsetPosition } from '@radblatt/shared/geo/distance.js';
import request from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSearchRepository } from '../repositories/searchRepository.js';
import { createSearchService } from '../services/searchService.js';
import { importForTests } from '../test/osmFixture.js';
import { createScratchDatabase } from '../test/scratchDatabase.js';
import { serveRouter } from '../test/serveRouter.js';
import { createSearchRouter } from './search.js';

const at = (eastKm, northKm) => offsetPosition([10.3, 47.7], eastKm * 1000, northKm * 1000);
const from = ([lon, lat]) => ({ lon, lat });

function draw(osm) {
  const street = (name, east, north, km = 0.2) =>
    osm.way([at(east, north), at(east + km, north)], { highway: 'residential', name });

  osm.node(at(0, 0), { place: 'town', name: 'Füssen', population: 15_000 });
  osm.node(at(0, 20), { place: 'city', name: 'Kempten (Allgäu)', population: 70_000 });
  osm.node(at(20, 20), { place: 'town', name: 'Weißenhorn' });
  osm.node(at(10, 0), { place: 'village', name: 'St. Mang' });
  osm.node(at(10, 5), { place: 'village', name: 'Sankt Alban' });
  osm.node(at(10, 10), { place: 'village', name: 'Oettingen' });
  osm.node(at(12, 10), { place: 'village', name: 'Münster' });
  osm.node(at(14, 10), { place: 'village', name: 'Munster' });
  osm.node(at(3, 0), { place: 'village', name: 'Ried' });
  osm.node(at(18, 20), { place: 'village', name: 'Ried' });
  osm.node([10.717, 47.483], { place: 'town', name: 'Reutte' });

  osm.node(at(0.3, 0.3), { railway: 'station', name: 'Füssen' });
  osm.node(at(5, 5), { natural: 'peak', name: 'Grünten' });
  osm.node(at(1, 1), { tourism: 'camp_site', name: 'Seewiese' });
  osm.node(at(2, 2), { historic: 'castle', name: 'Schloss Neuschwanstein' });
  osm.way([at(6, 6), at(7, 6), at(7, 7), at(6, 6)], { natural: 'water', name: 'Forggensee' });

  street('Bahnhofstraße', 0, 0.1);
  street('Bahnhofstr.', 0.2, 0.1, 0.1);
  street('Bahnhofstraße', 0, 20.1);
  street('Kemptener Str.', 0, 0.2);
  for (let count = 0; count < 40; count += 1)
    street('Schulweg', 2 * (count % 10), 10 + 2 * Math.floor(count / 10));
}

function serveSearch(pool, countries = ['DE']) {
  const searchRepository = createSearchRepository(pool);
  const searchService = createSearchService({
    searchRepository,
    listCountries: async () => countries,
  });
  return request(serveRouter(createSearchRouter({ searchService }))).get('/search');
}

describe('GET /search', () => {
  const imported = importForTests({ draw });
  const search = async (q, position = at(0, 0)) =>
    (
      await serveSearch(imported.pool)
        .query({ q, ...from(position) })
        .expect(200)
    ).body;

  it('answers with the place, its distance and a nearby town', async () => {
    expect(await search('Seewiese')).toEqual([
      {
        name: 'Seewiese',
        type: 'campsite',
        lon: 10.31336,
        lat: 47.70899,
        distanceM: 1414,
        near: 'Füssen',
      },
    ]);
  });

  it.each([
    ['Fuessen', 'Füssen', 'town'],
    ['Fussen', 'Füssen', 'town'],
    ['FÜSSEN', 'Füssen', 'town'],
    ['Füssen, germany', 'Füssen', 'town'],
    ['Öttingen', 'Oettingen', 'village'],
    ['Weissenhorn', 'Weißenhorn', 'town'],
    ['Sankt Mang', 'St. Mang', 'village'],
    ['St Alban', 'Sankt Alban', 'village'],
    ['Bahnhofstr.', 'Bahnhofstraße', 'street'],
    ['Kemptener Straße', 'Kemptener Str.', 'street'],
    ['kem', 'Kempten (Allgäu)', 'city'],
    ['Kemtpen', 'Kempten (Allgäu)', 'city'],
    ['Forgensee', 'Forggensee', 'lake'],
    ['grünt', 'Grünten', 'peak'],
    ['Neuschwanstein', 'Schloss Neuschwanstein', 'sight'],
    ['Neuschwanstein Schloss', 'Schloss Neuschwanstein', 'sight'],
    ['Bahnhof Füssen', 'Füssen', 'station'],
    ['Camping', 'Seewiese', 'campsite'],
    ['Camping Ried', 'Seewiese', 'campsite'],
    ['Ried Camping', 'Seewiese', 'campsite'],
    ['Munster', 'Munster', 'village'],
  ])('for "%s" puts %s (%s) first', async (q, name, type) => {
    expect((await search(q))[0]).toMatchObject({ name, type });
  });

  it.each([
    'Bahnhofstraße Kempten',
    'Kempten Bahnhofstr',
    'Bahnhofstraße, Kempten (Allgäu)',
    'Bahnhofstr. 12a, 87435 Kempten',
    'Bahnhofstr. 12a, 87435 Kempten, Deutschland',
  ])('finds the street in the town that "%s" names', async q => {
    expect((await search(q))[0]).toMatchObject({
      name: 'Bahnhofstraße',
      near: 'Kempten (Allgäu)',
    });
  });

  it('puts the nearer of two namesakes first', async () => {
    expect((await search('Ried', at(20, 20))).map(place => place.near)).toEqual([
      'Weißenhorn',
      'Füssen',
    ]);
  });

  it('finds the nearest of more namesakes than it lists', async () => {
    expect((await search('Schulweg', at(18.1, 16)))[0].distanceM).toBeLessThan(10);
  });

  it('lists a street of several ways once for each town', async () => {
    expect(await search('Bahnhofstraße')).toHaveLength(2);
  });

  it('finds nothing outside the catalogue’s countries', async () => {
    expect(await search('Reutte')).toEqual([]);
  });

  it('finds a place abroad once its country is in the catalogue', async () => {
    const { body } = await serveSearch(imported.pool, ['AT', 'DE']).query({ q: 'Reutte' });

    expect(body).toMatchObject([{ name: 'Reutte' }]);
  });

  it('gives no distance without a position', async () => {
    const { body } = await serveSearch(imported.pool).query({ q: 'Grünten', lat: '', lon: '' });

    expect(body).toMatchObject([{ name: 'Grünten', distanceM: null }]);
  });

  it.each(['%%%', `'"\\{}`, '東京都', 'a\0b'])('finds nothing for %j', async q => {
    expect(await search(q)).toEqual([]);
  });

  it.each([
    ['q', {}],
    ['q', { q: 'ab' }],
    ['q', { q: 'a'.repeat(101) }],
    ['lat', { q: 'Ried', lat: 91, lon: 10 }],
    ['lon', { q: 'Ried', lat: 47, lon: 'east' }],
    ['lon', { q: 'Ried', lat: 47 }],
  ])('names the field %s when it refuses %j', async (field, query) => {
    const { body } = await serveSearch(imported.pool).query(query).expect(400);

    expect(body.error).toMatch(new RegExp(`^${field}: `));
  });

  it('finds nothing before the first import', async () => {
    const empty = await createScratchDatabase();
    onTestFinished(empty.drop);

    expect((await serveSearch(empty.pool).query({ q: 'Füssen' })).body).toEqual([]);
  });
});

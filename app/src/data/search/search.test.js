import { searchEndpoint } from '@radblatt/shared/api/search.js';
import { launchApp } from '../../../test/launchApp.js';
import { installRegion } from '../../../test/regions.js';
import { storeTour } from '../../../test/touring.js';
import { catalogueTour, storeHighlight } from '../../../test/tours.js';
import { readLocalNames } from './localNames.js';
import { search } from './search.js';

const FUESSEN = {
  name: 'Füssen',
  folded: 'fussen',
  type: 'town',
  near: null,
  importance: 0.7,
  lon: 10.7,
  lat: 47.57,
};

let app;

beforeEach(async () => {
  app = await launchApp();
});

async function find(query, origin = [10.3, 47.7]) {
  const localNames = await app.store.dispatch(readLocalNames());
  return (await app.store.dispatch(search({ query, origin, localNames }))).results;
}

const namesFor = async query => (await find(query)).map(result => result.name);

describe('without the server', () => {
  test.each(['Fuessen', 'Fussen', 'FÜSSEN', 'füs', 'Füsen'])(
    '%s finds Füssen in a downloaded region',
    async query => {
      await installRegion(app, { places: [FUESSEN] });
      expect(await namesFor(query)).toEqual(['Füssen']);
    },
  );

  test('regions, tours and highlights are found', async () => {
    await installRegion(app, { name: 'Illertal' });
    await storeTour(app, { name: 'Illerrunde' });
    await storeHighlight(app, { title: 'Illerblick' });
    expect((await namesFor('iller')).sort()).toEqual(['Illerblick', 'Illerrunde', 'Illertal']);
  });

  test('a place in two overlapping regions is listed once', async () => {
    await installRegion(app, { id: 'de-west', places: [FUESSEN] });
    await installRegion(app, { id: 'de-east', places: [FUESSEN] });
    expect(await namesFor('Füssen')).toEqual(['Füssen']);
  });

  test('of two namesakes, the nearer comes first', async () => {
    await installRegion(app, { places: [{ ...FUESSEN, lat: 49 }, FUESSEN] });
    expect((await find('Füssen', [10.7, 47.6])).map(result => result.lat)).toEqual([47.57, 49]);
  });

  test('a small place in a far region is found although a near one is almost its namesake', async () => {
    for (const [index, name] of ['Mertingen', 'Au', 'Berg', 'Buch', 'Wertingen'].entries()) {
      const places = [{ ...FUESSEN, name, folded: name.toLowerCase() }];
      await installRegion(app, {
        id: `de-${index}`,
        bbox: [10, 47 + index, 11, 48 + index],
        places,
      });
    }
    expect((await find('Wertingen', [10.5, 47.5]))[0].name).toBe('Wertingen');
  });

  test('a region whose subscription has ended gives neither places nor tours', async () => {
    const tours = [catalogueTour({ name: 'Füssen-Runde' })];
    await installRegion(app, { productId: 'region.de_kempten', places: [FUESSEN], tours });
    expect(await namesFor('Füssen')).toEqual([]);
  });
});

describe('with the server', () => {
  beforeEach(() =>
    app.controls.server.answer(searchEndpoint, () => [{ ...FUESSEN, distanceM: null }]),
  );

  test('a town comes before a tour that only mentions it', async () => {
    await storeTour(app, { name: 'To Füssen and back' });
    expect(await namesFor('Füssen')).toEqual(['Füssen', 'To Füssen and back']);
  });

  test('a highlight that matches better comes before the places', async () => {
    await storeHighlight(app, { title: 'Fuss' });
    expect(await namesFor('Fuss')).toEqual(['Fuss', 'Füssen']);
  });

  test('the server is told the position only to about 100 m', async () => {
    await find('Füssen', [10.316789, 47.726123]);
    expect(app.controls.server.requests.at(-1).query).toEqual({
      q: 'Füssen',
      lon: 10.317,
      lat: 47.726,
    });
  });
});

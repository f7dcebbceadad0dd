import path from 'node:path';
import { bboxContains } from '@radblatt/shared/geo/bbox.js';
import { iso1A2Code } from '@rapideditor/country-coder';
import { afterAll, describe, expect, test } from 'vitest';
import { createScratchDir } from '../../test/scratchDir.js';
import { writeInto } from '../packages/writeInto.js';
import { readRegions } from './readRegions.js';

const ALLGAEU = {
  id: 'de-allgaeu',
  name: 'Allgäu',
  country: 'DE',
  bbox: [9.8, 47.3, 10.7, 47.9],
  freeOffer: false,
  productId: 'region.de_allgaeu',
};

const scratch = await createScratchDir();
afterAll(scratch.remove);

async function read(...regions) {
  await writeInto(scratch.dir, 'regions.json', JSON.stringify(regions));
  return readRegions(scratch.dir);
}

test.each([
  ['name', ' ', 'must not be empty'],
  ['country', 'Germany', 'must be a country code'],
  ['bbox', [10.7, 47.3, 9.8, 47.9], 'must be [west, south, east, north]'],
  ['bbox', [9.8, 47.3, 107, 47.9], 'must span at most 3 degrees'],
  ['freeOffer', undefined, 'is missing'],
  ['productId', null, 'is needed unless freeOffer is true'],
  ['productId', 'region.de-allgaeu', 'must be lower-case letters'],
  ['productId', 'subscription.all.yearly', 'is the subscription’s'],
])('names the file, the region and the field when %s is %j', async (field, value, reason) => {
  await expect(read({ ...ALLGAEU, [field]: value })).rejects.toThrow(
    `regions.json: [0].${field} (de-allgaeu): ${reason}`,
  );
});

test('refuses an id that would not do as a file name', async () => {
  await expect(read({ ...ALLGAEU, id: '../allgäu' })).rejects.toThrow('[0].id');
});

test('names a misspelt field', async () => {
  await expect(read({ ...ALLGAEU, productID: 'a' })).rejects.toThrow('productID');
});

test('refuses two regions with one id', async () => {
  await expect(read(ALLGAEU, { ...ALLGAEU, productId: 'region.other' })).rejects.toThrow(
    '[1].id (de-allgaeu): is also used by [0]',
  );
});

test('refuses two regions with one product', async () => {
  await expect(read(ALLGAEU, { ...ALLGAEU, id: 'de-other' })).rejects.toThrow(
    '[1].productId (de-other): is also used by [0]',
  );
});

test('a free region needs no product', async () => {
  const [region] = await read({ ...ALLGAEU, freeOffer: true, productId: undefined });
  expect(region.productId).toBeNull();
});

describe('content/regions.json', async () => {
  const regions = await readRegions(path.resolve(import.meta.dirname, '../../../content'));
  const german = regions.filter(region => region.country === 'DE');
  const isInRegion = position => german.some(region => bboxContains(region.bbox, position));

  test('has more than 100 regions in Germany', () => {
    expect(german.length).toBeGreaterThan(100);
  });

  test('has four regions abroad', () => {
    expect(regions.length - german.length).toBe(4);
  });

  test('offers five regions free', () => {
    expect(regions.filter(region => region.freeOffer)).toHaveLength(5);
  });

  // Further north, the country's outline takes in the open sea.
  test('leaves no gap in Germany south of the coast', () => {
    const gaps = [];
    for (let lat = 47.205; lat < 53.6; lat += 0.02) {
      for (let lon = 5.805; lon < 15.1; lon += 0.02) {
        if (!isInRegion([lon, lat]) && iso1A2Code([lon, lat]) === 'DE') gaps.push([lon, lat]);
      }
    }
    expect(gaps).toEqual([]);
  });

  test.each([
    ['Borkum', [6.67, 53.59]],
    ['Helgoland', [7.89, 54.18]],
    ['List on Sylt', [8.43, 55.02]],
    ['Puttgarden on Fehmarn', [11.22, 54.5]],
    ['Cape Arkona on Rügen', [13.43, 54.68]],
    ['Ahlbeck on Usedom', [14.19, 53.94]],
  ])('reaches %s', (_island, position) => {
    expect(isInRegion(position)).toBe(true);
  });
});

import { expect, test } from 'vitest';
import { PACKAGE_FILES, tilePath } from './packageFormat.js';

const CAFE = { type: 'food', name: 'Café "Süd"', openingHours: null, lon: 10.3, lat: 47.7 };
const CAFE_TEXT = '[["food","Café \\"Süd\\"",null,10.3,47.7]]';

test('a tile’s path has no extension', () => {
  expect(tilePath({ z: 13, x: 4330, y: 2856 })).toBe('13/4330/2856');
});

test('services are written as rows', () => {
  expect(PACKAGE_FILES.services.encode([CAFE])).toBe(CAFE_TEXT);
});

test('rows are read back as records', () => {
  expect(PACKAGE_FILES.services.decode(CAFE_TEXT)).toEqual([CAFE]);
});

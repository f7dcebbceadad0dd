import { expect, test } from 'vitest';
import { packGeometry, unpackGeometry } from './packedGeometry.js';

const storedAndRead = geometry =>
  unpackGeometry(JSON.parse(JSON.stringify(packGeometry(geometry))));

test('points come back to the centimetre, anywhere on Earth', () => {
  const geometry = [
    [10.3167123, 47.7267456, 674.25],
    [-179.9999999, -85, -3],
    [179.9999999, 85, 0],
  ];
  expect(storedAndRead(geometry)).toEqual(geometry);
});

test('a missing height comes back as null', () => {
  expect(storedAndRead([[10, 47]])).toEqual([[10, 47, null]]);
});

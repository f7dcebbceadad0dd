import fc from 'fast-check';
import { expect, test } from 'vitest';
import { tileAt, tileBbox, tileCoordinates, tileCorner, tileRange } from './tiles.js';

test('the Brandenburg Gate lies in tile 13/4400/2686', () => {
  expect(tileAt([13.3777, 52.5163], 13)).toEqual({ z: 13, x: 4400, y: 2686 });
});

test('the north-eastern tile of zoom 1 runs from the equator to the top of the map', () => {
  expect(tileBbox({ z: 1, x: 1, y: 0 })).toEqual([0, 0, 180, expect.closeTo(85.0511, 4)]);
});

test('a position comes back from its grid coordinates', () => {
  const degrees = max => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(degrees(180), degrees(85), (lon, lat) => {
      const back = tileCorner(...tileCoordinates([lon, lat], 13), 13);
      expect(back).toEqual([expect.closeTo(lon, 9), expect.closeTo(lat, 9)]);
    }),
    { seed: 1 },
  );
});

test('a box around the middle of the map reaches into four tiles', () => {
  expect(tileRange([-1, -1, 1, 1], 2)).toEqual({ minX: 1, minY: 1, maxX: 2, maxY: 2 });
});

test('a box that ends on a tile’s edge does not reach into the next tile', () => {
  expect(tileRange([-1, 0, 0, 1], 2)).toEqual({ minX: 1, minY: 1, maxX: 1, maxY: 1 });
});

import { expect, it } from 'vitest';
import { smoothHeights } from './smoothHeights.js';

const every50M = Array.from({ length: 101 }, (_, index) => 50 * index);

it('leaves an even slope as it is, however its points are spaced', () => {
  const distancesM = [0, 5, 10, 400, 400, 420, 1000];
  const heightsM = distancesM.map(distanceM => 100 + distanceM / 20);
  expect(smoothHeights(heightsM, distancesM)).toEqual(
    heightsM.map(heightM => expect.closeTo(heightM)),
  );
});

it('takes a single tall tree down to less than a quarter', () => {
  const heightsM = every50M.map(distanceM => (distanceM === 2500 ? 12 : 0));
  expect(Math.max(...smoothHeights(heightsM, every50M))).toBeLessThan(3);
});

it('keeps the height of a real hill', () => {
  const heightsM = every50M.map(distanceM => 100 * Math.sin((Math.PI * distanceM) / 5000));
  expect(Math.max(...smoothHeights(heightsM, every50M))).toBeGreaterThan(99);
});

it('keeps the first and the last height', () => {
  const smoothed = smoothHeights([9, 0, 0, 7], [0, 50, 100, 150]);
  expect([smoothed[0], smoothed[3]]).toEqual([9, 7]);
});

it('leaves unknown heights unknown, and does not take them for zero', () => {
  const heightsM = [null, 500, 500, 500, null, null, 600, 600];
  expect(smoothHeights(heightsM, every50M.slice(0, 8))).toEqual(heightsM);
});

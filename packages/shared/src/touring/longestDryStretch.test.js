import { expect, test } from 'vitest';
import { longestDryStretch } from './longestDryStretch.js';
import { stopAt } from './test/tracks.js';

const driest = (stops, unmapped = []) => longestDryStretch({ lengthM: 100, stops, unmapped });

test('it lies between the supplies that are furthest apart', () => {
  const stops = [stopAt('water', 10), stopAt('food', 30), stopAt('shop', 80)];
  expect(driest(stops)).toEqual({ fromM: 30, toM: 80 });
});

test('it can run to the end of the tour', () => {
  expect(driest([stopAt('water', 10)])).toEqual({ fromM: 10, toM: 100 });
});

test('a repair stand is no supply', () => {
  expect(driest([stopAt('repair', 50)])).toEqual({ fromM: 0, toM: 100 });
});

test('a stretch with no map is not called dry', () => {
  expect(driest([stopAt('water', 10)], [{ fromM: 25, toM: 100 }])).toEqual({ fromM: 10, toM: 25 });
});

test('with no map at all, nothing is known', () => {
  expect(driest([], [{ fromM: 0, toM: 100 }])).toBeNull();
});

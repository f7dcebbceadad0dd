import { expect, test } from 'vitest';
import { dayCountFor, daysBetween, splitIntoDays } from './splitIntoDays.js';
import { about, stopAt } from './test/tracks.js';

const split = options =>
  splitIntoDays({ lengthM: 180_000, ascentUpTo: () => 0, stops: [], dayCount: 2, ...options });

test('a flat tour with no beds splits into equal days', () => {
  expect(split({ dayCount: 3 })).toEqual([
    { alongM: about(60_000), bed: null },
    { alongM: about(120_000), bed: null },
  ]);
});

test('the day with the pass is shorter', () => {
  // 1,000 m of climbing count as 20 km, so each day's share is 100 km.
  const ascentUpTo = alongM => Math.min(1000, alongM / 20);
  expect(split({ ascentUpTo })[0].alongM).toEqual(about(80_000));
});

test('a tour without heights splits by distance', () => {
  expect(split({ ascentUpTo: () => null })[0].alongM).toEqual(about(90_000));
});

test('a day ends at the bed nearest to its even end', () => {
  const stops = [stopAt('lodging', 78_000), stopAt('food', 90_000), stopAt('campsite', 95_000)];
  expect(split({ stops })).toMatchObject([{ alongM: 95_000, bed: { type: 'campsite' } }]);
});

test('the ride to a bed and back counts against it', () => {
  const stops = [stopAt('lodging', 90_000, 1900), stopAt('lodging', 92_000, 0)];
  expect(split({ stops })[0].alongM).toBe(92_000);
});

test('a bed that would halve the day is not taken', () => {
  expect(split({ stops: [stopAt('lodging', 45_000)] })[0].bed).toBeNull();
});

test('the days after a short one share what it left', () => {
  const nights = split({ dayCount: 3, stops: [stopAt('lodging', 50_000)] });
  expect(nights[1].alongM).toEqual(about(115_000));
});

test.each([
  [200_000, 70_000, 3],
  [100_000, 70_000, 2],
  [30_000, 70_000, 1],
])('%d m at %d m a day takes %d days', (lengthM, dayM, dayCount) => {
  expect(dayCountFor(lengthM, dayM)).toBe(dayCount);
});

test('the days cover the tour from end to end', () => {
  expect(daysBetween([{ alongM: 40 }], 100)).toMatchObject([
    { number: 1, fromM: 0, toM: 40 },
    { number: 2, fromM: 40, toM: 100 },
  ]);
});

import { expect, test } from 'vitest';
import { durationOf } from './duration.js';

test('the time between two segments is not part of the ride', () => {
  const times = [0, 60_000, 900_000, 930_000];
  expect(durationOf({ segmentStarts: [0, 2], times })).toBe(90);
});

test('points without a time are passed over', () => {
  expect(durationOf({ segmentStarts: [0], times: [null, 5000, 25_000, null] })).toBe(20);
});

test('a plan whose points all carry the time of export has no duration', () => {
  expect(durationOf({ segmentStarts: [0], times: [5000, 5000] })).toBeNull();
});

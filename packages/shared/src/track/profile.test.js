import { expect, test } from 'vitest';
import { at, trackThrough, withGaps } from '../touring/test/tracks.js';
import { profileOf } from './profile.js';
import { trackFromSegments } from './segments.js';

const everyKilometre = heights =>
  trackFromSegments([heights.map((heightM, km) => [...at(km * 1000), heightM])]);
const heightsOf = profile => profile.map(({ point }) => point[2] && Math.round(point[2]));

test('samples lie evenly from the start to the end', () => {
  const profile = profileOf(everyKilometre([500, 600]), 5);
  expect(profile.map(({ alongM }) => Math.round(alongM))).toEqual([0, 250, 500, 750, 1000]);
});

test('a sample between two points has the height between theirs', () => {
  expect(heightsOf(profileOf(everyKilometre([500, 600]), 5))).toEqual([500, 525, 550, 575, 600]);
});

test('unknown heights between known ones are bridged', () => {
  expect(heightsOf(profileOf(everyKilometre([500, null, null, 800]), 3))).toEqual([500, 650, 800]);
});

test('heights before the first known one stay unknown', () => {
  expect(heightsOf(profileOf(everyKilometre([null, null, 700, 800]), 3))).toEqual([
    null,
    null,
    800,
  ]);
});

test('no sample falls into a gap', () => {
  const track = withGaps(
    trackThrough([0, 0, 500], [1000, 0, 500]),
    trackThrough([9000, 0, 900], [10_000, 0, 900]),
  );
  expect(heightsOf(profileOf(track, 4))).toEqual([500, 500, 900, 900]);
});

test('an empty track has no samples', () => {
  expect(profileOf(trackFromSegments([]), 5)).toEqual([]);
});

import { expect, test } from 'vitest';
import { createCourse } from './createCourse.js';
import { indexCourse } from './indexCourse.js';
import { bedsAround, nightNear } from './moveNight.js';
import { about, at, stopAt, trackThrough } from './test/tracks.js';

function tourWith(stops = [], track = trackThrough([0, 0], [30_000, 0])) {
  const nights = [{ alongM: 10_000 }, { alongM: 20_000 }];
  return { index: indexCourse(createCourse(track)), stops, nights, lengthM: 30_000 };
}

const distancesOf = stops => stops.map(({ alongM }) => alongM);

test('a pin dropped beside the line lands on it', () => {
  expect(nightNear(at(13_000, 900), 0, tourWith())).toEqual({ alongM: about(13_000), bed: null });
});

test('a pin dropped near a campsite takes it', () => {
  const night = nightNear(at(13_000), 0, tourWith([stopAt('campsite', 13_600)]));
  expect(night).toMatchObject({ alongM: 13_600, bed: { type: 'campsite' } });
});

test('a night cannot be dragged past the next one', () => {
  expect(nightNear(at(25_000), 0, tourWith()).alongM).toBe(19_000);
});

test('on a way ridden twice, a late night stays on the way back', () => {
  const tour = tourWith([], trackThrough([0, 0], [15_000, 0], [0, 0]));
  expect(nightNear(at(8000), 1, tour).alongM).toEqual(about(22_000));
});

test('only beds before the next night are offered', () => {
  const tour = tourWith([stopAt('lodging', 4000), stopAt('lodging', 21_000)]);
  expect(distancesOf(bedsAround(0, tour))).toEqual([4000]);
});

test('of a town’s many hotels, one is offered', () => {
  const tour = tourWith([9800, 10_000, 10_300, 15_000].map(alongM => stopAt('lodging', alongM)));
  expect(distancesOf(bedsAround(0, tour))).toEqual([10_000, 15_000]);
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { offsetPosition } from '../geo/distance.js';
import { createGuide } from './createGuide.js';
import { advanceProgress, startProgress } from './followCourse.js';
import { about, at, lineThrough, trackThrough, withGaps } from './test/tracks.js';

const STRAIGHT = trackThrough([0, 0], [5000, 0]);
const LOOP = trackThrough([0, 0], [1000, 0], [1000, 1000], [0, 1000], [0, 0]);
const OUT_AND_BACK = trackThrough([0, 0], [3000, 0], [0, 0]);
// Crosses itself at [1000, 0], after 1 km and again after 5 km.
const EIGHT_CORNERS = [
  [0, 0],
  [2000, 0],
  [2000, 1000],
  [1000, 1000],
  [1000, -1000],
  [0, -1000],
  [0, 0],
];
const EIGHT = trackThrough(...EIGHT_CORNERS);

const path = (...corners) => lineThrough(corners, 5);

/** The progress after each fix. */
function ride(track, positions, start = startProgress()) {
  const guide = createGuide(track);
  let progress = start;
  return positions.map(position => {
    progress = advanceProgress(progress, { position, accuracyM: 5 }, guide);
    return progress;
  });
}

const endOf = (...args) => ride(...args).at(-1);

describe('progress', () => {
  test('a loop begins at its start, not at its end', () => {
    expect(endOf(LOOP, [at(0, 8)]).alongM).toEqual(about(0));
  });

  test('a loop ridden all the way round ends at its end', () => {
    expect(endOf(LOOP, LOOP.geometry).alongM).toEqual(about(4000));
  });

  test('the crossing of an eight is the first one on the way out', () => {
    expect(endOf(EIGHT, path([0, 0], [1000, 0])).alongM).toEqual(about(1000));
  });

  test('the crossing of an eight is the second one after the first loop', () => {
    const positions = path(...EIGHT_CORNERS.slice(0, 4), [1000, 0]);
    expect(endOf(EIGHT, positions).alongM).toEqual(about(5000));
  });

  test('the way back counts as the way back', () => {
    expect(endOf(OUT_AND_BACK, path([0, 0], [3000, 0], [2900, 0])).alongM).toEqual(about(3100));
  });

  test('riding back 100 m for a lost bottle is still the way out', () => {
    expect(endOf(OUT_AND_BACK, path([0, 0], [1000, 0], [900, 0])).alongM).toEqual(about(900));
  });

  test('turning round early puts the rider on the way back', () => {
    expect(endOf(OUT_AND_BACK, path([0, 0], [1500, 0], [1000, 0])).alongM).toEqual(about(5000));
  });

  test('joining midway starts from there', () => {
    expect(endOf(STRAIGHT, path([3000, 500], [3000, 0])).alongM).toEqual(about(3000));
  });

  test('joining a stretch that is ridden twice, the direction decides', () => {
    expect(endOf(OUT_AND_BACK, path([2000, 0], [1700, 0])).alongM).toEqual(about(4300));
  });

  test('after a restart on the way back, it is still the way back', () => {
    expect(endOf(OUT_AND_BACK, [at(1000)], startProgress(4900)).alongM).toEqual(about(5000));
  });

  test('after a gap in the tour, progress goes on where the gap ends', () => {
    const track = withGaps(trackThrough([0, 0], [1000, 0]), trackThrough([9000, 0], [10_000, 0]));
    const positions = [...path([0, 0], [1000, 0]), ...path([9000, 0], [9200, 0])];
    expect(endOf(track, positions).alongM).toEqual(about(1200));
  });

  test('one stray fix on another part of the tour does not move the rider', () => {
    expect(endOf(LOOP, [...path([0, 0], [500, 0]), at(500, 1000)]).alongM).toEqual(about(500));
  });

  test.each([
    ['a loop', LOOP],
    ['an eight', EIGHT],
    ['an out-and-back', OUT_AND_BACK],
  ])('with noisy fixes, progress on %s never leaps', (_, track) => {
    const noiseM = fc.integer({ min: -8, max: 8 });
    const { length } = track.geometry;
    const noises = fc.array(fc.tuple(noiseM, noiseM), { minLength: length, maxLength: length });
    const staysTrue = fc.property(noises, offsets => {
      const fixes = track.geometry.map((point, index) => offsetPosition(point, ...offsets[index]));
      const errorsM = ride(track, fixes).map(({ alongM }, index) => Math.abs(alongM - index * 20));
      expect(Math.max(...errorsM)).toBeLessThan(100);
    });
    fc.assert(staysTrue, { seed: 8, numRuns: 25 });
  });
});

describe('leaving the line', () => {
  const FIRST_KM = path([0, 0], [1000, 0]);
  const timesLeft = rides =>
    rides.filter((now, index) => now.status === 'offLine' && rides[index - 1].status === 'onLine')
      .length;

  test('a wrong turn says how far it is back', () => {
    expect(endOf(STRAIGHT, path([0, 0], [1000, 0], [1000, 200]))).toMatchObject({
      status: 'offLine',
      wayBack: { alongM: about(1000), offM: about(200) },
    });
  });

  test('one stray fix is not leaving', () => {
    expect(timesLeft(ride(STRAIGHT, [...FIRST_KM, at(1000, 300), at(1010)]))).toBe(0);
  });

  test('one stray fix on the line is not returning', () => {
    const positions = [...path([0, 0], [1000, 0], [1000, 200]), at(1000)];
    expect(endOf(STRAIGHT, positions).status).toBe('offLine');
  });

  test('a road that wanders around the limit is one leaving', () => {
    const wandering = path([1000, 0], [1100, 70], [1300, 50], [1500, 70], [1700, 50], [1900, 70]);
    expect(timesLeft(ride(STRAIGHT, [...FIRST_KM, ...wandering]))).toBe(1);
  });

  test('coming back further on continues from there', () => {
    const detour = path([0, 0], [1000, 0], [1000, 300], [2000, 300], [2000, 0]);
    expect(endOf(STRAIGHT, detour)).toMatchObject({ status: 'onLine', alongM: about(2000) });
  });

  test('a rider who has not reached the tour yet has not left it', () => {
    expect(endOf(STRAIGHT, path([0, 900], [0, 500])).status).toBe('approaching');
  });

  test('riding on from the finish to a hotel is not leaving', () => {
    const positions = path([4000, 0], [5000, 0], [5000, 400]);
    expect(endOf(STRAIGHT, positions)).toMatchObject({ status: 'arrived', wayBack: null });
  });

  test('crossing a gap is not leaving, and leads on to where the line resumes', () => {
    const track = withGaps(trackThrough([0, 0], [1000, 0]), trackThrough([3000, 0], [4000, 0]));
    expect(endOf(track, path([0, 0], [1500, 0]))).toMatchObject({
      status: 'approaching',
      wayBack: { offM: about(1500) },
    });
  });

  test('an inaccurate fix changes nothing', () => {
    const progress = endOf(STRAIGHT, FIRST_KM);
    const fix = { position: at(1100), accuracyM: 31 };
    expect(advanceProgress(progress, fix, createGuide(STRAIGHT))).toBe(progress);
  });
});

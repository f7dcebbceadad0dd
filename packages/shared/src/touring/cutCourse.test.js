import { expect, test } from 'vitest';
import { measureTrack } from '../track/measureTrack.js';
import { createCourse } from './createCourse.js';
import { cutCourse } from './cutCourse.js';
import { trackThrough, withGaps } from './test/tracks.js';

const course = createCourse(
  withGaps(trackThrough([0, 0], [1000, 0]), trackThrough([9000, 0], [10_000, 0])),
);
const GAP_M = course.distancesM[course.track.segmentStarts[1]];

test('a cut begins and ends between points', () => {
  expect(measureTrack(cutCourse(course, 105, 733)).lengthKm).toBeCloseTo(0.628, 3);
});

test('a gap inside the cut stays a gap', () => {
  expect(measureTrack(cutCourse(course, 500, 1500)).lengthKm).toBeCloseTo(1, 3);
});

test('a cut that ends at a gap takes nothing from beyond it', () => {
  expect(cutCourse(course, 0, GAP_M).segmentStarts).toEqual([0]);
});

import { createCourse } from '@radblatt/shared/touring/createCourse.js';
import { trackThrough } from '@radblatt/shared/touring/test/tracks.js';
import { bboxAlong, EAST_TOUR } from '../../../../test/touring.js';
import { marksInView } from './marksInView.js';

const numbersOn = (track, view) =>
  marksInView(createCourse(track), view, 1000).map(({ number }) => number);

test('close up, each kilometre in view has a mark', () => {
  const view = { bbox: bboxAlong(10.5, 13.5), metresPerDp: 3 };
  expect(numbersOn(EAST_TOUR.track, view)).toEqual([11, 12, 13]);
});

test('from far above, only round numbers are marked', () => {
  const view = { bbox: bboxAlong(0, 15), metresPerDp: 100 };
  expect(numbersOn(EAST_TOUR.track, view)).toEqual([10, 20]);
});

test('marks of the way back do not cover those of the way out', () => {
  const track = trackThrough([0, 0], [3000, 0], [100, 0]);
  expect(numbersOn(track, { bbox: bboxAlong(0, 4), metresPerDp: 10 })).toEqual([1, 2, 3]);
});

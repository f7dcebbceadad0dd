import { at, trackThrough } from '@radblatt/shared/touring/test/tracks.js';
import { directionArrows } from './directionArrows.js';
import { drawnCourseOf } from './drawnCourse.js';

const EASTWARDS = drawnCourseOf(trackThrough([0, 0], [30_000, 0]));
const FIRST_4_KM = { bbox: [...at(0, -1000), ...at(4000, 1000)], metresPerDp: 10 };

test('arrows point the way that the tour runs', () => {
  expect(directionArrows(EASTWARDS, FIRST_4_KM)[0].bearing).toBeCloseTo(90);
});

test('only the arrows in view are made', () => {
  expect(directionArrows(EASTWARDS, FIRST_4_KM).map(arrow => arrow.alongM)).toEqual([1024, 3072]);
});

import { gradientRuns, heightAxis } from './chartShapes.js';

const profile = (heights, stepM = 100) =>
  heights.map((heightM, index) => ({ alongM: index * stepM, point: [10, 47, heightM] }));
const bandsOf = samples => gradientRuns(samples).map(run => run.band);

test('climbs of 2, 5 and 10 percent each have their own band', () => {
  expect(bandsOf(profile([500, 502, 507, 517]))).toEqual(['gentle', 'rising', 'steep']);
});

test('a steep descent is no effort', () => {
  expect(bandsOf(profile([500, 480]))).toEqual(['gentle']);
});

test('noise between close samples is not drawn as a climb', () => {
  const heights = Array.from({ length: 40 }, (_, index) => 500 + (index % 2) * 2);
  expect(bandsOf(profile(heights, 10))).toEqual(['gentle']);
});

test('unknown heights leave a hole in the chart', () => {
  expect(gradientRuns(profile([500, 500, null, 500, 500]))).toHaveLength(2);
});

test('a flat tour’s axis spans 100 m, so that it looks flat', () => {
  expect(heightAxis(profile([2, 4, 3]))).toEqual({ lowM: 0, highM: 100 });
});

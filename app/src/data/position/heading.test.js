import { headingAfterCompass, headingAfterFix, UNKNOWN_HEADING } from './heading.js';

const fix = (kmh, courseDeg) => heading =>
  headingAfterFix(heading, { speedMs: kmh / 3.6, courseDeg });
const compass = deg => heading => headingAfterCompass(heading, deg);
const times = (count, ...readings) => Array(count).fill(readings).flat();

/** Each different heading that the readings lead through. */
function headingsAfter(...readings) {
  let heading = UNKNOWN_HEADING;
  return [...new Set(readings.map(read => (heading = read(heading)).deg))];
}

test('a standing rider faces where the compass points', () => {
  expect(headingsAfter(compass(200), fix(0, 90))).toEqual([200]);
});

test('a moving rider faces the course, whatever the compass says', () => {
  expect(headingsAfter(fix(15, 90), compass(200))).toEqual([90]);
});

test('pushing at 3 km/h turns the heading to the course', () => {
  const headings = headingsAfter(compass(200), ...times(20, fix(3, 90)));
  expect(Math.abs(headings.at(-1) - 90)).toBeLessThan(3);
});

test('a speed that wavers around 2 km/h does not flick between course and compass', () => {
  expect(headingsAfter(compass(200), ...times(10, fix(2.2, 90), fix(1.8, 90)))).toEqual([200]);
});

test('the random course of a stop is ignored, and the compass takes over', () => {
  const stop = [fix(1, 310), fix(0.5, 20), fix(1.2, 170), fix(0.3, 260)];
  expect(headingsAfter(fix(15, 90), compass(120), ...stop)).toEqual([90, 120]);
});

test('without a compass, a stop keeps the last course', () => {
  expect(headingsAfter(fix(15, 90), ...times(5, fix(0, null)))).toEqual([90]);
});

test('a trembling compass does not shake the map', () => {
  expect(headingsAfter(compass(358), compass(4), compass(353))).toEqual([358]);
});

test('a turn across north goes the short way round', () => {
  expect(headingsAfter(fix(15, 350), fix(5, 30))).toEqual([350, expect.closeTo(10)]);
});

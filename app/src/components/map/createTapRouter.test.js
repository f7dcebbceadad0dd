import { offsetPosition } from '@radblatt/shared/geo/distance.js';
import { createTapRouter } from './createTapRouter.js';

const TAP = [10.3, 47.7];
const METRES_PER_DP = 10;

/** Who gets the tap, among the map and lines that pass so many metres east of it. */
function receiversAmong(lineDistancesM, prepare = () => {}) {
  const received = [];
  const taps = createTapRouter();
  for (const eastM of lineDistancesM) {
    const segment = [offsetPosition(TAP, eastM, -900), offsetPosition(TAP, eastM, 900)];
    taps.addLine({ segments: [segment], onPress: () => received.push(eastM) });
  }
  prepare(taps);
  taps.route(TAP, METRES_PER_DP, () => received.push('map'));
  return received;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a tap near two lines goes to the nearer one alone', () => {
  expect(receiversAmong([120, 40])).toEqual([40]);
});

test('a tap more than 16 dp from any line goes to the map', () => {
  expect(receiversAmong([170])).toEqual(['map']);
});

test('the echo of a tap on a pin goes to nobody', () => {
  expect(receiversAmong([0], taps => taps.notePinTap(TAP))).toEqual([]);
});

test('a later tap beside that pin counts', () => {
  const tapPinEarlier = taps => {
    taps.notePinTap(TAP);
    jest.advanceTimersByTime(1000);
  };
  expect(receiversAmong([], tapPinEarlier)).toEqual(['map']);
});

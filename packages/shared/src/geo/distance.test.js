import { expect, test } from 'vitest';
import { bearingDeg, distanceM, nearestOnStep, offsetPosition, pointBetween } from './distance.js';

const KEMPTEN = [10.31, 47.73];

test('a degree of latitude is 111.2 km', () => {
  expect(distanceM([10, 47], [10, 48])).toBeCloseTo(111_195, 0);
});

test('a degree of longitude at 60° north is half of that', () => {
  expect(distanceM([10, 60], [11, 60])).toBeCloseTo(55_597, 0);
});

test('300 m east and 400 m north is 500 m away', () => {
  expect(distanceM(KEMPTEN, offsetPosition(KEMPTEN, 300, 400))).toBeCloseTo(500, 1);
});

test('south-west is 225°', () => {
  expect(bearingDeg(KEMPTEN, offsetPosition(KEMPTEN, -100, -100))).toBeCloseTo(225);
});

test('a point on a step with one unknown height has no height', () => {
  expect(pointBetween([10, 47, 700], [12, 48, null], 0.5)).toEqual([11, 47.5, null]);
});

test('a position beside a step is measured at a right angle', () => {
  const end = offsetPosition(KEMPTEN, 400, 0);
  const nearest = nearestOnStep(offsetPosition(KEMPTEN, 100, 30), KEMPTEN, end);
  expect(nearest).toEqual({ share: expect.closeTo(0.25), offM: expect.closeTo(30) });
});

test('a step of no length is measured from its point', () => {
  const nearest = nearestOnStep(offsetPosition(KEMPTEN, 0, 30), KEMPTEN, KEMPTEN);
  expect(nearest).toEqual({ share: 0, offM: expect.closeTo(30) });
});

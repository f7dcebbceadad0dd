import { expect, it } from 'vitest';
import { routeOver, way } from '../../test/sketch.js';

const BRIDGE = { isBridge: true };
const banks = [way('-100,0 0,0'), way('1000,0 1100,0')];

// The west bank is at 500 m, the east bank at 520 m, and the gorge between them at 400 m.
function heightAt(eastM) {
  if (eastM <= 0) return 500;
  return eastM >= 1000 ? 520 : 400;
}

function heightOnWayAt(eastM, ways) {
  return routeOver([...banks, ...ways], { to: [eastM, 0], heightAt }).geometry.at(-1)[2];
}

it('lets an ordinary way follow the ground', () => {
  expect(heightOnWayAt(250, [way('0,0 1000,0')])).toBe(400);
});

it('runs a bridge evenly from bank to bank', () => {
  expect(heightOnWayAt(250, [way('0,0 1000,0', BRIDGE)])).toBe(505);
});

it('runs a bridge of several ways as one', () => {
  const pieces = ['0,0 100,0', '100,0 750,0', '1000,0 750,0'].map(corners => way(corners, BRIDGE));
  expect(heightOnWayAt(750, pieces)).toBe(515);
});

it('keeps a bridge up where steps lead down from its middle', () => {
  const steps = way('500,0 500,50', { kind: 'steps', access: 'push' });
  expect(heightOnWayAt(500, [way('0,0 500,0 1000,0', BRIDGE), steps])).toBe(510);
});

import { METRES_PER_DEGREE } from '@radblatt/shared/geo/distance.js';
import { expect, it } from 'vitest';
import { joinIntoStrokes } from '../lines/joinIntoStrokes.js';
import { splitAtJunctions } from '../lines/splitAtJunctions.js';
import { eastwards, lane } from '../test/madeUpWays.js';
import { findClimbs } from './climbs.js';

/** The climbs on a lane that runs 1.7 km east, over ground of this height at each metre. */
function climbsOver(heightAtM, facts, lengthDp = 90) {
  const [stroke] = joinIntoStrokes(splitAtJunctions([lane(eastwards(0, 0, lengthDp), facts)]));
  return findClimbs(stroke, { heightAt: lon => heightAtM(lon * METRES_PER_DEGREE) });
}

it.each([
  [2.5, []],
  [4, [false]],
  [6.5, [false]],
  [8, [true]],
])('marks a slope of %d per cent with climbs that are steep: %j', (percent, steepness) => {
  expect(climbsOver(m => (m * percent) / 100).map(climb => climb.isSteep)).toEqual(steepness);
});

it('leads uphill although the way is drawn downhill', () => {
  const [{ points }] = climbsOver(m => 500 - m * 0.05);
  expect(points[0][0]).toBeGreaterThan(points.at(-1)[0]);
});

it('marks a long climb several times', () => {
  expect(climbsOver(m => m * 0.05, {}, 255)).toHaveLength(3);
});

it('does not take the edge of a wood for a climb', () => {
  expect(climbsOver(m => (m > 800 ? 18 : 0))).toEqual([]);
});

it.each(['isBridge', 'isTunnel'])('marks nothing on a way that %s', fact => {
  expect(climbsOver(m => m * 0.1, { [fact]: true })).toEqual([]);
});

it('marks nothing where the terrain ends', () => {
  expect(climbsOver(m => (m > 800 ? null : 600))).toEqual([]);
});

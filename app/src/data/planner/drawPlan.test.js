import { north, planOf } from '../../../test/plans.js';
import { drawPlan } from './drawPlan.js';
import { createLeg } from './plan.js';

const routedLeg = (...geometry) => createLeg('routed', { track: { geometry, segmentStarts: [0] } });

const withLegs = (...legs) => ({ ...planOf(...legs.map(leg => leg.mode)), legs });

test('a waypoint stands where the router met the way', () => {
  const plan = withLegs(routedLeg([10.301, 47.7, 700], [10.301, 47.71, 720]));
  expect(drawPlan(plan).waypoints[1].position).toEqual([10.301, 47.71, 720]);
});

test('a straight leg between routed ones takes its heights from them', () => {
  const plan = withLegs(
    routedLeg([...north(0), 700], [...north(1), 720]),
    createLeg('straight'),
    routedLeg([...north(2), 790], [...north(3), 800]),
  );
  expect(drawPlan(plan).legs[1].track.geometry.map(point => point[2])).toEqual([720, 790]);
});

test('a straight leg on its own has unknown heights', () => {
  expect(drawPlan(planOf('straight')).track.geometry.map(point => point[2])).toEqual([null, null]);
});

test('two lines that miss each other at a waypoint are joined', () => {
  const plan = withLegs(
    routedLeg([...north(0), 700], [...north(1), 710]),
    routedLeg([...north(1.01), 711], [...north(2), 720]),
  );
  expect(drawPlan(plan).track.geometry.map(point => point[2])).toEqual([700, 710, 711, 720]);
});

test('each waypoint knows its distance from the start', () => {
  const { waypoints } = drawPlan(planOf('straight', 'unrouted'));
  expect(waypoints.map(({ alongM }) => Math.round(alongM))).toEqual([0, 1112, 2224]);
});

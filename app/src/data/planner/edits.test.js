import { north, planOf } from '../../../test/plans.js';
import { cutIntoPlan } from './cutIntoPlan.js';
import { drawPlan } from './drawPlan.js';
import {
  appendWaypoint,
  insertWaypoint,
  moveWaypoint,
  redrawLeg,
  removeWaypoint,
  reversePlan,
  splitLeg,
} from './edits.js';
import { EMPTY_PLAN } from './plan.js';

const modesOf = plan => plan.legs.map(leg => leg.mode);
const positionsOf = plan => plan.waypoints.map(waypoint => waypoint.position);

const TRACK = { geometry: [0, 1, 2, 3, 4].map(step => [...north(step), 700]), segmentStarts: [0] };

test('the first waypoint makes no leg', () => {
  expect(appendWaypoint({ position: north(0) })(EMPTY_PLAN).legs).toEqual([]);
});

test('a further waypoint is joined by a leg that waits for the router', () => {
  const plan = appendWaypoint({ position: north(2) })(planOf('routed'));
  expect(modesOf(plan)).toEqual(['routed', 'routing']);
});

test('moving a waypoint renews only the two legs that touch it', () => {
  const plan = moveWaypoint(2, north(9))(planOf('kept', 'kept', 'routed', 'routed'));
  expect(modesOf(plan)).toEqual(['kept', 'routing', 'routing', 'routed']);
});

test('a loop stays closed when its start moves', () => {
  const loop = appendWaypoint({ position: north(0) })(planOf('routed'));
  expect(positionsOf(moveWaypoint(0, north(9))(loop))).toEqual([north(9), north(1), north(9)]);
});

test('a straight leg stays straight when its end moves', () => {
  expect(modesOf(moveWaypoint(1, north(9))(planOf('straight')))).toEqual(['straight']);
});

test('a moved waypoint loses the name of the place where it was', () => {
  const plan = appendWaypoint({ position: north(0), name: 'Kempten' })(EMPTY_PLAN);
  expect(moveWaypoint(0, north(9))(plan).waypoints[0].name).toBeNull();
});

test('an inserted waypoint goes between the ends of its leg', () => {
  const plan = insertWaypoint(1, north(9))(planOf('routed', 'routed'));
  expect(positionsOf(plan)).toEqual([north(0), north(1), north(9), north(2)]);
});

test.each([
  ['first', 0, ['straight', 'routed']],
  ['middle', 1, ['routing', 'routed']],
  ['last', 3, ['kept', 'straight']],
])('removing a %s waypoint leaves the others joined', (_, index, modes) => {
  expect(modesOf(removeWaypoint(index)(planOf('kept', 'straight', 'routed')))).toEqual(modes);
});

test('one leg can be made straight alone', () => {
  const plan = redrawLeg(1, { isStraight: true })(planOf('routed', 'routed'));
  expect(modesOf(plan)).toEqual(['routed', 'straight']);
});

test('reversing routes the routed legs anew', () => {
  expect(modesOf(reversePlan(planOf('routed', 'straight')))).toEqual(['straight', 'routing']);
});

test('reversing turns a kept line round', () => {
  const { track } = drawPlan(reversePlan(cutIntoPlan(TRACK, [0, 3, 4])));
  expect(track.geometry).toEqual([...TRACK.geometry].reverse());
});

test('a waypoint put on a kept line leaves the line as it is', () => {
  const plan = splitLeg(0, north(2.2))(cutIntoPlan(TRACK, [0, 4]));
  expect(drawPlan(plan)).toMatchObject({
    track: TRACK,
    waypoints: [{ pointIndex: 0 }, { pointIndex: 2 }, { pointIndex: 4 }],
  });
});

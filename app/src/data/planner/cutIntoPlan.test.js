import fc from 'fast-check';
import { north } from '../../../test/plans.js';
import { cutEvenly } from './cutIntoPlan.js';
import { drawPlan } from './drawPlan.js';

const trackOf = (pointCount, gapIndexes = []) => ({
  geometry: Array.from({ length: pointCount }, (_, index) => [...north(index / 100), 700 + index]),
  segmentStarts: [0, ...gapIndexes.filter(index => index < pointCount).sort((a, b) => a - b)],
});

test('a tour that is cut into legs keeps every point and every gap', () => {
  const gaps = fc.uniqueArray(fc.integer({ min: 1, max: 59 }), { maxLength: 8 });
  const keepsTrack = fc.property(
    fc.integer({ min: 2, max: 60 }),
    gaps,
    fc.nat(500),
    (pointCount, gapIndexes, lengthKm) => {
      const track = trackOf(pointCount, gapIndexes);
      expect(drawPlan(cutEvenly(track, lengthKm)).track).toEqual(track);
    },
  );
  fc.assert(keepsTrack, { seed: 75_000 });
});

test('a tour of 20 km gets a waypoint every 5 km', () => {
  expect(cutEvenly(trackOf(500), 20).waypoints).toHaveLength(5);
});

test('a tour of 1,000 km gets 25 waypoints', () => {
  expect(cutEvenly(trackOf(500), 1000).waypoints).toHaveLength(25);
});

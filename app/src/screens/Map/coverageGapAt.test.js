import { coverageGapAt } from './coverageGapAt.js';

const HERE = { id: 'here', bbox: [10, 47, 11, 48] };
const NEXT_DOOR = { id: 'next-door', bbox: [11, 47, 12, 48] };

const gapAt = (zoom, { usable = [], lapsed = [] }) =>
  coverageGapAt(
    { centre: [10.95, 47.5], bbox: [10.8, 47.4, 11.1, 47.6], zoom },
    { usable, lapsed, catalogue: [HERE, NEXT_DOOR] },
  );

test('past the edge of a downloaded region, its neighbour is suggested', () => {
  expect(gapAt(12, { usable: [NEXT_DOOR] })).toEqual({ kind: 'missing', region: HERE });
});

test('from far out, a downloaded region in sight is enough', () => {
  expect(gapAt(8, { usable: [NEXT_DOOR] })).toBeNull();
});

test('a region hidden by the end of a subscription is named', () => {
  expect(gapAt(12, { lapsed: [HERE] })).toEqual({ kind: 'lapsed', region: HERE });
});

test('a lapsed region goes unmentioned where another one has the map', () => {
  expect(gapAt(12, { lapsed: [HERE], usable: [{ ...HERE, id: 'overlapping' }] })).toBeNull();
});

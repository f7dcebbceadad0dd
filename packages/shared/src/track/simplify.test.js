import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, lineThrough } from '../touring/test/tracks.js';
import { distanceToLinesM } from './distanceToLines.js';
import { simplifyLine, simplifyLines } from './simplify.js';

const zigzag = pointCount =>
  Array.from({ length: pointCount }, (_, index) => at(index * 5, (index % 2) * 40));

test('straight stretches keep only their corners', () => {
  const line = lineThrough([
    [0, 0],
    [400, 0],
    [400, 400],
  ]);
  expect(simplifyLine(line, 5)).toEqual([line[0], line[20], line[40]]);
});

test('no point is left farther from the line than the tolerance', () => {
  const metres = fc.integer({ min: 0, max: 300 });
  fc.assert(
    fc.property(fc.array(fc.tuple(metres, metres), { minLength: 2, maxLength: 60 }), corners => {
      const line = corners.map(([eastM, northM]) => at(eastM, northM));
      const simplified = simplifyLine(line, 50);
      for (const point of line) expect(distanceToLinesM(point, [simplified])).toBeLessThan(50.1);
    }),
    { seed: 4 },
  );
});

test('lines grow coarser until they are small enough to draw', () => {
  const [line] = simplifyLines([zigzag(20_000)], { toleranceM: 4, maxPoints: 1000 });
  expect(line.length).toBeLessThanOrEqual(1002);
});

test('of thousands of pieces, the largest 500 are drawn', () => {
  const fragments = Array.from({ length: 3000 }, () => zigzag(2));
  const lines = simplifyLines([...fragments, zigzag(9)], { toleranceM: 4, maxPoints: 1000 });
  expect(lines).toHaveLength(500);
  expect(lines.at(-1)).toEqual(zigzag(9));
});

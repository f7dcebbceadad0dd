import { expect, test } from 'vitest';
import { bboxContains, bboxesOverlap, bboxOf, growBbox } from './bbox.js';

test('the box around positions runs from the south-west to the north-east', () => {
  const positions = [
    [11, 47],
    [10, 49],
    [10.5, 48],
  ];
  expect(bboxOf(positions)).toEqual([10, 47, 11, 49]);
});

test('a position on the edge is inside', () => {
  expect(bboxContains([10, 47, 11, 48], [11, 47.5])).toBe(true);
});

test('boxes that share only their longitudes do not overlap', () => {
  expect(bboxesOverlap([10, 47, 11, 48], [10, 49, 11, 50])).toBe(false);
});

test('a margin at 60° north takes twice the degrees east as north', () => {
  const [west, south] = growBbox([10, 59, 11, 61], 111_195);
  expect([west, south]).toEqual([expect.closeTo(8), expect.closeTo(58)]);
});

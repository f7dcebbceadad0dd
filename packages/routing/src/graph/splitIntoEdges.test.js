import { expect, it } from 'vitest';
import { routeOver, way } from '../../test/sketch.js';

const eastward = way('0,0 500,0 1000,0', { nodeIds: [1, 2, 3] });
const northward = nodeIds => way('500,-500 500,0 500,500', { nodeIds });
const turnNorth = (ways, landscape) => routeOver(ways, { to: [500, 500], ...landscape });

it('joins two ways at a node in the middle of both', () => {
  expect(turnNorth([eastward, northward([4, 2, 5])]).lengthKm).toBeCloseTo(1);
});

it('does not join different nodes that lie one above the other', () => {
  expect(() => turnNorth([eastward, northward([4, 6, 5])])).toThrow('noConnection');
});

it('tells apart node ids that differ only beyond 32 bits', () => {
  expect(() => turnNorth([eastward, northward([4, 2 + 2 ** 32, 5])])).toThrow('noConnection');
});

it('joins a way that lists nodes which the extract lacks', () => {
  expect(turnNorth([eastward, northward([8, 9, 4, 2, 5])]).lengthKm).toBeCloseTo(1);
});

it('lets nothing through a closed barrier that stands on a crossing', () => {
  const crossing = [way('0,0 500,0 1000,0'), northward()];
  const barriers = [{ corner: '500,0', isClosed: true }];
  expect(() => turnNorth(crossing, { barriers })).toThrow('noConnection');
});

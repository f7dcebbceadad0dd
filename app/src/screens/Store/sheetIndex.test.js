import { sheetIndex } from './sheetIndex.js';

test('at 60° north, a catalogue twice as many degrees wide as high fills the square', () => {
  const northWest = { bbox: [10, 60, 12, 61] };
  const southEast = { bbox: [12, 59, 14, 60] };
  expect(sheetIndex([northWest, southEast]).pathOf(northWest)).toBe('M6.0 6.0H50.0V50.0H6.0Z');
});

import { fitItinerary, turnRound } from './itinerary.js';

const stored = {
  tourId: 'iller',
  isReversed: false,
  lengthM: 150_000,
  nights: [{ alongM: 40_000 }, { alongM: 100_000 }],
};

test('turning round keeps each night in its place', () => {
  expect(turnRound(stored).nights).toEqual([{ alongM: 50_000 }, { alongM: 110_000 }]);
});

test('a line that a map update changed by a few metres keeps its nights', () => {
  expect(fitItinerary(stored, { tourId: 'iller', lengthM: 150_120 }).nights).toHaveLength(2);
});

test('a line that was planned anew loses its nights', () => {
  expect(fitItinerary(stored, { tourId: 'iller', lengthM: 90_000 }).nights).toEqual([]);
});

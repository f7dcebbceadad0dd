import { at } from '@radblatt/shared/touring/test/tracks.js';
import { fitItinerary, turnRound } from './itinerary.js';

const tour = { id: 'iller', lengthKm: 150, sketch: [at(0), at(75_000), at(150_000)] };
const stored = {
  tourId: 'iller',
  isReversed: false,
  lengthM: 150_000,
  sketch: tour.sketch,
  nights: [{ alongM: 40_000 }, { alongM: 100_000 }],
};

test('turning round keeps each night in its place', () => {
  expect(turnRound(stored).nights).toEqual([{ alongM: 50_000 }, { alongM: 110_000 }]);
});

test('a line that a map update changed by a few metres keeps its nights', () => {
  expect(fitItinerary(stored, { ...tour, lengthKm: 150.12 }).nights).toHaveLength(2);
});

test('a line that was planned anew loses its nights', () => {
  expect(fitItinerary(stored, { ...tour, lengthKm: 90 }).nights).toEqual([]);
});

test('a plan that was reversed, and is as long as before, loses its nights', () => {
  const sketch = [...tour.sketch].reverse();
  expect(fitItinerary(stored, { ...tour, sketch }).nights).toEqual([]);
});

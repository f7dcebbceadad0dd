import { regionsOfTour } from './tourRegions.js';

const WEST = { id: 'west', bbox: [9, 47, 10, 48] };
const EAST = { id: 'east', bbox: [10, 47, 11, 48] };
const NORTH = { id: 'north', bbox: [9, 50, 11, 51] };
const TOUR = {
  regionId: null,
  bbox: [9.9, 47.5, 10.5, 47.5],
  sketch: [
    [9.9, 47.5],
    [10.2, 47.5],
    [10.5, 47.5],
  ],
};

test('an own tour has the regions that it crosses, the main one first', () => {
  expect(regionsOfTour(TOUR, [WEST, EAST, NORTH])).toEqual([EAST, WEST]);
});

test('a catalogue tour has only the region that it came with', () => {
  expect(regionsOfTour({ ...TOUR, regionId: 'west' }, [WEST, EAST])).toEqual([WEST]);
});

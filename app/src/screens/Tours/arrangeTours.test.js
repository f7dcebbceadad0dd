import { filterTours, NO_FILTERS, sortTours } from './arrangeTours.js';

const lengthsIn = (lengthClass, units, lengthsKm) =>
  filterTours(
    lengthsKm.map(lengthKm => ({ lengthKm })),
    { ...NO_FILTERS, lengthClass },
    units,
  ).map(tour => tour.lengthKm);

test('a length range holds its lower end and not its upper', () => {
  expect(lengthsIn(1, 'metric', [24.9, 25, 49.9, 50])).toEqual([25, 49.9]);
});

test('with imperial units the ranges are in miles', () => {
  expect(lengthsIn(3, 'imperial', [96, 97])).toEqual([97]);
});

test('numbers in names are sorted by their value', () => {
  const tours = sortTours([{ name: 'Day 10' }, { name: 'Day 2' }], null);
  expect(tours.map(tour => tour.name)).toEqual(['Day 2', 'Day 10']);
});

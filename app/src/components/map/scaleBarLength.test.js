import { scaleBarLength } from './scaleBarLength.js';

test.each([
  [999, 'metric', 500, 'm'],
  [1000, 'metric', 1, 'km'],
  [49_000, 'metric', 20, 'km'],
  [1000, 'imperial', 2000, 'ft'],
  [3300, 'imperial', 2, 'mi'],
])('room for %d m gives a %s bar of %d %s', (maxM, units, count, symbol) => {
  expect(scaleBarLength(maxM, units)).toMatchObject({ count, symbol });
});

import { offsetPosition } from '@radblatt/shared/geo/distance.js';
import { describe, expect, it } from 'vitest';
import { createTownFinder } from './createTownFinder.js';

function eastOfCity(km) {
  const [lon, lat] = offsetPosition([10.3, 47.7], km * 1000, 0);
  return { lon, lat };
}

const CITY = { name: 'Stadt', type: 'city', population: 70_000, ...eastOfCity(0) };
const VILLAGE = { name: 'Dorf', type: 'village', population: 700, ...eastOfCity(5) };
const LARGER_VILLAGE = { name: 'Markt', type: 'village', population: 2000, ...eastOfCity(7) };
const findTown = createTownFinder([CITY, VILLAGE, LARGER_VILLAGE]);

describe('createTownFinder', () => {
  it('gives a street on a city’s edge to the city, though a village centre is closer', () => {
    expect(findTown({ type: 'street', ...eastOfCity(3) })).toBe(CITY);
  });

  it('gives a street in a village to the village', () => {
    expect(findTown({ type: 'street', ...eastOfCity(4.7) })).toBe(VILLAGE);
  });

  it('locates a village by a town, not by another village', () => {
    expect(findTown(VILLAGE)).toBe(CITY);
  });

  it('does not locate a city by a smaller place', () => {
    expect(findTown(CITY)).toBeNull();
  });
});

import { describe, expect, it } from 'vitest';
import { describePlace } from './describePlace.js';

const place = (tags, areaM2) => describePlace({ name: 'Name', ...tags }, areaM2);

describe('describePlace', () => {
  it('reads a population with a thousands separator', () => {
    expect(place({ place: 'town', population: '12.345' }).population).toBe(12_345);
  });

  it('assumes a usual population where none is given', () => {
    expect(place({ place: 'village', population: 'unknown' }).population).toBe(700);
  });

  it('reads the height of a peak that names its unit', () => {
    expect(place({ natural: 'peak', ele: '1737.9 m' }).ele).toBe(1738);
  });

  it('ranks a large lake above a pond', () => {
    expect(place({ natural: 'water' }, 1e7).importance).toBeGreaterThan(
      place({ natural: 'water' }, 1e3).importance,
    );
  });

  it('does not take a river for a lake', () => {
    expect(place({ natural: 'water', water: 'river' })).toBeNull();
  });

  it('takes a church with an encyclopedia article for a sight', () => {
    expect(place({ amenity: 'place_of_worship', wikidata: 'Q1' }).type).toBe('sight');
  });

  it('does not take every church for a sight', () => {
    expect(place({ amenity: 'place_of_worship' })).toBeNull();
  });

  it('knows a place by its other names too', () => {
    expect(place({ place: 'city', name: 'München', 'name:en': 'Munich' }).foldedNames).toEqual([
      'munchen',
      'munich',
    ]);
  });
});

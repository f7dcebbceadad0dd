import { describe, expect, it } from 'vitest';
import { rankPlace } from './rankPlace.js';

const rank = (importance, km) => rankPlace({ match: 1, importance, distanceM: km * 1000 });

describe('rankPlace', () => {
  it('puts a city across the country above a hamlet of its name next door', () => {
    expect(rank(0.95, 500)).toBeGreaterThan(rank(0.3, 2));
  });

  it('puts a village next door above a slightly larger one far away', () => {
    expect(rank(0.55, 5)).toBeGreaterThan(rank(0.6, 80));
  });
});

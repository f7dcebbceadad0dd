import { describe, expect, it } from 'vitest';
import { foldName } from './foldName.js';
import { createNameMatcher } from './matchName.js';

const match = (query, name) => createNameMatcher(query)(foldName(name));

describe('createNameMatcher', () => {
  it('gives the whole name full marks, with or without its spaces', () => {
    expect(match('neuulm', 'Neu-Ulm')).toBe(1);
  });

  it.each(['Ostrach', 'Bad Steben', 'Hauptstraße', 'Kemptener Straße', 'Sankt Mang', 'Fuessen'])(
    'matches %s at every keystroke',
    name => {
      const typedSoFar = [...name].map((_, index) => name.slice(0, index + 1));

      expect(typedSoFar.filter(typed => match(typed, name) < 0.5)).toEqual([]);
    },
  );

  it('prefers a whole word to the start of one', () => {
    expect(match('Lindau', 'Lindau (Bodensee)')).toBeGreaterThan(match('Lindau', 'Lindauer Weg'));
  });

  it('prefers the first word to a later one', () => {
    expect(match('Ulm', 'Ulm')).toBeGreaterThan(match('Ulm', 'Neu-Ulm'));
  });

  it.each([
    ['a missing letter', 'Augburg'],
    ['an extra letter', 'Auggsburg'],
    ['a wrong letter', 'Augsborg'],
    ['two swapped letters', 'Augsbrug'],
  ])('forgives %s', (_, typed) => {
    expect(match(typed, 'Augsburg')).toBeGreaterThan(0);
  });

  it('does not forgive two typos', () => {
    expect(match('Ogsborg', 'Augsburg')).toBe(0);
  });

  it('does not look for a typo in a short query', () => {
    expect(match('Alm', 'Ulm')).toBe(0);
  });

  it('does not match the middle of a word', () => {
    expect(match('burg', 'Augsburg')).toBe(0);
  });
});

import { describe, expect, it } from 'vitest';
import { foldName, foldQuery } from './foldName.js';

describe('foldName', () => {
  it.each([
    ['Füssen', 'Fuessen'],
    ['Füssen', 'FUSSEN'],
    ['Füssen', 'Fu\u0308ssen'],
    ['Weißenhorn', 'Weissenhorn'],
    ['St. Mang', 'Sankt Mang'],
    ['St.-Mang-Platz', 'Sankt Mang Platz'],
    ['Hauptstr.', 'Hauptstraße'],
    ['Kemptener Str', 'Kemptenerstrasse'],
    ['St. Josephlaan', 'Sint Josephlaan'],
    ['Voorstr.', 'Voorstraat'],
    ['Augsburg Hbf', 'Augsburg Hauptbahnhof'],
    ['’s-Hertogenbosch', 's Hertogenbosch'],
    ['Sønderborg', 'Soenderborg'],
    [' Bad\u00a0 Tölz ', 'Bad Tolz'],
  ])('spells %j like %j', (one, other) => {
    expect(foldName(one)).toBe(foldName(other));
  });

  it('keeps words apart and drops punctuation', () => {
    expect(foldName('Kempten (Allgäu)')).toBe('kempten allgau');
  });

  it('leaves the letters of an abbreviation alone inside a word', () => {
    expect(foldName('Ostrach West')).toBe('ostrach west');
  });
});

describe('foldQuery', () => {
  it('reads a last word both as an abbreviation and as unfinished', () => {
    expect(foldQuery('Bad St')).toEqual(['bad sankt', 'bad st']);
  });

  it('has no spelling for a query without letters or digits', () => {
    expect(foldQuery('?!.')).toEqual([]);
  });
});

import { expect, it } from 'vitest';
import { shortName, wrapName } from './lettering.js';

it('drops the addition in brackets from a name', () => {
  expect(shortName('Kempten (Allgäu)')).toBe('Kempten');
});

it.each([
  ['Bad Hindelang', 'Bad Hindelang'],
  ['Rieden am Forggensee', 'Rieden am\nForggensee'],
  ['Garmisch-Partenkirchen', 'Garmisch-\nPartenkirchen'],
  ['Unterkonnersreuth', 'Unterkonnersreuth'],
])('sets %s as %j', (name, lines) => {
  expect(wrapName(name)).toBe(lines);
});

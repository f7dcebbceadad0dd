import { de } from './de/index.js';
import { en } from './en/index.js';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

const placeholdersByKey = texts =>
  Object.fromEntries(
    flatten(texts).map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]),
  );

test('German and English have the same texts, with the same placeholders', () => {
  expect(placeholdersByKey(de)).toEqual(placeholdersByKey(en));
});

import { clipText } from './clipText.js';

test('a text at the limit is left alone', () => {
  expect(clipText('Iller', 5)).toBe('Iller');
});

test('a longer text ends in an ellipsis within the limit', () => {
  expect(clipText('Illertal', 5)).toBe('Ille…');
});

test('an emoji is not cut in half', () => {
  expect(clipText('Ill🚲tal', 5)).toBe('Ill…');
});

import { expect, test } from 'vitest';
import { splitIntoParts } from './splitIntoParts.js';

const filesOf = sizes => sizes.map((bytes, index) => ({ name: `13/1/${index}`, bytes }));
const repeat = (count, bytes) => Array(count).fill(bytes);

test('keeps every file, in order', () => {
  const files = filesOf(repeat(100, 5000));
  expect(splitIntoParts(files).flat()).toEqual(files);
});

test('fills a part up to a twentieth of the package', () => {
  expect(splitIntoParts(filesOf(repeat(110, 100_000)))[0]).toHaveLength(5);
});

test('fills a part of a large package up to 8 MB', () => {
  expect(splitIntoParts(filesOf(repeat(3000, 150_000)))[0]).toHaveLength(53);
});

test('gives a file that is larger than that a part of its own', () => {
  const parts = splitIntoParts(filesOf([10, 10, 100_000, 10]));
  expect(parts.map(part => part.length)).toEqual([2, 1, 1]);
});

import path from 'node:path';
import { expect, test } from 'vitest';
import { readConfig } from './readConfig.js';

const DATABASE_URL = 'postgresql://localhost/radblatt';

test('needs the database’s address', () => {
  expect(() => readConfig({})).toThrow('DATABASE_URL is not set');
});

test('needs nothing else', () => {
  expect(readConfig({ DATABASE_URL })).toMatchObject({
    port: 3000,
    contentDir: path.resolve(import.meta.dirname, '../../content'),
  });
});

test('takes an empty variable as one that is not set', () => {
  expect(readConfig({ DATABASE_URL, PORT: '' }).port).toBe(3000);
});

test('resolves a folder from the working directory', () => {
  const { storageDir } = readConfig({ DATABASE_URL, STORAGE_DIR: 'maps' });
  expect(storageDir).toBe(path.join(process.cwd(), 'maps'));
});

test.each([
  ['DATABASE_URL', 'localhost', 'must begin with postgresql://'],
  ['DATABASE_URL', 'postgresql://editor:a/b@db/radblatt', 'cannot be read'],
  ['PORT', 'eighty', 'must be a whole number'],
  ['RATE_LIMIT_PER_MINUTE', '0', 'must be at least 1'],
  ['TRUSTED_PROXIES', 'true', 'must list addresses'],
])('names %s when it is "%s"', (variable, text, reason) => {
  expect(() => readConfig({ DATABASE_URL, [variable]: text })).toThrow(`${variable} ${reason}`);
});

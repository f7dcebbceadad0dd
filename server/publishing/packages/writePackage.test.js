import { hash } from 'node:crypto';
import { mkdtemp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createScratchDir } from '../../test/scratchDir.js';
import { writeInto } from './writeInto.js';
import { writePackage } from './writePackage.js';

const FILES = Array.from({ length: 150 }, (_, index) => [
  `13/${4300 + (index % 10)}/${2800 + index}`,
  `tile ${index} `.repeat(50 + index),
]);

const scratch = await createScratchDir();
afterAll(scratch.remove);

async function pack(files) {
  const dir = await mkdtemp(path.join(scratch.dir, 'files-'));
  for (const [name, content] of files) await writeInto(dir, name, content);
  const written = await writePackage(dir, `${dir}.zip`);
  return { ...written, zip: await readFile(`${dir}.zip`) };
}

const { zip, parts, bytes, sha256 } = await pack(FILES);
const bytesOf = ({ offset, length }) => zip.subarray(offset, offset + length);

test('tells the size and checksum of the file that it wrote', () => {
  expect({ bytes, sha256 }).toEqual({ bytes: zip.length, sha256: hash('sha256', zip) });
});

test('each part unzips by itself, and together they hold every file once', () => {
  const unpacked = parts
    .flatMap(part => Object.entries(unzipSync(bytesOf(part))))
    .map(([name, content]) => [name, strFromU8(content)]);
  expect(unpacked.sort()).toEqual([...FILES].sort());
});

test('each part has the checksum that the index gives', () => {
  expect(parts.map(part => hash('sha256', bytesOf(part)))).toEqual(parts.map(part => part.sha256));
});

test('no part is more than a twentieth of the package', () => {
  expect(Math.max(...parts.map(part => part.length))).toBeLessThanOrEqual(bytes / 20);
});

test('the files take no more room unpacked than the package does', () => {
  expect(FILES.reduce((sum, [, content]) => sum + content.length, 0)).toBeLessThan(bytes);
});

test('the package is a zip that carries its own index', () => {
  expect(JSON.parse(strFromU8(unzipSync(zip)['index.json']))).toEqual({ parts });
});

test('the same files make the same package in another year', async () => {
  vi.setSystemTime('2041-03-04');
  onTestFinished(() => vi.useRealTimers());
  expect((await pack([...FILES].reverse())).sha256).toBe(sha256);
});

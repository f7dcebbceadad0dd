import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { createScratchDir } from '../test/scratchDir.js';
import { readEditorsFile } from './readEditorsFile.js';

const TEXT = '{\n  "name": "Allgäu"\n}';
const schema = z.object({ name: z.string() });

const scratch = await createScratchDir();
afterAll(scratch.remove);
const file = path.join(scratch.dir, 'edited.json');

async function read(content) {
  await writeFile(file, content);
  return readEditorsFile(file, schema);
}

test.each([
  ['as UTF-8', TEXT],
  ['with a byte order mark', `\uFEFF${TEXT}`],
  ['with Windows line ends', TEXT.replaceAll('\n', '\r\n')],
  ['with a comma after the last field', TEXT.replace('\n}', ',\n}')],
  ['as UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['with the dots apart from their letter', TEXT.normalize('NFD')],
])('reads a file saved %s', async (_how, content) => {
  expect(await read(content)).toEqual({ name: 'Allgäu' });
});

test('asks for UTF-8 rather than garble a name', async () => {
  await expect(read(Buffer.from(TEXT, 'latin1'))).rejects.toThrow(
    `${file}: line 2 has an unreadable letter. Save it as UTF-8.`,
  );
});

test('names the line of a slip in the JSON', async () => {
  await expect(read('{\n  "name": Allgäu\n}')).rejects.toThrow(
    `${file} is not valid JSON at line 2, column 11.`,
  );
});

test('names a missing field with its file', async () => {
  await expect(read('{}')).rejects.toThrow(`${file}: name: is missing`);
});

test('names a file that does not exist', async () => {
  const absent = path.join(scratch.dir, 'absent.json');
  await expect(readEditorsFile(absent, schema)).rejects.toThrow(`${absent} does not exist.`);
});

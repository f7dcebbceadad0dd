import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Writes a file under `dir`, with the folders that its name needs. */
export async function writeInto(dir, name, content) {
  const file = path.join(dir, name);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, content);
}

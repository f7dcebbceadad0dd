import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

const PROJECT_DIR = path.resolve(import.meta.dirname, '../..');

const SOURCE_DIRS = [
  'dev/landscape',
  'packages/routing/src',
  'packages/shared/src',
  'server/cartography',
  'server/migrations',
  'server/publishing',
  'server/repositories',
];

async function listSources(dir) {
  const entries = await readdir(path.join(PROJECT_DIR, dir), {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile() && !entry.name.endsWith('.test.js'))
    .map(entry => path.join(entry.parentPath, entry.name));
}

/** Changes whenever code that shapes the published sample does. Each clone has its own. */
export async function sampleFingerprint() {
  const sources = (await Promise.all(SOURCE_DIRS.map(listSources))).flat().sort();
  const fingerprint = createHash('sha256').update(PROJECT_DIR);
  for (const file of [...sources, path.join(PROJECT_DIR, 'package-lock.json')]) {
    fingerprint.update(await readFile(file));
  }
  return fingerprint.digest('hex').slice(0, 12);
}

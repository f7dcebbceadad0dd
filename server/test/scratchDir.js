import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

export async function createScratchDir() {
  const dir = await mkdtemp(path.join(os.tmpdir(), 'radblatt-test-'));
  return { dir, remove: () => rm(dir, { recursive: true, force: true }) };
}

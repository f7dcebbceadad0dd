import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { ContentError } from '../ContentError.js';
import { fillVoids } from './fillVoids.js';
import { readTile, writeTile } from './terrainTile.js';

/** Where an import keeps its own terrain, so that publishing needs none of the editor's files. */
export function terrainDirOf(storageDir, importId) {
  return join(storageDir, 'terrain', importId);
}

/** Copies tiles `{name, hasLand}` with their voids filled. Only those without land may be absent. */
export async function storeTerrain({ fromDir, toDir, tiles }) {
  const isPresent = tile => existsSync(join(fromDir, tile.name));
  const missing = tiles.filter(tile => tile.hasLand && !isPresent(tile));
  if (missing.length > 0) {
    const names = missing.map(tile => tile.name).join(', ');
    throw new ContentError(`The data has land with no terrain. Add ${names} to ${fromDir}.`);
  }

  await mkdir(toDir, { recursive: true });
  for (const { name } of tiles.filter(isPresent)) {
    await writeTile(join(toDir, name), fillVoids(readTile(join(fromDir, name))));
  }
}

export async function removeOtherTerrain(storageDir, keptImportId) {
  const importIds = await readdir(join(storageDir, 'terrain'));
  for (const importId of importIds.filter(id => id !== keptImportId)) {
    await rm(terrainDirOf(storageDir, importId), { recursive: true });
  }
}

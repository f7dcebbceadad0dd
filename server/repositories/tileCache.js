import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

// A sweep leaves this share of the limit free, and the next is due when that has been used.
const HEADROOM_SHARE = 0.1;

const DISK_BLOCK_BYTES = 4096;

const bytesOnDisk = length => Math.ceil(length / DISK_BLOCK_BYTES) * DISK_BLOCK_BYTES;

// Several servers share the folder, so any file can vanish at any time.
function unlessMissing(error) {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** The open map's tiles on disk. The oldest go when it is full, and all of an earlier import. */
export function createTileCache({ dir, maxBytes }) {
  const headroomBytes = maxBytes * HEADROOM_SHARE;
  const fileOf = (importId, { z, x, y }) => path.join(dir, `${importId}_${z}_${x}_${y}.png`);
  let lastSweep = { importId: null, bytesSince: 0 };

  async function listFiles() {
    const files = [];
    for (const name of await readdir(dir)) {
      const stats = await stat(path.join(dir, name)).catch(unlessMissing);
      if (stats) files.push({ name, bytes: bytesOnDisk(stats.size), writtenAt: stats.mtimeMs });
    }
    return files.sort((one, other) => other.writtenAt - one.writtenAt);
  }

  async function sweep(importId) {
    lastSweep = { importId, bytesSince: 0 };
    let roomBytes = maxBytes - headroomBytes;
    for (const { name, bytes } of await listFiles()) {
      const isCurrent = name.startsWith(`${importId}_`);
      if (isCurrent) roomBytes -= bytes;
      if (!isCurrent || roomBytes < 0) await rm(path.join(dir, name), { force: true });
    }
  }

  return {
    read: (importId, tile) => readFile(fileOf(importId, tile)).catch(unlessMissing),

    async write(importId, tile, png) {
      const file = fileOf(importId, tile);
      const draft = `${file}.${randomUUID()}`;
      await mkdir(dir, { recursive: true });
      await writeFile(draft, png);
      await rename(draft, file).catch(unlessMissing);

      lastSweep.bytesSince += bytesOnDisk(png.length);
      if (lastSweep.importId !== importId || lastSweep.bytesSince > headroomBytes) {
        await sweep(importId);
      }
    },
  };
}

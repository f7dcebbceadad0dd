import { createHash, hash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Zip, ZipPassThrough, zipSync } from 'fflate';
import { splitIntoParts } from './splitIntoParts.js';

// The same files must give the same bytes. Zip dates have no time zone, so this one is local.
const ENTRY_DATE = new Date(2000, 0, 1);

async function listFiles(dir) {
  const files = [];
  for (const name of (await readdir(dir, { recursive: true })).sort()) {
    const stats = await stat(path.join(dir, name));
    if (stats.isFile()) files.push({ name, bytes: stats.size });
  }
  return files;
}

// Nothing is deflated, so that a package takes no more room unpacked than the catalogue says.
async function zipPart(dir, files) {
  const entries = {};
  for (const { name } of files) entries[name] = await readFile(path.join(dir, name));
  return zipSync(entries, { level: 0, mtime: ENTRY_DATE });
}

/** A zip that is built an entry at a time. Each call gives the chunks that continue the file. */
function createZipStream() {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  return {
    add(name, content) {
      const entry = Object.assign(new ZipPassThrough(name), { mtime: ENTRY_DATE });
      zip.add(entry);
      entry.push(content, true);
      return chunks.splice(0);
    },
    end() {
      zip.end();
      return chunks.splice(0);
    },
  };
}

/**
 * Packs a folder as a zip of small complete zips, followed by their index, and holds only one of
 * them in memory. Gives the package's `bytes`, its `sha256` and the index's `parts`.
 */
export async function writePackage(dir, file) {
  const zip = createZipStream();
  const packageHash = createHash('sha256');
  const parts = [];
  let bytes = 0;

  function* count(chunks, part) {
    for (const chunk of chunks) {
      if (chunk === part)
        parts.push({ offset: bytes, length: part.length, sha256: hash('sha256', part) });
      packageHash.update(chunk);
      bytes += chunk.length;
      yield chunk;
    }
  }

  async function* packageChunks() {
    for (const files of splitIntoParts(await listFiles(dir))) {
      const part = await zipPart(dir, files);
      const number = String(parts.length + 1).padStart(4, '0');
      yield* count(zip.add(`parts/${number}.zip`, part), part);
    }
    yield* count(zip.add('index.json', Buffer.from(JSON.stringify({ parts }))));
    yield* count(zip.end());
  }

  await pipeline(packageChunks, createWriteStream(file, { flush: true }));
  return { bytes, sha256: packageHash.digest('hex'), parts };
}

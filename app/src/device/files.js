import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { downloadFile } from './downloadFile.js';

const FULL_BELOW_BYTES = 10e6;

// The library's own UTF-8 conversion takes ten times as long on Hermes.
const encodeText = text => toBase64(utf8fromStringLoose(text));

/** The phone's file system. A failed write says whether the disk is full, in `isDiskFull`. */
export function createFiles({ fs, zip }) {
  const readBytes = async path => fromBase64(await fs.readFile(path, 'base64'));
  const readText = async path => utf8toString(await readBytes(path));

  // On iOS neither library's error says that the disk is full, so the disk itself is asked.
  async function markDiskFull(error) {
    const { freeSpace } = await fs.getFSInfo();
    throw Object.assign(error, { isDiskFull: freeSpace < FULL_BELOW_BYTES });
  }

  async function remove(path) {
    if (await fs.exists(path)) await fs.unlink(path);
  }

  // iOS refuses to copy or move onto a file that exists.
  const replacing = transfer => async (from, to) => {
    await remove(to);
    await transfer(from, to).catch(markDiskFull);
  };

  return {
    documentsDir: fs.DocumentDirectoryPath,
    cacheDir: fs.CachesDirectoryPath,

    exists: path => fs.exists(path),
    sizeOf: async path => (await fs.stat(path)).size,
    list: async dir => ((await fs.exists(dir)) ? fs.readdir(dir) : []),
    sha256: path => fs.hash(path, 'sha256'),
    readBytes,
    readText,
    readJson: async path => JSON.parse(await readText(path)),

    makeDir: (path, { isBackedUp = true } = {}) =>
      fs.mkdir(path, isBackedUp ? {} : { NSURLIsExcludedFromBackupKey: true }).catch(markDiskFull),
    writeText: (path, text) => fs.writeFile(path, encodeText(text), 'base64').catch(markDiskFull),
    appendText: (path, text) => fs.appendFile(path, encodeText(text), 'base64').catch(markDiskFull),
    copy: replacing(fs.copyFile),
    move: replacing(fs.moveFile),
    remove,

    zip: (dir, zipPath) => zip.zip(dir, zipPath).catch(markDiskFull),
    unzip: (zipPath, dir) => zip.unzip(zipPath, dir).catch(markDiskFull),
    download: request => downloadFile(fs, request).catch(markDiskFull),

    async storage() {
      const { freeSpace, totalSpace } = await fs.getFSInfo();
      return { freeBytes: freeSpace, totalBytes: totalSpace };
    },
  };
}

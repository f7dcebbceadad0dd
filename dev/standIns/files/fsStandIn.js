// Plays @dr.pogodin/react-native-fs, apart from its downloads.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { missingFileError } from './createVolume.js';
import { joinBytes } from './joinBytes.js';

const FOLDERS = {
  android: {
    DocumentDirectoryPath: '/data/user/0/app.radblatt/files',
    CachesDirectoryPath: '/data/user/0/app.radblatt/cache',
  },
  ios: {
    DocumentDirectoryPath: '/var/mobile/Containers/Data/Application/Radblatt/Documents',
    CachesDirectoryPath: '/var/mobile/Containers/Data/Application/Radblatt/Library/Caches',
  },
};

export const plainPath = path => path.replace(/^file:\/\//, '');

export function createFsStandIn({ os, volume }) {
  const reads = [];
  const exists = path => volume.isFolder(path) || volume.read(path) !== undefined;
  Object.values(FOLDERS[os]).forEach(volume.makeFolder);

  function bytesOf(path) {
    const bytes = volume.read(plainPath(path));
    if (!bytes) throw missingFileError(path);
    return bytes;
  }

  async function copyFile(from, to) {
    if (os === 'ios' && exists(plainPath(to))) throw new Error(`“${to}” already exists.`);
    volume.write(plainPath(to), bytesOf(from));
  }

  async function unlink(path) {
    if (!exists(plainPath(path))) throw missingFileError(path);
    volume.remove(plainPath(path));
  }

  const library = {
    ...FOLDERS[os],
    copyFile,
    unlink,
    exists: async path => exists(plainPath(path)),
    stat: async path => ({ size: bytesOf(path).length }),
    hash: async path => toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytesOf(path)))),
    getFSInfo: async () => ({ freeSpace: volume.freeBytes(), totalSpace: volume.totalBytes }),
    writeFile: async (path, base64) => volume.write(plainPath(path), fromBase64(base64)),

    async appendFile(path, base64) {
      const before = volume.read(plainPath(path)) ?? [];
      volume.write(plainPath(path), joinBytes([before, fromBase64(base64)]));
    },

    async readFile(path) {
      reads.push(plainPath(path));
      return toBase64(bytesOf(path));
    },

    async readdir(path) {
      if (!volume.isFolder(plainPath(path))) throw missingFileError(path);
      return volume.namesIn(plainPath(path));
    },

    async mkdir(path, { NSURLIsExcludedFromBackupKey } = {}) {
      volume.makeFolder(plainPath(path));
      if (NSURLIsExcludedFromBackupKey) volume.excludeFromBackup(plainPath(path));
    },

    async moveFile(from, to) {
      await copyFile(from, to);
      await unlink(from);
    },
  };

  return { library, reads };
}

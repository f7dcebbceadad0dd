const TOTAL_BYTES = 64e9;
const FREE_BYTES_AT_FIRST = 23e9;
const FREE_BYTES_KEY = 'volume:freeBytes';

const DISK_FULL_MESSAGES = {
  android: 'write failed: ENOSPC (No space left on device)',
  ios: 'failed to write file',
};

const parentOf = path => path.slice(0, path.lastIndexOf('/'));

/** Files and folders on a disk of limited size, kept in the stand-ins' `disk`. */
export function createVolume({ os, disk }) {
  const freeBytes = () => disk.get(FREE_BYTES_KEY) ?? FREE_BYTES_AT_FIRST;
  const setFreeBytes = bytes => void disk.set(FREE_BYTES_KEY, bytes);
  const read = path => disk.get(`file:${path}`);
  const isFolder = path => path === '' || disk.has(`folder:${path}`);

  const below = (kind, folder) =>
    [...disk.keys()]
      .filter(key => key.startsWith(`${kind}:${folder}/`))
      .map(key => key.slice(kind.length + 1));

  function makeFolder(path) {
    if (isFolder(path)) return;
    makeFolder(parentOf(path));
    disk.set(`folder:${path}`, { isBackedUp: true });
  }

  function write(path, bytes) {
    if (!isFolder(parentOf(path))) throw missingFileError(path);
    const growth = bytes.length - (read(path)?.length ?? 0);
    if (growth > freeBytes()) throw new Error(DISK_FULL_MESSAGES[os]);
    setFreeBytes(freeBytes() - growth);
    disk.set(`file:${path}`, bytes);
  }

  function remove(path) {
    for (const file of [path, ...below('file', path)]) {
      setFreeBytes(freeBytes() + (read(file)?.length ?? 0));
      disk.delete(`file:${file}`);
    }
    for (const folder of [path, ...below('folder', path)]) disk.delete(`folder:${folder}`);
  }

  const isBackedUp = path =>
    path === '' || (disk.get(`folder:${path}`)?.isBackedUp !== false && isBackedUp(parentOf(path)));

  return {
    totalBytes: TOTAL_BYTES,
    freeBytes,
    setFreeBytes,
    read,
    write,
    remove,
    isFolder,
    makeFolder,
    isBackedUp,
    excludeFromBackup: path => disk.set(`folder:${path}`, { isBackedUp: false }),
    paths: (folder = '') => below('file', folder).sort(),

    namesIn: folder =>
      [...below('folder', folder), ...below('file', folder)]
        .filter(path => parentOf(path) === folder)
        .map(path => path.slice(folder.length + 1)),

    writeWithFolders(path, bytes) {
      makeFolder(parentOf(path));
      write(path, bytes);
    },
  };
}

export function missingFileError(path) {
  const error = new Error(`ENOENT: no such file or directory, open '${path}'`);
  return Object.assign(error, { code: 'ENOENT' });
}

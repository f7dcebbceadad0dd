// Plays react-native-zip-archive.
import { unzipSync, zipSync } from 'fflate';
import { plainPath } from './fsStandIn.js';

const zipError = (code, message) => Object.assign(new Error(message), { code });
const never = () => new Promise(() => {});

export function createZipStandIn({ volume }) {
  let death = null;

  function filesIn(zipPath) {
    const bytes = volume.read(zipPath);
    if (!bytes) throw zipError('ERR_FILE_NOT_FOUND', `Couldn't open file ${zipPath}`);
    try {
      return Object.entries(unzipSync(bytes)).filter(([name]) => !name.endsWith('/'));
    } catch (error) {
      throw zipError('ERR_CORRUPT_ARCHIVE', error.message);
    }
  }

  const library = {
    async zip(source, target) {
      const folder = plainPath(source);
      const entries = volume
        .paths(folder)
        .map(path => [path.slice(folder.length + 1), volume.read(path)]);
      volume.write(plainPath(target), zipSync(Object.fromEntries(entries)));
      return target;
    },

    async unzip(source, target) {
      const isDying = death !== null && death.archivesLeft-- === 0;
      for (const [name, bytes] of filesIn(plainPath(source))) {
        if (name.split('/').includes('..')) throw zipError('ERR_UNSAFE_PATH', name);
        const path = `${plainPath(target)}/${name}`;
        volume.writeWithFolders(path, isDying ? bytes.slice(0, bytes.length / 2) : bytes);
        if (isDying) {
          death.announce();
          await never();
        }
      }
      return target;
    },
  };

  /** So many more archives unpack; the next stops for good in mid-file. Resolves when it has. */
  const dieWhileUnzipping = archivesLeft =>
    new Promise(announce => {
      death = { archivesLeft, announce };
    });

  return { library, dieWhileUnzipping };
}

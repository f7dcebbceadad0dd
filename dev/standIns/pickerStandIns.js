import { fileUriOf, pathOfFileUri } from '@radblatt/app/src/device/fileUri.js';

const OPERATION_CANCELED = 'OPERATION_CANCELED';

/**
 * Plays @react-native-documents/picker and react-native-image-picker. A file is `{name, bytes}`,
 * where `bytes` may also be a text.
 */
export function createPickerStandIns({ os, fs, files, desktop }) {
  const nextFiles = [];
  const nextPhotos = [];
  const providedByUri = new Map();
  let folderCount = 0;

  function writeTemporary({ name, bytes }) {
    const path = `${fs.CachesDirectoryPath}/picked ${++folderCount}/${name}`;
    files.write(path, bytes);
    return fileUriOf(path);
  }

  // Android names a document of another app. iOS gives the app a copy of its own.
  function offerFile(file) {
    if (os === 'ios') return writeTemporary(file);
    const uri = `content://documents/document/${providedByUri.size + 1}`;
    providedByUri.set(uri, file.bytes);
    return uri;
  }

  async function pick() {
    const file = nextFiles.shift() ?? (await desktop?.chooseFile());
    if (!file) throw Object.assign(new Error('user canceled'), { code: OPERATION_CANCELED });
    return [{ uri: offerFile(file), name: file.name, size: file.size ?? file.bytes.length }];
  }

  // iOS moves the file, and Android refuses an empty one.
  async function keepCopy({ uri, fileName }) {
    const bytes = providedByUri.get(uri) ?? files.read(pathOfFileUri(uri));
    if (bytes === undefined || (os === 'android' && bytes.length === 0)) {
      return { status: 'error', sourceUri: uri, copyError: 'No data was copied' };
    }
    if (os === 'ios') await fs.unlink(pathOfFileUri(uri));
    return {
      status: 'success',
      sourceUri: uri,
      localUri: writeTemporary({ name: fileName, bytes }),
    };
  }

  async function launchImageLibrary() {
    const photo = nextPhotos.shift() ?? (await desktop?.chooseFile('image/*'));
    if (!photo) return { didCancel: true };
    return photo.errorCode ? photo : { assets: [{ uri: writeTemporary(photo) }] };
  }

  return {
    libraries: {
      documentPicker: {
        types: { allFiles: os === 'ios' ? 'public.item' : '*/*' },
        errorCodes: { OPERATION_CANCELED },
        pick,
        keepLocalCopy: request => Promise.all(request.files.map(keepCopy)),
      },
      imagePicker: { launchImageLibrary },
    },
    controls: {
      offerFile,
      willPickFile: file => void nextFiles.push(file),
      willPickPhoto: photo => void nextPhotos.push(photo),
      failNextPhoto: () => void nextPhotos.push({ errorCode: 'others' }),
    },
  };
}

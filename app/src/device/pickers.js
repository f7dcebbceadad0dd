import { pathOfFileUri } from './fileUri.js';

// Enough for a tablet's screen, and small enough for a backup of hundreds.
const PHOTO_OPTIONS = { mediaType: 'photo', maxWidth: 1600, maxHeight: 1600, quality: 0.8 };

/** The system's file chooser and photo picker. Each gives null when the rider cancels. */
export function createPickers({ documentPicker, imagePicker, fs }) {
  return {
    // Neither system reliably knows GPX as a type, so any file can be chosen and its content decides.
    async pickFile() {
      try {
        const [file] = await documentPicker.pick({ type: [documentPicker.types.allFiles] });
        return { uri: file.uri, name: file.name, sizeBytes: file.size };
      } catch (error) {
        if (error.code === documentPicker.errorCodes.OPERATION_CANCELED) return null;
        throw error;
      }
    },

    /**
     * Hands `read` the path of a cached copy of a content:// or file:// URI, and deletes the copy
     * afterwards. iOS moves the app's own temporary file there, so a URI can be used only once.
     */
    async withLocalCopy(uri, read) {
      const [copy] = await documentPicker.keepLocalCopy({
        files: [{ uri, fileName: 'picked' }],
        destination: 'cachesDirectory',
      });
      if (copy.status !== 'success') throw new Error(copy.copyError);

      const path = pathOfFileUri(copy.localUri);
      try {
        return await read(path);
      } finally {
        // The library makes a folder for each copy.
        await fs.unlink(path.slice(0, path.lastIndexOf('/')));
      }
    },

    /** The path of a temporary file, which the system may delete at any time. */
    async pickPhoto() {
      const answer = await imagePicker.launchImageLibrary(PHOTO_OPTIONS);
      if (answer.didCancel) return null;
      if (answer.errorCode) throw new Error(answer.errorMessage ?? answer.errorCode);
      return pathOfFileUri(answer.assets[0].uri);
    },
  };
}

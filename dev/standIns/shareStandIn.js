import { pathOfFileUri } from '@radblatt/app/src/device/fileUri.js';

/** Plays react-native-share, and keeps each shared file as `{name, bytes, mimeType}`. */
export function createShareStandIn({ os, fs, files, desktop }) {
  const sharedFiles = [];
  const nextOutcomes = [];

  async function open({ url, type, failOnCancel = true }) {
    const path = pathOfFileUri(url);
    const bytes = files.read(path);
    const isShareable = bytes && (os === 'ios' || path.startsWith(fs.CachesDirectoryPath));
    const outcome = nextOutcomes.shift();
    if (!isShareable || outcome === 'failure') throw new Error(`Cannot share ${url}`);
    if (outcome === 'cancel' && failOnCancel) throw new Error('User did not share');
    if (outcome === 'cancel') return { success: false, dismissedAction: true };

    const file = { name: path.split('/').at(-1), bytes, mimeType: type };
    sharedFiles.push(file);
    desktop?.saveFile(file);
    return { success: true };
  }

  return {
    library: { open },
    controls: {
      sharedFiles,
      failNext: () => void nextOutcomes.push('failure'),
      cancelNext: () => void nextOutcomes.push('cancel'),
    },
  };
}

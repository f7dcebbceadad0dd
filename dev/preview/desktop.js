import { pathOfFileUri } from '@radblatt/app/src/device/fileUri.js';

const blobUrlOf = (bytes, type) => URL.createObjectURL(new Blob([bytes], { type }));

/** The browser's file chooser and downloads, in place of the phone's pickers and share sheet. */
export const desktop = {
  async chooseFile(accept = '') {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const [file] = input.files;
    return file && { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  saveFile({ name, bytes, mimeType }) {
    const link = { href: blobUrlOf(bytes, mimeType), download: name };
    Object.assign(document.createElement('a'), link).click();
  },
};

/** A browser loads no file:// URI, so images that name one are read from the stand-in disk. */
export function showDiskImages(files) {
  const src = Object.getOwnPropertyDescriptor(HTMLImageElement.prototype, 'src');
  const resolve = uri =>
    uri.startsWith('file://') ? blobUrlOf(files.read(pathOfFileUri(uri))) : uri;

  // react-native-web first loads an image off screen, and then shows it as a CSS background.
  Object.defineProperty(HTMLImageElement.prototype, 'src', {
    ...src,
    set(uri) {
      src.set.call(this, resolve(uri));
    },
  });
  new MutationObserver(() => {
    for (const { style } of document.querySelectorAll('[style*="file://"]')) {
      style.backgroundImage = style.backgroundImage.replace(/file:\/\/[^"]+/, resolve);
    }
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
}

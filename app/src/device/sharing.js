import { fileUriOf } from './fileUri.js';

export function createSharing({ share }) {
  return {
    /** Opens the share sheet. Android can share only from the cache folder. Cancelling is no error. */
    async shareFile({ path, mimeType }) {
      await share.open({ url: fileUriOf(path), type: mimeType, failOnCancel: false });
    },
  };
}

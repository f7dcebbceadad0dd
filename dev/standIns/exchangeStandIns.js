import { createPickerStandIns } from './pickerStandIns.js';
import { createShareStandIn } from './shareStandIn.js';

/**
 * The ways in which files enter and leave the app. The preview hands in a `desktop`, with
 * `chooseFile(accept)` and `saveFile(file)`, so that a person can use their own files.
 */
export function createExchangeStandIns({ os, libraries: { fs }, controls: { files }, desktop }) {
  const pickers = createPickerStandIns({ os, fs, files, desktop });
  const sharing = createShareStandIn({ os, fs, files, desktop });
  return {
    libraries: { ...pickers.libraries, share: sharing.library },
    controls: { pickers: pickers.controls, sharing: sharing.controls },
  };
}

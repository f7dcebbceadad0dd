import { loadItineraries } from '../companion/itinerariesSlice.js';
import { highlightsChanged } from '../highlights/highlightsSlice.js';
import { toursChanged } from '../tours/toursSlice.js';
import { BackupRefusal } from './BackupRefusal.js';
import { backupAdvanced, backupBegan, backupEnded } from './backupSlice.js';
import { mergeBackup } from './mergeBackup.js';
import { openBackup } from './openBackup.js';
import { withWorkDir } from './withWorkDir.js';
import { writeBackup } from './writeBackup.js';

function failureOf(error, otherwise) {
  if (error instanceof BackupRefusal) return error.reason;
  return error.isDiskFull ? 'diskFull' : otherwise;
}

export const shareBackup = () => async (dispatch, getState, services) => {
  const { files, sharing } = services.device;
  // The receiving app may still be reading when the share sheet closes, so the file stays until
  // the next backup.
  const dir = `${files.cacheDir}/backup`;
  const path = `${dir}/Radblatt-${new Date().toISOString().slice(0, 10)}.zip`;

  dispatch(backupBegan('create'));
  try {
    await files.remove(dir);
    await files.makeDir(dir);
    await writeBackup(services, path, share => dispatch(backupAdvanced(share)));
    await sharing.shareFile({ path, mimeType: 'application/zip' });
    dispatch(backupEnded({}));
  } catch (error) {
    dispatch(backupEnded({ failure: failureOf(error, 'notCreated') }));
  }
};

const restoreFile = zipPath => (dispatch, getState, services) =>
  withWorkDir(services.device.files, 'backup-restore', async dir => {
    const report = half => share => dispatch(backupAdvanced((half + share) / 2));
    const backup = await openBackup(services.device.files, { zipPath, dir }, report(0));
    try {
      return await mergeBackup(services, backup, report(1));
    } finally {
      dispatch(toursChanged());
      dispatch(highlightsChanged());
      await dispatch(loadItineraries());
    }
  });

export const chooseAndRestoreBackup =
  () =>
  async (dispatch, getState, { device: { pickers } }) => {
    dispatch(backupBegan('restore'));
    try {
      const file = await pickers.pickFile();
      const restored =
        file && (await pickers.withLocalCopy(file.uri, path => dispatch(restoreFile(path))));
      dispatch(backupEnded({ restored }));
    } catch (error) {
      dispatch(backupEnded({ failure: failureOf(error, 'notRestored') }));
    }
  };

import { deleteDownloadStatement } from '../downloads/downloadRepository.js';
import { cancelDownloads, saveQueue } from '../downloads/downloadThunks.js';
import { toastShown } from '../toasts/toastSlice.js';
import { toursChanged } from '../tours/toursSlice.js';
import {
  removeRegionToursStatements,
  replaceRegionToursStatements,
} from '../tours/tourStatements.js';
import { deleteInstallStatement, saveInstallStatement } from './installRepository.js';
import { regionInstalled, regionRemoved, selectInstall } from './installsSlice.js';
import { toInstall } from './mapFolders.js';
import { deleteMapFolders } from './storageSlice.js';

export const uninstallStatements = regionId => [
  deleteInstallStatement(regionId),
  ...removeRegionToursStatements(regionId),
];

/** Applies an action that ends a region's present install, if it has one, and deletes its files. */
const endInstall = (regionId, action) => (dispatch, getState) => {
  const ended = selectInstall(getState(), regionId);
  dispatch(action);
  dispatch(toursChanged());
  return dispatch(deleteMapFolders(ended ? [ended.folderName] : []));
};

/** Makes a whole folder the region's map, together with its tours, in one transaction. */
export const installRegion =
  ({ region, folderName, tours, signal }) =>
  async (dispatch, getState, { database, device }) => {
    const tourStatements = await replaceRegionToursStatements(region.id, tours);
    if (signal?.aborted) return;

    const record = { region, folderName, downloadedAt: Date.now() };
    await database.batch([
      ...tourStatements,
      saveInstallStatement(record),
      deleteDownloadStatement(folderName),
    ]);
    await dispatch(endInstall(region.id, regionInstalled(toInstall(device.files, record))));
  };

/** Deletes a region's map and catalogue tours. The right to download it again stays. */
export const deleteRegion =
  regionId =>
  async (dispatch, getState, { database }) => {
    await dispatch(cancelDownloads([regionId]));
    const statements = uninstallStatements(regionId);
    const deleteMap = () => dispatch(endInstall(regionId, regionRemoved(regionId)));
    try {
      await database.batch(statements);
      await deleteMap();
    } catch (error) {
      if (!error.isDiskFull) {
        dispatch(toastShown({ textKey: 'store.toasts.deleteFailed', tone: 'danger' }));
        return;
      }
      // Even a DELETE needs room for SQLite's journal, so here the map has to go first.
      await deleteMap();
      await dispatch(saveQueue(statements));
    }
  };

import { selectPublishedRegions } from '../catalogue/catalogueSlice.js';
import { fetchCatalogue, refreshCatalogue } from '../catalogue/catalogueThunks.js';
import { selectInstall } from '../regions/installsSlice.js';
import { installRegion } from '../regions/installThunks.js';
import { deleteMapFolders } from '../regions/storageSlice.js';
import { toastShown } from '../toasts/toastSlice.js';
import { saveDownloadStatement } from './downloadRepository.js';
import {
  downloadFailed,
  downloadProgressed,
  downloadStarted,
  selectDownload,
} from './downloadsSlice.js';
import { saveQueue } from './downloadThunks.js';
import { failureOf, isPassing } from './failures.js';
import { fetchPackage } from './fetchPackage.js';

/** A download that has parts stays with their version. Any other takes the newest. */
function selectVersionToFetch(state, { region, doneBytes }) {
  if (doneBytes > 0) return region;
  return selectPublishedRegions(state).find(({ id }) => id === region.id) ?? region;
}

const recordFailure = (region, failure) => async (dispatch, getState) => {
  dispatch(downloadFailed({ regionId: region.id, failure }));
  if (!isPassing(failure)) {
    const values = { name: region.name, failure };
    dispatch(toastShown({ textKey: 'store.toasts.downloadFailed', values, tone: 'danger' }));
  }
  await dispatch(saveQueue([saveDownloadStatement(selectDownload(getState(), region.id))]));
};

/** Drops the parts of a version that the server no longer has, and learns of the newest. */
const startOver = download => async dispatch => {
  dispatch(downloadProgressed({ regionId: download.region.id, doneBytes: 0 }));
  await dispatch(saveQueue([saveDownloadStatement({ ...download, doneBytes: 0 })]));
  await dispatch(deleteMapFolders([download.folderName]));
  await dispatch(refreshCatalogue());
};

/** Takes one queued download until it is installed, has failed, or is stopped by the signal. */
export const runDownload = (queued, signal) => async (dispatch, getState) => {
  const region = selectVersionToFetch(getState(), queued);
  const { folderName } = queued;
  dispatch(downloadStarted(region));

  try {
    await dispatch(fetchPackage({ ...queued, region }, signal));
    const tours = await dispatch(fetchCatalogue([region.id], signal));
    await dispatch(installRegion({ region, folderName, tours, signal }));
  } catch (error) {
    const failure = failureOf(error);
    if (!signal.aborted && failure === 'superseded') await dispatch(startOver(queued));
    if (!signal.aborted) await dispatch(recordFailure(region, failure));
  }

  const owners = [selectInstall(getState(), region.id), selectDownload(getState(), region.id)];
  const wasCancelled = !owners.some(owner => owner?.folderName === folderName);
  if (wasCancelled) await dispatch(deleteMapFolders([folderName]));
};

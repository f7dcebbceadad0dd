import { getFreeRegions } from '../entitlements/entitlementThunks.js';
import { newFolderName } from '../regions/mapFolders.js';
import { deleteMapFolders } from '../regions/storageSlice.js';
import { toastShown } from '../toasts/toastSlice.js';
import { deleteDownloadStatement, saveDownloadStatement } from './downloadRepository.js';
import {
  downloadsCancelled,
  downloadsQueued,
  selectDownload,
  selectDownloads,
} from './downloadsSlice.js';
import { failureOf } from './failures.js';

/** Saves a change to the queue for the next launch. This one goes on even if that fails. */
export const saveQueue =
  statements =>
  (dispatch, getState, { database }) =>
    database.batch(statements).catch(error => {
      dispatch(toastShown({ textKey: `store.failures.${failureOf(error)}.title`, tone: 'danger' }));
    });

/** Queues these regions. One that has failed keeps its place and the parts that it has. */
export const downloadRegions = regions => async (dispatch, getState) => {
  const state = getState();
  const firstOrdinal = (selectDownloads(state).at(-1)?.ordinal ?? 0) + 1;
  const newDownload = (region, index) => ({
    region,
    folderName: newFolderName(region.id),
    ordinal: firstOrdinal + index,
    doneBytes: 0,
  });
  const queued = regions
    .map((region, index) => selectDownload(state, region.id) ?? newDownload(region, index))
    .filter(download => download.state !== 'downloading')
    .map(download => ({ ...download, state: 'queued', failure: null }));

  dispatch(downloadsQueued(queued));
  await Promise.all([
    dispatch(saveQueue(queued.map(saveDownloadStatement))),
    // A subscriber never taps "Get", yet keeps the free regions after a lapse.
    dispatch(getFreeRegions(regions)),
  ]);
};

/** Takes these regions out of the queue, with every part that has arrived. */
export const cancelDownloads = regionIds => async (dispatch, getState) => {
  const cancelled = selectDownloads(getState()).filter(({ region }) =>
    regionIds.includes(region.id),
  );
  if (cancelled.length === 0) return;

  dispatch(downloadsCancelled(regionIds));
  await dispatch(saveQueue(cancelled.map(({ folderName }) => deleteDownloadStatement(folderName))));
  // A running download may still be unpacking, so it deletes its own folder once it has stopped.
  const resting = cancelled.filter(download => download.state !== 'downloading');
  await dispatch(deleteMapFolders(resting.map(download => download.folderName)));
};

export const cancelAllDownloads = () => (dispatch, getState) =>
  dispatch(cancelDownloads(selectDownloads(getState()).map(({ region }) => region.id)));

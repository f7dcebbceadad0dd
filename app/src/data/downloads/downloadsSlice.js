import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { regionInstalled } from '../regions/installsSlice.js';
import { isPassing } from './failures.js';

/**
 * A download is `{region, folderName, ordinal, state, doneBytes, failure}`. Its state is queued,
 * downloading or failed. The parts in the package's first `doneBytes` are checked and unpacked.
 */
const adapter = createEntityAdapter({ selectId: download => download.region.id });

const change = (state, regionId, changes) => adapter.updateOne(state, { id: regionId, changes });

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: adapter.getInitialState(),
  reducers: {
    downloadsRead: adapter.setAll,
    downloadsQueued: adapter.setMany,
    downloadsCancelled: adapter.removeMany,
    downloadStarted: (state, { payload: region }) =>
      change(state, region.id, { region, state: 'downloading' }),
    downloadProgressed: (state, { payload: { regionId, doneBytes } }) =>
      change(state, regionId, { doneBytes }),
    downloadFailed: (state, { payload: { regionId, failure } }) =>
      change(state, regionId, { state: 'failed', failure }),
    interruptionEnded(state) {
      for (const download of Object.values(state.entities)) {
        if (isPassing(download.failure))
          Object.assign(download, { state: 'queued', failure: null });
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(regionInstalled, (state, { payload: { id, folderName } }) => {
      if (state.entities[id]?.folderName === folderName) adapter.removeOne(state, id);
    }),
});

export const {
  downloadsRead,
  downloadsQueued,
  downloadsCancelled,
  downloadStarted,
  downloadProgressed,
  downloadFailed,
  interruptionEnded,
} = downloadsSlice.actions;

export const {
  selectAll: selectDownloads,
  selectEntities: selectDownloadsById,
  selectById: selectDownload,
} = adapter.getSelectors(state => state.downloads);

/** Whether the queue is waiting for the network or the server to come back. */
export const selectIsInterrupted = state =>
  selectDownloads(state).some(download => isPassing(download.failure));

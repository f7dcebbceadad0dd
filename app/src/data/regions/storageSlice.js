import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { toastShown } from '../toasts/toastSlice.js';
import { mapFolder } from './mapFolders.js';

export const measureStorage = createAsyncThunk('storage/measure', (_, { extra }) =>
  extra.device.files.storage(),
);

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { freeBytes: 0 },
  reducers: {},
  extraReducers: builder =>
    builder.addCase(measureStorage.fulfilled, (state, { payload }) => {
      state.freeBytes = payload.freeBytes;
    }),
});

export const selectFreeBytes = state => state.storage.freeBytes;

/** Deletes folders that nothing refers to any more. What it misses goes at the next launch. */
export const deleteMapFolders =
  folderNames =>
  async (dispatch, getState, { device: { files } }) => {
    try {
      for (const name of folderNames) await files.remove(mapFolder(files, name));
    } catch {
      dispatch(toastShown({ textKey: 'store.toasts.filesLeft' }));
    }
    await dispatch(measureStorage());
  };

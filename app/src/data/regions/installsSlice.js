import { createSlice } from '@reduxjs/toolkit';

/** An install is the catalogue entry that was downloaded, with its `folder` and `downloadedAt`. */
export const installsSlice = createSlice({
  name: 'installs',
  initialState: {},
  reducers: {
    installsRead: (state, { payload: installs }) =>
      Object.fromEntries(installs.map(install => [install.id, install])),
    regionInstalled(state, { payload: install }) {
      state[install.id] = install;
    },
    installAmended(state, { payload: { folderName, region } }) {
      if (state[region.id]?.folderName === folderName) Object.assign(state[region.id], region);
    },
    regionRemoved(state, { payload: regionId }) {
      delete state[regionId];
    },
  },
});

export const { installsRead, regionInstalled, installAmended, regionRemoved } =
  installsSlice.actions;

export const selectInstallsById = state => state.installs;
export const selectInstall = (state, regionId) => state.installs[regionId];

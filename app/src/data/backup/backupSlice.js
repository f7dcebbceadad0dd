import { createSlice } from '@reduxjs/toolkit';

// `task` is create or restore: the one that is running, or that `failure` and `restored` speak of.
const IDLE = { task: null, isRunning: false, progress: 0, failure: null, restored: null };

export const backupSlice = createSlice({
  name: 'backup',
  initialState: IDLE,
  reducers: {
    backupBegan: (state, { payload: task }) => ({ ...IDLE, task, isRunning: true }),
    backupAdvanced(state, { payload }) {
      state.progress = payload;
    },
    backupEnded: ({ task }, { payload }) => ({ ...IDLE, task, ...payload }),
    backupOutcomeSeen: state => (state.isRunning ? state : IDLE),
  },
});

export const { backupBegan, backupAdvanced, backupEnded, backupOutcomeSeen } = backupSlice.actions;

export const selectBackup = state => state.backup;

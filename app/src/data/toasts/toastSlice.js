import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { latest: null },
  reducers: {
    toastShown(state, { payload: { textKey, values, tone = 'info' } }) {
      state.latest = { textKey, values, tone };
    },
  },
});

export const { toastShown } = toastSlice.actions;

export const selectLatestToast = state => state.toast.latest;

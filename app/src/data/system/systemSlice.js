import { createSlice } from '@reduxjs/toolkit';

export const systemSlice = createSlice({
  name: 'system',
  initialState: { startUp: { status: 'starting' }, isOnline: true, isForeground: true },
  reducers: {
    startUpChanged(state, { payload }) {
      state.startUp = payload;
    },
    connectionChanged(state, { payload }) {
      state.isOnline = payload;
    },
    foregroundChanged(state, { payload }) {
      state.isForeground = payload;
    },
  },
});

export const { startUpChanged, connectionChanged, foregroundChanged } = systemSlice.actions;

export const selectStartUp = state => state.system.startUp;
export const selectIsOnline = state => state.system.isOnline;
export const selectIsForeground = state => state.system.isForeground;

/** Follows the connection and the foreground. The phone repeats itself; the actions do not. */
export const startSystem =
  () =>
  (dispatch, getState, { device, onStop }) => {
    const handleConnection = isOnline => {
      if (isOnline !== selectIsOnline(getState())) dispatch(connectionChanged(isOnline));
    };
    const handleLifecycle = isForeground => {
      if (isForeground !== selectIsForeground(getState())) {
        dispatch(foregroundChanged(isForeground));
      }
    };
    handleLifecycle(device.lifecycle.isForeground());
    onStop(device.lifecycle.watch(handleLifecycle));
    onStop(device.network.watch(handleConnection));
  };

import { startRecorder } from './recorder.js';
import { recordingSlice } from './recordingSlice.js';
import { recoverRecording } from './recordingThunks.js';
import { startRideGuard } from './rideGuard.js';

export const recordingReducers = { recording: recordingSlice.reducer };

export const startRecording = () => async dispatch => {
  dispatch(startRecorder());
  dispatch(startRideGuard());
  await dispatch(recoverRecording());
};

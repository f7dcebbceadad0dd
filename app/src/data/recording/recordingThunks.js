import { v4 as uuid } from 'uuid';
import { askForLocation } from '../position/locationAccess.js';
import { followStarted } from '../position/positionSlice.js';
import { saveOwnTourStatements } from '../tours/tourStatements.js';
import { toursChanged } from '../tours/toursSlice.js';
import { deleteRecordingStatements, findUnfinishedRecording } from './recordingRepository.js';
import {
  durationSAt,
  recordingEnded,
  recordingPaused,
  recordingResumed,
  recordingStarted,
  recordingStopped,
  recoveryStarted,
  selectRecording,
  stopFailed,
} from './recordingSlice.js';
import { trackOfRide } from './rideLog.js';

const isIn = (status, getState) => selectRecording(getState()).status === status;

export const beginRecording =
  () =>
  async (dispatch, getState, { device }) => {
    // Before the start, because Android counts its own prompt as leaving the app. The ride is
    // recorded whatever comes of it.
    await Promise.allSettled([device.permissions.requestNotifications()]);
    if (!isIn('idle', getState)) return;
    dispatch(recordingStarted({ id: uuid(), at: Date.now() }));
    dispatch(followStarted());
  };

export const pauseRecording =
  (cause = null) =>
  (dispatch, getState) => {
    if (isIn('recording', getState)) dispatch(recordingPaused({ at: Date.now(), cause }));
  };

export const resumeRecording = () => async (dispatch, getState) => {
  const isAllowed = await dispatch(askForLocation());
  if (isAllowed && isIn('paused', getState)) dispatch(recordingResumed({ at: Date.now() }));
};

/** Brings back, paused, a ride that the app did not get to finish. Its points are read later. */
export const recoverRecording =
  () =>
  async (dispatch, getState, { database }) => {
    const unfinished = await findUnfinishedRecording(database);
    if (unfinished) dispatch(recoveryStarted(unfinished));
  };

/** Removes the recording, in one transaction with whatever takes its place. */
const endRecording =
  statementsInItsPlace =>
  async (dispatch, getState, { database }) => {
    dispatch(pauseRecording());
    dispatch(recordingStopped());
    const recording = selectRecording(getState());
    try {
      const statements = await statementsInItsPlace(recording);
      // Deleting first frees the room that the tour needs on a full disk.
      await database.batch([...deleteRecordingStatements(recording.id), ...statements]);
    } catch (error) {
      dispatch(stopFailed());
      throw error;
    }
    dispatch(recordingEnded());
    return recording.id;
  };

/** Makes the ride an own tour, and gives its id. If that fails, the ride stays paused. */
export const saveRecording = name => async dispatch => {
  const tourStatements = recording =>
    saveOwnTourStatements({
      id: recording.id,
      name,
      origin: 'recorded',
      track: trackOfRide(recording.ride),
      durationS: durationSAt(recording, Date.now()),
      createdAt: recording.startedAt,
      updatedAt: Date.now(),
    });
  const tourId = await dispatch(endRecording(tourStatements));
  dispatch(toursChanged());
  return tourId;
};

export const discardRecording = () => endRecording(async () => []);

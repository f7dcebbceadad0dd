import { createSlice } from '@reduxjs/toolkit';
import { selectIsAlwaysAllowed } from '../position/positionSlice.js';
import { selectSettings } from '../settings/settingsSlice.js';
import { createRideLog } from './rideLog.js';

/*
 * The recorder's states, and the moves between them that recordingThunks.js allows:
 *
 *   idle ──▶ recording ◀──▶ paused ◀──▶ stopped ──▶ idle
 *     └────▶ recovering ──────┘
 *
 * "stopped" lasts while the ride is saved or discarded, and falls back if that fails. "recovering"
 * lasts while an unfinished ride is read at launch; if that fails it is "unreadable".
 */
const IDLE = {
  status: 'idle',
  id: null,
  startedAt: null,
  // The time recorded up to the last pause, and when recording went on.
  clock: { elapsedMs: 0, runningSince: null },
  // Why the ride is paused, if not by the rider: 'background', 'noLocation' or 'restart'.
  pauseCause: null,
  ride: createRideLog().ride(),
  gps: { speedMs: 0, isWeak: false, heardAt: null },
  // 'diskFull' or 'failed' while the latest points are only in memory.
  storageProblem: null,
  hasServiceFailed: false,
};

export function elapsedMsAt({ elapsedMs, runningSince }, now) {
  return runningSince === null ? elapsedMs : elapsedMs + Math.max(0, now - runningSince);
}

/** The time recorded, without pauses. A phone's clock can be set back, but never the time ridden. */
export function durationSAt({ clock, ride }, now) {
  return Math.floor(Math.max(elapsedMsAt(clock, now) / 1000, ride.movingS));
}

function run(state, at) {
  state.status = 'recording';
  state.clock.runningSince = at;
  state.pauseCause = null;
  state.gps = { ...IDLE.gps, heardAt: at };
  state.hasServiceFailed = false;
}

export const recordingSlice = createSlice({
  name: 'recording',
  initialState: IDLE,
  reducers: {
    recordingStarted(state, { payload: { id, at } }) {
      Object.assign(state, { id, startedAt: at });
      run(state, at);
    },
    rideAdvanced(state, { payload: { ride, gps = IDLE.gps } }) {
      state.ride = ride;
      state.gps = gps;
    },
    recordingPaused(state, { payload: { at, cause } }) {
      state.status = 'paused';
      state.clock = { elapsedMs: elapsedMsAt(state.clock, at), runningSince: null };
      state.pauseCause = cause;
    },
    recordingResumed(state, { payload: { at } }) {
      run(state, at);
    },
    recordingStopped(state) {
      if (state.status === 'paused') state.status = 'stopped';
    },
    stopFailed(state) {
      if (state.status === 'stopped') state.status = 'paused';
    },
    recordingEnded: () => IDLE,

    recoveryStarted: (state, { payload: { id, startedAt, elapsedMs } }) => ({
      ...IDLE,
      status: 'recovering',
      id,
      startedAt,
      clock: { elapsedMs, runningSince: null },
    }),
    rideRecovered(state, { payload: ride }) {
      Object.assign(state, { status: 'paused', pauseCause: 'restart', ride });
    },
    recoveryFailed(state) {
      state.status = 'unreadable';
    },

    storageProblemChanged(state, { payload }) {
      state.storageProblem = payload;
    },
    serviceFailed(state) {
      state.hasServiceFailed = true;
    },
  },
});

export const {
  recordingStarted,
  rideAdvanced,
  recordingPaused,
  recordingResumed,
  recordingStopped,
  stopFailed,
  recordingEnded,
  recoveryStarted,
  rideRecovered,
  recoveryFailed,
  storageProblemChanged,
  serviceFailed,
} = recordingSlice.actions;

export const selectRecording = state => state.recording;
export const selectIsRecording = state => state.recording.status === 'recording';
export const selectHasRecording = state => state.recording.status !== 'idle';

export const selectCanRecordInBackground = state =>
  selectSettings(state).bgRecording &&
  selectIsAlwaysAllowed(state) &&
  !state.recording.hasServiceFailed;

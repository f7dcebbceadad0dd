import { isAnyOf } from '@reduxjs/toolkit';
import { fixReceived } from '../position/positionSlice.js';
import { foregroundChanged } from '../system/systemSlice.js';
import { createFixFilter } from './fixFilter.js';
import { createJournal } from './journal.js';
import { readPointsFrom } from './recordingRepository.js';
import {
  recordingPaused,
  recordingResumed,
  recordingStarted,
  recoveryFailed,
  recoveryStarted,
  rideAdvanced,
  rideRecovered,
  selectIsRecording,
  stopFailed,
} from './recordingSlice.js';
import { createRideLog } from './rideLog.js';

// Half of the 10 s that a crash may cost, since the crash can also take the write in flight.
const WRITE_EVERY_MS = 5000;

async function readStoredRide(database, recordingId) {
  const log = createRideLog();
  let storedCount = 0;
  for (;;) {
    const points = await readPointsFrom(database, recordingId, storedCount);
    if (points.length === 0) return { log, storedCount };
    points.forEach(log.add);
    storedCount += points.length;
  }
}

/** Feeds the ride with fixes and keeps it on disk. Fixes drive it: Android stops timers. */
export const startRecorder =
  () =>
  (dispatch, getState, { database, listen }) => {
    let log;
    let journal;
    let filter;
    let writtenAt = 0;

    function beginRide() {
      log = createRideLog();
      journal = createJournal({ database, dispatch, getState, storedCount: 0 });
      beginSegment();
    }

    function beginSegment() {
      filter = createFixFilter();
      journal.write();
    }

    function endSegment() {
      filter.closingPoints().forEach(log.add);
      dispatch(rideAdvanced({ ride: log.ride() }));
      journal.write();
    }

    async function recoverRide({ payload: { id } }) {
      try {
        const stored = await readStoredRide(database, id);
        log = stored.log;
        journal = createJournal({ database, dispatch, getState, storedCount: stored.storedCount });
        dispatch(rideRecovered(log.ride()));
      } catch {
        dispatch(recoveryFailed());
      }
    }

    function addFix({ payload: fix }) {
      const { points, speedMs, isWeak } = filter.add(fix);
      points.forEach(log.add);
      dispatch(rideAdvanced({ ride: log.ride(), gps: { speedMs, isWeak, heardAt: Date.now() } }));
      // The distance in time, as the phone's clock may be set back during a ride.
      if (Math.abs(fix.time - writtenAt) >= WRITE_EVERY_MS) {
        writtenAt = fix.time;
        journal.write();
      }
    }

    listen({ actionCreator: recordingStarted, effect: beginRide });
    listen({ actionCreator: recordingResumed, effect: beginSegment });
    listen({ actionCreator: recordingPaused, effect: endSegment });
    listen({ actionCreator: recoveryStarted, effect: recoverRide });
    listen({
      predicate: (action, state) => fixReceived.match(action) && selectIsRecording(state),
      effect: addFix,
    });
    listen({
      matcher: isAnyOf(stopFailed, foregroundChanged),
      effect: () => journal?.write(),
    });
  };

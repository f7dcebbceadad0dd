import { useEffect, useReducer } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  askForLocation,
  askForLocationAlways,
  openLocationSettings,
} from '../position/locationAccess.js';
import { useForegroundSelector } from '../position/useForegroundSelector.js';
import { selectIsForeground } from '../system/systemSlice.js';
import {
  durationSAt,
  selectCanRecordInBackground,
  selectHasRecording,
  selectRecording,
} from './recordingSlice.js';
import {
  beginRecording,
  discardRecording,
  pauseRecording,
  recoverRecording,
  resumeRecording,
  saveRecording,
} from './recordingThunks.js';
import { averageSpeedMs } from './rideLog.js';

const SILENT_GPS_MS = 15_000;

export const useHasRecording = () => useSelector(selectHasRecording);

export const useCanRecordInBackground = () => useSelector(selectCanRecordInBackground);

export const useRecordedRide = () => useForegroundSelector(state => selectRecording(state).ride);

function useEverySecond(isTicking) {
  const [, tick] = useReducer(count => count + 1, 0);
  useEffect(() => {
    if (!isTicking) return;
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [isTicking]);
}

/** The recording as the rider sees it, kept up to the second. */
export function useLiveRecording() {
  const recording = useForegroundSelector(selectRecording);
  const { status, startedAt, ride, gps } = recording;
  const isRecording = status === 'recording';
  useEverySecond(useSelector(selectIsForeground) && isRecording);

  const isSilent = Date.now() - gps.heardAt > SILENT_GPS_MS;

  return {
    status,
    startedAt,
    problem: recording.storageProblem ?? recording.pauseCause,
    isGpsWeak: isRecording && (gps.isWeak || isSilent),
    figures: {
      durationS: durationSAt(recording, Date.now()),
      distanceM: ride.lengthKm * 1000,
      speedMs: isRecording && !isSilent ? gps.speedMs : null,
      averageMs: averageSpeedMs(ride),
      ascentM: ride.ascentM,
    },
  };
}

export function useRecordingControls() {
  const dispatch = useDispatch();
  return {
    askForLocation: () => dispatch(askForLocation()),
    askForLocationAlways: () => dispatch(askForLocationAlways()),
    openSettings: () => dispatch(openLocationSettings()),
    begin: () => dispatch(beginRecording()),
    pause: () => dispatch(pauseRecording()),
    resume: () => dispatch(resumeRecording()),
    recover: () => dispatch(recoverRecording()),
    save: name => dispatch(saveRecording(name)),
    discard: () => dispatch(discardRecording()),
  };
}

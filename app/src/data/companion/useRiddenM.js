import { useForegroundSelector } from '../position/useForegroundSelector.js';
import { selectRide } from './rideSlice.js';

const STEP_M = 50;

const isSameStage = (one, other) =>
  one.tourId === other?.tourId &&
  one.isReversed === other.isReversed &&
  one.day?.fromM === other.day?.fromM;

/** How far the rider has come on this stage, in steps of 50 m. It is 0 if they are not riding it. */
export function useRiddenM(stage) {
  return useForegroundSelector(state => {
    const ride = selectRide(state);
    return isSameStage(stage, ride.stage) ? Math.round(ride.progress.alongM / STEP_M) * STEP_M : 0;
  });
}

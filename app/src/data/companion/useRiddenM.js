import { useForegroundSelector } from '../position/useForegroundSelector.js';
import { selectRide } from './rideSlice.js';
import { startOfStageM } from './trackOfStage.js';

const STEP_M = 50;

const isSameWay = (one, other) =>
  one.tourId === other?.tourId && one.isReversed === other.isReversed;

/**
 * How far the rider has come on this stage, in steps of 50 m. It is 0 unless they are riding its
 * tour, or a day of it, in the same direction.
 */
export function useRiddenM(stage) {
  return useForegroundSelector(state => {
    const ride = selectRide(state);
    if (!isSameWay(stage, ride.stage)) return 0;
    const riddenM = startOfStageM(ride.stage) + ride.progress.alongM - startOfStageM(stage);
    return Math.max(0, Math.round(riddenM / STEP_M) * STEP_M);
  });
}

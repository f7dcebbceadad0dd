import { distanceM } from '../geo/distance.js';
import { createHeightSmoother } from './heightSmoother.js';
import { heightOf } from './precision.js';

const MIN_HEIGHT_CHANGE_M = 3;

/** A change counts from the last accepted height. Point to point, a slow climb would never count. */
function climbTo(climb, heightM) {
  if (climb.acceptedM === null) return { ...climb, acceptedM: heightM };
  const changeM = heightM - climb.acceptedM;
  if (Math.abs(changeM) < MIN_HEIGHT_CHANGE_M) return climb;
  return {
    acceptedM: heightM,
    ascentM: climb.ascentM + Math.max(0, changeM),
    descentM: climb.descentM + Math.max(0, -changeM),
  };
}

/** Measures a track while it grows, at a constant cost for each point. */
export function createTrackMeter() {
  let lengthM = 0;
  let previous = null;
  let heightCount = 0;
  let smoother = createHeightSmoother();
  let settledClimb = { acceptedM: null, ascentM: 0, descentM: 0 };

  const climbSoFar = () => smoother.unsettled().reduce(climbTo, settledClimb);

  return {
    add(point) {
      if (previous) lengthM += distanceM(previous, point);
      previous = point;

      const heightM = heightOf(point);
      if (heightM === null) return;
      heightCount += 1;
      const smoothedM = smoother.add(lengthM, heightM);
      if (smoothedM !== null) settledClimb = climbTo(settledClimb, smoothedM);
    },

    /** The next point follows a gap, which is neither measured nor climbed. */
    startSegment() {
      settledClimb = { ...climbSoFar(), acceptedM: null };
      smoother = createHeightSmoother();
      previous = null;
    },

    /** Ascent and descent are null until two points have had a height. */
    figures() {
      const lengthKm = lengthM / 1000;
      if (heightCount < 2) return { lengthKm, ascentM: null, descentM: null };
      const { ascentM, descentM } = climbSoFar();
      return { lengthKm, ascentM: Math.round(ascentM), descentM: Math.round(descentM) };
    },
  };
}

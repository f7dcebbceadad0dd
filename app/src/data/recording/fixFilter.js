import { MAX_ACCURACY_M } from '@radblatt/shared/limits.js';
import { heightOf, roundDegrees } from '@radblatt/shared/track/precision.js';
import { createDriftFilter } from './driftFilter.js';
import { createJumpFilter } from './jumpFilter.js';

const WEAK_AFTER_DROPPED_FIXES = 5;

// Rounded as tours are stored and exported, so that the live figures are the final ones.
function toTrackPoint({ time, position: [lon, lat], eleM, accuracyM, speedMs, startsSegment }) {
  const position = [roundDegrees(lon), roundDegrees(lat), heightOf([lon, lat, eleM])];
  return { time, position, accuracyM, speedMs, startsSegment };
}

// A receiver that has lost the sky may go on reporting its last fix, speed and all.
function isRepeat(previous, fix) {
  const isSamePlace = previous.position.every((degrees, axis) => degrees === fix.position[axis]);
  return previous.time === fix.time || (isSamePlace && previous.speedMs > 1 && fix.speedMs > 1);
}

/** Turns the fixes between a start and a pause into the points that are worth keeping. */
export function createFixFilter() {
  const jumps = createJumpFilter();
  const drift = createDriftFilter();
  let previous = null;
  let droppedCount = 0;

  return {
    /** The points that this fix adds, the rider's speed, and whether fixes are being dropped. */
    add(fix) {
      const isUsable = fix.accuracyM <= MAX_ACCURACY_M && !(previous && isRepeat(previous, fix));
      const believed = isUsable ? jumps.add(fix) : [];
      previous = fix;
      droppedCount = believed.length > 0 ? 0 : droppedCount + 1;
      return {
        points: believed.filter(drift.keeps).map(toTrackPoint),
        speedMs: fix.speedMs ?? jumps.speedMs(),
        isWeak: droppedCount >= WEAK_AFTER_DROPPED_FIXES,
      };
    },

    /** What a pause adds. */
    closingPoints: () => [drift.closingFix()].filter(Boolean).map(toTrackPoint),
  };
}

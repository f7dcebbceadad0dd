import { distanceM } from '@radblatt/shared/geo/distance.js';

// A receiver measures speed apart from position, and reports this much only on the move.
const SURELY_MOVING_MS = 2;
const MIN_DRIFT_RADIUS_M = 20;
const FIXES_TO_LEAVE_RADIUS = 5;
const RADII_BEYOND_DOUBT = 1.5;

/** Tells a rider who moves, however slowly, from a position that wanders while the rider stands. */
export function createDriftFilter() {
  let anchor = null;
  let latest = null;
  let outsideCount = 0;

  function hasLeftAnchor(fix) {
    const awayM = distanceM(anchor.position, fix.position);
    // Steps shorter than the fixes' own error would zigzag, and lengthen the ride.
    const errorM = anchor.accuracyM + fix.accuracyM;
    if (fix.speedMs >= SURELY_MOVING_MS) return awayM > errorM;

    const radiusM = Math.max(MIN_DRIFT_RADIUS_M, errorM);
    outsideCount = awayM > radiusM ? outsideCount + 1 : 0;
    const isFarOut = outsideCount > 1 && awayM > RADII_BEYOND_DOUBT * radiusM;
    return isFarOut || outsideCount >= FIXES_TO_LEAVE_RADIUS;
  }

  return {
    keeps(fix) {
      latest = fix;
      if (!fix.startsSegment && !hasLeftAnchor(fix)) return false;
      anchor = fix;
      outsideCount = 0;
      return true;
    },

    /** The fix that ends the line where and when the rider stopped, unless it is kept already. */
    closingFix: () => (latest === anchor || anchor.startsSegment ? null : latest),
  };
}

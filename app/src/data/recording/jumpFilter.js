import { distanceM } from '@radblatt/shared/geo/distance.js';

const KMH = 1 / 3.6;

const MAX_SPEED_MS = 80 * KMH;
// After this long without a fix, the stretch between counts only if a rider could have averaged it.
const BLIND_AFTER_S = 30;
const MAX_BLIND_SPEED_MS = 45 * KMH;
const MAX_BLIND_DISTANCE_M = 5000;
// So many fixes in a row must agree before a segment starts, or disagree before it ends.
const RUN_LENGTH = 5;

const secondsBetween = (from, to) => (to.time - from.time) / 1000;

function canCycle(from, to) {
  const seconds = secondsBetween(from, to);
  const leastDistanceM = distanceM(from.position, to.position) - from.accuracyM - to.accuracyM;
  const reachM =
    seconds > BLIND_AFTER_S
      ? Math.min(MAX_BLIND_SPEED_MS * seconds, MAX_BLIND_DISTANCE_M)
      : MAX_SPEED_MS * seconds;
  return seconds > 0 && leastDistanceM <= reachM;
}

// Over one second, the allowance for inaccuracy would hide a train. Over the whole run it does not.
function continues(run, fix) {
  if (run.length === 0 || fix.speedMs > MAX_SPEED_MS) return false;
  const last = run.at(-1);
  const isAfterBreak = secondsBetween(last, fix) > RUN_LENGTH;
  return canCycle(last, fix) && (isAfterBreak || canCycle(run[0], fix));
}

/** Lets through the fixes that a bicycle can have produced: no strays, stale fixes or train rides. */
export function createJumpFilter() {
  let trail = [];
  let candidates = [];
  let strayCount = 0;

  function holdBack(fix) {
    strayCount += 1;
    // Otherwise a train that has stopped for a while would pass for a tunnel.
    if (strayCount >= RUN_LENGTH) trail = [];
    const isSameRun =
      continues(candidates, fix) && secondsBetween(candidates.at(-1), fix) <= BLIND_AFTER_S;
    candidates = isSameRun ? [...candidates, fix] : [fix];
  }

  function believe(newTrail) {
    trail = newTrail;
    candidates = [];
    strayCount = 0;
  }

  return {
    /** The fixes that this one makes believable: none, itself, or the run that starts a segment. */
    add(fix) {
      if (continues(trail, fix)) {
        const recent = trail.filter(earlier => secondsBetween(earlier, fix) < RUN_LENGTH);
        believe([...recent, fix]);
        return [{ ...fix, startsSegment: false }];
      }
      holdBack(fix);
      if (candidates.length < RUN_LENGTH) return [];
      believe(candidates);
      return trail.map((held, index) => ({ ...held, startsSegment: index === 0 }));
    },

    /** The speed over the last few fixes, for receivers that report none. */
    speedMs() {
      if (trail.length < 2) return 0;
      const coveredM = distanceM(trail[0].position, trail.at(-1).position);
      const isMoving = coveredM > trail.at(-1).accuracyM;
      return isMoving ? coveredM / secondsBetween(trail[0], trail.at(-1)) : 0;
    },
  };
}

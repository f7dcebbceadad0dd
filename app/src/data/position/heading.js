const KMH = 1 / 3.6;

const MIN_COURSE_SPEED_MS = 2 * KMH;
// At this pace the course is steady enough to be believed at once and in full.
const STEADY_COURSE_SPEED_MS = 10 * KMH;
const FIXES_TO_CHANGE_SOURCE = 3;
const MIN_COURSE_TURN_DEG = 3;
const MIN_COMPASS_TURN_DEG = 10;

/** `deg` is the way that the rider faces, and `source` says whether course or compass gives it. */
export const UNKNOWN_HEADING = { deg: null, source: 'compass', compassDeg: null, contraryFixes: 0 };

/** The turn from one direction to another the short way round, clockwise being positive. */
function turnDeg(fromDeg, toDeg) {
  return ((toDeg - fromDeg + 540) % 360) - 180;
}

function turnTowards(fromDeg, toDeg, { minTurnDeg, share }) {
  if (fromDeg === null || toDeg === null) return toDeg ?? fromDeg;
  const turn = turnDeg(fromDeg, toDeg);
  return Math.abs(turn) < minTurnDeg ? fromDeg : (fromDeg + turn * share + 360) % 360;
}

/** Near the threshold, the source changes only when several fixes in a row call for it. */
function chooseSource(heading, speedMs) {
  const calledFor = speedMs > MIN_COURSE_SPEED_MS ? 'course' : 'compass';
  const contraryFixes = calledFor === heading.source ? 0 : heading.contraryFixes + 1;
  const isSettled = contraryFixes >= FIXES_TO_CHANGE_SOURCE || speedMs >= STEADY_COURSE_SPEED_MS;
  return isSettled
    ? { ...heading, source: calledFor, contraryFixes: 0 }
    : { ...heading, contraryFixes };
}

export function headingAfterCompass(heading, compassDeg) {
  if (heading.source === 'course') return { ...heading, compassDeg };
  const deg = turnTowards(heading.deg, compassDeg, { minTurnDeg: MIN_COMPASS_TURN_DEG, share: 1 });
  return { ...heading, compassDeg, deg };
}

export function headingAfterFix(previous, fix) {
  const speedMs = fix.speedMs ?? 0;
  const heading = chooseSource(previous, speedMs);
  if (heading.source === 'compass') return headingAfterCompass(heading, heading.compassDeg);
  if (speedMs <= MIN_COURSE_SPEED_MS) return heading;

  const share = Math.min(1, speedMs / STEADY_COURSE_SPEED_MS);
  const deg = turnTowards(heading.deg, fix.courseDeg, { minTurnDeg: MIN_COURSE_TURN_DEG, share });
  return { ...heading, deg };
}

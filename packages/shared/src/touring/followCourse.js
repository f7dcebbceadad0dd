import { distanceM } from '../geo/distance.js';
import { MAX_ACCURACY_M } from '../limits.js';
import { weighPasses } from './weighPasses.js';

// Leaving takes more than returning, so a parallel road does not set off one alert after another.
const LEAVING_M = 60;
const RETURNING_M = 40;
const FIXES_TO_BELIEVE = 3;

// Smaller moves are noise, and say nothing about the direction.
const MIN_MOVE_M = 10;
// A larger move between two fixes is a stray fix, or the first after a time without GPS.
const MAX_MOVE_M = 150;

/**
 * A rider's progress along a course. `status` is approaching (not yet on the line, or in one of its
 * gaps), onLine, offLine, or arrived (gone on from its end). `wayBack` is the pass to head for while
 * there is a line to get to.
 */
export function startProgress(alongM = 0) {
  return {
    status: 'approaching',
    alongM,
    wayBack: null,
    guesses: [{ alongM, doubtM: 0 }],
    matchedPosition: null,
    surprisingFixes: 0,
  };
}

function placeOnLine(progress, passes, position, course) {
  const movedM = distanceM(progress.matchedPosition ?? course.pointAt(progress.alongM), position);
  const guesses = weighPasses(passes, {
    earlierGuesses: progress.guesses,
    movedM,
    lengthM: course.lengthM,
  });
  return {
    ...startProgress(guesses[0].alongM),
    status: 'onLine',
    guesses,
    matchedPosition: position,
  };
}

const withSurprise = progress => ({ ...progress, surprisingFixes: progress.surprisingFixes + 1 });
const isBelieved = progress => progress.surprisingFixes + 1 >= FIXES_TO_BELIEVE;

/** Where the line breaks off, as at a ferry, the way leads on to where it resumes. Otherwise null. */
function wayAcrossGap({ alongM }, position, { track, distancesM }) {
  const resumesAt = track.segmentStarts.findLast(
    start => start > 0 && Math.abs(distancesM[start] - alongM) <= RETURNING_M,
  );
  if (resumesAt === undefined) return null;
  return { alongM: distancesM[resumesAt], offM: distanceM(position, track.geometry[resumesAt]) };
}

function awayFromLine(progress, position, { course, index, outlookAt }) {
  const away = (status, wayBack) => ({ ...progress, status, wayBack, surprisingFixes: 0 });
  if (outlookAt(progress.alongM).hasArrived) return away('arrived', null);
  const wayAcross = wayAcrossGap(progress, position, course);
  if (wayAcross) return away('approaching', wayAcross);
  const status = progress.status === 'approaching' ? 'approaching' : 'offLine';
  return away(status, index.nearestPass(position));
}

function advanceOnLine(progress, position, guide) {
  const { course, index } = guide;
  const passes = index.passesNear(position, LEAVING_M);
  const movedM = distanceM(progress.matchedPosition, position);
  const isSurprising = passes.length === 0 || movedM > MAX_MOVE_M;
  if (isSurprising && !isBelieved(progress)) return withSurprise(progress);

  if (passes.length === 0) return awayFromLine(progress, position, guide);
  if (movedM >= MIN_MOVE_M) return placeOnLine(progress, passes, position, course);
  return progress.surprisingFixes === 0 ? progress : { ...progress, surprisingFixes: 0 };
}

function advanceOffLine(progress, position, guide) {
  const { course, index } = guide;
  const passes = index.passesNear(position, RETURNING_M);
  if (passes.length === 0) return awayFromLine(progress, position, guide);
  if (progress.status !== 'approaching' && !isBelieved(progress)) return withSurprise(progress);
  return placeOnLine(progress, index.passesNear(position, LEAVING_M), position, course);
}

/** The progress after a GPS fix. It is the same object if the fix changes nothing. */
export function advanceProgress(progress, { position, accuracyM }, guide) {
  if (accuracyM > MAX_ACCURACY_M) return progress;
  const advance = progress.status === 'onLine' ? advanceOnLine : advanceOffLine;
  return advance(progress, position, guide);
}

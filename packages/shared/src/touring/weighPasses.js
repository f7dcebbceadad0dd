// Where a tour crosses or retraces itself, a position alone does not say how far the rider has come.
// So each pass nearby is kept as a guess with a doubt, in metres. A guess gathers doubt when it does
// not advance as the rider does, and the least doubted one is the rider's place.

// The doubt of a leap to another part of the tour. Riding back gathers twice the distance in doubt,
// so after half of this on a stretch ridden both ways the rider counts as having turned round.
const LEAP_DOUBT_M = 400;

// Among leaps, the shortest one forward is the likeliest.
const BACKWARD_LEAP_DOUBT_M = 20;
const LONGEST_LEAP_DOUBT_M = 10;

const DOUBT_PER_METRE_OFF = 0.1;
const MAX_GUESSES = 8;

function doubtOfAdvance(advanceM, movedM, lengthM) {
  const mismatchM = Math.abs(advanceM - movedM);
  if (mismatchM < LEAP_DOUBT_M) return mismatchM;
  const directionDoubtM = advanceM < 0 ? BACKWARD_LEAP_DOUBT_M : 0;
  return LEAP_DOUBT_M + directionDoubtM + (LONGEST_LEAP_DOUBT_M * Math.abs(advanceM)) / lengthM;
}

/** The passes as guesses, `{alongM, doubtM}`, the best first, after a move of `movedM`. */
export function weighPasses(passes, { earlierGuesses, movedM, lengthM }) {
  const guesses = passes
    .map(({ alongM, offM }) => {
      const doubts = earlierGuesses.map(
        earlier => earlier.doubtM + doubtOfAdvance(alongM - earlier.alongM, movedM, lengthM),
      );
      return { alongM, doubtM: Math.min(...doubts) + offM * DOUBT_PER_METRE_OFF };
    })
    .sort((one, other) => one.doubtM - other.doubtM)
    .slice(0, MAX_GUESSES);
  return guesses.map(({ alongM, doubtM }) => ({ alongM, doubtM: doubtM - guesses[0].doubtM }));
}

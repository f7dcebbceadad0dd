// With luggage, 100 m of climbing is about as tiring as 2 km on the flat.
const FLAT_M_PER_CLIMBED_M = 20;

// How much longer or shorter than its share a day may get in order to end at a bed.
const MAX_DAY_STRETCH = 0.25;

const MAX_DAYS = 60;
export const MIN_DAY_M = 1000;

export const isBed = ({ place }) => place.type === 'campsite' || place.type === 'lodging';

/** A night is `{alongM, bed}`, where `bed` is `{type, name, offM}`, or null if none is known there. */
export const nightAt = ({ place, alongM, offM }) => ({
  alongM,
  bed: { type: place.type, name: place.name, offM },
});

export const maxDayCount = lengthM =>
  Math.max(1, Math.min(MAX_DAYS, Math.floor(lengthM / (2 * MIN_DAY_M))));

/** The number of days whose average comes closest to `dayM`. */
export function dayCountFor(lengthM, dayM) {
  const fewer = Math.max(1, Math.floor(lengthM / dayM));
  const missM = count => Math.abs(lengthM / count - dayM);
  return Math.min(maxDayCount(lengthM), missM(fewer) <= missM(fewer + 1) ? fewer : fewer + 1);
}

function distanceAtEffort(effortAt, effort, lengthM) {
  let lowM = 0;
  let highM = lengthM;
  while (highM - lowM > 1) {
    const middleM = (lowM + highM) / 2;
    if (effortAt(middleM) < effort) lowM = middleM;
    else highM = middleM;
  }
  return highM;
}

/**
 * The nights that split a course into days of even effort. Each day takes an equal share of what is
 * left, and ends at the bed that misses that share least, the ride to the bed and back included.
 */
export function splitIntoDays({ lengthM, ascentUpTo, stops, dayCount }) {
  const effortAt = alongM => alongM + FLAT_M_PER_CLIMBED_M * (ascentUpTo(alongM) ?? 0);
  const beds = stops.filter(isBed);
  const nights = [];

  for (let daysLeft = dayCount; daysLeft > 1; daysLeft--) {
    const morningEffort = effortAt(nights.at(-1)?.alongM ?? 0);
    const dayEffort = (effortAt(lengthM) - morningEffort) / daysLeft;
    const [earliestM, evenM, latestM] = [1 - MAX_DAY_STRETCH, 1, 1 + MAX_DAY_STRETCH].map(share =>
      distanceAtEffort(effortAt, morningEffort + share * dayEffort, lengthM),
    );
    const [best] = beds
      .filter(({ alongM }) => alongM >= earliestM && alongM <= latestM)
      .map(stop => ({
        stop,
        miss: Math.abs(effortAt(stop.alongM) - morningEffort - dayEffort) + 2 * stop.offM,
      }))
      .sort((one, other) => one.miss - other.miss);
    nights.push(best ? nightAt(best.stop) : { alongM: evenM, bed: null });
  }
  return nights;
}

/** The days between the nights, as `{number, fromM, toM, night}`. The last has no night. */
export function daysBetween(nights, lengthM) {
  return [...nights, null].map((night, index) => ({
    number: index + 1,
    fromM: nights[index - 1]?.alongM ?? 0,
    toM: night?.alongM ?? lengthM,
    night,
  }));
}

import { distanceM } from '@radblatt/shared/geo/distance.js';
import { daysBetween } from '@radblatt/shared/touring/splitIntoDays.js';

// A map update changes a signposted route by a few metres. Its days are still good then.
const MAX_CHANGE_M = 500;

// The length alone would not tell a plan that was reversed, or led through the next valley.
const isSameLine = (one, other) =>
  Math.abs(one.lengthM - other.lengthM) <= MAX_CHANGE_M &&
  one.sketch.every((point, index) => distanceM(point, other.sketch[index]) <= MAX_CHANGE_M);

/** The stored itinerary as far as it fits the tour today. An edited line loses its nights. */
export function fitItinerary(stored, { id, lengthKm, sketch }) {
  const line = { lengthM: lengthKm * 1000, sketch };
  return {
    tourId: id,
    ...line,
    isReversed: stored?.isReversed ?? false,
    nights: stored && isSameLine(stored, line) ? stored.nights : [],
  };
}

/** The same nights in the same places, ridden the other way. */
export function turnRound(itinerary) {
  const nights = itinerary.nights.map(night => ({
    ...night,
    alongM: itinerary.lengthM - night.alongM,
  }));
  return { ...itinerary, isReversed: !itinerary.isReversed, nights: nights.reverse() };
}

/** The stage's day as the itinerary has it now, or undefined if it has no such day. */
export function dayOfStage(itinerary, { isReversed, day }) {
  const { nights, lengthM } =
    itinerary.isReversed === isReversed ? itinerary : turnRound(itinerary);
  const planned = nights.length > 0 && day && daysBetween(nights, lengthM)[day.number - 1];
  return planned ? { number: planned.number, fromM: planned.fromM, toM: planned.toM } : undefined;
}
